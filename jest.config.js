// The workers inherit this locale, in which the tests' expected numbers are written.
process.env.LC_ALL = 'C.UTF-8';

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

const TYPESCRIPT_PARSER = { syntax: 'typescript' };
/** React Native's own JavaScript is written in Flow. */
const FLOW_PARSER = {
  syntax: 'flow',
  all: true,
  components: true,
  enums: true,
  jsx: true,
  patternMatching: true,
};

/** SWC compiles the app and its libraries in seconds, where Babel takes minutes. */
function createScreenTransformer(parser, platform) {
  const globals = { vars: { 'process.env.EXPO_OS': JSON.stringify(platform) } };
  const transform = {
    optimizer: { simplify: false, globals },
    react: { runtime: 'automatic' },
    // React Native's classes declare fields only for their types.
    useDefineForClassFields: false,
  };
  // With `lazy`, a test file loads only the modules of the screens that it opens.
  return ['@swc/jest', { sourceMaps: true, jsc: { parser, transform }, module: { lazy: true } }];
}

const nodeConfig = { ...sharedConfig, transform: { '\\.ts$': '@swc/jest' } };

function createScreenProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    transform: {
      '\\.tsx?$': createScreenTransformer(TYPESCRIPT_PARSER, platform),
      '\\.jsx?$': createScreenTransformer(FLOW_PARSER, platform),
    },
    setupFiles: ['<rootDir>/test/mock-native-modules.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/configure-screen-tests.ts'],
    transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
  };
}

/** A `.test.ts` file runs once on Node. A `.test.tsx` file runs under both phone presets. */
module.exports = {
  // A file's first test includes loading the app, or starting a server.
  testTimeout: 120_000,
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
