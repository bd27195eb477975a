import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useDevice } from '../../device/DeviceProvider';
import { useDataLayer } from '../DataProvider';
import type { Preferences } from '../storage/preferences';

/** Like `useState`, but shared by all components and kept across launches. */
export function usePreference<Key extends keyof Preferences>(
  key: Key,
): [Preferences[Key], (value: Preferences[Key]) => void] {
  const { preferences } = useDataLayer();
  const { monitoring } = useDevice();
  const value = useStore(preferences, (state) => state[key]);
  const setValue = useCallback(
    (newValue: Preferences[Key]) => {
      preferences.saveState({ [key]: newValue }).catch(monitoring.reportError);
    },
    [preferences, monitoring, key],
  );
  return [value, setValue];
}
