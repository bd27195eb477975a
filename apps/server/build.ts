import { readFile, rm } from 'node:fs/promises';
import { build } from 'esbuild';

const manifest: { dependencies: Record<string, string> } = JSON.parse(await readFile('package.json', 'utf8'));

await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: ['src/main.ts', 'src/**/*.worker.ts'],
  // `createWorkerPool` expects each worker beside the module that starts it.
  entryNames: '[name]',
  outdir: 'dist',
  bundle: true,
  // Splitting keeps a dynamic import lazy, so a library that is not used is not loaded.
  splitting: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  // Workspace packages are TypeScript source, so they are bundled.
  external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@save-search/')),
});
