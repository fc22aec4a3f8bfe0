import expoPreset from 'jest-expo/jest-preset.js';

export default {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver.js',
  roots: ['<rootDir>/test'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  // The font and picture packages need the preset's asset transform too.
  transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(pretendard|@lobehub|'),
  ),
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/test/support/remove-intl.ts',
    '<rootDir>/test/support/jest-setup.ts',
  ],
  testTimeout: 180_000,
};
