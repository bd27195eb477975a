import { join } from 'node:path';
import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.mjs', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

/** Example: `node_modules/react-native-reanimated/lib/module/index.js`. */
const WORKLET_SOURCE_PATH =
  /(react-native-(reanimated|worklets|gesture-handler|drawer-layout|image-zoom)|bottom-sheet|apps\/mobile\/src)\/.*\.[jt]sx?$/;
/** Example: `useAnimatedStyle(() => …)`. */
const WORKLET_USAGE = /worklet|useAnimated|useDerivedValue|Gesture\./;

/** Runs the worklets Babel plugin, which records the closure that Reanimated hooks subscribe to. */
const workletsPlugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: { id: WORKLET_SOURCE_PATH, code: WORKLET_USAGE },
    async handler(code: string, id: string) {
      const result = await transformAsync(code, {
        filename: id,
        cwd: import.meta.dirname,
        configFile: false,
        babelrc: false,
        sourceMaps: true,
        parserOpts: { plugins: id.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
      });
      return result?.code ? { code: result.code, map: result.map } : null;
    },
  },
} satisfies Plugin;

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
    reportCompressedSize: false,
    // The preview is one bundle, like the phone's, so that every screen opens offline.
    chunkSizeWarningLimit: 5000,
    // Libraries mark modules with 'use client', which only server rendering reads.
    rolldownOptions: { checks: { moduleLevelDirective: false, bundlerTimings: false } },
  },
}));
