import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createDatabaseIfMissing, dropDatabase, getDevDatabaseUrl, replaceDatabaseName } from '../dev/databases.ts';

/** Creates an empty database on the development PostgreSQL server, and an empty media directory. */
export async function createTemporaryStorage() {
  const databaseUrl = replaceDatabaseName(getDevDatabaseUrl(), `save_search_test_${randomBytes(8).toString('hex')}`);
  await createDatabaseIfMissing(databaseUrl);
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'save-search-media-'));
  return {
    databaseUrl,
    mediaDirectory,
    async deleteStorage() {
      await dropDatabase(databaseUrl);
      await rm(mediaDirectory, { recursive: true, force: true });
    },
  };
}
