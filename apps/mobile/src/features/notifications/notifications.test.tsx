import { act, screen, waitFor } from '@testing-library/react-native';
import { renderApp, waitForView } from '../../../test/renderApp';
import { createSignedInDevice } from '../../../test/signedInDevice';
import { setUpTestServer } from '../../../test/testServer';

const server = setUpTestServer();

it('registers the push token at launch without a prompt', async () => {
  const user = await server.createUser();

  const device = await renderApp(await createSignedInDevice(server, user));

  await waitFor(async () =>
    expect(await server.runSql('SELECT device FROM push_devices WHERE owner_id = $1', [user.id])).toEqual([
      { device: { provider: 'fcm', token: 'push-token' } },
    ]),
  );
  expect(device.permissions.requestPermission).not.toHaveBeenCalled();
});

it('opens the item of the notification that launched the app', async () => {
  const user = await server.createUser();
  const item = await server.saveNote(user, 'Buy stamps');
  const device = await createSignedInDevice(server, user);
  device.push.getInitialNotification.mockResolvedValue({ kind: 'reminder', itemId: item.id });

  await renderApp(device);

  expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Buy stamps');
});

it('opens the past reminders for a tapped reminder without an item', async () => {
  const device = await renderApp(await createSignedInDevice(server, await server.createUser({ plan: 'premium' })));
  await waitForView(device, 'Library');

  act(() => device.controls.tapNotification({ kind: 'reminder' }));

  expect(await screen.findByText('No past reminders')).toBeOnTheScreen();
});
