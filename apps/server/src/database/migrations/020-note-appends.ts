import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`ALTER TABLE items ADD COLUMN note_appends jsonb NOT NULL DEFAULT '[]'`.execute(database);
}
