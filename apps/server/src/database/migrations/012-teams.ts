import { sql, type Kysely } from 'kysely';
import { addOwnerPolicy } from '../ownerPolicy.ts';

// Like the triggers of sync, these make the affected users' connected apps read their data again.
const createNotificationTriggers = sql`
  CREATE FUNCTION notify_team(changed_team_id uuid) RETURNS void LANGUAGE plpgsql AS $$
  BEGIN
    PERFORM pg_notify('user_changes', user_id::text) FROM team_members WHERE team_id = changed_team_id;
  END $$;

  CREATE FUNCTION notify_team_change() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    PERFORM notify_team(NEW.id);
    RETURN NULL;
  END $$;

  -- It runs as the tables' owner, because a member sees only their own membership.
  CREATE FUNCTION notify_membership_change() RETURNS trigger
  LANGUAGE plpgsql SECURITY DEFINER SET search_path FROM CURRENT AS $$
  BEGIN
    PERFORM notify_team(coalesce(NEW.team_id, OLD.team_id));
    PERFORM pg_notify('user_changes', coalesce(NEW.user_id, OLD.user_id)::text);
    RETURN NULL;
  END $$;

  CREATE TRIGGER notify_change AFTER UPDATE ON teams FOR EACH ROW EXECUTE FUNCTION notify_team_change();
  CREATE TRIGGER notify_change AFTER INSERT OR DELETE ON team_members
    FOR EACH ROW EXECUTE FUNCTION notify_membership_change();
`;

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE teams (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      name text NOT NULL,
      invite_token text NOT NULL UNIQUE,
      created_at timestamptz NOT NULL
    );
    CREATE INDEX ON teams (owner_id);

    CREATE TABLE team_members (
      team_id uuid REFERENCES teams ON DELETE CASCADE,
      user_id uuid REFERENCES users ON DELETE CASCADE,
      role text NOT NULL CHECK (role IN ('owner', 'member')),
      joined_at timestamptz NOT NULL,
      PRIMARY KEY (team_id, user_id)
    );
    CREATE INDEX ON team_members (user_id);

    -- The policy of teams limits each subquery to the teams that the user owns.
    ALTER TABLE team_members ENABLE ROW LEVEL SECURITY;
    CREATE POLICY member_or_team_owner ON team_members
      USING (user_id = get_user_id() OR team_id IN (SELECT id FROM teams))
      WITH CHECK (user_id = get_user_id() AND team_id IN (SELECT id FROM teams));
    GRANT SELECT, INSERT, DELETE ON team_members TO save_search_user;
  `.execute(database);
  await addOwnerPolicy(database, 'teams');
  await createNotificationTriggers.execute(database);
}
