const { readdirSync } = require('node:fs');
const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const featureZones = readdirSync(`${__dirname}/src/features`).map((featureName) => ({
  target: `./src/features/${featureName}`,
  from: './src/features',
  except: [`./${featureName}`],
  message: 'Features do not import each other. Compose them in a route, or move the code to src/components.',
}));

const layerZones = [
  {
    target: ['components', 'hooks', 'state', 'services', 'adapters', 'theme', 'i18n'].map((name) => `./src/${name}`),
    from: './src/features',
  },
  { target: ['./common', './member-web'], from: ['./src', './app', './server'] },
  { target: ['./common', './src', './app'], from: './member-web' },
  { target: ['./src', './app'], from: './server', except: ['./openapi.json'] },
];

module.exports = defineConfig([
  { ignores: ['server', 'dist', '.expo', 'expo-env.d.ts', '**/*.generated.ts', 'test-results', 'playwright-report'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'import/no-restricted-paths': ['error', { zones: [...featureZones, ...layerZones] }],
      // TypeScript checks imported names; these rules would parse every dependency a second time.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['{app,src,common,member-web}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*', 'src/test/**'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  { files: ['*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
