import { sql, type Kysely } from 'kysely';
import { addOwnerPolicy } from '../ownerPolicy.ts';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE users (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      email text NOT NULL UNIQUE,
      messenger_user_id text UNIQUE,
      messenger_phone text UNIQUE,
      locale text NOT NULL,
      timezone text NOT NULL,
      digest_enabled boolean NOT NULL DEFAULT false,
      digest_time text NOT NULL DEFAULT '18:00',
      plan text NOT NULL DEFAULT 'free' CHECK (plan IN ('free', 'premium')),
      plan_expires_at timestamptz,
      created_at timestamptz NOT NULL,
      deletion_requested_at timestamptz
    );
    ALTER TABLE users ENABLE ROW LEVEL SECURITY;
    CREATE POLICY owner_isolation ON users USING (id = get_user_id());
    GRANT SELECT, UPDATE ON users TO save_search_user;

    CREATE TABLE sessions (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      created_at timestamptz NOT NULL
    );
    CREATE INDEX ON sessions (owner_id);

    CREATE TABLE magic_links (
      token_hash text PRIMARY KEY,
      code_hash text NOT NULL,
      email text NOT NULL,
      code_attempt_count integer NOT NULL DEFAULT 0,
      expires_at timestamptz NOT NULL
    );
    CREATE INDEX ON magic_links (email);
    ALTER TABLE magic_links ENABLE ROW LEVEL SECURITY;
  `.execute(database);
  await addOwnerPolicy(database, 'sessions');
}
