import { FREE_ITEM_LIMIT } from '@save-search/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButton, pressText } from '../../../test/press';
import { renderApp } from '../../../test/renderApp';
import { signInNewUser } from '../../../test/signedInDevice';
import { openPhone } from '../../../test/testPhone';
import { setUpTestServer } from '../../../test/testServer';

const server = setUpTestServer();

let user;
let device;
beforeEach(async () => {
  ({ user, device } = await signInNewUser(server));
});

it('copies the text that the user was typing when the server deleted its item', async () => {
  const item = await server.saveNote(user, 'Buy stamps');
  await renderApp(device);
  await pressText('Buy stamps');
  const noteField = await screen.findByLabelText('Note');
  act(() => device.controls.setNetworkStatus('offline'));
  fireEvent.changeText(noteField, 'Buy stamps and ink');

  await server.runSql('DELETE FROM items WHERE id = $1', [item.id]);
  act(() => device.controls.setNetworkStatus('online'));
  await pressText('Go back');
  await pressText('Review');
  await pressButton('Copy text');

  expect(await device.clipboard.readText()).toBe('Buy stamps and ink');
});

describe('a save that the item limit rejected', () => {
  const readOutbox = async () => (await openPhone(device)).listOutbox();

  beforeEach(async () => {
    const phone = await openPhone(device);
    await phone.preferences.saveState({ cacheSize: 1 });
    await phone.saveNote({ note: 'Buy stamps' });
    await server.fillLibrary(user, FREE_ITEM_LIMIT);
    await renderApp(device);
    await pressText('Review');
  });

  it('is sent again on Retry', async () => {
    await server.updateUser(user, { plan: 'premium' });

    await pressText('Retry');

    await waitFor(async () => expect(await server.getAccount(user)).toMatchObject({ itemCount: 501 }));
  });

  it('is kept if Discard is cancelled', async () => {
    await pressText('Discard');
    await pressText('Cancel');

    expect(await readOutbox()).toHaveLength(1);
  });

  it('is deleted if Discard is confirmed', async () => {
    await pressText('Discard');
    await screen.findByText('Discard this change?');
    fireEvent.press(screen.getAllByText('Discard').at(-1));

    await waitFor(async () => expect(await readOutbox()).toEqual([]));
  });
});
