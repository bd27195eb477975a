import { useSyncExternalStore } from 'react';

const POLL_INTERVAL_MS = 250;

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Returns the whole seconds until `deadlineMs`, or 0 after it. It reads the clock, so time in the background counts. */
export function useCountdown(deadlineMs: number): number {
  return useSyncExternalStore(subscribeToClock, () => Math.max(0, Math.ceil((deadlineMs - Date.now()) / 1000)));
}
