import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import tseslint from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'tests/**'];

const ban = (regex, message) => ({ regex, message });
const noDev = ban('(^|/)dev/|^@crop-pool/dev', 'The release must work with dev/ deleted.');
const noPlatform = ban(
  '^(node:|react|expo)',
  'This package reaches the platform through arguments and ports.',
);
const noServer = ban('^@crop-pool/server|/server/src', 'Phones talk to the server over the wire.');
const noClient = ban('^@crop-pool/(client|phone)|/(client|phone)/src', 'The server imports core alone.');
const noWorkspace = ban('^@crop-pool/', 'Core imports no workspace.');
const noNative = ban('^\\..*/native(/|$)', "Only the phone's entry imports the native adapters.");
const noSibling = ban(
  '^\\.\\./[^.]',
  'These folders do not import each other. Move what they share to another layer.',
);
const noBareControl = {
  regex: '^react-native$',
  importNamePattern: '^(Pressable|Touchable\\w*|Button|Text)$',
  message: "Use the one in ui/, which ignores a double tap's second press and can be read aloud.",
};

/** From the top down. A layer imports only from those below it. */
const SERVER_LAYERS = ['entry-points', 'sale', 'subjects', 'foundation'];
const CLIENT_LAYERS = ['device', 'farmer', 'foundation', 'selectors', 'api'];
const PHONE_LAYERS = ['app', 'shell', 'screens', 'parts', 'notifications', 'ui', 'hooks', 'i18n', 'ports'];

const imports = (files, patterns, ignores = []) => ({
  files,
  ignores: [...TESTS, ...ignores],
  rules: { 'no-restricted-imports': ['error', { patterns: [noDev, ...patterns] }] },
});

const layers = (root, names, patternsOf) =>
  names.map((name, at) => {
    const noneAbove = ban(
      `^(\\.\\./)+(${names.slice(0, at).join('|')})(/|$)`,
      `That layer is above ${name}.`,
    );
    const siblings = ['subjects', 'screens'].includes(name) ? [noSibling] : [];
    return imports([`${root}/${name}/**`], [...patternsOf(name), noneAbove, ...siblings]);
  });

// Node and Chromium have all of these, so no test here would notice the crash on a phone.
const message = 'Hermes lacks this.';
const missingInHermes = [
  ...['toSorted', 'formatToParts', 'formatRange', 'isWellFormed', 'toWellFormed', 'throwIfAborted'].map(
    (property) => ({ property, message }),
  ),
  ...Object.entries({
    Object: ['groupBy'],
    Map: ['groupBy'],
    Array: ['fromAsync'],
    Intl: [
      'PluralRules',
      'RelativeTimeFormat',
      'ListFormat',
      'DisplayNames',
      'Segmenter',
      'Locale',
      'DurationFormat',
      'supportedValuesOf',
    ],
    crypto: ['getRandomValues', 'randomUUID', 'subtle'],
  }).flatMap(([object, properties]) => properties.map((property) => ({ object, property, message }))),
];

const browserOnlyGlobals = ['window', 'document', 'navigator', 'location', 'localStorage', 'crypto'];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.data', 'test-results', '**/expo-env.d.ts']),
  js.configs.recommended,
  tseslint.configs.strict,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['{apps,packages}/*/src/**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/await-thenable': 'error',
    },
  },
  {
    files: TESTS,
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-explicit-any': 'off',
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
  {
    files: ['{apps,dev}/phone/**/*.{ts,tsx}'],
    ignores: TESTS,
    extends: [reactHooks.configs.flat.recommended],
  },
  imports(['packages/core/**'], [noWorkspace, noPlatform]),
  imports(['packages/client/**'], [noServer, noPlatform]),
  imports(['apps/server/**', 'apps/split/**'], [noClient]),
  imports(['apps/phone/**'], [noServer]),
  imports(['apps/phone/src/**'], [noServer, noNative], ['apps/phone/src/native/**']),
  layers('apps/server/src', SERVER_LAYERS, () => [noClient]),
  layers('packages/client/src', CLIENT_LAYERS, () => [noServer, noPlatform]),
  layers('apps/phone/src', PHONE_LAYERS, (name) => [
    noServer,
    noNative,
    ...(name === 'ui' ? [] : [noBareControl]),
  ]),
  {
    files: ['packages/**', 'apps/phone/**'],
    ignores: TESTS,
    rules: { 'no-restricted-properties': ['error', ...missingInHermes] },
  },
  {
    files: ['apps/phone/src/**'],
    ignores: [...TESTS, 'apps/phone/src/platform/**'],
    rules: { 'no-restricted-globals': ['error', '__DEV__', 'fetch', 'WebSocket', ...browserOnlyGlobals] },
  },
);
