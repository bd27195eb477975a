import { useEffect, type ComponentType, type PropsWithChildren, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider as NativeSafeAreaProvider } from 'react-native-safe-area-context';
import { DataProvider } from '../data/DataProvider';
import { useOptionalAccount } from '../data/hooks/useAccount';
import { usePreference } from '../data/hooks/usePreference';
import { DeviceProvider, useDevice } from '../device/DeviceProvider';
import type { DeviceServices } from '../device/deviceServices';
import { SheetProvider, ToastProvider } from '../ui';
import { ErrorBoundary } from './ErrorBoundary';
import { NavigationProvider } from './NavigationProvider';
import { PresentationProvider } from './PresentationProvider';

export interface AppProps {
  services: DeviceServices;
  SafeAreaProvider?: ComponentType<PropsWithChildren>;
}

export function AppProviders({
  services,
  SafeAreaProvider = NativeSafeAreaProvider,
  children,
}: PropsWithChildren<AppProps>): ReactElement {
  // The outer `PresentationProvider` serves the launch and the error boundary, which have no stored settings.
  return (
    <DeviceProvider services={services}>
      <GestureHandlerRootView>
        <PresentationProvider>
          <SafeAreaProvider>
            <ErrorBoundary onError={services.monitoring.reportError}>
              <DataProvider>
                <UserProviders>{children}</UserProviders>
              </DataProvider>
            </ErrorBoundary>
          </SafeAreaProvider>
        </PresentationProvider>
      </GestureHandlerRootView>
    </DeviceProvider>
  );
}

function UserProviders({ children }: PropsWithChildren): ReactElement {
  const account = useOptionalAccount();
  const { setAppearance } = useDevice();
  const [appearance] = usePreference('appearance');

  useEffect(() => setAppearance(appearance), [appearance, setAppearance]);

  return (
    <PresentationProvider locale={account?.locale} timezone={account?.timezone} appearance={appearance}>
      <NavigationProvider>
        <ToastProvider>
          <SheetProvider>{children}</SheetProvider>
        </ToastProvider>
      </NavigationProvider>
    </PresentationProvider>
  );
}
