const javascript = require('@eslint/js');
const { defineConfig, globalIgnores } = require('eslint/config');
const i18next = require('eslint-plugin-i18next');
const reactHooks = require('eslint-plugin-react-hooks');
const typescript = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}'];

const developmentImports = {
  regex: '(^|/)(dev|e2e)/',
  message: 'The release must build without dev/ and e2e/.',
};

const nativeOnlyImports = {
  group: [
    '@bam.tech/*',
    '@invertase/*',
    '@notifee/*',
    '@react-native-async-storage/*',
    '@react-native-clipboard/*',
    '@react-native-community/*',
    '@react-native-google-signin/*',
    '@sentry/*',
    'react-native-*',
    '!react-native-gesture-handler',
    '!react-native-safe-area-context',
    '!react-native-screens',
    '!react-native-svg',
    '**/native/*',
    '!@react-navigation/native/*',
  ],
  message: 'Only src/native imports native-only libraries. Use useServices().',
};

const physicalStyleRules = [
  {
    selector:
      'Property[key.name=/^(left|right|(margin|padding|border\\w*)(Left|Right)\\w*)$/]',
    message: 'Use start and end styles, which mirror in Arabic.',
  },
  {
    selector: "Property[key.name='textAlign'] Literal[value=/^(left|right)$/]",
    message: "Use textAlign 'start' or 'end', which mirror in Arabic.",
  },
];

module.exports = defineConfig(
  globalIgnores([
    'android/',
    'ios/',
    'server/',
    'vendor/',
    '**/*.gen.ts',
    'build/',
    'test-results/',
  ]),
  javascript.configs.recommended,
  {
    files: ['**/*.config.js', '.prettierrc.js'],
    languageOptions: {
      sourceType: 'commonjs',
      globals: { __dirname: 'readonly', process: 'readonly' },
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescript.configs.recommended],
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['{src,dev,scripts}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [reactHooks.configs.flat.recommended],
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'no-console': 'error',
      'no-restricted-imports': [
        'error',
        { patterns: [developmentImports, nativeOnlyImports] },
      ],
      'no-restricted-syntax': ['error', ...physicalStyleRules],
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: [
              '.*[lL]abel',
              '.*[mM]essage',
              '.*[hH]int',
              '(sub)?title',
              'caption',
              'description',
              'detail',
              'placeholder',
              'prompt',
            ],
          },
          callees: { include: ['showToast'] },
          'object-properties': { include: ['label', 'message', 'title'] },
        },
      ],
    },
  },
  {
    // A translation key such as `left` is not a style.
    files: ['src/i18n/{ar,en}/*.ts'],
    rules: { 'no-restricted-syntax': 'off' },
  },
  {
    files: ['index.js', 'src/native/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [developmentImports] }],
    },
  },
);
