import { hash, randomUUID } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { deserialize, serialize } from 'node:v8';

const CACHE_DIRECTORY = fileURLToPath(new URL('../../../../node_modules/.cache/demo-library', import.meta.url));

/** The code whose results are cached. A change to it invalidates every entry. */
const SOURCE_HASHES = ['drawing', '../../src/adapters/extraction']
  .flatMap((directory) =>
    readdirSync(fileURLToPath(new URL(directory, import.meta.url)), { recursive: true, withFileTypes: true }),
  )
  .filter((entry) => entry.isFile())
  .map((entry) => hash('sha256', readFileSync(join(entry.parentPath, entry.name))));

/** Calls `computeResult` unless a result for `inputs` is on disk. Each input is a Buffer or a JSON value. */
export async function getCachedResult<Result>(
  inputs: unknown[],
  computeResult: () => Promise<Result>,
): Promise<Result> {
  const keyParts = inputs.map((input) => (input instanceof Uint8Array ? hash('sha256', input) : input));
  const cachePath = join(CACHE_DIRECTORY, hash('sha256', JSON.stringify([SOURCE_HASHES, keyParts])));
  if (existsSync(cachePath)) {
    return deserialize(await readFile(cachePath));
  }

  const result = await computeResult();
  // The rename keeps a concurrent process from reading a partial file.
  const temporaryPath = `${cachePath}.${randomUUID()}`;
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  await writeFile(temporaryPath, serialize(result));
  await rename(temporaryPath, cachePath);
  return result;
}
