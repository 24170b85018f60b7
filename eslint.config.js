const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const serverImports = { regex: '(^|/)server/', message: 'The app and the server share code only through core/.' };
const nonProductionImports = { regex: '(^|/)(dev|test)/', message: 'Production code does not import dev/ or test/.' };
const barrelImports = {
  regex: '^(lucide-react-native|date-fns|@expo-google-fonts/[^/]+)$',
  allowTypeImports: true,
  message: 'Import the single icon, function or font weight: Metro bundles a barrel whole.',
};
const schemaImports = {
  regex: '^zod|/records/schemas/',
  allowTypeImports: true,
  message: 'Import only types from the record schemas, so that zod stays out of the phone bundle.',
};
const platformImports = {
  regex: '^(react|expo|@expo|node:|@/)',
  message: 'core/ imports no React, Expo or Node module.',
};

function restrictImports(...patterns) {
  return { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] };
}

module.exports = defineConfig([
  globalIgnores(['server', '**/dist', '**/.expo', 'src/lib/api/generated', 'test-results']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    settings: {
      'import/resolver': { typescript: { project: 'test/tsconfig.json' } },
      'import/ignore': ['node_modules'],
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: ['index.ts', 'AppRoot.tsx', '{app,src,dev,scripts,bench,core/src,core/data}/**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['index.ts', 'AppRoot.tsx', '{app,src}/**/*.{ts,tsx}'],
    rules: restrictImports(serverImports, nonProductionImports, barrelImports, schemaImports),
  },
  {
    files: ['core/{src,data}/**/*.ts'],
    rules: restrictImports(serverImports, nonProductionImports, barrelImports, platformImports, schemaImports),
  },
  {
    // Playwright requires a destructuring pattern as the first parameter of a fixture.
    files: ['test/e2e/support/fixtures.ts'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  {
    files: ['core/src/records/schemas/*.ts'],
    rules: restrictImports(serverImports, nonProductionImports, platformImports),
  },
]);
