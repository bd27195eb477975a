import { appSchema, Database } from '@nozbe/watermelondb';
import { schemaMigrations } from '@nozbe/watermelondb/Schema/migrations';
import type { DatabaseAdapterFactory } from '../../device/databaseAdapter';

const schema = appSchema({ version: 1, tables: [] });

/** Each new schema version needs a step here. Without one, WatermelonDB resets the database and loses the outbox. */
const migrations = schemaMigrations({ migrations: [] });

export function openDatabase(createAdapter: DatabaseAdapterFactory, onSetUpError: (error: Error) => void): Database {
  return new Database({ adapter: createAdapter({ schema, migrations, onSetUpError }), modelClasses: [] });
}
