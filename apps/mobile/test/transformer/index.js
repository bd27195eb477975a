// Jest caches transformed files for each project, but they are equal on both platforms. This transformer shares them.
const { hash, randomUUID } = require('node:crypto');
const { existsSync, mkdirSync, readdirSync, readFileSync, renameSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');

/** React Native's own files, which have Flow syntax. */
const FLOW_SOURCE_PATH = /node_modules\/@?react-native\/.+\.js$/;

/** A change to one of these files invalidates every result. */
const CONFIGURATION_HASHES = [
  ...readdirSync(__dirname),
  '../../babel.config.js',
  '../../tsconfig.json',
  '../../../../package-lock.json',
].map((path) => hash('sha1', readFileSync(join(__dirname, path))));

/** Loads a compiler on its first use, so a worker that finds every file in the cache loads none. */
function loadTransformer(filename) {
  if (FLOW_SOURCE_PATH.test(filename)) {
    return require('babel-jest').createTransformer();
  }
  return filename.includes('node_modules') ? require('./libraryTransformer') : require('./appTransformer');
}

function getCacheKey(source, filename, { instrument }) {
  return hash('sha1', [...CONFIGURATION_HASHES, instrument, filename, source].join('\0'));
}

function transformFile(source, filename, options) {
  const cacheDirectory = join(options.config.cacheDirectory, 'all-platforms');
  const cachePath = join(cacheDirectory, getCacheKey(source, filename, options));
  if (existsSync(cachePath)) {
    return JSON.parse(readFileSync(cachePath, 'utf8'));
  }

  // Jest instruments the result for coverage.
  const result = loadTransformer(filename).process(source, filename, { ...options, instrument: false });
  // The rename keeps another worker from reading a partial file.
  const temporaryPath = `${cachePath}.${randomUUID()}`;
  mkdirSync(cacheDirectory, { recursive: true });
  writeFileSync(temporaryPath, JSON.stringify(result));
  renameSync(temporaryPath, cachePath);
  return result;
}

module.exports = { getCacheKey, process: transformFile };
