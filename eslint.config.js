// Lint rules for every workspace. Imports run one way through the layers, with no cycles.
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/__tests__/**', 'e2e/**', 'frontend/jest/**'];

/** Forbids the files in `target` to import from any of the `from` folders. */
const barred = (root, target, from) => ({ target: `${root}/${target}`, from: from.map((name) => `${root}/${name}`) });

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '.data/', 'backend/src/generated/', 'test-results/', 'playwright-report/']),
  expo,
  {
    settings: {
      'import/resolver': {
        typescript: { project: ['backend/tsconfig.json', 'frontend/tsconfig.json'], noWarnOnMultipleProjects: true },
      },
      'import/ignore': ['node_modules', 'generated'],
    },
    // The type checker reports these, and far faster.
    rules: Object.fromEntries(
      ['namespace', 'default', 'no-named-as-default', 'no-named-as-default-member', 'no-unresolved'].map((rule) => [
        `import/${rule}`,
        'off',
      ]),
    ),
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      '@typescript-eslint/array-type': ['error', { default: 'array' }],
      'no-control-regex': 'error',
    },
  },
  {
    files: ['{domain,backend,frontend,bench}/**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: {
      parser: typescript.parser,
      parserOptions: { project: ['domain/tsconfig.json', 'backend/tsconfig.json', 'frontend/tsconfig.json'] },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-unsafe-assignment': 'error',
      '@typescript-eslint/no-unsafe-member-access': 'error',
      '@typescript-eslint/no-unsafe-return': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            barred('backend/src', 'router', ['service', 'dao']),
            barred('backend/src', 'controller', ['router', 'dao']),
            barred('backend/src', 'service', ['router', 'controller']),
            barred('backend/src', 'dao', ['router', 'controller', 'service']),
            barred('backend/src', 'geo', ['router', 'controller', 'service', 'dao', 'matching']),
            barred('backend/src', 'matching', ['router', 'controller', 'service', 'dao']),
            barred('frontend/src', 'pages', ['api', 'console']),
            barred('frontend/src', 'hooks', ['pages', 'console']),
            barred('frontend/src', 'api', ['pages', 'hooks', 'console']),
            barred('frontend', 'components', ['src/pages', 'src/api', 'src/console']),
            barred('.', 'domain', ['backend', 'frontend']),
          ],
        },
      ],
    },
  },
  {
    files: ['backend/**', 'bench/**', 'e2e/**', 'scripts/**', 'frontend/scripts/**', 'frontend/app.config.ts'],
    rules: {
      'expo/no-dynamic-env-var': 'off',
      'expo/no-env-var-destructuring': 'off',
      'react-hooks/rules-of-hooks': 'off',
    },
  },
);
