import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, waitFor } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../src/app/App';
import { AppProviders } from '../src/app/AppProviders';
import { createFakeDevice, type FakeDevice } from './fakeDevice';
import './reactSetup';
import { createSignedInDevice } from './signedInDevice';
import type { TestServer } from './testServer';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Query options. An animated prop, which Jest does not apply, exposes the drawer to screen readers. */
export const IN_DRAWER = { includeHiddenElements: true };

const Stack = createNativeStackNavigator();

function PhoneSafeAreaProvider({ children }: PropsWithChildren) {
  return <SafeAreaProvider initialMetrics={PHONE_METRICS}>{children}</SafeAreaProvider>;
}

async function waitForFirstView(device: FakeDevice) {
  await waitFor(() => expect(device.monitoring.startView).toHaveBeenCalled());
}

/** Launches the whole app on `device`, and resolves when its first screen is shown. */
export async function renderApp(device = createFakeDevice()) {
  render(<App services={device} SafeAreaProvider={PhoneSafeAreaProvider} />);
  await waitForFirstView(device);
  return device;
}

/** Launches the app as a new user that has `columns`. */
export async function launchSignedIn(server: TestServer, columns = {}) {
  const user = await server.createUser(columns);
  return { user, device: await renderApp(await createSignedInDevice(server, user)) };
}

/** Renders `element` as the only screen inside the app's providers. */
export async function renderComponent(element: ReactElement, device = createFakeDevice()) {
  render(
    <AppProviders services={device} SafeAreaProvider={PhoneSafeAreaProvider}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Test">{() => element}</Stack.Screen>
      </Stack.Navigator>
    </AppProviders>,
  );
  await waitForFirstView(device);
  return device;
}

/** Fails unless the route named `routeName` becomes the focused one. */
export async function waitForView(device: FakeDevice, routeName: string) {
  await waitFor(() => expect(device.monitoring.startView).toHaveBeenLastCalledWith(routeName));
}
