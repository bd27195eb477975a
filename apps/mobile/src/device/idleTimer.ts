interface IdleTimer {
  restart(): void;
  stop(): void;
}

/** Calls `onTimeout` when `timeoutMs` passes without a `restart`. */
export function startIdleTimer(timeoutMs: number, onTimeout: () => void): IdleTimer {
  let timeout = setTimeout(onTimeout, timeoutMs);

  return {
    restart() {
      clearTimeout(timeout);
      timeout = setTimeout(onTimeout, timeoutMs);
    },
    stop: () => clearTimeout(timeout),
  };
}
