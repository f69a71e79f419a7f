const SERVICE_DIRECTORIES = [
  'projects',
  'import',
  'player',
  'export',
  'billing',
  'analysis',
  'device',
];
const INTERFACE_DIRECTORIES = ['screens', 'features', 'navigation'];
const PRESENTATION_DIRECTORIES = ['components', 'theme'];
const ADAPTER_DIRECTORIES = ['platform', 'specs'];

const REACT_PACKAGES = [
  'react',
  'react-native',
  'react-native-*',
  'react-redux',
  '@shopify/*',
  '@react-navigation/*',
];
const DEVICE_PACKAGES = [
  '@dr.pogodin/react-native-fs',
  '@op-engineering/op-sqlite',
  '@react-native-async-storage/async-storage',
  '@react-native-documents/picker',
  '@sayem314/react-native-keep-awake',
  'react-native-audio-api',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-share',
];

/** Forbids files in `directories` of src/ to import dev/, `forbiddenDirectories` or `forbiddenPackages`. */
function createLayerRule(directories, forbiddenDirectories, forbiddenPackages) {
  const directoryPatterns = ['dev', ...forbiddenDirectories].flatMap(name =>
    ['./', '../', '../../', '../../../'].map(prefix => `${prefix}${name}/**`),
  );
  return {
    files: directories.map(name =>
      name.endsWith('.tsx') ? `src/${name}` : `src/${name}/**`,
    ),
    excludedFiles: ['**/__tests__/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: [...directoryPatterns, ...forbiddenPackages],
              message:
                'This import breaks the layer order in docs/architecture.md.',
            },
          ],
        },
      ],
    },
  };
}

const ABOVE_SERVICES = [
  'store',
  ...INTERFACE_DIRECTORIES,
  ...PRESENTATION_DIRECTORIES,
];

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: [
    'build/',
    'android/',
    'ios/',
    'test-results/',
    '!.eslintrc.js',
    '!.prettierrc.js',
  ],
  rules: { 'no-void': ['error', { allowAsStatement: true }] },
  overrides: [
    {
      files: ['*.mjs', 'dev/**', 'e2e/**', 'scripts/**'],
      env: { node: true, browser: true, es2022: true },
      parserOptions: { ecmaVersion: 2022, sourceType: 'module' },
    },
    createLayerRule(
      ['core'],
      [...ABOVE_SERVICES, ...SERVICE_DIRECTORIES, ...ADAPTER_DIRECTORIES],
      [...REACT_PACKAGES, ...DEVICE_PACKAGES],
    ),
    createLayerRule(
      SERVICE_DIRECTORIES,
      [...ABOVE_SERVICES, ...ADAPTER_DIRECTORIES],
      [...REACT_PACKAGES, ...DEVICE_PACKAGES],
    ),
    createLayerRule(ADAPTER_DIRECTORIES, ABOVE_SERVICES, []),
    createLayerRule(
      ['store'],
      [
        ...INTERFACE_DIRECTORIES,
        ...PRESENTATION_DIRECTORIES,
        ...ADAPTER_DIRECTORIES,
      ],
      DEVICE_PACKAGES,
    ),
    createLayerRule(
      PRESENTATION_DIRECTORIES,
      ['store', ...INTERFACE_DIRECTORIES, ...ADAPTER_DIRECTORIES],
      DEVICE_PACKAGES,
    ),
    createLayerRule(
      [...INTERFACE_DIRECTORIES, 'App.tsx'],
      ADAPTER_DIRECTORIES,
      DEVICE_PACKAGES,
    ),
  ],
};
