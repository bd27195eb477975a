import { sql, type Kysely } from 'kysely';
import { addOwnerPolicy } from '../ownerPolicy.ts';

const createItemTables = sql`
  CREATE TABLE items (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    type text NOT NULL CHECK (type IN ('link', 'photo', 'voice', 'document', 'location', 'text')),
    source text NOT NULL CHECK (source IN ('messenger', 'extension', 'bookmarklet', 'import', 'app')),
    status text NOT NULL DEFAULT 'received' CHECK (status IN ('received', 'processing', 'ready', 'failed')),
    processing_error text,
    completed_steps text[] NOT NULL DEFAULT '{}',
    deduplication_key text,
    title text NOT NULL,
    derived_title text NOT NULL DEFAULT '',
    is_title_provisional boolean NOT NULL DEFAULT true,
    note text NOT NULL DEFAULT '',
    url text,
    destination_url text,
    destination_key text,
    site_name text,
    reading_minutes integer,
    file_name text,
    mime_type text,
    size_bytes integer,
    page_count integer,
    duration_seconds double precision,
    waveform smallint[],
    aspect_ratio double precision,
    lat double precision,
    lng double precision,
    place_name text,
    place_address text,
    media_key text,
    thumbnail_key text,
    playback_key text,
    archive_key text,
    ocr_text text,
    ocr_alternate_texts text[] NOT NULL DEFAULT '{}',
    word_boxes jsonb NOT NULL DEFAULT '[]',
    transcript text,
    article_text text,
    document_text text,
    public_slug text,
    title_edited_at timestamptz,
    note_edited_at timestamptz,
    deletion_edited_at timestamptz,
    created_at timestamptz(3) NOT NULL,
    updated_at timestamptz NOT NULL,
    deleted_at timestamptz
  );
  CREATE UNIQUE INDEX ON items (owner_id, deduplication_key);
  CREATE INDEX ON items (owner_id, destination_key) WHERE destination_key IS NOT NULL;
  CREATE UNIQUE INDEX ON items (public_slug) WHERE public_slug IS NOT NULL;
  -- The last two columns let a filter skip items without reading their rows.
  CREATE INDEX items_library_index ON items (owner_id, created_at DESC, id DESC, type, source) WHERE deleted_at IS NULL;
  CREATE INDEX items_trash_index ON items (owner_id, deleted_at) WHERE deleted_at IS NOT NULL;
  CREATE INDEX items_backlog_index ON items (owner_id) WHERE status = 'received' AND source <> 'import';

  CREATE TABLE pending_files (
    item_id uuid PRIMARY KEY REFERENCES items ON DELETE CASCADE,
    owner_id uuid NOT NULL,
    content bytea NOT NULL
  );
  -- Media is already compressed.
  ALTER TABLE pending_files ALTER content SET STORAGE EXTERNAL;

  CREATE TABLE applied_edits (
    item_id uuid REFERENCES items ON DELETE CASCADE,
    edit_id uuid,
    owner_id uuid NOT NULL,
    PRIMARY KEY (item_id, edit_id)
  );

  CREATE TABLE item_embeddings (
    item_id uuid PRIMARY KEY REFERENCES items ON DELETE CASCADE,
    owner_id uuid NOT NULL,
    embedding bytea NOT NULL
  );
  CREATE INDEX ON item_embeddings (owner_id);
`;

const createTagTables = sql`
  CREATE TABLE tags (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    name text NOT NULL,
    name_key text NOT NULL,
    auto boolean NOT NULL,
    UNIQUE (owner_id, name_key)
  );

  CREATE TABLE item_tags (
    item_id uuid REFERENCES items ON DELETE CASCADE,
    tag_id uuid REFERENCES tags ON DELETE CASCADE,
    owner_id uuid NOT NULL,
    source text NOT NULL CHECK (source IN ('ai', 'user')),
    is_approved boolean NOT NULL,
    added_at timestamptz NOT NULL,
    PRIMARY KEY (item_id, tag_id)
  );
  CREATE INDEX ON item_tags (tag_id, source, added_at);

  CREATE TABLE tag_removals (
    item_id uuid REFERENCES items ON DELETE CASCADE,
    name_key text,
    owner_id uuid NOT NULL,
    removed_at timestamptz NOT NULL,
    PRIMARY KEY (item_id, name_key)
  );
  CREATE INDEX ON tag_removals (owner_id, name_key);
`;

export async function up(database: Kysely<unknown>): Promise<void> {
  await createItemTables.execute(database);
  await createTagTables.execute(database);
  const tables = ['items', 'pending_files', 'applied_edits', 'item_embeddings', 'tags', 'item_tags', 'tag_removals'];
  for (const table of tables) {
    await addOwnerPolicy(database, table);
  }
  // As in `isItemOwnedBy`, a lookup by ID must not use an index on the owner. A list filters on `owner_id` itself.
  // With `IS TRUE`, the planner would apply the owner's selectivity to a list twice, and sort all of their items.
  // The subquery reads the user ID once for a statement instead of once for each row.
  await sql`
    ALTER POLICY owner_isolation ON items USING (coalesce(owner_id = (SELECT get_user_id()), false))
  `.execute(database);
}
