import { fireEvent, screen } from '@testing-library/react-native';
import { describeOnAndroid, pressBackButton } from '../../../test/android';
import { waitForServerItems } from '../../../test/items';
import { pressText } from '../../../test/press';
import { renderApp } from '../../../test/renderApp';
import { openDataLayer, signInNewUser } from '../../../test/signedInDevice';
import { setUpTestServer } from '../../../test/testServer';

const server = setUpTestServer();

let user;
let device;
beforeEach(async () => {
  ({ user, device } = await signInNewUser(server));
});

describe('the list', () => {
  it('continues past the cache with items from the server', async () => {
    await server.saveNote(user, 'Old', { createdAt: '2020-01-01T00:00:00.000Z' });
    await server.saveNote(user, 'New');
    const { preferences } = await openDataLayer(device);
    await preferences.saveState({ cacheSize: 1 });

    await renderApp(device);

    expect(await screen.findByText('Old')).toBeOnTheScreen();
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

    await waitForServerItems(server, user, [{ tags: [{ name: 'errands' }] }, { tags: [{ name: 'errands' }] }]);
  });

  it('deletes only the selected items', async () => {
    await pressText('Delete');

    await waitForServerItems(server, user, [{ title: 'Post the letter' }]);
  });

  describeOnAndroid('on Android', () => {
    it('ends with the back button', () => {
      pressBackButton();

      expect(screen.queryByText('1 selected')).toBeNull();
      expect(screen.getByLabelText('Add to library')).toBeOnTheScreen();
    });
  });
});
