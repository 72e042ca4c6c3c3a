import { transformAsync } from '@babel/core';
import { defineConfig } from 'vite';

// Libraries ship their own browser builds as *.web.js. The app has no such file.
const extensions = ['.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const sourcePattern = /^(?!.*node_modules).*\.tsx?$/;
const libraryPattern = /node_modules\/react-native-(reanimated|gesture-handler|worklets)\/.*\.js$/;

/** Runs the worklets Babel plugin on modules whose id matches idPattern. */
function createWorkletsPlugin(idPattern) {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: idPattern,
        code: /worklet|react-native-reanimated|react-native-gesture-handler/,
      },
      async handler(code, id) {
        const result = await transformAsync(code, {
          filename: id,
          configFile: false,
          babelrc: false,
          sourceMaps: true,
          parserOpts: { plugins: id.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
          plugins: ['react-native-worklets/plugin'],
        });
        return { code: result?.code ?? code, map: result?.map };
      },
    },
  };
}

export default defineConfig(({ mode }) => ({
  root: 'dev',
  cacheDir: '../build/vite',
  define: { global: 'globalThis', __DEV__: JSON.stringify(mode !== 'production') },
  plugins: [createWorkletsPlugin(sourcePattern), createWorkletsPlugin(libraryPattern)],
  resolve: { extensions, alias: [{ find: /^react-native$/, replacement: 'react-native-web' }] },
  optimizeDeps: {
    entries: ['*.html'],
    rolldownOptions: { resolve: { extensions }, plugins: [createWorkletsPlugin(libraryPattern)] },
  },
}));
