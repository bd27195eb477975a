import { screen } from '@testing-library/react-native';
import { renderComponent } from '../../../test/renderComponent';
import { signInNewUser } from '../../../test/signedInDevice';
import { setUpTestServer } from '../../../test/testServer';
import { toSyncedItem } from '../../data/libraryItem';
import { LibraryList } from './LibraryList';
import { useItemSelection } from './useItemSelection';

const server = setUpTestServer();

function StaticList({ items }) {
  const list = { items, isPending: false, isLoadingMore: false, error: null, loadMore: jest.fn() };
  return <LibraryList list={list} layout="list" selection={useItemSelection(items)} refreshControl={undefined} />;
}

it('mounts only the visible rows of 5,000', async () => {
  const { user, device } = await signInNewUser(server);
  const item = toSyncedItem(await server.saveNote(user, 'Buy stamps'));
  const items = Array.from({ length: 5000 }, (_, index) => ({
    ...item,
    id: `${index}`,
    title: `Card ${index}`,
    status: 'ready',
  }));

  await renderComponent(<StaticList items={items} />, device);

  await screen.findByText('Card 8');
  expect(screen.getAllByText(/^Card \d+$/).length).toBeLessThan(25);
});
