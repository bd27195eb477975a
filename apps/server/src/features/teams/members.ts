import type { TeamMember } from '@save-search/contract';
import { runAsUser, type Transaction } from '../../database/database.ts';
import type { User } from '../../database/tables/accounts.ts';
import { ApiError } from '../../http/apiError.ts';
import type { Services } from '../../services.ts';
import { generateInviteToken } from './invites.ts';
import { updateTeam } from './teams.ts';

/** Throws `not_found` unless the user is a member. */
export function requireMembership(
  transaction: Transaction,
  teamId: string,
  userId: string,
): Promise<Pick<TeamMember, 'role'>> {
  return transaction
    .selectFrom('teamMembers')
    .select('role')
    .where('teamId', '=', teamId)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `Team ${teamId} has no member with ID ${userId}`));
}

/** The deletion cascades to the member's shares with the team, and to the items that they added to its tags. */
async function deleteMembership(transaction: Transaction, teamId: string, userId: string): Promise<void> {
  const { role } = await requireMembership(transaction, teamId, userId);
  if (role === 'owner') {
    throw new ApiError('forbidden', `User ${userId} owns team ${teamId}, and can only delete it`);
  }
  await transaction.deleteFrom('teamMembers').where('teamId', '=', teamId).where('userId', '=', userId).execute();
}

export async function removeMember(
  { database }: Services,
  user: User,
  teamId: string,
  memberId: string,
): Promise<void> {
  await runAsUser(database, user.id, async (transaction) => {
    // The removed member still has the link with which they joined.
    await updateTeam(transaction, teamId, { inviteToken: generateInviteToken() });
    await deleteMembership(transaction, teamId, memberId);
  });
}

export async function leaveTeam({ database }: Services, user: User, teamId: string): Promise<void> {
  await runAsUser(database, user.id, (transaction) => deleteMembership(transaction, teamId, user.id));
}
