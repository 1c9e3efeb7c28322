// These tests need the production server. The server's integration suite starts it and runs them.
module.exports = {
  rootDir: '..',
  roots: ['<rootDir>/integration'],
  testEnvironment: 'node',
  testTimeout: 60_000,
};
