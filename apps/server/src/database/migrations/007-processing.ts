import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE host_schedules (
      host_hash text PRIMARY KEY,
      reserved_until timestamptz NOT NULL
    );
    ALTER TABLE host_schedules ENABLE ROW LEVEL SECURITY;
  `.execute(database);
}
