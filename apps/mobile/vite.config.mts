import { join } from 'node:path';
import { defineConfig } from 'vite';
import { workletsPlugin } from './dev/workletsPlugin.mts';

const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.mjs', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

export default defineConfig(({ mode }) => ({
  root: join(import.meta.dirname, 'dev/web'),
  base: '/preview/',
  plugins: [workletsPlugin],
  define: { global: 'globalThis', __DEV__: JSON.stringify(mode !== 'production') },
  resolve: { extensions: EXTENSIONS, alias: [{ find: /^react-native$/, replacement: 'react-native-web' }] },
  optimizeDeps: { rolldownOptions: { resolve: { extensions: EXTENSIONS }, plugins: [workletsPlugin] } },
  build: {
    outDir: join(import.meta.dirname, 'build/web'),
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    // The preview is one bundle, like the phone's, so that every screen opens offline.
    chunkSizeWarningLimit: 5000,
    // Libraries mark modules with 'use client', which only server rendering reads.
    rolldownOptions: { checks: { moduleLevelDirective: false, bundlerTimings: false } },
  },
}));
