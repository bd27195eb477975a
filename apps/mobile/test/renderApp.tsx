import { render, waitFor } from '@testing-library/react-native';
import { App } from '../src/app/App';
import { createFakeDevice, type FakeDevice } from './fakeDevice';
import './reactSetup';
import { PhoneSafeAreaProvider, waitForFirstView } from './renderComponent';
import { signInNewUser } from './signedInDevice';
import type { TestServer } from './testServer';

/** Query options. An animated prop, which Jest does not apply, exposes the drawer to screen readers. */
export const IN_DRAWER = { includeHiddenElements: true };

/** Launches the whole app on `device`, and resolves when its first screen is shown. */
export async function renderApp(device = createFakeDevice()) {
  render(<App services={device} SafeAreaProvider={PhoneSafeAreaProvider} />);
  await waitForFirstView(device);
  return device;
}

/** Launches the app as a new user that has `columns`. */
export async function launchSignedIn(server: TestServer, columns = {}) {
  const { user, device } = await signInNewUser(server, columns);
  await renderApp(device);
  return { user, device };
}

/** Fails unless the route named `routeName` becomes the focused one. */
export async function waitForView(device: FakeDevice, routeName: string) {
  await waitFor(() => expect(device.monitoring.startView).toHaveBeenLastCalledWith(routeName));
}
