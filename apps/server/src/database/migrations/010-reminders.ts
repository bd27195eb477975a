import { sql, type Kysely } from 'kysely';
import { addOwnerPolicy } from '../ownerPolicy.ts';

const createReminders = sql`
  CREATE TABLE reminders (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    item_id uuid REFERENCES items ON DELETE SET NULL,
    text text NOT NULL,
    is_text_from_item boolean NOT NULL DEFAULT false,
    due_at timestamptz NOT NULL,
    status text NOT NULL DEFAULT 'scheduled' CHECK (status IN ('scheduled', 'sent', 'cancelled')),
    notification_id uuid REFERENCES notifications ON DELETE SET NULL
  );
  CREATE INDEX ON reminders (owner_id, due_at);
  CREATE INDEX ON reminders (due_at) WHERE status = 'scheduled';
  CREATE INDEX ON reminders (item_id) WHERE item_id IS NOT NULL;
  CREATE INDEX ON reminders (notification_id) WHERE notification_id IS NOT NULL;
`;

const createDigestSchedules = sql`
  CREATE TABLE digest_schedules (
    owner_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    is_stale boolean NOT NULL DEFAULT true,
    due_at timestamptz,
    last_sent_date text
  );
  CREATE INDEX ON digest_schedules (owner_id) WHERE is_stale;
  CREATE INDEX ON digest_schedules (due_at);

  CREATE FUNCTION invalidate_digest_schedule() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    INSERT INTO digest_schedules (owner_id) VALUES (NEW.id)
    ON CONFLICT (owner_id) DO UPDATE SET is_stale = true, due_at = NULL;
    RETURN NULL;
  END $$;

  CREATE TRIGGER create_digest_schedule AFTER INSERT ON users
    FOR EACH ROW WHEN (NEW.digest_enabled) EXECUTE FUNCTION invalidate_digest_schedule();
  CREATE TRIGGER invalidate_digest_schedule AFTER UPDATE OF digest_enabled, digest_time, timezone ON users
    FOR EACH ROW WHEN (OLD IS DISTINCT FROM NEW) EXECUTE FUNCTION invalidate_digest_schedule();
`;

export async function up(database: Kysely<unknown>): Promise<void> {
  await createReminders.execute(database);
  await createDigestSchedules.execute(database);
  for (const table of ['reminders', 'digest_schedules']) {
    await addOwnerPolicy(database, table);
  }
}
