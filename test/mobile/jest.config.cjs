const {readdirSync} = require('node:fs');
const path = require('node:path');

const mockDirectory = path.join(__dirname, 'nativeMocks');
const rootDir = path.join(__dirname, '../..');
const UNTRANSPILED_PACKAGES = ['(jest-)?react-native', '@react-native', 'expo', '@expo', '@react-navigation', '@formatjs', '@gorhom', '@shopify', 'nativewind', 'standard-navigation'];

const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir,
  roots: ['<rootDir>/test/mobile'],
  testMatch: ['<rootDir>/test/mobile/**/*.test.{ts,tsx}'],
  resolver: 'react-native-worklets/jest/resolver',
  transform: {'\\.[jt]sx?$': ['babel-jest', {configFile: path.join(__dirname, 'babel.config.cjs'), caller: {name: 'metro', bundler: 'metro', platform}}]},
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`, '/node_modules/@react-native/babel-preset/'],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/mobile/support/nativeStyles.ts',
    '^@/(.*)$': '<rootDir>/mobile/$1',
    // React Native's networking does not exist under Jest, so requests and sockets use Node's.
    '^axios$': require.resolve('axios'),
    '^ws$': require.resolve('ws'),
  },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: readdirSync(mockDirectory).map((file) => path.join(mockDirectory, file)),
});

module.exports = {
  rootDir,
  projects: ['ios', 'android'].map(createProject),
  testTimeout: 120_000,
  maxWorkers: 2,
};
