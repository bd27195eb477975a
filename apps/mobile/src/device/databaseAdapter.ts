import type { AppSchema, DatabaseAdapter, SchemaMigrations } from '@nozbe/watermelondb';

interface DatabaseAdapterOptions {
  schema: AppSchema;
  migrations: SchemaMigrations;
  /** Called if the database cannot be opened or migrated. */
  onSetUpError?: (error: Error) => void;
}

/** Opens the app's one database. */
export type DatabaseAdapterFactory = (options: DatabaseAdapterOptions) => DatabaseAdapter;
