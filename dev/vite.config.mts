import {transformAsync} from '@babel/core';
import react from '@vitejs/plugin-react';
import {defineConfig, type Plugin} from 'vite';

// Third-party libraries ship their browser code as .web.js files. The app has none.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

/** react-native-gesture-handler is published with its worklets uncompiled. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  transform: {
    filter: {id: /react-native-gesture-handler\/.*\.js$/},
    async handler(code, filename) {
      const options = {filename, configFile: false, plugins: ['react-native-worklets/plugin']};
      return (await transformAsync(code, options))?.code;
    },
  },
};

const define = {global: 'globalThis', __DEV__: 'true'};

export default defineConfig({
  root: import.meta.dirname,
  cacheDir: '../build/vite',
  server: {host: '127.0.0.1'},
  // The browser tests use a build.
  build: {outDir: '../build/preview', emptyOutDir: true},
  // op-sqlite's worker imports this module only under Metro.
  worker: {format: 'es', rolldownOptions: {external: [/opsqlite-web-wasm-asset/]}},
  plugins: [react(), workletsPlugin],
  define,
  resolve: {alias: {'react-native': 'react-native-web'}, extensions},
  optimizeDeps: {
    // Both load a worker or a .wasm file relative to their own URL.
    exclude: ['@op-engineering/op-sqlite', '@sqlite.org/sqlite-wasm'],
    rolldownOptions: {plugins: [workletsPlugin], resolve: {extensions}, transform: {define}},
  },
});
