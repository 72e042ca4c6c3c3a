const esmPackages = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@dr.pogodin',
  'color[^/]*',
  'd3-[^/]+',
  'internmap',
  'uuid',
];

const commonOptions = {
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/e2e', '<rootDir>/scripts'],
  transformIgnorePatterns: [`node_modules/(?!(${esmPackages.join('|')})/)`],
};

/** Calculation, storage and store tests (*.test.ts) run once, without React Native. */
const nodeProject = {
  ...commonOptions,
  displayName: 'node',
  testMatch: ['**/*.test.ts'],
  testPathIgnorePatterns: ['/services/native/'],
  transform: { '\\.(m?js|ts)$': 'babel-jest' },
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpNode.ts'],
};

/** Rendering tests (*.test.tsx) and adapter tests run once per platform. */
const createPlatformProject = platform => ({
  ...commonOptions,
  displayName: platform,
  preset: '@react-native/jest-preset',
  testMatch: ['**/*.test.tsx', '**/services/native/*.test.ts'],
  haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpPlatform.ts'],
  transform: {
    '\\.mjs$': 'babel-jest',
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
});

module.exports = {
  testTimeout: 120000,
  projects: [nodeProject, createPlatformProject('ios'), createPlatformProject('android')],
};
