const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// Each directory of src/ may import only from its own group and the groups after it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['store'],
  ['services'],
  ['database'],
  ['domain', 'adapters'],
  ['types', 'styles', 'utils', 'config'],
].map(group => group.map(directory => `./src/${directory}`));

const layerZones = LAYERS.slice(1).map((group, index) => ({
  target: group,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'Imports run down the layers listed in eslint.config.js.',
}));

const TEST_FILES = ['**/__tests__/**', 'dev/testing/**', 'e2e/**', '**/*.benchmark.ts'];

module.exports = defineConfig([
  globalIgnores(['android', 'ios', 'server', '**/build', '**/.expo', '**/*.generated.*']),
  // Expo's TypeScript rules do not match .mts files.
  expoConfig.map(config =>
    config.files?.includes('**/*.ts')
      ? { ...config, files: [...config.files, '**/*.mts'] }
      : config,
  ),
  {
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      // tsc reports these faults in a fraction of the time.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/order': ['error', { alphabetize: { order: 'asc' } }],
    },
  },
  {
    files: ['**/*.{ts,mts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['**/*.{ts,mts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { name: 'date-fns', message: 'Metro bundles all of it. Import from date-fns/<function>.' },
        {
          name: 'react-native-feather',
          message: 'Metro bundles every icon. Import from react-native-feather/icons/<Icon>.',
          allowTypeImports: true,
        },
      ],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: './src', from: './dev', message: 'The release must build without dev/.' },
            {
              target: ['./src/*.{ts,tsx}', './src/!(adapters)/**', './src/adapters/*.ts'],
              from: './src/adapters/native',
              message: 'Only index.js imports native adapters.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['*.config.js', 'dev/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
