const TRANSFORMED_PACKAGES = [
  '@expo',
  '@notifee',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'expo',
  'react-native',
  'standard-navigation',
];

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/frontend', '<rootDir>/dev', '<rootDir>/tests'],
    testMatch: ['**/*.test.js'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.js'],
    transform: {
      '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', platform, supportsReactCompiler: true } }],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first test of a run with a cold cache includes the transformation of React Native.
  testTimeout: 300_000,
};
