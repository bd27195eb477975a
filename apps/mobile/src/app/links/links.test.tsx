import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeDevice } from '../../../test/fakeDevice';
import { createPersistentStorage } from '../../../test/fakeDeviceStorage';
import { pressText } from '../../../test/press';
import { IN_DRAWER, launchSignedIn, renderApp, waitForView } from '../../../test/renderApp';
import { setUpTestServer } from '../../../test/testServer';

const server = setUpTestServer();

describe('a sign-in link', () => {
  it('opens Library for a returning user on a cold start', async () => {
    const user = await server.createUser();
    const device = createFakeDevice({ serverUrl: server.url });
    device.links.getInitialUrl.mockResolvedValue((await server.createMagicLink(user.email)).url);

    await renderApp(device);

    await waitForView(device, 'Library');
  });

  it('leads back to Welcome when it has expired', async () => {
    const device = await renderApp(createFakeDevice({ serverUrl: server.url }));
    act(() => device.controls.deliverUrl('savesearch://sign-in#token=expired'));

    await pressText('Get a new link');

    await waitForView(device, 'Welcome');
  });

  it('can be retried after a connection failure', async () => {
    const { url } = await server.createMagicLink('retry@example.com');
    const device = await renderApp(createFakeDevice({ serverUrl: server.url }));
    act(() => device.controls.setNetworkStatus('offline'));
    act(() => device.controls.deliverUrl(url));
    await screen.findByText("Can't sign in right now, retry");

    act(() => device.controls.setNetworkStatus('online'));
    fireEvent.press(screen.getByText('Retry'));

    await waitForView(device, 'Onboarding');
  });

  it('keeps the current account unless the user confirms', async () => {
    const { url } = await server.createMagicLink('other@example.com');
    const { user, device } = await launchSignedIn(server);
    act(() => device.controls.deliverUrl(url));

    await pressText('Stay signed in');

    await waitForView(device, 'Library');
    expect(await device.secureStorage.getValue('sessionToken')).toBe(user.sessionToken);
  });

  it('switches the account after confirmation', async () => {
    const otherUser = await server.createUser();
    const { url } = await server.createMagicLink(otherUser.email);
    const { device } = await launchSignedIn(server);
    act(() => device.controls.deliverUrl(url));

    await pressText('Switch account');

    expect(await screen.findByText(otherUser.email, IN_DRAWER)).toBeOnTheScreen();
  });

  it('returns to the library when it belongs to the current account', async () => {
    const { user, device } = await launchSignedIn(server);
    const { url } = await server.createMagicLink(user.email);
    act(() => device.controls.deliverUrl(url));

    await pressText('Switch account');

    await waitForView(device, 'Library');
  });
});

describe('a link that needs an account', () => {
  it('opens at once while signed in', async () => {
    const { device } = await launchSignedIn(server);

    act(() => device.controls.deliverUrl('savesearch://upgrade'));

    await waitForView(device, 'Upgrade');
  });

  it('returns to Library from another screen', async () => {
    const { device } = await launchSignedIn(server);
    act(() => device.controls.deliverUrl('savesearch://upgrade'));
    await waitForView(device, 'Upgrade');

    act(() => device.controls.deliverUrl('savesearch://library'));

    await waitForView(device, 'Library');
  });

  it('opens after a restart and a sign-in', async () => {
    const { url } = await server.createMagicLink((await server.createUser()).email);
    const deviceOptions = { serverUrl: server.url, storage: createPersistentStorage() };
    const device = await renderApp(createFakeDevice(deviceOptions));
    await act(async () => device.controls.deliverUrl(`${server.url}/join/Zr81kQw`));
    await screen.findByText('Sign in to accept your team invitation.');
    screen.unmount();

    const restartedDevice = await renderApp(createFakeDevice(deviceOptions));
    act(() => restartedDevice.controls.deliverUrl(url));

    await waitForView(restartedDevice, 'JoinTeam');
  });
});
