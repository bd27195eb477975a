import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { changeAppState } from '../../../test/appState';
import { pressText } from '../../../test/press';
import { renderApp } from '../../../test/renderApp';
import { renderComponent } from '../../../test/renderComponent';
import { createSignedInDevice, signInNewUser } from '../../../test/signedInDevice';
import { setUpTestServer } from '../../../test/testServer';
import { ItemDetailScreen } from './ItemDetailScreen';

const server = setUpTestServer();

const RECORDING = { type: 'voice', mediaKey: 'recording', mimeType: 'audio/ogg', durationSeconds: 24 };

async function renderDetail(user, itemId: string) {
  const route = { key: 'detail', name: 'ItemDetail', params: { itemId } } as const;
  return renderComponent(<ItemDetailScreen route={route} />, await createSignedInDevice(server, user));
}

/** Shows a note, or the item that `columns` turn it into. */
async function openItem(columns = {}) {
  const user = await server.createUser();
  const { id } = await server.saveNote(user, 'Buy stamps');
  await server.updateItem(id, { status: 'ready', ...columns });
  const device = await renderDetail(user, id);
  await screen.findByLabelText('Title');
  return { device, getServerItem: () => server.getItem(user, id) };
}

async function pressPlay() {
  fireEvent.press(screen.getByLabelText('Play'));
  await screen.findByLabelText('Pause');
}

it('saves typed text at once when the app goes to the background', async () => {
  const { getServerItem } = await openItem();

  // The autosave timer is a fake one that never fires.
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'Date'] });
  fireEvent.changeText(screen.getByLabelText('Note'), 'Buy stamps and ink');
  jest.useRealTimers();
  await changeAppState('background');

  await waitFor(async () => expect((await getServerItem()).note).toBe('Buy stamps and ink'));
});

it('processes a failed item again on Retry', async () => {
  const { getServerItem } = await openItem({ status: 'failed', processingError: 'processing_failed' });

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  await waitFor(async () => expect((await getServerItem()).status).toBe('received'));
});

it('says that an unknown item is gone', async () => {
  await renderDetail(await server.createUser(), randomUUID());

  expect(await screen.findByText('This card is gone')).toBeOnTheScreen();
});

it('opens a location in the maps app', async () => {
  const { device } = await openItem({ type: 'location', title: 'Viewpoint', lat: 38.7191, lng: -9.1328 });

  fireEvent.press(screen.getByRole('button', { name: 'Open in Maps' }));

  expect(device.links.openMap).toHaveBeenCalledWith({ latitude: 38.7191, longitude: -9.1328, label: 'Viewpoint' });
});

it('plays a recording from the position chosen before playback', async () => {
  const { device } = await openItem(RECORDING);

  fireEvent(screen.getByLabelText('Playback position'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  await pressPlay();

  expect(device.audio.players[0].seekTo).toHaveBeenLastCalledWith(5);
});

it('plays a recording at the speed chosen before playback', async () => {
  const { device } = await openItem(RECORDING);

  fireEvent.press(screen.getByRole('button', { name: 'Playback speed 1×' }));
  await pressPlay();

  expect(device.audio.players[0].setRate).toHaveBeenLastCalledWith(1.5);
});

it('resumes a recording where its playback failed', async () => {
  const { device } = await openItem(RECORDING);
  await pressPlay();

  act(() => device.audio.players[0].emitState({ status: 'failed', positionSeconds: 9 }));
  await pressPlay();

  expect(device.audio.players[1].seekTo).toHaveBeenLastCalledWith(9);
});

it('does not start a recording that loads after the reader has opened', async () => {
  const { user, device } = await signInNewUser(server);
  const { id } = await server.saveNote(user, 'Lecture');
  await server.updateItem(id, { ...RECORDING, status: 'ready', transcript: 'Tides follow the moon. '.repeat(200) });
  await renderApp(device);
  await pressText('Lecture');
  const readAllButton = await screen.findByText('Read all');

  fireEvent.press(screen.getByLabelText('Play'));
  fireEvent.press(readAllButton);

  await waitFor(() => expect(device.audio.players).toHaveLength(1));
  expect(device.audio.players[0].play).not.toHaveBeenCalled();
});
