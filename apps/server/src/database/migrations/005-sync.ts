import { sql, type Kysely } from 'kysely';
import { addOwnerPolicy } from '../ownerPolicy.ts';

const createChangeLog = sql`
  CREATE SEQUENCE item_versions;

  -- One row for each item, with the version of its last change. A row without an item is the tombstone of a purge.
  CREATE TABLE item_changes (
    owner_id uuid REFERENCES users ON DELETE CASCADE,
    item_id uuid,
    version bigint NOT NULL,
    PRIMARY KEY (item_id, owner_id)
  );
  CREATE INDEX ON item_changes (owner_id, version);

  CREATE FUNCTION record_item_changes(user_id uuid, item_ids uuid[]) RETURNS void LANGUAGE plpgsql AS $$
  BEGIN
    -- This is the lock of lockUser. It is held until commit, so a user's versions commit in ascending order.
    PERFORM FROM users WHERE id = user_id FOR NO KEY UPDATE;
    -- There is no row while the deletion of a user cascades.
    IF FOUND THEN
      INSERT INTO item_changes (owner_id, item_id, version)
      SELECT user_id, unnest(item_ids), (SELECT nextval('item_versions'))
      ON CONFLICT (item_id, owner_id) DO UPDATE SET version = excluded.version;
      PERFORM pg_notify('user_changes', user_id::text);
    END IF;
  END $$;
`;

// These functions run as the tables' owner, because one user's request can change the rows of a team member.
const createTriggerFunctions = sql`
  CREATE FUNCTION track_items() RETURNS trigger LANGUAGE plpgsql SECURITY DEFINER SET search_path FROM CURRENT AS $$
  BEGIN
    PERFORM record_item_changes(owner_id, array_agg(id)) FROM changed_rows GROUP BY owner_id ORDER BY owner_id;
    RETURN NULL;
  END $$;

  CREATE FUNCTION track_item_tags() RETURNS trigger LANGUAGE plpgsql SECURITY DEFINER SET search_path FROM CURRENT AS $$
  BEGIN
    PERFORM record_item_changes(owner_id, array_agg(DISTINCT item_id))
    FROM changed_rows GROUP BY owner_id ORDER BY owner_id;
    RETURN NULL;
  END $$;

  CREATE FUNCTION track_tag_name() RETURNS trigger LANGUAGE plpgsql SECURITY DEFINER SET search_path FROM CURRENT AS $$
  BEGIN
    PERFORM record_item_changes(owner_id, array_agg(item_id))
    FROM item_tags WHERE tag_id = NEW.id GROUP BY owner_id ORDER BY owner_id;
    RETURN NULL;
  END $$;

  CREATE FUNCTION notify_account_change() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    PERFORM pg_notify('user_changes', NEW.id::text);
    RETURN NULL;
  END $$;

  CREATE FUNCTION notify_session_revocation() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    PERFORM pg_notify('user_changes', OLD.owner_id::text);
    RETURN NULL;
  END $$;
`;

const createRowTriggers = sql`
  CREATE TRIGGER track_name AFTER UPDATE OF name ON tags FOR EACH ROW EXECUTE FUNCTION track_tag_name();
  CREATE TRIGGER notify_change AFTER UPDATE ON users
    FOR EACH ROW WHEN (OLD IS DISTINCT FROM NEW) EXECUTE FUNCTION notify_account_change();
  CREATE TRIGGER notify_revocation AFTER DELETE ON sessions FOR EACH ROW EXECUTE FUNCTION notify_session_revocation();
`;

export async function up(database: Kysely<unknown>): Promise<void> {
  await createChangeLog.execute(database);
  await addOwnerPolicy(database, 'item_changes');
  await createTriggerFunctions.execute(database);
  await createRowTriggers.execute(database);

  // A statement trigger runs once for a whole batch of an import. Its transition table allows only one event.
  for (const table of ['items', 'item_tags']) {
    for (const event of ['insert', 'update', 'delete']) {
      await sql`
        CREATE TRIGGER ${sql.id(`track_${event}`)} AFTER ${sql.raw(event)} ON ${sql.table(table)}
        REFERENCING ${sql.raw(event === 'delete' ? 'OLD' : 'NEW')} TABLE AS changed_rows
        FOR EACH STATEMENT EXECUTE FUNCTION ${sql.id(`track_${table}`)}()
      `.execute(database);
    }
  }
}
