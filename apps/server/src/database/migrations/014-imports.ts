import { sql, type Kysely } from 'kysely';
import { addOwnerPolicy } from '../ownerPolicy.ts';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE import_jobs (
      id uuid PRIMARY KEY,
      owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      source text NOT NULL CHECK (source IN ('pocket', 'instapaper', 'raindrop', 'bookmarks', 'whatsapp')),
      file_name text,
      status text NOT NULL DEFAULT 'uploaded' CHECK (status IN ('uploaded', 'running', 'done', 'failed')),
      error_code text,
      total integer NOT NULL DEFAULT 0,
      imported integer NOT NULL DEFAULT 0,
      skipped integer NOT NULL DEFAULT 0,
      over_limit integer NOT NULL DEFAULT 0,
      created_at timestamptz NOT NULL
    );
    CREATE INDEX ON import_jobs (owner_id, created_at);

    CREATE TABLE import_records (
      import_id uuid REFERENCES import_jobs ON DELETE CASCADE,
      record_index integer,
      owner_id uuid NOT NULL,
      title text NOT NULL,
      url text,
      created_at timestamptz NOT NULL,
      content jsonb,
      skip_reason text,
      PRIMARY KEY (import_id, record_index),
      CHECK ((content IS NULL) <> (skip_reason IS NULL))
    );
    CREATE INDEX import_records_pending_index ON import_records (import_id, created_at DESC, record_index)
      WHERE content IS NOT NULL;
    CREATE INDEX import_records_skipped_index ON import_records (import_id, skip_reason, record_index)
      WHERE skip_reason IS NOT NULL;
  `.execute(database);
  await addOwnerPolicy(database, 'import_jobs');
  await addOwnerPolicy(database, 'import_records');
}
