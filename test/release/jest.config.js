module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/release'],
  globalSetup: '<rootDir>/test/release/support/generateProjects.ts',
  globalTeardown: '<rootDir>/test/release/support/deleteProjects.ts',
};
