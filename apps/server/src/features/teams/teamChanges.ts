import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';

/** Makes the connected apps of the team's members read their data again. */
export async function announceTeamChange(database: Database, teamId: string): Promise<void> {
  await database
    .selectFrom('teamMembers')
    .select(sql`pg_notify('user_changes', user_id::text)`.as('notification'))
    .where('teamId', '=', teamId)
    .execute();
}
