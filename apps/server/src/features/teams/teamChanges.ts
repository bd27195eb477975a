import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';

/**
 * Makes the connected apps of the team's current members read their data again. In a transaction this takes effect at
 * the commit, so a call before a deletion also reaches the deleted members.
 */
export async function announceTeamChange(database: Database, teamId: string): Promise<void> {
  await database
    .selectFrom('teamMembers')
    .select(sql`pg_notify('user_changes', user_id::text)`.as('notification'))
    .where('teamId', '=', teamId)
    .execute();
}
