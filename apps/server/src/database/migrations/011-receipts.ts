import { sql, type Kysely } from 'kysely';
import { addOwnerPolicy } from '../ownerPolicy.ts';

const createTables = sql`
  CREATE TABLE automations (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- Deleting the tag keeps the automation's table. A merge can give one tag several automations.
    trigger_tag_id uuid REFERENCES tags ON DELETE SET NULL,
    kind text NOT NULL CHECK (kind = 'receipt'),
    table_id uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
    monthly_summary boolean NOT NULL DEFAULT true,
    summarized_month text NOT NULL DEFAULT '',
    checked_tag_id uuid,
    checked_item_version bigint NOT NULL DEFAULT 0
  );
  CREATE INDEX ON automations (owner_id);
  CREATE INDEX ON automations (trigger_tag_id);

  CREATE TABLE receipt_rows (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    owner_id uuid NOT NULL,
    table_id uuid NOT NULL REFERENCES automations (table_id) ON DELETE CASCADE,
    item_id uuid NOT NULL REFERENCES items ON DELETE CASCADE,
    saved_date date NOT NULL,
    date date,
    merchant text,
    amount numeric(12, 2) CHECK (amount > 0),
    currency text NOT NULL,
    confidence double precision NOT NULL,
    edited_cells text[] NOT NULL DEFAULT '{}',
    completed_step_count integer NOT NULL DEFAULT 0,
    is_retained boolean NOT NULL DEFAULT false,
    UNIQUE (table_id, item_id)
  );
  CREATE INDEX ON receipt_rows (item_id);
`;

const createRetentionTrigger = sql`
  CREATE FUNCTION retain_receipt_rows() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    UPDATE receipt_rows SET is_retained = true
    WHERE table_id IN (SELECT table_id FROM automations WHERE trigger_tag_id = OLD.id)
      AND item_id IN (SELECT item_id FROM item_tags WHERE tag_id = OLD.id);
    RETURN OLD;
  END $$;

  -- It runs before the deletion cascades to item_tags.
  CREATE TRIGGER retain_receipt_rows BEFORE DELETE ON tags FOR EACH ROW EXECUTE FUNCTION retain_receipt_rows();
`;

export async function up(database: Kysely<unknown>): Promise<void> {
  await createTables.execute(database);
  await createRetentionTrigger.execute(database);
  await addOwnerPolicy(database, 'automations');
  await addOwnerPolicy(database, 'receipt_rows');
}
