import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

const LAYERS = ['app', 'src/features', 'src/storage', 'src/shared', 'rules'];
const APP = LAYERS.slice(0, -1);
const FEATURES = readdirSync(new URL('src/features', import.meta.url));

const zones = [
  ...LAYERS.slice(1).map((target, index) => ({
    target,
    from: LAYERS.slice(0, index + 1),
    message: `Imports run one way: ${LAYERS.join(' → ')}.`,
  })),
  ...FEATURES.map((feature) => ({
    target: `src/features/${feature}`,
    from: 'src/features',
    except: [feature],
    message: 'No feature imports another.',
  })),
  {
    target: 'app',
    from: 'src/features',
    except: FEATURES.flatMap((feature) => [`${feature}/index.js`, `${feature}/launch.js`]),
    message: "Use the feature's index.js or launch.js.",
  },
  { target: 'server', from: [...APP, 'device'], message: 'The server shares only rules/ with the app.' },
  {
    target: LAYERS,
    from: ['server', 'device'],
    message: 'The app reaches these through HTTP and its ports.',
  },
  {
    target: [...LAYERS, 'server', 'device', 'index.js'],
    from: ['dev', 'test', 'bench', 'scripts'],
    message: 'A release holds no development code.',
  },
];

export default [
  { ignores: ['dist', '.data', '.expo', 'test-results', 'ios', 'android'] },
  js.configs.recommended,
  ...expo,
  {
    languageOptions: { ecmaVersion: 'latest' },
    // This resolver reads the `@/` and `#rules/` aliases; it checks no types.
    settings: {
      'import/resolver': { typescript: { project: 'jsconfig.json' } },
      'import/ignore': ['node_modules'],
    },
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      // French text has no-break spaces.
      'no-irregular-whitespace': ['error', { skipTemplates: true }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['{server,dev,test,bench,scripts}/**', '**/*.cjs', '*.config.js'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['{server,rules}/**'],
    rules: { 'import/no-extraneous-dependencies': ['error', { devDependencies: false }] },
  },
  {
    files: ['rules/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['node:*'] }],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "MemberExpression[object.name='Date'][property.name='now'], NewExpression[callee.name='Date'][arguments.length=0]",
          message: 'Rules have no clock: take the time as an argument.',
        },
      ],
    },
  },
  { files: ['{app,src,device,rules}/**'], rules: { 'no-console': 'error' } },
  { files: ['test/native/**'], languageOptions: { globals: globals.jest } },
];
