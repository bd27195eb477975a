import { randomUUID } from 'node:crypto';
import { Migrator } from 'kysely';
import { pino } from 'pino';
import { connectDatabase } from '../src/database/database.ts';
import { migrations } from '../src/database/migrations/index.ts';
import { createTemporaryStorage } from './temporaryStorage.ts';

/** Creates a database with the migrations up to `migrationName`. `services` is the argument of `migrateDatabase`. */
export async function createReleasedDatabase(migrationName: keyof typeof migrations) {
  const { databaseUrl, deleteStorage } = await createTemporaryStorage();
  const logger = pino({ level: 'silent' });
  const database = connectDatabase(databaseUrl, logger);
  await new Migrator({ db: database, provider: { getMigrations: async () => migrations } }).migrateTo(migrationName);

  /** Inserts a user who owns one item for each element of `itemColumns`. */
  async function insertItems(itemColumns: object[]) {
    const createdAt = new Date();
    const { id: ownerId } = await database
      .insertInto('users')
      .values({ email: 'ana@example.com', locale: 'en', timezone: 'UTC', createdAt })
      .returning('id')
      .executeTakeFirstOrThrow();
    const sharedColumns = { ownerId, type: 'text', source: 'app', createdAt, updatedAt: createdAt } as const;
    const rows = itemColumns.map((columns) => ({ id: randomUUID(), ...sharedColumns, ...columns }));
    await database.insertInto('items').values(rows).execute();
  }

  async function deleteDatabase() {
    await database.destroy();
    await deleteStorage();
  }

  return { database, services: { database, logger, settings: { databaseUrl } }, insertItems, deleteDatabase };
}
