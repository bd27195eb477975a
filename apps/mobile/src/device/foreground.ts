import { AppState } from 'react-native';
import type { Unsubscribe } from './unsubscribe';

export function subscribeToForeground(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', (status) => {
    if (status === 'active') {
      listener();
    }
  });
  return () => subscription.remove();
}
