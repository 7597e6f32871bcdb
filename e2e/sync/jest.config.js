const appConfig = require('../../jest.config');

module.exports = {
  ...appConfig,
  rootDir: '../..',
  roots: ['<rootDir>/e2e/sync'],
  testTimeout: 3_600_000,
};
