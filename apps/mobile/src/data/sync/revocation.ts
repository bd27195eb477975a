import { revokeSessionEndpoint } from '@save-search/contract';
import type { DeviceServices } from '../../device/deviceServices';
import { createApiClient } from '../api/apiClient';
import { isRequestError } from '../api/errors';

const PENDING_TOKEN_KEY = 'sessionTokenToRevoke';

/** Keeps `sessionToken` in the keychain until it is revoked, because the server sends a session's pushes until then. */
export function queueRevocation({ secureStorage }: DeviceServices, sessionToken: string): Promise<void> {
  return secureStorage.setValue(PENDING_TOKEN_KEY, sessionToken);
}

async function revokeQueuedSession(device: DeviceServices): Promise<void> {
  const sessionToken = await device.secureStorage.getValue(PENDING_TOKEN_KEY);
  if (sessionToken === null) {
    return;
  }
  const deleteToken = (): Promise<void> => device.secureStorage.deleteValue(PENDING_TOKEN_KEY);
  const api = createApiClient({ device, getSessionToken: () => sessionToken, onSessionRejected: deleteToken });
  await api.callEndpoint(revokeSessionEndpoint, {});
  await deleteToken();
}

/** Sends the queued revocation, if there is one. It never rejects: after a failure, the next call tries again. */
export async function sendRevocation(device: DeviceServices): Promise<void> {
  try {
    await revokeQueuedSession(device);
  } catch (error) {
    if (!isRequestError(error)) {
      device.monitoring.reportError(error);
    }
  }
}
