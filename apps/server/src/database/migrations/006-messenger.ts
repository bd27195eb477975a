import { sql, type Kysely } from 'kysely';
import { addOwnerPolicy } from '../ownerPolicy.ts';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE link_codes (
      owner_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
      code_hash text NOT NULL UNIQUE,
      is_redeemed boolean NOT NULL DEFAULT false,
      expires_at timestamptz NOT NULL
    );

    CREATE TABLE inbound_messages (
      id text PRIMARY KEY,
      sequence_number bigint GENERATED ALWAYS AS IDENTITY UNIQUE,
      owner_id uuid REFERENCES users ON DELETE CASCADE,
      status text NOT NULL CHECK (status IN ('pending', 'blocked', 'done')),
      kind text NOT NULL,
      content jsonb CHECK (content IS NULL OR owner_id IS NOT NULL),
      is_forwarded boolean NOT NULL,
      quoted_message_id text,
      is_read_only boolean NOT NULL DEFAULT false,
      sent_at timestamptz NOT NULL,
      received_at timestamptz NOT NULL
    );
    CREATE INDEX ON inbound_messages (owner_id, sent_at, sequence_number);
    CREATE INDEX ON inbound_messages (owner_id, status) WHERE status <> 'done';
    CREATE INDEX ON inbound_messages (received_at);

    CREATE TABLE message_items (
      message_id text,
      item_id uuid REFERENCES items ON DELETE CASCADE,
      owner_id uuid NOT NULL,
      is_created boolean NOT NULL DEFAULT false,
      PRIMARY KEY (message_id, item_id)
    );
    CREATE INDEX ON message_items (item_id);

    CREATE TABLE quota_warnings (
      owner_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE
    );
  `.execute(database);
  for (const table of ['link_codes', 'inbound_messages', 'message_items', 'quota_warnings']) {
    await addOwnerPolicy(database, table);
  }
}
