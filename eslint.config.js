const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'mobile/test/**', 'mobile/e2e/**'];

/** For each layer of `mobile/src`, the other layers that it may import. */
const ALLOWED_IMPORTS = {
  features: ['stores', 'services', 'content', 'domain', 'components', 'theme', 'storage'],
  stores: ['storage', 'services', 'content', 'domain'],
  storage: ['domain'],
  services: ['domain', 'api'],
  content: ['domain'],
  components: ['theme'],
  theme: [],
  domain: [],
  api: [],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `mobile/src/${layer}`,
  from: 'mobile/src',
  except: [layer, ...allowedLayers].map((name) => `./${name}`),
}));

const releaseZones = [
  { target: 'mobile/app', from: 'mobile/src', except: ['./features'] },
  {
    target: ['mobile/app', 'mobile/src', 'mobile/index.tsx'],
    from: ['mobile/dev', 'mobile/test', 'mobile/e2e', 'mobile/bench', 'mobile/scripts'],
  },
];

module.exports = defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/.venv/',
    '**/expo-env.d.ts',
    'mobile/{android,ios}/',
    'mobile/src/api/',
  ]),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: `${__dirname}/mobile` } } },
    languageOptions: { globals: { __dirname: 'readonly' } },
    rules: {
      'max-lines': ['error', 300],
      'no-nested-ternary': 'error',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommended],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      // Metro bundles assets, and loads word files lazily, through `require`.
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(json|m4a|otf|png)$'] }],
    },
  },
  {
    files: TEST_FILES,
    rules: { '@typescript-eslint/no-non-null-assertion': 'off' },
  },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, ...releaseZones] },
      ],
    },
  },
  {
    files: ['mobile/src/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react*', '@react*', 'expo*', '@expo/*', 'zustand'] },
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Take the time as a parameter.' },
        { object: 'Math', property: 'random', message: 'Take a RandomSource as a parameter.' },
      ],
    },
  },
]);
