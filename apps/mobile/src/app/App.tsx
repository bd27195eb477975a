import type { ReactElement } from 'react';
import { AppProviders, type AppProps } from './AppProviders';
import { RestartPrompt } from './RestartPrompt';
import { RootNavigator } from './RootNavigator';

export function App(props: AppProps): ReactElement {
  return (
    <AppProviders {...props}>
      <RootNavigator />
      <RestartPrompt />
    </AppProviders>
  );
}
