import { hash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { basename, join } from 'node:path';
import type { Plugin } from 'vite';

/** The code that passes worklets to Reanimated's hooks. In a browser, Reanimated's own worklets are plain functions. */
const WORKLET_SOURCE_PATH =
  /(react-native-(gesture-handler|drawer-layout|image-zoom)|bottom-sheet|apps\/mobile\/src)\/.*\.[jt]sx?$/;
/** Example: `useAnimatedStyle(() => …)`. */
const WORKLET_USAGE = /worklet|useAnimated|useDerivedValue|Gesture\./;

const CACHE_DIRECTORY = join(import.meta.dirname, '../../../node_modules/.cache/preview-worklets');
const PLUGIN_OPTIONS = { omitNativeOnlyData: true };
const PLUGIN_VERSION: string = createRequire(import.meta.url)('react-native-worklets/package.json').version;

async function transformWorklets(code: string, filename: string): Promise<string> {
  // A build that finds every file in the cache never loads Babel.
  const { transformAsync } = await import('@babel/core');
  const result = await transformAsync(code, {
    filename,
    cwd: import.meta.dirname,
    configFile: false,
    babelrc: false,
    retainLines: true,
    parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
    plugins: [['react-native-worklets/plugin', PLUGIN_OPTIONS]],
  });
  return result?.code ?? code;
}

async function getTransformedCode(code: string, filename: string): Promise<string> {
  const cacheKey = JSON.stringify([PLUGIN_VERSION, PLUGIN_OPTIONS, process.env.NODE_ENV, basename(filename), code]);
  const cachePath = join(CACHE_DIRECTORY, hash('sha256', cacheKey));

  if (!existsSync(cachePath)) {
    // The rename keeps a concurrent build from reading a partial file.
    const temporaryPath = `${cachePath}.${randomUUID()}`;
    await mkdir(CACHE_DIRECTORY, { recursive: true });
    await writeFile(temporaryPath, await transformWorklets(code, filename));
    await rename(temporaryPath, cachePath);
  }
  return readFile(cachePath, 'utf8');
}

/** Runs the worklets Babel plugin, which records the closure that Reanimated hooks subscribe to. */
export const workletsPlugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: { id: WORKLET_SOURCE_PATH, code: WORKLET_USAGE },
    handler: async (code: string, id: string) => ({ code: await getTransformedCode(code, id), map: null }),
  },
} satisfies Plugin;
