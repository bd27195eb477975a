import type { Team, TeamMember } from '@save-search/contract';
import { sql } from 'kysely';
import type { User } from '../../database/tables/accounts.ts';
import type { Services } from '../../services.ts';

const memberList = sql<TeamMember[]>`(
  SELECT json_agg(
    json_build_object('userId', user_id, 'email', email, 'role', role, 'joinedAt', joined_at)
    ORDER BY role = 'owner' DESC, joined_at, email
  )
  FROM team_members JOIN users ON users.id = user_id
  WHERE team_id = teams.id
)`;

/** Runs as the tables' owner, because members see each other's addresses. */
export async function listTeams({ database }: Services, user: User): Promise<Team[]> {
  const teams = await database
    .selectFrom('teamMembers as membership')
    .innerJoin('teams', 'teams.id', 'membership.teamId')
    .select(['teams.id', 'teams.name', 'teams.inviteToken', 'membership.role', memberList.as('members')])
    .where('membership.userId', '=', user.id)
    .orderBy('membership.joinedAt')
    .orderBy('teams.name')
    .execute();
  return teams.map((team) => ({ ...team, inviteToken: team.role === 'owner' ? team.inviteToken : null }));
}
