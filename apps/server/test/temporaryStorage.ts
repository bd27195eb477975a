import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createDatabase, dropDatabase, replaceDatabaseName } from '../dev/databases.ts';
import { readDevConfig } from '../dev/devConfig.ts';

/** Creates an empty media directory, and a database that is empty or a copy of the one at `templateUrl`. */
export async function createTemporaryStorage(templateUrl?: string) {
  const databaseName = `save_search_test_${randomBytes(8).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(readDevConfig().DATABASE_URL, databaseName);
  await createDatabase(databaseUrl, templateUrl);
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
