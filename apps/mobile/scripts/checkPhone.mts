import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join, relative, resolve } from 'node:path';
import { z } from 'zod';

const PLATFORMS = ['ios', 'android'] as const;
type Platform = (typeof PLATFORMS)[number];

const APP_DIRECTORY = resolve(import.meta.dirname, '..');
const ROOT_DIRECTORY = resolve(APP_DIRECTORY, '../..');
const OUTPUT_DIRECTORY = join(APP_DIRECTORY, 'build/bundles');
const HERMES_COMPILER_PATH = join(
  ROOT_DIRECTORY,
  `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`,
);
/** Those of the Gradle and Xcode builds. The second moves the debug information from the bytecode to a source map. */
const RELEASE_HERMES_FLAGS = ['-O', '-output-source-map'];

/** Example: `apps/mobile/dev/web/main.tsx`. */
const DEVELOPMENT_SOURCE_PATTERN = /^(apps|packages)\/.*(\/dev\/|\/test\/|\.test\.tsx?$)/;
/** Example: `node_modules/@nozbe/watermelondb/adapters/lokijs/index.js`. */
const DEVELOPMENT_LIBRARY_PATTERN = /\/(lokijs|better-sqlite3|react-native-web|react-dom)\//;
/** Example: the `@nozbe/watermelondb` of `node_modules/@nozbe/watermelondb/index.js`. */
const PACKAGE_NAME_PATTERN = /(?<=^node_modules\/)(@[^/]+\/)?[^/]+/;

const lockfileSchema = z.object({ packages: z.record(z.string(), z.unknown()) });
const sourceMapSchema = z.object({ sources: z.array(z.string()) });
const autolinkingSchema = z.object({
  dependencies: z.record(z.string(), z.object({ platforms: z.record(z.string(), z.unknown()) })),
});
type Autolinking = z.infer<typeof autolinkingSchema>;

function readJson(path: string): unknown {
  return JSON.parse(readFileSync(path, 'utf8'));
}

function runReactNative(...commandArguments: string[]): string {
  const cliPath = join(ROOT_DIRECTORY, 'node_modules/react-native/cli.js');
  return execFileSync(process.execPath, [cliPath, ...commandArguments], { cwd: APP_DIRECTORY, encoding: 'utf8' });
}

function assertEmpty(violations: string[], description: string): void {
  assert.ok(violations.length === 0, `${description}:\n${violations.join('\n')}`);
}

function formatFileSize(path: string): string {
  return `${(statSync(path).size / 1_000_000).toFixed(1)} MB`;
}

function checkLockfile(): void {
  const { packages } = lockfileSchema.parse(readJson(join(ROOT_DIRECTORY, 'package-lock.json')));
  assertEmpty(
    Object.keys(packages).filter((path) => path.startsWith('apps/mobile/node_modules/')),
    'package-lock.json nests packages that hoisted libraries cannot resolve',
  );
}

function isNativeLibrary(packageName: string): boolean {
  const fileNames = readdirSync(join(ROOT_DIRECTORY, 'node_modules', packageName));
  return packageName !== 'react-native' && fileNames.some((name) => name === 'android' || name.endsWith('.podspec'));
}

function checkBundleSources(platform: Platform, sourceMapPath: string, autolinking: Autolinking): void {
  const paths = sourceMapSchema.parse(readJson(sourceMapPath)).sources.map((path) => relative(ROOT_DIRECTORY, path));
  assert.ok(paths.includes('apps/mobile/index.js'), `${sourceMapPath} does not list the entry file`);
  assertEmpty(
    paths.filter((path) => DEVELOPMENT_SOURCE_PATTERN.test(path) || DEVELOPMENT_LIBRARY_PATTERN.test(path)),
    `The ${platform} bundle contains development files`,
  );

  const packageNames = new Set(paths.flatMap((path) => PACKAGE_NAME_PATTERN.exec(path)?.[0] ?? []));
  assertEmpty(
    [...packageNames].filter((name) => isNativeLibrary(name) && !autolinking.dependencies[name]?.platforms[platform]),
    `The ${platform} bundle imports native libraries that are not autolinked`,
  );
}

function checkBundle(platform: Platform, autolinking: Autolinking): void {
  const bundlePath = join(OUTPUT_DIRECTORY, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = join(OUTPUT_DIRECTORY, `${platform}.hbc`);

  runReactNative(
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  );
  checkBundleSources(platform, sourceMapPath, autolinking);
  execFileSync(HERMES_COMPILER_PATH, [...RELEASE_HERMES_FLAGS, '-w', '-emit-binary', '-out', bytecodePath, bundlePath]);

  console.log(`${platform}: ${formatFileSize(bundlePath)} of JavaScript, ${formatFileSize(bytecodePath)} of bytecode`);
}

checkLockfile();
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
const autolinking = autolinkingSchema.parse(JSON.parse(runReactNative('config')));
for (const platform of PLATFORMS) {
  checkBundle(platform, autolinking);
}
