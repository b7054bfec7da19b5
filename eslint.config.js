const js = require('@eslint/js');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');
const typescript = require('typescript-eslint');

const UI_LAYERS = ['navigations', 'pages', 'components', 'providers', 'hooks'];

/** Forbids the files of `directory` to import the `src/` directories in `layers`. */
function restrictImports(directory, layers) {
  const patterns = [
    {
      regex: `^(@/src/|(\\.\\./)+)(${layers.join('|')})/`,
      message: `${directory} must not import ${layers.join(', ')}.`,
    },
    {
      regex: '^(@/|(\\.\\./)+)(dev|test|bench)/',
      message: 'App source must not import dev, test or bench.',
    },
  ];
  return {
    files: [directory],
    ignores: ['**/*.test.*'],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = typescript.config(
  { ignores: ['android', 'ios', '**/build', '**/generated', 'test-results'] },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      curly: 'error',
      eqeqeq: 'error',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  restrictImports('App.tsx', ['service']),
  restrictImports('src/{navigations,providers}/**', ['service']),
  restrictImports('src/pages/**', ['service', 'providers']),
  restrictImports('src/components/**', ['service', 'providers', 'pages']),
  restrictImports('src/hooks/**', [
    'service',
    'providers',
    'pages',
    'components',
  ]),
  restrictImports('src/store/**', ['service', ...UI_LAYERS]),
  restrictImports('src/engine/**', ['service', 'store', ...UI_LAYERS]),
  restrictImports('src/service/**', ['store', ...UI_LAYERS]),
  restrictImports('src/{libs,schema,types}/**', [
    'service',
    'store',
    'engine',
    ...UI_LAYERS,
  ]),
);
