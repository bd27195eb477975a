import { screen } from '@testing-library/react-native';
import { waitForServerItems } from '../../../test/items';
import { pressButton, pressText } from '../../../test/press';
import { renderComponent } from '../../../test/renderComponent';
import { createSignedInDevice } from '../../../test/signedInDevice';
import { setUpTestServer } from '../../../test/testServer';
import { TrashScreen } from './TrashScreen';

const server = setUpTestServer();

let user;
beforeEach(async () => {
  user = await server.createUser();
  const item = await server.saveNote(user, 'Buy stamps');
  await server.editItem(user, item.id, { isDeleted: true });
  await renderComponent(<TrashScreen />, await createSignedInDevice(server, user));
});

it('restores an item', async () => {
  await pressButton('Restore Buy stamps');

  await waitForServerItems(server, user, [{ title: 'Buy stamps' }]);
});

it('deletes its items after a confirmation', async () => {
  await pressText('Empty Trash');
  await pressText('Delete for good');

  await screen.findByText('Trash is empty');
  expect(await server.listItems(user, { collection: 'trash' })).toEqual([]);
});
