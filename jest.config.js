// Prefixes of the packages that publish untranspiled or ESM-only code.
const TRANSFORMED_PACKAGES = [
  '@gorhom',
  '@notifee',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'jotai',
  'kdbush',
  'nativewind',
  'react-freeze',
  'react-native',
  'standard-navigation',
  'supercluster',
  'uuid',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: {defaultPlatform: platform, platforms: ['android', 'ios', 'native']},
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/scripts'],
    resolver: '<rootDir>/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/jest/setup.js'],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/jest/cssMock.js',
      // The CommonJS build needs no transform.
      '^lucide-react-native/icons/(.+)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
    transform: {
      '/node_modules/.+\\.[jt]sx?$': '<rootDir>/jest/packageTransformer.js',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    ],
    clearMocks: true,
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // On two cores, the default is one worker.
  maxWorkers: 2,
  // With an empty cache, a file's first render transforms React Native's lazily required modules.
  testTimeout: 60_000,
};
