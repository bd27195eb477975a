import { runMigrations } from 'graphile-worker';
import { Migrator, sql } from 'kysely';
import { createQueueLogger } from '../jobs/queueLogger.ts';
import type { Services } from '../services.ts';
import { migrations } from './migrations/index.ts';

export async function migrateDatabase({
  database,
  logger,
  settings,
}: Pick<Services, 'database' | 'logger' | 'settings'>): Promise<void> {
  await database.transaction().execute(async (lockTransaction) => {
    // Processes that start together migrate one after another.
    await sql`SELECT pg_advisory_xact_lock(hashtextextended('migrations', 0))`.execute(lockTransaction);
    await runMigrations({ connectionString: settings.databaseUrl, logger: createQueueLogger(logger) });

    const migrator = new Migrator({ db: database, provider: { getMigrations: async () => migrations } });
    const { error } = await migrator.migrateToLatest();
    if (error) {
      throw error;
    }
  });
}
