import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import tseslint from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**', '**/*.config.ts'];

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '.tools/', '.data/', 'test-results/']),
  { files: ['apps/mobile/**'], extends: [expo], rules: { 'import/no-unresolved': 'off' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    extends: [tseslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/array-type': ['error', { default: 'array' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      eqeqeq: 'error',
    },
  },
  {
    // dependency-cruiser keeps device libraries out of screens, but cannot see these.
    files: ['apps/mobile/src/{app,features,ui}/**'],
    ignores: tests,
    rules: {
      'no-restricted-globals': ['error', 'fetch', 'WebSocket', 'localStorage', 'navigator'],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "JSXElement[openingElement.name.name!='Text'] > :matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.type=/^(Template)?Literal$/])",
          message: 'A browser shows text outside <Text>, but a phone refuses it.',
        },
      ],
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Alert', 'AppState', 'Linking', 'PermissionsAndroid', 'Share', 'Vibration'],
          message: 'Reach the device through src/platform.',
        },
      ],
    },
  },
  { files: [...tests, '**/*.{js,mjs,cjs}'], extends: [tseslint.configs.recommended] },
);
