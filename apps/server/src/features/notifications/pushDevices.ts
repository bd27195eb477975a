import type { PushDevice } from '@save-search/contract';
import { runAsUser, toJson } from '../../database/database.ts';
import type { User } from '../../database/tables/accounts.ts';
import type { Services } from '../../services.ts';

interface Session {
  user: User;
  sessionId: string;
}

export async function registerPushDevice(
  { database, clock }: Services,
  { user, sessionId }: Session,
  device: PushDevice,
): Promise<void> {
  const registration = { device: toJson(device), registeredAt: clock.getNow() };
  // This runs as the tables' owner: the phone can still be registered to the account that last used it.
  await database.transaction().execute(async (transaction) => {
    await transaction.deleteFrom('pushDevices').where('device', '=', registration.device).execute();
    await transaction
      .insertInto('pushDevices')
      .values({ sessionId, ownerId: user.id, ...registration })
      .onConflict((conflict) => conflict.column('sessionId').doUpdateSet(registration))
      .execute();
  });
}

export async function unregisterPushDevice({ database }: Services, { user, sessionId }: Session): Promise<void> {
  await runAsUser(database, user.id, (transaction) =>
    transaction.deleteFrom('pushDevices').where('sessionId', '=', sessionId).execute(),
  );
}
