import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, waitFor } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppProviders } from '../src/app/AppProviders';
import { createFakeDevice, type FakeDevice } from './fakeDevice';
import './reactSetup';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

const Stack = createNativeStackNavigator();

export function PhoneSafeAreaProvider({ children }: PropsWithChildren) {
  return <SafeAreaProvider initialMetrics={PHONE_METRICS}>{children}</SafeAreaProvider>;
}

export async function waitForFirstView(device: FakeDevice) {
  await waitFor(() => expect(device.monitoring.startView).toHaveBeenCalled());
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
