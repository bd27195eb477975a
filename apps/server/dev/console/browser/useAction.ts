import { useState } from 'preact/hooks';

export interface ActionRunner {
  isPending: boolean;
  /** The message of the latest action's error. */
  errorMessage: string | null;
  runAction(action: () => Promise<void>): void;
}

export function useAction(): ActionRunner {
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function runAction(action: () => Promise<void>): void {
    setIsPending(true);
    setErrorMessage(null);
    action()
      .catch((error: Error) => setErrorMessage(error.message))
      .finally(() => setIsPending(false));
  }

  return { isPending, errorMessage, runAction };
}
