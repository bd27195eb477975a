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
    is_stale boolean NOT NULL DEFAULT true
  );
  CREATE INDEX ON automations (owner_id);
  CREATE INDEX ON automations (trigger_tag_id);
  CREATE INDEX ON automations (summarized_month);
  CREATE INDEX ON automations (id) WHERE is_stale;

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

const createInvalidationTriggers = sql`
  -- A stale automation is updated too: its row lock keeps it stale until the change commits.
  CREATE FUNCTION invalidate_item_automations() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    UPDATE automations SET is_stale = true
    WHERE owner_id = ANY(ARRAY(SELECT DISTINCT owner_id FROM changed_rows))
      AND EXISTS (SELECT FROM changed_rows JOIN item_tags USING (item_id) WHERE tag_id = trigger_tag_id);
    RETURN NULL;
  END $$;

  CREATE TRIGGER invalidate_automations_on_insert AFTER INSERT ON item_changes
    REFERENCING NEW TABLE AS changed_rows FOR EACH STATEMENT EXECUTE FUNCTION invalidate_item_automations();
  CREATE TRIGGER invalidate_automations_on_update AFTER UPDATE ON item_changes
    REFERENCING NEW TABLE AS changed_rows FOR EACH STATEMENT EXECUTE FUNCTION invalidate_item_automations();

  CREATE FUNCTION invalidate_user_automations() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    UPDATE automations SET is_stale = true WHERE owner_id = NEW.id;
    RETURN NULL;
  END $$;

  -- A renewal adds the rows of the items that were tagged during the lapse.
  CREATE TRIGGER invalidate_automations AFTER UPDATE OF plan, plan_expires_at ON users
    FOR EACH ROW EXECUTE FUNCTION invalidate_user_automations();
`;

export async function up(database: Kysely<unknown>): Promise<void> {
  await createTables.execute(database);
  await createRetentionTrigger.execute(database);
  await createInvalidationTriggers.execute(database);
  await addOwnerPolicy(database, 'automations');
  await addOwnerPolicy(database, 'receipt_rows');
}
