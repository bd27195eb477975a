import { sql, type Kysely } from 'kysely';
import { addOwnerPolicy } from '../ownerPolicy.ts';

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
}
