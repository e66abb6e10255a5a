/** Packages that publish ES modules or Flow, which Jest must compile. Entries are name prefixes. */
const UNCOMPILED_PACKAGES = [
  '@exodus/bytes',
  '@expo',
  '@react-native',
  'expo',
  'lucide-react-native',
  'mobx',
  'react-native',
  'standard-navigation',
  'uuid',
  'yoga-layout',
];

const sharedConfig = {
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/tools', '<rootDir>/dev'],
  transformIgnorePatterns: [
    `/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
    '/node_modules/react-native-(reanimated|worklets)/plugin/',
  ],
};

/** Tests of components and of phone-only adapters run once under each platform's preset. */
const PHONE_TESTS = ['**/*.test.tsx', '**/*.phone.test.ts'];

function createPhoneProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [...PHONE_TESTS, ...(platform === 'ios' ? [] : ['!**/*.ios.test.tsx'])],
    setupFilesAfterEnv: ['<rootDir>/test/support/setupPhone.ts'],
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
  };
}

module.exports = {
  maxWorkers: '100%',
  // The first test of a file compiles the routes.
  testTimeout: 120_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      // A global is slow to look up in Jest's sandbox, and image code calls `Math` for each pixel.
      sandboxInjectedGlobals: ['Math'],
      // These tests need nothing from Expo's Babel preset, which is several times slower.
      transform: { '\\.m?[jt]sx?$': '@swc/jest' },
      setupFilesAfterEnv: ['<rootDir>/test/support/setupNode.ts'],
      testMatch: ['**/*.test.ts', '!**/*.phone.test.ts'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
