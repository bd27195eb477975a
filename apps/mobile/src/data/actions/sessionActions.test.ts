import { waitFor } from '@testing-library/react-native';
import { addThumbnail } from '../../../test/addThumbnail';
import { openPhone, openSignedInPhone } from '../../../test/testPhone';
import { setUpTestServer } from '../../../test/testServer';
import { startAutomaticSync } from '../automaticSync';
import { measureCacheUsage } from '../cache/cacheUsage';
import { queryTextChunks } from '../cache/textChunks';
import { signIn, signOut } from './sessionActions';

const server = setUpTestServer();

let user;
let device;
let phone;
beforeEach(async () => {
  ({ user, device, phone } = await openSignedInPhone(server));
});

async function signInAs(email) {
  const { code } = await server.createMagicLink(email);
  await signIn(phone, { email, code, locale: 'en', timezone: 'UTC' });
}

async function expireSessionWithQueuedNote() {
  await phone.saveNote({ note: 'Buy stamps' });
  await server.callApi(user, 'DELETE', '/api/v1/auth/sessions/current');
  await expect(phone.syncAll()).rejects.toMatchObject({ code: 'unauthorized' });
}

it('shows no session before its token is in the keychain', async () => {
  let tokenDuringWrite;
  device.secureStorage.setValue.mockImplementation(async () => {
    tokenDuringWrite = phone.session.getState().sessionToken;
  });

  await signInAs('new@example.com');

  expect(tokenDuringWrite).toBeNull();
  expect(phone.session.getState().sessionToken).toEqual(expect.any(String));
});

it('removes the session token when the server rejects it', async () => {
  await expireSessionWithQueuedNote();

  expect(phone.session.getState().sessionToken).toBeNull();
});

it('sends unsynced changes when the same user signs in again', async () => {
  await expireSessionWithQueuedNote();

  await signInAs(user.email);
  await phone.syncAll();

  expect(phone.listItems()).toMatchObject([{ title: 'Buy stamps', syncStatus: 'synced' }]);
});

it('deletes unsynced changes when another user signs in', async () => {
  await expireSessionWithQueuedNote();

  await signInAs('other@example.com');

  expect(phone.listItems()).toEqual([]);
});

it('starts signed out with its unsynced changes if the token cannot be decrypted', async () => {
  await phone.saveNote({ note: 'Buy stamps' });
  device.secureStorage.getValue.mockRejectedValue(new Error('Key permanently invalidated'));

  const restartedPhone = await openPhone(device);

  expect(restartedPhone.session.getState().sessionToken).toBeNull();
  expect(restartedPhone.listTitles()).toEqual(['Buy stamps']);
});

it('asks a returning user with a digest for the notification permission', async () => {
  await server.updateUser(user, { digestEnabled: true });

  await signInAs(user.email);

  expect(device.permissions.requestPermission).toHaveBeenCalledWith('notifications');
});

it('revokes the session at sign-out', async () => {
  await signOut(phone);

  await expect(server.listItems(user)).rejects.toThrow('401');
});

it('revokes the session of an offline sign-out when the network returns', async () => {
  device.controls.setNetworkStatus('offline');
  await signOut(phone);
  const stopSync = startAutomaticSync(await openPhone(device));

  device.controls.setNetworkStatus('online');

  await waitFor(() => expect(server.listItems(user)).rejects.toThrow('401')).finally(stopSync);
});

it('deletes the local data at a sign-out without a network', async () => {
  const item = await server.saveNote(user, 'Buy stamps');
  await addThumbnail(server, user, item);
  await server.updateItem(item.id, { ocrText: 'Private' });
  await phone.syncAll();
  await phone.saveFile(device.controls.createPickedFile());
  device.controls.setNetworkStatus('offline');

  await signOut(phone);

  const { cache, session } = await openPhone(device);
  expect(session.getState()).toEqual({ sessionToken: null, account: null });
  expect(await measureCacheUsage(cache)).toEqual({ itemCount: 0, sizeBytes: 0 });
  expect(await queryTextChunks(cache.database, [item.id]).fetchCount()).toBe(0);
  expect(device.files.contents.size).toBe(0);
});
