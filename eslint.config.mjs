import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { configs as typescriptConfigs } from 'typescript-eslint';

const TEST_FILES = ['client/**/*.test.{ts,tsx}', 'client/test/**'];

const HEX_COLOR = {
  selector: 'Literal[value=/#[0-9a-fA-F]{3,8}\\b/]',
  message: 'Use a token from constants/colors.ts.',
};
const DARK_VARIANT = {
  selector: 'Literal[value=/\\bdark:/]',
  message: 'Color tokens already follow the theme.',
};
const SYSTEM_TIME = {
  selector:
    "NewExpression[callee.name='Date'][arguments.length=0], CallExpression[callee.object.name='Date'][callee.property.name='now']",
  message: 'Read the current time from the clock adapter.',
};

export default defineConfig(
  globalIgnores(['server', 'client/api/generated', 'client/{android,ios}', '**/{.expo,dist}']),
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: { project: 'client/tsconfig.json' } },
    },
    rules: { 'max-lines': ['error', 300] },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...Object.assign({}, ...typescriptConfigs.recommended.map((config) => config.rules)),
      // TypeScript checks these, and the import plugin is slow at it.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-empty': 'error',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['e2e/**'],
    // Playwright reads a fixture's dependencies from its destructured parameter, even if empty.
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  {
    files: ['client/**/*.{ts,tsx}'],
    ignores: ['client/dev/**', ...TEST_FILES],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: `${import.meta.dirname}/client`,
          zones: [
            { target: '.', from: ['./dev', './test'], message: 'App code ships without these.' },
            { target: './components/ui', from: './components', except: ['./ui'] },
            { target: './components/ui', from: ['./api', './app', './sync'] },
          ],
        },
      ],
      // `reportError` logs an error and sends it to Crashlytics.
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-syntax': ['error', HEX_COLOR, DARK_VARIANT, SYSTEM_TIME],
    },
  },
  {
    files: ['client/constants/colors.ts', 'client/adapters/nativeClock.ts', 'client/app.config.ts'],
    rules: { 'no-restricted-syntax': 'off' },
  },
  { files: ['client/crashReports/reportError.ts'], rules: { 'no-console': 'off' } },
);
