import { act, waitFor } from '@testing-library/react-native';
import { getTitles } from '../../../test/items';
import { renderDataHook } from '../../../test/renderDataHook';
import { signInNewUser } from '../../../test/signedInDevice';
import { syncWithCacheSize } from '../../../test/testPhone';
import { setUpTestServer } from '../../../test/testServer';
import { useAccount, useOptionalAccount } from './useAccount';
import { useItemActions } from './useItemActions';
import { useLibraryItems } from './useItemList';
import { usePendingChangeCount, useRejectedChanges } from './useSync';

const server = setUpTestServer();

let user;
let device;
beforeEach(async () => {
  ({ user, device } = await signInNewUser(server));
});

it('shows a save from another source in an open list', async () => {
  const { result } = await renderDataHook(device, () => useLibraryItems());
  await waitFor(() => expect(result.current.isPending).toBe(false));

  await server.saveNote(user, 'Buy stamps');

  await waitFor(() => expect(getTitles(result.current.items)).toEqual(['Buy stamps']));
});

it('shows a plan change that was made on the server', async () => {
  const { result } = await renderDataHook(device, useAccount);

  await server.runSql(`UPDATE users SET plan = 'premium' WHERE id = $1`, [user.id]);

  await waitFor(() => expect(result.current.plan).toBe('premium'));
});

it('signs out when the session is revoked', async () => {
  const { result } = await renderDataHook(device, useOptionalAccount);

  await server.callApi(user, 'DELETE', '/api/v1/auth/sessions/current');

  await waitFor(() => expect(result.current).toBeNull());
});

describe('an offline save', () => {
  let result;
  beforeEach(async () => {
    device.controls.setNetworkStatus('offline');
    ({ result } = await renderDataHook(device, () => ({ ...useItemActions(), pendingCount: usePendingChangeCount() })));
    await act(() => result.current.saveNote({ note: 'Buy stamps' }));
  });

  it('counts as a pending change', () => {
    expect(result.current.pendingCount).toBe(1);
  });

  it('is sent when the network returns', async () => {
    act(() => device.controls.setNetworkStatus('online'));

    await waitFor(() => expect(result.current.pendingCount).toBe(0));
    expect(getTitles(await server.listItems(user))).toEqual(['Buy stamps']);
  });
});

describe('a rejected save', () => {
  let result;
  let itemId;
  beforeEach(async () => {
    await server.fillLibrary(user, 500);
    await syncWithCacheSize(device, 1);
    ({ result } = await renderDataHook(device, () => ({ ...useItemActions(), rejected: useRejectedChanges() })));
    itemId = await act(() => result.current.saveNote({ note: 'One too many' }));
    await waitFor(() => expect(result.current.rejected).toHaveLength(1));
  });

  it('is listed with its error code and its text', () => {
    expect(result.current.rejected).toMatchObject([{ errorCode: 'item_limit_reached', userText: 'One too many' }]);
  });

  it('is sent again when the user retries it', async () => {
    await server.updateUser(user, { plan: 'premium' });

    await act(result.current.rejected[0].retryChange);

    await waitFor(async () => expect((await server.getItem(user, itemId)).note).toBe('One too many'));
  });
});
