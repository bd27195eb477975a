import { fireEvent, screen } from '@testing-library/react-native';
import { waitForServerItems } from '../../../test/items';
import { pressButton, pressText } from '../../../test/press';
import { renderApp } from '../../../test/renderApp';
import { signInNewUser } from '../../../test/signedInDevice';
import { setUpTestServer } from '../../../test/testServer';

const server = setUpTestServer();

let user;
let device;
beforeEach(async () => {
  ({ user, device } = await signInNewUser(server));
});

async function openAddSheet(text = '') {
  await renderApp(device);
  await pressButton('Add to library');
  fireEvent.changeText(await screen.findByLabelText('Link or note'), text);
}

it('saves a link with its note and tags', async () => {
  await openAddSheet('For Sunday https://kitchen.example/tart #baking');

  await pressText('Save link');

  await waitForServerItems(server, user, [
    { url: 'https://kitchen.example/tart', note: 'For Sunday', tags: [{ name: 'baking' }] },
  ]);
});

it('saves the typed text as the caption of a file', async () => {
  const file = device.controls.createPickedFile({ fileName: 'lease.txt', mimeType: 'text/plain' });
  device.filePickers.pickDocument.mockResolvedValue(file);
  await openAddSheet('Signed copy #home');

  await pressText('File');

  await waitForServerItems(server, user, [{ fileName: 'lease.txt', note: 'Signed copy', tags: [{ name: 'home' }] }]);
});

it('shows the progress of an upload on its card', async () => {
  device.filePickers.takePhoto.mockResolvedValue(device.controls.createPickedFile());
  device.files.uploadFile.mockImplementation(({ onProgress }) => new Promise(() => onProgress(0.4)));
  await openAddSheet();

  await pressText('Camera');

  expect(await screen.findByText(/40%/)).toBeOnTheScreen();
});

describe('a selection with a file above the size limit', () => {
  beforeEach(async () => {
    const largeFile = { ...device.controls.createPickedFile({ fileName: 'large.jpg' }), sizeBytes: 26 * 1024 * 1024 };
    const smallFile = device.controls.createPickedFile({ fileName: 'small.jpg' });
    device.filePickers.pickPhotos.mockResolvedValue([largeFile, smallFile]);
    await openAddSheet();
    await pressText('Photos');
  });

  it('shows the name of that file', async () => {
    expect(await screen.findByText('large.jpg is too large (max 25 MB).')).toBeOnTheScreen();
  });

  it('saves only the other files', async () => {
    await waitForServerItems(server, user, [{ fileName: 'small.jpg' }]);
  });
});

describe('Camera after a denied permission', () => {
  beforeEach(async () => {
    device.controls.setPermission('camera', 'denied');
    await openAddSheet();
    await pressText('Camera');
  });

  it('explains the denial instead of opening the camera', async () => {
    expect(await screen.findByText('No access to your camera')).toBeOnTheScreen();
    expect(device.filePickers.takePhoto).not.toHaveBeenCalled();
  });

  it('opens the system settings on Open Settings', async () => {
    await pressText('Open Settings');

    expect(device.permissions.openSettings).toHaveBeenCalled();
  });
});

it('says when a duplicate link was first saved', async () => {
  await server.saveLink(user, 'https://kitchen.example/tart', { createdAt: '2025-06-14T12:00:00.000Z' });
  await openAddSheet('https://kitchen.example/tart');

  await pressText('Save link');

  expect(await screen.findByText(/^You first saved this on .*2025/)).toBeOnTheScreen();
});
