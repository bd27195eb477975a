import type { FastifyRequest } from 'fastify';
import { runAsUser } from '../../database/database.ts';
import type { User } from '../../database/tables/accounts.ts';
import { ApiError } from '../../http/apiError.ts';
import type { Services } from '../../services.ts';
import { computeSignature, isValidSignature } from '../../signatures.ts';

/** Returns the session's signed token. It is valid until the session's row is deleted. */
export async function createSession(
  { database, clock, settings }: Pick<Services, 'database' | 'clock' | 'settings'>,
  userId: string,
): Promise<string> {
  const { id } = await database
    .insertInto('sessions')
    .values({ ownerId: userId, createdAt: clock.getNow() })
    .returning('id')
    .executeTakeFirstOrThrow();
  return `${id}.${computeSignature(settings, 'session', id)}`;
}

export async function revokeSession({ database }: Services, user: User, sessionId: string): Promise<void> {
  await runAsUser(database, user.id, (transaction) =>
    transaction.deleteFrom('sessions').where('id', '=', sessionId).execute(),
  );
}

/** Throws `unauthorized` unless `sessionToken` belongs to an unrevoked session of an account that is not deleted. */
export async function verifySessionToken(
  { database, settings }: Services,
  sessionToken: string,
): Promise<{ user: User; sessionId: string }> {
  const [sessionId = '', signature = ''] = sessionToken.split('.');
  if (!isValidSignature(signature, computeSignature(settings, 'session', sessionId))) {
    throw new ApiError('unauthorized', 'The session token is missing or invalid');
  }
  // Every request runs this query, and planning a join takes longer than the lookups.
  const ownerId = database.selectFrom('sessions').select('ownerId').where('id', '=', sessionId);
  const user = await database
    .selectFrom('users')
    .selectAll()
    .where('id', '=', ownerId)
    .where('deletionRequestedAt', 'is', null)
    .executeTakeFirstOrThrow(() => new ApiError('unauthorized', 'The session is revoked'));
  return { user, sessionId };
}

export function getBearerToken(request: FastifyRequest): string {
  return request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
}

export async function authenticateRequest(services: Services, request: FastifyRequest): Promise<void> {
  const { user, sessionId } = await verifySessionToken(services, getBearerToken(request));
  request.user = user;
  request.sessionId = sessionId;
}
