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

const nodeConfig = {
  ...sharedConfig,
  transform: { '\\.ts$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }] },
};

function createScreenProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    // Tests load no stylesheet and run no worklet, and those two Babel plugins are slow.
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          configFile: false,
          presets: [['babel-preset-expo', { worklets: false, reanimated: false }]],
          caller: { name: 'metro', bundler: 'jest', platform },
        },
      ],
    },
    setupFiles: ['<rootDir>/test/mock-native-modules.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/configure-screen-tests.ts'],
    transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
  };
}

/** A `.test.ts` file runs once on Node. A `.test.tsx` file runs under both phone presets. */
module.exports = {
  // On a cold cache, a file's first test includes compiling the whole app.
  testTimeout: 300_000,
  maxWorkers: '100%',
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...nodeConfig,
      displayName: 'logic',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/test/(recovery|reliability)/'],
    },
    {
      ...nodeConfig,
      displayName: 'reliability',
      testMatch: ['<rootDir>/test/reliability/*.test.ts'],
      globalSetup: '<rootDir>/test/real-server/build-server.ts',
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
