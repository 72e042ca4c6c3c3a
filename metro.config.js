const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { readdirSync } = require('node:fs');
const path = require('node:path');

const CALCULATION_DIRECTORIES = ['aircraft', 'flight', 'performance', 'units', 'weightBalance'];

// An inline require runs at every call. These modules call each other often and all load at launch.
const calculationPaths = CALCULATION_DIRECTORIES.flatMap(name => {
  const directory = path.join(__dirname, 'src/lib', name);
  return readdirSync(directory).map(fileName => path.join(directory, fileName));
});

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  transformer: {
    getTransformOptions: async () => ({
      transform: {
        experimentalImportSupport: false,
        inlineRequires: {
          blockList: Object.fromEntries(calculationPaths.map(filePath => [filePath, true])),
        },
      },
    }),
  },
});
