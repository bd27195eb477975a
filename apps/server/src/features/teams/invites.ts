import { randomBytes } from 'node:crypto';
import type { TeamInvite } from '@save-search/contract';
import { sql } from 'kysely';
import type { User } from '../../database/tables/accounts.ts';
import { ApiError } from '../../http/apiError.ts';
import type { Services } from '../../services.ts';

const INVITE_TOKEN_BYTES = 16;

/** Hexadecimal, because messengers cut a trailing "-" or "_" off a link. */
export function generateInviteToken(): string {
  return randomBytes(INVITE_TOKEN_BYTES).toString('hex');
}

/** The token is the authorization, so this runs as the tables' owner. `viewerId` is null on the invite page. */
export function getTeamInvite(
  { database }: Services,
  inviteToken: string,
  viewerId: string | null,
): Promise<TeamInvite> {
  return database
    .selectFrom('teams')
    .innerJoin('users', 'users.id', 'teams.ownerId')
    .select([
      'teams.id as teamId',
      'teams.name as teamName',
      'users.email as ownerEmail',
      sql<number>`(SELECT count(*)::integer FROM team_members WHERE team_id = teams.id)`.as('memberCount'),
      sql<boolean>`EXISTS (SELECT FROM team_members WHERE team_id = teams.id AND user_id = ${viewerId})`.as('isMember'),
    ])
    .where('inviteToken', '=', inviteToken)
    .where('users.deletionRequestedAt', 'is', null)
    .executeTakeFirstOrThrow(() => new ApiError('not_found', 'No team has this inviteToken'));
}

export async function joinTeam(services: Services, user: User, inviteToken: string): Promise<void> {
  const { database, clock } = services;
  const { teamId } = await getTeamInvite(services, inviteToken, user.id);
  await database
    .insertInto('teamMembers')
    .values({ teamId, userId: user.id, role: 'member', joinedAt: clock.getNow() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
