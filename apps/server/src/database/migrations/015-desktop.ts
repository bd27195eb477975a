import { sql, type Kysely } from 'kysely';
import { addOwnerPolicy } from '../ownerPolicy.ts';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE desktop_tokens (
      owner_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
      seed uuid NOT NULL,
      token_hash text NOT NULL UNIQUE
    );

    CREATE TABLE page_captures (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      item_id uuid NOT NULL REFERENCES items ON DELETE CASCADE,
      owner_id uuid NOT NULL,
      html bytea NOT NULL
    );
    CREATE INDEX ON page_captures (item_id);
  `.execute(database);
  await addOwnerPolicy(database, 'desktop_tokens');
  await addOwnerPolicy(database, 'page_captures');
}
