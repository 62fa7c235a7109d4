// These ship ES modules or untranspiled source, which Jest must transform.
const TRANSFORMED =
  '@noble|@scure|uqr|(jest-)?react-native|@react-native|expo|@expo|@shopify|standard-navigation';

const shared = {
  transform: { '\\.m?[jt]sx?$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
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
      testMatch: ['<rootDir>/{apps,dev}/phone/**/*.test.{ts,tsx}'],
    },
  ],
};
