import { useEffect, useState } from 'preact/hooks';
import type { ConsoleState } from '../consoleContract.ts';
import { fetchState } from './consoleApi.ts';

const POLL_INTERVAL_MS = 300;

interface PollResult {
  /** The latest state that the server returned. */
  state: ConsoleState;
  isConnected: boolean;
}

export function useConsoleState(initialState: ConsoleState): PollResult {
  const [result, setResult] = useState<PollResult>({ state: initialState, isConnected: true });

  // Each result schedules the next request, so responses cannot arrive out of order.
  useEffect(() => {
    const timeoutId = setTimeout(() => {
      fetchState().then(
        (state) => setResult({ state, isConnected: true }),
        () => setResult({ state: result.state, isConnected: false }),
      );
    }, POLL_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, [result]);

  return result;
}
