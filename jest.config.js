// These ship ES modules or untranspiled source, which Jest must transform.
const TRANSFORMED =
  '@noble|@scure|uqr|(jest-)?react-native|@react-native|expo|@expo|@shopify|standard-navigation';
const COMPILED_RENDERER = '/react-native/Libraries/Renderer/implementations/';

const babel = {
  // The profile is the one that Metro picks for a phone. Without it, Babel also rewrites what only old engines lack.
  presets: [['babel-preset-expo', { unstable_transformProfile: 'hermes-stable' }]],
  // Gives Jest Metro's `require.context`, by which the phone finds its texts.
  plugins: ['require-context-hook'],
};

const shared = {
  transform: { '\\.m?[jt]sx?$': ['babel-jest', babel] },
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED})`, COMPILED_RENDERER],
  modulePathIgnorePatterns: ['<rootDir>/.data'],
};

export default {
  // Child processes report through JSON, which cannot carry a failed BigInt assertion.
  workerThreads: true,
  projects: [
    { ...shared, displayName: 'packages', testMatch: ['<rootDir>/{packages,apps/split}/**/*.test.ts'] },
    {
      ...shared,
      displayName: 'phone',
      preset: 'jest-expo',
      setupFiles: ['<rootDir>/tests/support/require-context.js'],
      testMatch: ['<rootDir>/{apps,dev}/phone/**/*.test.{ts,tsx}'],
    },
  ],
};
