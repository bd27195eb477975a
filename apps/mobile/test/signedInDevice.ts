import { getAccountEndpoint } from '@save-search/contract';
import { createDataLayer, loadStoredData } from '../src/data/dataLayer';
import { createFakeDevice, type FakeDevice } from './fakeDevice';
import { createPersistentStorage } from './fakeDeviceStorage';
import type { TestServer } from './testServer';

/** Opens the data layer without React and without automatic sync. A second call on `device` simulates a restart. */
export async function openDataLayer(device: FakeDevice, getTime = () => Date.now()) {
  const data = createDataLayer({ device, getTime, onSetUpError: device.monitoring.reportError });
  await loadStoredData(data);
  return data;
}

/** Returns a device on which `user` has signed in and finished onboarding, and whose cache is still empty. */
export async function createSignedInDevice(server: { url: string }, user: { sessionToken: string }) {
  const device = createFakeDevice({ serverUrl: server.url, storage: createPersistentStorage() });
  const { api, preferences, session } = await openDataLayer(device);
  await session.saveSessionToken(user.sessionToken);
  await session.saveAccount(await api.callEndpoint(getAccountEndpoint, {}));
  await preferences.saveState({ isOnboardingDone: true });
  return device;
}

export async function signInNewUser(server: TestServer, columns = {}) {
  const user = await server.createUser(columns);
  return { user, device: await createSignedInDevice(server, user) };
}
