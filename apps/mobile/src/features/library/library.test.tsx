import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { describeOnAndroid, pressBackButton } from '../../../test/android';
import { renderApp, renderComponent } from '../../../test/renderApp';
import { createSignedInDevice, openDataLayer } from '../../../test/signedInDevice';
import { setUpTestServer } from '../../../test/testServer';
import { toSyncedItem } from '../../data/libraryItem';
import { TagRow } from '../items/TagRow';
import { TrashScreen } from '../trash/TrashScreen';
import { LibraryList } from './LibraryList';
import { useItemSelection } from './useItemSelection';

const server = setUpTestServer();

let user;
let device;
beforeEach(async () => {
  user = await server.createUser();
  device = await createSignedInDevice(server, user);
});

async function pressText(text) {
  fireEvent.press(await screen.findByText(text));
}

async function pressLabel(label) {
  fireEvent.press(await screen.findByLabelText(label));
}

function waitForServerItems(expectedItems) {
  return waitFor(async () => expect(await server.listItems(user)).toMatchObject(expectedItems));
}

describe('the list', () => {
  function StaticList({ items }) {
    const list = { items, isPending: false, isLoadingMore: false, error: null, loadMore: jest.fn() };
    return <LibraryList list={list} layout="list" selection={useItemSelection(items)} refreshControl={undefined} />;
  }

  it('mounts only the visible rows of 5,000', async () => {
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

  it('continues past the cache with items from the server', async () => {
    await server.saveNote(user, 'Old', { createdAt: '2020-01-01T00:00:00.000Z' });
    await server.saveNote(user, 'New');
    const { preferences } = await openDataLayer(device);
    await preferences.saveState({ cacheSize: 1 });

    await renderApp(device);

    expect(await screen.findByText('Old')).toBeOnTheScreen();
  });

  it('counts the tags that do not fit', async () => {
    const tags = ['food', 'lisbon', 'receipt'].map((name) => ({ name, source: 'user' }));

    await renderComponent(<TagRow tags={tags} width={100} />);

    expect(screen.getByText('+2')).toBeOnTheScreen();
  });

  it('processes a failed item again on Retry', async () => {
    const item = await server.saveLink(user, 'https://news.example/long-read');
    await server.updateItem(item.id, { status: 'failed', processingError: 'page_unavailable' });
    await renderApp(device);

    await pressText('Retry');

    expect(await screen.findByText('Reading the page…')).toBeOnTheScreen();
  });

  it('includes the whole last day of a custom date range', async () => {
    await server.saveNote(user, 'Inside', { createdAt: '2025-06-10T23:59:00.000Z' });
    await server.saveNote(user, 'Outside', { createdAt: '2025-06-11T00:00:00.000Z' });
    await renderApp(device);
    await screen.findByText('Outside');

    await pressText('Date');
    await pressText('Choose dates');
    await pressText(/^Until/);
    fireEvent.changeText(await screen.findByLabelText('Last day'), '2025-06-10');
    await pressText('Show saves');

    expect(await screen.findByText('Inside')).toBeOnTheScreen();
    expect(screen.queryByText('Outside')).toBeNull();
  });
});

describe('multi-select', () => {
  beforeEach(async () => {
    await server.saveNote(user, 'Buy stamps');
    await server.saveNote(user, 'Post the letter');
    await renderApp(device);
    fireEvent(await screen.findByText('Buy stamps'), 'longPress');
    await screen.findByText('1 selected');
  });

  it('adds a new tag to every selected item', async () => {
    await pressText('Post the letter');
    await pressText('Edit tags');

    fireEvent.changeText(await screen.findByLabelText('Find or create a tag'), '#errands');
    await pressText('Done');

    await waitForServerItems([{ tags: [{ name: 'errands' }] }, { tags: [{ name: 'errands' }] }]);
  });

  it('deletes only the selected items', async () => {
    await pressText('Delete');

    await waitForServerItems([{ title: 'Post the letter' }]);
  });

  describeOnAndroid('on Android', () => {
    it('ends with the back button', () => {
      pressBackButton();

      expect(screen.queryByText('1 selected')).toBeNull();
      expect(screen.getByLabelText('Add to library')).toBeOnTheScreen();
    });
  });
});

describe('the Add sheet', () => {
  async function openAddSheet(text = '') {
    await renderApp(device);
    await pressLabel('Add to library');
    fireEvent.changeText(await screen.findByLabelText('Link or note'), text);
  }

  it('saves a link with its note and tags', async () => {
    await openAddSheet('For Sunday https://kitchen.example/tart #baking');

    await pressText('Save link');

    await waitForServerItems([{ url: 'https://kitchen.example/tart', note: 'For Sunday', tags: [{ name: 'baking' }] }]);
  });

  it('saves the typed text as the caption of a file', async () => {
    const file = device.controls.createPickedFile({ fileName: 'lease.txt', mimeType: 'text/plain' });
    device.filePickers.pickDocument.mockResolvedValue(file);
    await openAddSheet('Signed copy #home');

    await pressText('File');

    await waitForServerItems([{ fileName: 'lease.txt', note: 'Signed copy', tags: [{ name: 'home' }] }]);
  });

  it('shows the progress of an upload on its card', async () => {
    device.filePickers.takePhoto.mockResolvedValue(device.controls.createPickedFile());
    device.files.uploadFile.mockImplementation(({ onProgress }) => new Promise(() => onProgress(0.4)));
    await openAddSheet();

    await pressText('Camera');

    expect(await screen.findByText(/40%/)).toBeOnTheScreen();
  });

  it('names a file above the size limit and saves the others', async () => {
    const largeFile = { ...device.controls.createPickedFile({ fileName: 'large.jpg' }), sizeBytes: 26 * 1024 * 1024 };
    device.filePickers.pickPhotos.mockResolvedValue([
      largeFile,
      device.controls.createPickedFile({ fileName: 'small.jpg' }),
    ]);
    await openAddSheet();

    await pressText('Photos');

    expect(await screen.findByText('large.jpg is too large (max 25 MB).')).toBeOnTheScreen();
    await waitForServerItems([{ fileName: 'small.jpg' }]);
  });

  it('offers Open Settings instead of the camera after a denial', async () => {
    device.controls.setPermission('camera', 'denied');
    await openAddSheet();

    await pressText('Camera');
    await pressText('Open Settings');

    expect(screen.getByText('No access to your camera')).toBeOnTheScreen();
    expect(device.permissions.openSettings).toHaveBeenCalled();
    expect(device.filePickers.takePhoto).not.toHaveBeenCalled();
  });

  it('sends a save that the item limit rejected again on Retry', async () => {
    await openAddSheet('Buy stamps');
    await server.fillLibrary(user, 500);
    await pressText('Save note');
    await pressText('Review');
    await server.runSql(`UPDATE users SET plan = 'premium' WHERE id = $1`, [user.id]);

    await pressText('Retry');

    await waitFor(async () =>
      expect(await server.callApi(user, 'GET', '/api/v1/account')).toMatchObject({ itemCount: 501 }),
    );
  });
});

describe('Trash', () => {
  beforeEach(async () => {
    const item = await server.saveNote(user, 'Buy stamps');
    await server.editItem(user, item.id, { isDeleted: true });
    await renderComponent(<TrashScreen />, device);
  });

  it('restores an item', async () => {
    await pressLabel('Restore Buy stamps');

    await waitForServerItems([{ title: 'Buy stamps' }]);
  });

  it('deletes its items after a confirmation', async () => {
    await pressText('Empty Trash');
    await pressText('Delete for good');

    await screen.findByText('Trash is empty');
    expect(await server.listItems(user, { collection: 'trash' })).toEqual([]);
  });
});
