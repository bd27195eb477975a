import type { PropsWithChildren, ReactElement } from 'react';
import { SafeAreaInsetsContext, SafeAreaProvider } from 'react-native-safe-area-context';

const PHONE_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

/** A browser window reports no insets, so this provides those of a phone with a notch and a home bar. */
export function PhoneSafeAreaProvider({ children }: PropsWithChildren): ReactElement {
  return (
    <SafeAreaProvider>
      <SafeAreaInsetsContext value={PHONE_INSETS}>{children}</SafeAreaInsetsContext>
    </SafeAreaProvider>
  );
}
