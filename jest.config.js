/** Dependencies that ship untranspiled source or only ES modules. */
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@?expo',
  '@bacons',
  '@mdi/font',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  '@zip.js/zip.js',
  'immer',
  'nanoid',
  'react-redux',
  'standard-navigation',
  'yoga-layout',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    testPathIgnorePatterns: ['<rootDir>/test/release/'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setupJest.ts'],
    // zip.js exports this path only under the "import" condition, which Jest does not apply.
    moduleNameMapper: { '^@zip\\.js/zip\\.js/lib/.+$': '<rootDir>/node_modules/$0' },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/react-native-(reanimated|worklets)/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first test of a file includes transforming React Native with a cold cache.
  testTimeout: 180_000,
  workerIdleMemoryLimit: '1500MB',
};
