import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { advanceDeviceClock } from '../../../test/deviceClock';
import { createFakeDevice } from '../../../test/fakeDevice';
import { renderApp, waitForView } from '../../../test/renderApp';
import { setUpTestServer } from '../../../test/testServer';

const MINUTE_MS = 60_000;

const server = setUpTestServer();

async function signUp() {
  const email = `${randomUUID()}@example.com`;
  const { url } = await server.createMagicLink(email);
  const device = await renderApp(createFakeDevice({ serverUrl: server.url }));
  act(() => device.controls.deliverUrl(url));
  fireEvent.press(await screen.findByLabelText(/^Copy code/));
  return { device, email, linkCode: await device.clipboard.readText() };
}

it('opens the chat with the code filled in', async () => {
  const { device, linkCode } = await signUp();

  fireEvent.press(screen.getByText('Send code'));

  expect(device.links.openUrl).toHaveBeenCalledWith(`https://wa.me/15550009000?text=${linkCode}`);
});

it('can be skipped', async () => {
  const { device } = await signUp();

  fireEvent.press(screen.getByText("I'll do this later"));

  await waitForView(device, 'Library');
});

it('replaces an expired code with an offer of a new one', async () => {
  await signUp();

  advanceDeviceClock(11 * MINUTE_MS);

  expect(await screen.findByText('Get a new code')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Copy code/)).toBeNull();
});

it('shows a code on a phone whose clock is an hour ahead', async () => {
  advanceDeviceClock(60 * MINUTE_MS);

  const { linkCode } = await signUp();

  expect(linkCode).toHaveLength(6);
});

it('saves the digest time that is picked after the code arrives', async () => {
  const { device, email, linkCode } = await signUp();
  await act(() => server.deliverText({ messengerPhone: '15550001111' }, linkCode));

  fireEvent.changeText(await screen.findByLabelText('Digest time'), '07:30');
  fireEvent.press(screen.getByText('Go to my library'));

  await waitForView(device, 'Library');
  expect(await server.runSql('SELECT digest_enabled, digest_time FROM users WHERE email = $1', [email])).toEqual([
    { digestEnabled: true, digestTime: '07:30' },
  ]);
});
