module.exports = {
  preset: '@react-native/jest-preset',
  testMatch: ['**/__tests__/**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: ['/node_modules/', '/build/', '\\.host\\.test\\.'],
  modulePathIgnorePatterns: ['<rootDir>/build/'],
};
