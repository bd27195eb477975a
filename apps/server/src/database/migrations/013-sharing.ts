import { sql, type Kysely } from 'kysely';
import { addOwnerPolicy } from '../ownerPolicy.ts';

// These functions run as the tables' owner, because they read the rows of other users.
const createNotificationTriggers = sql`
  CREATE FUNCTION notify_share_change() RETURNS trigger
  LANGUAGE plpgsql SECURITY DEFINER SET search_path FROM CURRENT AS $$
  BEGIN
    PERFORM notify_team(coalesce(NEW.team_id, OLD.team_id));
    PERFORM pg_notify('user_changes', id::text) FROM users WHERE email = coalesce(NEW.email, OLD.email);
    RETURN NULL;
  END $$;

  CREATE FUNCTION notify_team_item_change() RETURNS trigger
  LANGUAGE plpgsql SECURITY DEFINER SET search_path FROM CURRENT AS $$
  BEGIN
    PERFORM notify_team(coalesce(NEW.team_id, OLD.team_id));
    RETURN NULL;
  END $$;

  CREATE TRIGGER notify_change AFTER INSERT OR UPDATE OR DELETE ON tag_shares
    FOR EACH ROW EXECUTE FUNCTION notify_share_change();
  CREATE TRIGGER notify_change AFTER INSERT OR DELETE ON team_items
    FOR EACH ROW EXECUTE FUNCTION notify_team_item_change();
`;

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- The references to team_members end a member's shares and detach their items when they leave.
    CREATE TABLE tag_shares (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      tag_id uuid NOT NULL REFERENCES tags ON DELETE CASCADE,
      owner_id uuid NOT NULL,
      mode text NOT NULL CHECK (mode IN ('link', 'people', 'team')),
      slug text UNIQUE CHECK ((slug IS NOT NULL) = (mode = 'link')),
      email text CHECK ((email IS NOT NULL) = (mode = 'people')),
      team_id uuid CHECK ((team_id IS NOT NULL) = (mode = 'team')),
      created_at timestamptz NOT NULL,
      UNIQUE (email, tag_id),
      UNIQUE (tag_id, team_id),
      FOREIGN KEY (team_id, owner_id) REFERENCES team_members (team_id, user_id) ON DELETE CASCADE
    );
    CREATE INDEX ON tag_shares (owner_id);
    CREATE INDEX ON tag_shares (team_id);

    -- These rows are apart from item_tags, so that the tag's other shares never show a member's item.
    CREATE TABLE team_items (
      tag_id uuid,
      team_id uuid,
      item_id uuid REFERENCES items ON DELETE CASCADE,
      owner_id uuid NOT NULL,
      PRIMARY KEY (tag_id, team_id, item_id),
      FOREIGN KEY (tag_id, team_id) REFERENCES tag_shares (tag_id, team_id) ON UPDATE CASCADE ON DELETE CASCADE,
      FOREIGN KEY (team_id, owner_id) REFERENCES team_members (team_id, user_id) ON DELETE CASCADE
    );
    CREATE INDEX ON team_items (item_id);
    CREATE INDEX ON team_items (team_id, owner_id);

    -- The policy of tags limits the subquery to the user's tags.
    CREATE POLICY tag_owner_access ON team_items USING (tag_id IN (SELECT id FROM tags));
  `.execute(database);
  await addOwnerPolicy(database, 'tag_shares');
  await addOwnerPolicy(database, 'team_items');
  await createNotificationTriggers.execute(database);
}
