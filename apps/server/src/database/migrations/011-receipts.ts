import { sql, type Kysely } from 'kysely';
import { addOwnerPolicy } from '../ownerPolicy.ts';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE automations (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      -- Deleting the tag keeps the automation's table. A merge can give one tag several automations.
      trigger_tag_id uuid REFERENCES tags ON DELETE SET NULL,
      kind text NOT NULL CHECK (kind = 'receipt')
    );
    CREATE INDEX ON automations (owner_id);
    CREATE INDEX ON automations (trigger_tag_id);
  `.execute(database);
  await addOwnerPolicy(database, 'automations');
}
