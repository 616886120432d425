import path from 'node:path';

import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';
import { rnw } from 'vite-plugin-rnw';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '..');
const {
  API_PORT = '8000',
  PREVIEW_PORT = '5173',
  BUILD_DIRECTORY = 'build',
} = process.env;

/** Compiles worklets. Only the modules that import Reanimated have any. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  transform: {
    filter: { code: /from ['"]react-native-reanimated['"]/ },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        retainLines: true,
        parserOpts: { plugins: ['jsx', 'typescript'] },
        plugins: [
          ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
        ],
      });
      return result?.code;
    },
  },
};

const serverOptions = {
  host: '127.0.0.1',
  port: Number(PREVIEW_PORT),
  strictPort: true,
  proxy: {
    '/api/': {
      target: `http://127.0.0.1:${API_PORT}`,
      rewrite: (url: string) => url.replace(/^\/api/, ''),
    },
  },
};

export default defineConfig({
  root: path.join(ROOT_DIRECTORY, 'dev/preview'),
  publicDir: path.resolve(ROOT_DIRECTORY, BUILD_DIRECTORY, 'catalog'),
  clearScreen: false,
  plugins: [rnw(), workletsPlugin],
  optimizeDeps: {
    // Each icon is an entry point, so a new one would restart the optimizer.
    exclude: ['lucide-react-native'],
    rolldownOptions: { plugins: [workletsPlugin] },
  },
  server: serverOptions,
  preview: serverOptions,
  build: {
    outDir: path.resolve(ROOT_DIRECTORY, BUILD_DIRECTORY, 'preview'),
    emptyOutDir: true,
    // tesseract.js requests its language data by a fixed file name.
    rolldownOptions: { output: { assetFileNames: 'assets/[name][extname]' } },
  },
});
