import { getTranslator } from '@save-search/locales';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { createFakeDevice } from '../../test/fakeDevice';
import { createPersistentStorage } from '../../test/fakeDeviceStorage';
import { renderApp, renderComponent, waitForView } from '../../test/renderApp';
import { createSignedInDevice } from '../../test/signedInDevice';
import { setUpTestServer } from '../../test/testServer';
import { listInaccessibleControls, listStringsOutsideText } from '../../test/viewTree';
import { Text } from '../ui';

// An animated prop, which Jest does not apply, exposes the drawer to screen readers.
const IN_DRAWER = { includeHiddenElements: true };

const server = setUpTestServer();

async function launchSignedIn(columns = {}) {
  const user = await server.createUser(columns);
  return { user, device: await renderApp(await createSignedInDevice(server, user)) };
}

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

    fireEvent.press(await screen.findByText('Get a new link'));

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
    const { user, device } = await launchSignedIn();
    act(() => device.controls.deliverUrl(url));

    fireEvent.press(await screen.findByText('Stay signed in'));

    await waitForView(device, 'Library');
    expect(await device.secureStorage.getValue('sessionToken')).toBe(user.sessionToken);
  });

  it('switches the account after confirmation', async () => {
    const otherUser = await server.createUser();
    const { url } = await server.createMagicLink(otherUser.email);
    const { device } = await launchSignedIn();
    act(() => device.controls.deliverUrl(url));

    fireEvent.press(await screen.findByText('Switch account'));

    expect(await screen.findByText(otherUser.email, IN_DRAWER)).toBeOnTheScreen();
  });

  it('returns to the library when it belongs to the current account', async () => {
    const { user, device } = await launchSignedIn();
    const { url } = await server.createMagicLink(user.email);
    act(() => device.controls.deliverUrl(url));

    fireEvent.press(await screen.findByText('Switch account'));

    await waitForView(device, 'Library');
  });
});

describe('a link that needs an account', () => {
  it('opens at once while signed in', async () => {
    const { device } = await launchSignedIn();

    act(() => device.controls.deliverUrl('savesearch://upgrade'));

    await waitForView(device, 'Upgrade');
  });

  it('returns to Library from another screen', async () => {
    const { device } = await launchSignedIn();
    act(() => device.controls.deliverUrl('savesearch://upgrade'));
    await waitForView(device, 'Upgrade');

    act(() => device.controls.deliverUrl('savesearch://library'));

    await waitForView(device, 'Library');
  });

  it('survives a restart and sign-in', async () => {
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

describe('the drawer', () => {
  it('shows how much of the free plan is used', async () => {
    const user = await server.createUser();
    await server.fillLibrary(user, 3);

    await renderApp(await createSignedInDevice(server, user));

    expect(await screen.findByText('3 of 500 saves', IN_DRAWER)).toBeOnTheScreen();
  });

  it('shows no limit on Premium', async () => {
    await launchSignedIn({ plan: 'premium' });

    expect(await screen.findByText('Unlimited saves', IN_DRAWER)).toBeOnTheScreen();
  });

  it('opens the chosen screen', async () => {
    const { device } = await launchSignedIn();

    fireEvent.press(screen.getByText('Trash', IN_DRAWER));

    await waitForView(device, 'Trash');
  });
});

describe('the screens of the drawer', () => {
  beforeEach(async () => {
    const { device } = await launchSignedIn({ plan: 'premium' });
    // A visited screen stays mounted.
    for (const name of ['Tags', 'Reminders', 'Automations', 'Team', 'Import', 'Trash', 'Settings']) {
      fireEvent.press(screen.getByText(name, IN_DRAWER));
      await waitForView(device, name);
    }
  });

  it('render strings only inside Text', () => {
    expect(listStringsOutsideText()).toEqual([]);
  });

  it('give every control a role and a name', () => {
    expect(listInaccessibleControls()).toEqual([]);
  });
});

it('offers a restart when the language of the account is right-to-left', async () => {
  const { device } = await launchSignedIn({ locale: 'ar' });

  fireEvent.press(await screen.findByText(getTranslator('ar')('common.restart.confirm')));

  expect(device.localization.restartWithLayoutDirection).toHaveBeenCalledWith('rtl');
});

it('reports a render error and recovers on Retry', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const error = new Error('Render failed');
  function FailingButton() {
    const [hasFailed, setHasFailed] = useState(false);
    if (hasFailed) {
      throw error;
    }
    return <Text onPress={() => setHasFailed(true)}>Fail</Text>;
  }
  const device = await renderComponent(<FailingButton />);
  fireEvent.press(screen.getByText('Fail'));

  fireEvent.press(screen.getByText('Retry'));

  expect(device.monitoring.reportError).toHaveBeenCalledWith(error);
  expect(await screen.findByText('Fail')).toBeOnTheScreen();
  consoleError.mockRestore();
});
