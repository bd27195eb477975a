import { sql, type Kysely } from 'kysely';
import { addOwnerPolicy } from '../ownerPolicy.ts';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE notifications (
      id uuid PRIMARY KEY,
      owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      kind text NOT NULL CHECK (kind IN ('reminder', 'digest', 'monthly_summary', 'lapse')),
      status text NOT NULL DEFAULT 'queued' CHECK (status IN ('queued', 'sent', 'failed')),
      created_at timestamptz NOT NULL
    );
    CREATE INDEX ON notifications (owner_id);

    CREATE TABLE outbound_messages (
      id uuid PRIMARY KEY,
      owner_id uuid REFERENCES users ON DELETE CASCADE,
      unlinked_recipient jsonb,
      content jsonb NOT NULL,
      fallback_content jsonb,
      push_message jsonb,
      quoted_message_id text,
      item_id uuid REFERENCES items ON DELETE SET NULL,
      status text NOT NULL DEFAULT 'queued' CHECK (status IN ('queued', 'sent', 'failed')),
      attempt integer NOT NULL DEFAULT 1,
      expires_at timestamptz NOT NULL,
      CHECK (num_nonnulls(owner_id, unlinked_recipient) = 1)
    );
    CREATE INDEX ON outbound_messages (owner_id);
    CREATE INDEX ON outbound_messages (item_id) WHERE item_id IS NOT NULL;
    CREATE INDEX ON outbound_messages (expires_at);

    -- Every send updates one shared row. Unlogged, the update holds its lock without waiting for the disk.
    CREATE UNLOGGED TABLE send_buckets (
      name text,
      subject_hash text,
      refilled_at timestamptz NOT NULL,
      PRIMARY KEY (name, subject_hash)
    );
    ALTER TABLE send_buckets ENABLE ROW LEVEL SECURITY;

    CREATE TABLE push_devices (
      session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
      owner_id uuid NOT NULL,
      device jsonb NOT NULL UNIQUE,
      registered_at timestamptz NOT NULL
    );
    CREATE INDEX ON push_devices (owner_id);
  `.execute(database);
  for (const table of ['notifications', 'outbound_messages', 'push_devices']) {
    await addOwnerPolicy(database, table);
  }
}
