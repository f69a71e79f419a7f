/** Tests that import React Native. All others run without its setup, which makes them start faster. */
const INTERFACE_TEST_PATTERNS = [
  '\\.test\\.tsx$',
  '/src/(components|features|navigation|platform|screens|theme)/.*\\.test\\.ts$',
];

/** Packages that publish untranspiled source or ES modules. */
const TRANSFORMED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@dr.pogodin',
  '@op-engineering',
  '@sayem314',
  '@react-navigation',
  '@shopify/react-native-skia',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
  'react-error-boundary',
  'uuid',
];

const EXCLUDED_TEST_PATTERNS = ['/node_modules/', '\\.host\\.test\\.'];

const sharedOptions = {
  modulePathIgnorePatterns: ['<rootDir>/build/'],
  transformIgnorePatterns: [
    `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
  ],
};

module.exports = {
  // With an empty cache, React Native's lazily loaded modules are transformed during a test.
  testTimeout: 120_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'logic',
      testEnvironment: 'node',
      testRegex: '/__tests__/.*\\.test\\.ts$',
      testPathIgnorePatterns: [
        ...EXCLUDED_TEST_PATTERNS,
        ...INTERFACE_TEST_PATTERNS,
      ],
    },
    {
      ...sharedOptions,
      displayName: 'interface',
      preset: '@react-native/jest-preset',
      testEnvironment: '@shopify/react-native-skia/jestEnv.js',
      testEnvironmentOptions: {
        customExportConditions: ['require', 'react-native'],
      },
      transform: {
        '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
      },
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: [
        '@shopify/react-native-skia/jestSetup.js',
        'react-native-gesture-handler/jestSetup.js',
      ],
      setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpInterfaceTests.ts'],
      testRegex: INTERFACE_TEST_PATTERNS,
      testPathIgnorePatterns: EXCLUDED_TEST_PATTERNS,
    },
  ],
};
