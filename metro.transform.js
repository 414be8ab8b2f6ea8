/** Inlining these at each of their many uses would add bytecode and defer nothing. */
const NON_INLINED_REQUIRES = [
  'react',
  'react/jsx-runtime',
  'react/jsx-dev-runtime',
  'react-native',
  'react-native-css-interop',
  'react-native-css-interop/jsx-runtime',
  'nativewind/jsx-runtime',
];

/**
 * React Native's default module transform, in place of Expo's, which emits more bytecode for each import and export.
 * Do not enable Expo's tree shaking instead: it is reported to crash Worklets in release builds.
 */
module.exports = async function getTransformOptions() {
  return {
    transform: {
      experimentalImportSupport: false,
      inlineRequires: true,
      nonInlinedRequires: NON_INLINED_REQUIRES,
    },
  };
};
