const { createHash } = require('node:crypto');
const { cssToReactNativeRuntimeOptions } = require('nativewind/dist/metro/common');
const { cssToReactNativeRuntime } = require('react-native-css-interop/dist/css-to-rn');

/** Converts the compiled Tailwind CSS as Metro does, so that `className` resolves to native styles. */
module.exports = {
  getCacheKey: () => createHash('sha1').update(process.env.COMPILED_CSS).digest('hex'),
  process() {
    const options = { ...cssToReactNativeRuntimeOptions, inlineRem: 16 };
    const styleData = cssToReactNativeRuntime(process.env.COMPILED_CSS, options);
    return {
      code: `require('react-native-css-interop/dist/runtime/native/styles').injectData(${JSON.stringify(styleData)});`,
    };
  },
};
