import { useCallback, useEffect, useRef } from 'react';
import { AppState } from 'react-native';

interface DebouncedSave {
  /** Replaces the pending save with `save`. */
  scheduleSave: (save: () => void) => void;
  /** Runs the pending save now, if there is one. */
  flushSave: () => void;
}

/** Runs a save after `delayMs` without a newer one, or earlier on unmount or when the app leaves the foreground. */
export function useDebouncedSave(delayMs: number): DebouncedSave {
  const pendingRef = useRef<{ save: () => void; timer: ReturnType<typeof setTimeout> } | null>(null);

  const flushSave = useCallback(() => {
    const pending = pendingRef.current;
    pendingRef.current = null;
    clearTimeout(pending?.timer);
    pending?.save();
  }, []);

  const scheduleSave = useCallback(
    (save: () => void) => {
      clearTimeout(pendingRef.current?.timer);
      pendingRef.current = { save, timer: setTimeout(flushSave, delayMs) };
    },
    [delayMs, flushSave],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', flushSave);
    return () => {
      subscription.remove();
      flushSave();
    };
  }, [flushSave]);

  return { scheduleSave, flushSave };
}
