const { readdirSync } = require('node:fs');
const path = require('node:path');
const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** A directory may import from its own layer and from those below it. */
const LAYERS = [
  ['app'],
  ['features'],
  ['layouts', 'components', 'hooks'],
  ['domain', 'sync'],
  ['store', 'services'],
  ['theme', 'utils'],
];

function restrictImports(directories, forbiddenLayers, extraPatterns = []) {
  const patterns = [
    {
      regex: '^@(dev|test)/|^(\\.\\./)+(dev|test)/',
      message: 'Production source must not import from dev/ or test/.',
    },
    ...forbiddenLayers.map((name) => ({
      regex: `^@/${name}(/|$)`,
      message: `This directory must not import from src/${name}/.`,
    })),
    ...extraPatterns,
  ];
  return {
    files: directories.map((directory) => `src/${directory}/**`),
    ignores: ['**/*.test.*'],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const featureNames = readdirSync(path.join(__dirname, 'src/features'));
const SIBLING_FEATURE_PATTERN = {
  regex: `^(\\.\\./)+(${featureNames.join('|')})(/|$)`,
  message: 'Features must not import each other. Move the shared code down a layer.',
};

module.exports = defineConfig([
  globalIgnores([
    'server/',
    'android/',
    'ios/',
    '**/dist/',
    '**/.expo/',
    'src/services/api/generated/',
  ]),
  expoConfig,
  {
    settings: { 'import/internal-regex': '^@(dev|test)?/' },
    rules: {
      // TypeScript checks these, without parsing every dependency again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // React Native shows text literally, so an apostrophe needs no entity.
      'react/no-unescaped-entities': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['index.ts', '{src,dev,modules}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  ...LAYERS.map((directories, index) =>
    restrictImports(directories, LAYERS.slice(0, index).flat()),
  ),
  restrictImports(['features'], ['app', 'features'], [SIBLING_FEATURE_PATTERN]),
]);
