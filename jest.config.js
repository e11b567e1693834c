module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/app', '<rootDir>/dev'],
  resolver: 'react-native-worklets/jest/resolver.js',
  moduleNameMapper: {
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    // The generic entry point is an ES module only. The Node one has the same encoders in CommonJS.
    '^bwip-js/generic$': 'bwip-js/node',
  },
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setup.js'],
  transform: { '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js' },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@shopify/flash-list|@gorhom|@reduxjs|immer|react-redux|uuid|standard-navigation))',
  ],
  // The first render of a file transforms React Native when Jest's cache is cold.
  testTimeout: 120_000,
};
