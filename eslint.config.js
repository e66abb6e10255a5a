const fs = require('node:fs');
const path = require('node:path');

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const simpleImportSort = require('eslint-plugin-simple-import-sort');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**'];

/** The layers of `src/` that each layer may import. Only an entry point imports `device`. */
const ALLOWED_IMPORTS = {
  app: ['features'],
  features: ['ui', 'i18n', 'storage', 'services', 'core'],
  ui: ['i18n', 'services', 'core'],
  i18n: ['core'],
  storage: ['services', 'core'],
  device: ['services', 'core'],
  services: ['core'],
  core: [],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...allowedLayers].map((name) => `./${name}`),
}));

const featureZones = fs.readdirSync(path.join(__dirname, 'src/features')).map((feature) => ({
  target: `./src/features/${feature}`,
  from: './src/features',
  except: [`./${feature}`],
}));

const projectZones = [
  {
    target: ['./src', './server/src', './index.ts', './index.web.ts'],
    from: ['./dev', './test', './tools'],
  },
  { target: './src', from: './server' },
  { target: './server', from: './src', except: ['./core'] },
];

const HERMES_MESSAGE = 'Hermes, the JavaScript engine on phones, does not implement this.';
const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'Locale' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
];

module.exports = defineConfig([
  globalIgnores([
    '**/.expo',
    'android',
    'build',
    'dist',
    'generated',
    'ios',
    'test-results',
    '**/*.generated.ts',
  ]),
  expoConfig,
  {
    plugins: { 'simple-import-sort': simpleImportSort },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'simple-import-sort/imports': 'error',
      // TypeScript checks these, and unlike the plugin it understands package exports.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      ...typescriptEslint.configs.recommendedTypeChecked.at(-1).rules,
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, ...featureZones, ...projectZones] },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', { name: 'crypto', message: HERMES_MESSAGE }],
      'no-restricted-properties': [
        'error',
        ...MISSING_IN_HERMES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'NewExpression[callee.name="TextDecoder"][arguments.length>0]',
          message: 'TextDecoder decodes only UTF-8 on Hermes.',
        },
      ],
      // Metro bundles every module that an index file re-exports.
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { name: 'es-toolkit', message: 'Import one function, as in es-toolkit/array/groupBy.' },
        { name: 'date-fns', message: 'Import one function, as in date-fns/addDays.' },
        {
          name: 'lucide-react-native',
          message: 'Import one icon, as in lucide-react-native/icons/check.',
          allowTypeImports: true,
        },
      ],
      'react/jsx-no-literals': 'error',
    },
  },
  {
    files: ['src/core/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|expo|mobx|i18next|node:)',
              message: 'core/ is plain TypeScript that runs in the app, the server and the tools.',
            },
          ],
        },
      ],
    },
  },
]);
