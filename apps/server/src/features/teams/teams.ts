import type { Team } from '@save-search/contract';
import { runAsUser, type Transaction } from '../../database/database.ts';
import type { User } from '../../database/tables/accounts.ts';
import { ApiError } from '../../http/apiError.ts';
import type { Services } from '../../services.ts';
import { generateInviteToken } from './invites.ts';

class TeamNotFoundError extends ApiError {
  constructor(teamId: string) {
    super('not_found', `The user owns no team with ID ${teamId}`);
  }
}

/** `transaction` comes from `runAsUser`, which limits the update to the teams that the user owns. */
export async function updateTeam(
  transaction: Transaction,
  teamId: string,
  changes: { name: string } | { inviteToken: string },
): Promise<void> {
  await transaction
    .updateTable('teams')
    .set(changes)
    .where('id', '=', teamId)
    .returning('id')
    .executeTakeFirstOrThrow(() => new TeamNotFoundError(teamId));
}

export function createTeam(
  { database, clock }: Services,
  user: User,
  name: string,
): Promise<Team & { inviteToken: string }> {
  const now = clock.getNow();
  return runAsUser(database, user.id, async (transaction) => {
    const team = await transaction
      .insertInto('teams')
      .values({ ownerId: user.id, name, inviteToken: generateInviteToken(), createdAt: now })
      .returning(['id', 'name', 'inviteToken'])
      .executeTakeFirstOrThrow();
    await transaction
      .insertInto('teamMembers')
      .values({ teamId: team.id, userId: user.id, role: 'owner', joinedAt: now })
      .execute();
    return {
      ...team,
      role: 'owner',
      members: [{ userId: user.id, email: user.email, role: 'owner', joinedAt: now.toISOString() }],
    };
  });
}

export async function renameTeam({ database }: Services, user: User, teamId: string, name: string): Promise<void> {
  await runAsUser(database, user.id, (transaction) => updateTeam(transaction, teamId, { name }));
}

export function regenerateInviteToken({ database }: Services, user: User, teamId: string): Promise<void> {
  return runAsUser(database, user.id, (transaction) =>
    updateTeam(transaction, teamId, { inviteToken: generateInviteToken() }),
  );
}

export function deleteTeam({ database }: Services, user: User, teamId: string): Promise<void> {
  return runAsUser(database, user.id, async (transaction) => {
    await transaction
      .deleteFrom('teams')
      .where('id', '=', teamId)
      .returning('id')
      .executeTakeFirstOrThrow(() => new TeamNotFoundError(teamId));
  });
}
