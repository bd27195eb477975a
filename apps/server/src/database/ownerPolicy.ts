import { sql, type Kysely } from 'kysely';

/** Gives `save_search_user` access to the rows of `table` whose `owner_id` is the current user's ID. */
export async function addOwnerPolicy(database: Kysely<unknown>, table: string): Promise<void> {
  await sql`
    ALTER TABLE ${sql.table(table)} ENABLE ROW LEVEL SECURITY;
    CREATE POLICY owner_isolation ON ${sql.table(table)} USING (owner_id = get_user_id());
    GRANT SELECT, INSERT, UPDATE, DELETE ON ${sql.table(table)} TO save_search_user;
  `.execute(database);
}
