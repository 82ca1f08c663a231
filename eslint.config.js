const reactNativeConfig = require('@react-native/eslint-config/flat');

// A directory of src/ may import only the directories listed after it.
const layers = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'contexts',
  'theme',
  'store',
  'services',
  'content',
  'rules',
  'types',
];

const sourceImportPatterns = [
  {
    regex: '^(\\.\\.?/)+(dev|test|tools)/',
    message: 'The app must build without dev/, test/ and tools/.',
  },
  { regex: '/services/device', message: 'Only index.js and tests import the device services.' },
  { regex: '^date-fns$', message: 'Metro does not tree-shake. Import date-fns/<function>.' },
];

const nativeLibraryPattern = {
  group: [
    '@notifee/*',
    '@react-native-async-storage/*',
    '@react-native-community/datetimepicker',
    '@sayem314/*',
    'react-native-haptic-feedback',
    'react-native-linear-gradient',
    'react-native-track-player',
  ],
  message: 'Import this library in src/services/device/ and use it through Services.',
};

const frameworkPattern = {
  regex: '^(react|@react|@reduxjs)',
  message: 'src/rules/ holds pure functions without React, React Native or Redux.',
};

function createLayerConfig(layer, layerIndex) {
  const patterns = [...sourceImportPatterns];
  if (layerIndex > 0) {
    patterns.push({
      regex: `^(\\.\\./)+(${layers.slice(0, layerIndex).join('|')})(/|$)`,
      message: `src/${layer}/ must not import from a higher layer.`,
    });
  }
  if (layer !== 'services') {
    patterns.push(nativeLibraryPattern);
  }
  if (layer === 'rules') {
    patterns.push(frameworkPattern);
  }
  return {
    files: [`src/${layer}/**/*.{ts,tsx}`],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const networkMessage = 'The app makes no network requests.';
const hermesMessage = 'Hermes does not implement this API.';

module.exports = [
  { ignores: ['android/', 'ios/', 'dist/', 'coverage/', 'test-results/', 'vendor/'] },
  ...reactNativeConfig.map(config =>
    config.files?.includes('**/*.ts')
      ? { ...config, files: [...config.files, '**/*.mts'] }
      : config,
  ),
  {
    files: ['**/*.{ts,tsx,mts}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'react-native/no-inline-styles': 'off',
    },
  },
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [...sourceImportPatterns, nativeLibraryPattern] },
      ],
    },
  },
  {
    files: ['index.js', 'App.tsx', 'src/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'navigator'].map(name => ({
          name,
          message: networkMessage,
        })),
        ...['structuredClone', 'crypto'].map(name => ({ name, message: hermesMessage })),
      ],
      'no-restricted-properties': [
        'error',
        ...['fetch', 'XMLHttpRequest', 'WebSocket', 'openURL'].map(property => ({
          property,
          message: networkMessage,
        })),
        ...['toSorted', 'groupBy', 'fromAsync', 'randomUUID', 'structuredClone'].map(property => ({
          property,
          message: hermesMessage,
        })),
        ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames'].map(
          property => ({ object: 'Intl', property, message: hermesMessage }),
        ),
      ],
    },
  },
  ...layers.map(createLayerConfig),
  {
    files: ['test/**/*.{ts,tsx}'],
    rules: { 'jest/expect-expect': ['error', { assertFunctionNames: ['expect*', 'assert*'] }] },
  },
];
