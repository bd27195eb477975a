import { connectDatabase } from '../src/database/database.ts';
import { migrateDatabase } from '../src/database/migrateDatabase.ts';
import { createLogger } from '../src/logger.ts';
import { createTemporaryStorage } from './temporaryStorage.ts';

/**
 * Migrates a database that the test servers of this process and its children then copy, which saves each of them about
 * a second. Returns a function that drops it.
 */
export async function createTemplateDatabase() {
  const { databaseUrl, deleteStorage } = await createTemporaryStorage();
  const logger = createLogger('silent');
  const database = connectDatabase(databaseUrl, logger);
  const settings = { databaseUrl, publicUrl: '', sessionSecret: '', contactPhone: '' };
  try {
    await migrateDatabase({ database, logger, settings }).finally(() => database.destroy());
  } catch (error) {
    await deleteStorage();
    throw error;
  }
  process.env.TEMPLATE_DATABASE_URL = databaseUrl;
  return deleteStorage;
}
