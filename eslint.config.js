const reactNativeConfig = require('@react-native/eslint-config/flat');

const TEST_FILES = ['**/*.test.{js,ts,tsx}', '**/*.perf-test.tsx'];

const DEV_IMPORTS = {
  regex: '^(\\.\\.?/)+(dev|e2e)/',
  message: 'The product must not import from dev/ or e2e/.',
};

const LUCIDE_ROOT_IMPORTS = {
  regex: '^lucide-react-native(/icons)?$',
  allowTypeImports: true,
  message:
    'Import lucide-react-native/icons/<name>; the root bundles every icon.',
};

const DEVICE_LIBRARY_IMPORTS = {
  group: [
    '@notifee/react-native',
    '@react-native-community/*',
    'react-native-background-fetch',
    'react-native-config',
    'react-native-file-access',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-localize',
    'react-native-map-clustering',
    'react-native-maps',
    'react-native-mmkv',
    'react-native-share',
    'socket.io-client',
  ],
  message: 'Only src/adapters imports a device library.',
};

const DEVICE_API_IMPORTS = {
  regex: '^react-native$',
  importNames: ['Linking', 'PermissionsAndroid', 'Share'],
  message: 'Only src/adapters imports a device API.',
};

const DEVICE_IMPORTS = [DEVICE_LIBRARY_IMPORTS, DEVICE_API_IMPORTS];

const PRIMITIVE_IMPORTS = {
  regex: '^(react-native|react-native-gesture-handler|@gorhom/bottom-sheet)$',
  importNamePattern: '^(Button|Pressable|Text|Touchable\\w+)$',
  allowTypeImports: true,
  message: 'Use the accessible wrapper from src/components.',
};

const AXIOS_IMPORTS = {
  regex: '^axios$',
  message: 'A screen calls the API through a hook from src/api.',
};

const SCREEN_IMPORTS = {
  regex: '^(@/|(\\.\\./)+)(screens/|\\w+Screen(/|$))',
  message:
    'Only src/navigation imports a screen; a screen imports its own files by relative path.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {patterns: [DEV_IMPORTS, LUCIDE_ROOT_IMPORTS, ...patterns]},
      ],
    },
  };
}

module.exports = [
  {
    ignores: [
      'android',
      'build',
      'coverage',
      'ios',
      'playwright-report',
      'server',
      'src/api/generated',
      'test-results',
      'vendor',
      '**/.cache',
    ],
  },
  ...reactNativeConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      'react-hooks/exhaustive-deps': 'error',
      // `void` marks a promise that is deliberately not awaited.
      'no-void': ['error', {allowAsStatement: true}],
    },
  },
  // A later entry replaces an earlier one for the files that both match.
  restrictImports(
    ['App.tsx', 'index.js', 'src/**/*.{ts,tsx}'],
    [...DEVICE_IMPORTS, PRIMITIVE_IMPORTS, SCREEN_IMPORTS],
  ),
  restrictImports(
    ['src/adapters/**/*.{ts,tsx}'],
    [PRIMITIVE_IMPORTS, SCREEN_IMPORTS],
  ),
  restrictImports(
    ['src/components/**/*.{ts,tsx}'],
    [...DEVICE_IMPORTS, SCREEN_IMPORTS],
  ),
  restrictImports(
    ['src/navigation/**/*.{ts,tsx}'],
    [...DEVICE_IMPORTS, PRIMITIVE_IMPORTS],
  ),
  restrictImports(['src/testing/**/*.{ts,tsx}'], []),
  restrictImports(
    ['src/screens/**/*.{ts,tsx}'],
    [...DEVICE_IMPORTS, PRIMITIVE_IMPORTS, SCREEN_IMPORTS, AXIOS_IMPORTS],
  ),
  {files: ['jest/**'], languageOptions: {globals: {jest: 'readonly'}}},
  {
    files: ['**/*.config.js'],
    languageOptions: {globals: {__filename: 'readonly'}},
  },
  {
    files: TEST_FILES,
    rules: {
      'jest/expect-expect': [
        'error',
        {assertFunctionNames: ['expect', 'expect*', 'measure*']},
      ],
      'jest/no-commented-out-tests': 'error',
      'jest/no-conditional-expect': 'error',
      'jest/no-standalone-expect': 'error',
      'jest/valid-title': 'error',
    },
  },
];
