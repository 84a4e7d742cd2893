const { projects, testTimeout } = require('../../jest.config');

// Not part of `npm test`, because these tests need PostgreSQL's programs on this computer.
module.exports = {
  ...projects.find((project) => project.displayName === 'reliability'),
  displayName: 'recovery',
  rootDir: '../..',
  testMatch: ['<rootDir>/test/recovery/*.test.ts'],
  testTimeout,
};
