const ES_MODULE_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@gorhom',
  '@reduxjs',
  '@shopify',
  'immer',
  'nativewind',
  'react-redux',
  'standard-navigation',
];

const sharedConfig = {
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/mocks/stylesheet.ts',
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@dev/(.*)$': '<rootDir>/dev/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
    '^axios$': require.resolve('axios'),
  },
};

function createScreenProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    setupFiles: ['<rootDir>/test/mock-native-modules.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/configure-screen-tests.ts'],
    transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
  };
}

/** A `.test.ts` file runs once on Node. A `.test.tsx` file runs under both phone presets. */
module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'logic',
      testMatch: ['**/*.test.ts'],
      transform: {
        '\\.ts$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }],
      },
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
