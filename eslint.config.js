const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

const RECORD_FEATURES = [
  'preferences',
  'catalog',
  'plus',
  'streak',
  'diary',
  'skills',
  'cravings',
  'reminders',
];
const SCREEN_FEATURES = [...RECORD_FEATURES, 'badges', 'calendar', 'backup', 'legal'];

/** The other features that each feature may import. */
const FEATURE_IMPORTS = {
  preferences: [],
  plus: [],
  streak: [],
  legal: [],
  catalog: ['preferences'],
  diary: ['preferences', 'catalog'],
  skills: ['plus', 'diary'],
  cravings: ['diary', 'skills'],
  reminders: ['preferences', 'streak', 'plus'],
  badges: RECORD_FEATURES,
  calendar: RECORD_FEATURES,
  backup: [...RECORD_FEATURES, 'badges'],
  today: SCREEN_FEATURES,
  onboarding: SCREEN_FEATURES,
  settings: SCREEN_FEATURES,
};

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'navigator'];
const NETWORK_METHODS =
  /^(download|upload|createDownload|createUpload|getExpoPushToken|getDevicePushToken|(reverseG|g)eocode)/;
const NETWORK_MESSAGE = 'The app makes no network calls.';
const HERMES_MESSAGE = 'Hermes does not implement this.';
const PHYSICAL_CLASS =
  /(^|[\s:-])(-?[mp][lr]-|left-|right-|text-left|text-right|rounded-[tb]?[lr]-|border-[lr]\b)/;

const APP_TYPES_ONLY = {
  regex: '\\./app/',
  allowTypeImports: true,
  message: 'Import only types from src/app.',
};
const SUBPATH_IMPORTS = {
  regex: '^(date-fns|lucide-react-native)$',
  allowTypeImports: true,
  message: 'Import by subpath.',
};
const DESIGN_SYSTEM_ONLY = {
  regex: '^react-native$',
  importNames: ['Text', 'TextInput', 'Pressable', 'TouchableOpacity', 'Button', 'Switch', 'Alert', 'Modal'],
  message: 'Use the component from src/shared/ui.',
};
const PURE_DOMAIN = {
  regex: '^(react|expo|@reduxjs|@react)|/(application|infrastructure|ui)(/|$)',
  message: 'Domain code imports no framework and no outer layer.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['dist', 'bench/dist', '**/.expo', 'android', 'ios', 'coverage', 'test-results']),
  expoConfig,
  { rules: { curly: ['error', 'multi-line'] } },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { ...globals.node, ...globals.jest, setTimeZone: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommendedTypeChecked.map(({ plugins, ...config }) => config)],
    languageOptions: { parserOptions: { projectService: true } },
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'modules/**/*.ts', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./src', './modules', './index.ts'], from: ['./dev', './tests'] },
            { target: './src/shared', from: './src/features' },
            ...Object.entries(FEATURE_IMPORTS).map(([feature, allowedFeatures]) => ({
              target: `./src/features/${feature}`,
              from: './src/features',
              except: [feature, ...allowedFeatures].map((name) => `./${name}`),
            })),
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
        ...['window', 'document', 'localStorage', '__DEV__'].map((name) => ({
          name,
          message: 'This belongs in dev/.',
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...NETWORK_GLOBALS.map((property) => ({ property, message: NETWORK_MESSAGE })),
        ...['toSorted', 'groupBy', 'formatToParts', 'formatRange'].map((property) => ({
          property,
          message: HERMES_MESSAGE,
        })),
        ...['RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Locale', 'Segmenter'].map((property) => ({
          object: 'Intl',
          property,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: `Identifier[name=${NETWORK_METHODS}]`, message: NETWORK_MESSAGE },
        {
          selector: `JSXAttribute[name.name='className'] :matches(Literal[value=${PHYSICAL_CLASS}], TemplateElement[value.raw=${PHYSICAL_CLASS}])`,
          message: 'Use start and end, so that the layout mirrors.',
        },
        { selector: 'JSXText[value=/[A-Za-z]/]', message: 'Text goes through i18next.' },
      ],
    },
  },
  restrictImports(['src/app/**'], [SUBPATH_IMPORTS, DESIGN_SYSTEM_ONLY]),
  restrictImports(['src/shared/**'], [SUBPATH_IMPORTS, APP_TYPES_ONLY]),
  restrictImports(['src/features/**'], [SUBPATH_IMPORTS, APP_TYPES_ONLY, DESIGN_SYSTEM_ONLY]),
  restrictImports(['src/features/*/domain/**'], [SUBPATH_IMPORTS, APP_TYPES_ONLY, PURE_DOMAIN]),
  { files: ['src/shared/i18n/loadResources.ts'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    // Tests need no annotations, and mock factories must call require.
    files: ['**/*.test.{ts,tsx}', 'tests/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-require-imports': 'off',
      '@typescript-eslint/no-unsafe-assignment': 'off',
      '@typescript-eslint/no-unsafe-return': 'off',
      '@typescript-eslint/unbound-method': 'off',
    },
  },
]);
