// These ship ES modules or untranspiled source, which Jest must transform.
const TRANSFORMED =
  '@noble|@scure|uqr|(jest-)?react-native|@react-native|expo|@expo|@shopify|standard-navigation';

// The plugin gives Jest Metro's `require.context`, by which the phone finds its texts.
const babel = { presets: ['babel-preset-expo'], plugins: ['require-context-hook'] };

const shared = {
  transform: { '\\.m?[jt]sx?$': ['babel-jest', babel] },
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED})`],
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
