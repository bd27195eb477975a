import { useStore } from 'zustand';
import { useDataLayer } from '../DataProvider';

/** True without a network, and from a request that got no answer until one that does. */
export function useIsOffline(): boolean {
  return useStore(useDataLayer().activity, (activity) => activity.isOffline);
}
