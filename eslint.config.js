const reactNativeConfig = require('@react-native/eslint-config/flat');

const testFiles = ['**/*.test.{ts,tsx}'];

const devImports = { group: ['**/dev/**'], message: 'Code that ships must not import dev/.' };
const adapterImports = {
  group: ['**/services/native/**', './native/**'],
  message: 'Only index.js imports the native adapters. Use useServices().',
};
const deviceImports = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@react-native-async-storage/*',
    '@react-native-community/netinfo',
    '@react-native-documents/*',
    'react-native-geolocation-service',
    'react-native-html-to-pdf',
    'react-native-mail',
    'react-native-share',
  ],
  message: 'Only src/lib/services/native imports a device library.',
};
const reactImports = {
  group: ['react', 'react-native', 'react-native-*', '@react-native*/*', '@react-navigation/*'],
  message: 'Calculation modules import neither React nor React Native.',
};
const createLayerImports = group => ({
  group,
  message: 'Imports run one way: navigation, screens, components, lib.',
});
const aboveScreens = createLayerImports(['**/navigation/*', '!**/navigation/routes']);
const aboveComponents = createLayerImports(['**/navigation/**', '**/screens/**']);
const aboveLib = createLayerImports([...aboveComponents.group, '**/components/**']);
const appRestrictions = [devImports, adapterImports, deviceImports];

const restrictImports = (files, patterns) => ({
  files,
  ignores: testFiles,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

const missingInHermes = 'Hermes does not provide this built-in on every platform.';

module.exports = [
  { ignores: ['android/', 'ios/', 'build/', 'coverage/'] },
  // The project has no Flow code.
  ...reactNativeConfig.filter(config => !config.plugins?.['ft-flow']),
  {
    rules: {
      curly: 'error',
      'no-nested-ternary': 'error',
      'react-native/no-unused-styles': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  { files: testFiles, rules: { 'jest/expect-expect': 'error' } },

  restrictImports(['index.js'], [devImports]),
  restrictImports(['src/**'], appRestrictions),
  restrictImports(['src/screens/**'], [...appRestrictions, aboveScreens]),
  restrictImports(['src/components/**'], [...appRestrictions, aboveComponents]),
  restrictImports(['src/lib/**'], [...appRestrictions, aboveLib, reactImports]),
  restrictImports(['src/lib/{services,store,theme}/**'], [...appRestrictions, aboveLib]),
  restrictImports(['src/lib/services/native/**'], [devImports, aboveLib]),

  {
    files: ['src/**'],
    ignores: testFiles,
    rules: {
      'no-restricted-globals': ['error', { name: 'TextDecoder', message: missingInHermes }],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: missingInHermes },
        { property: 'formatToParts', message: missingInHermes },
        { object: 'Array', property: 'fromAsync', message: missingInHermes },
        ...['ListFormat', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map(property => ({
          object: 'Intl',
          property,
          message: missingInHermes,
        })),
      ],
    },
  },
];
