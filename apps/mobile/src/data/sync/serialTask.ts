/**
 * Returns a function that runs `work` after any running call has ended. Calls that wait share one run,
 * so each promise settles with a run that started after its call.
 */
export function createSerialTask(work: () => Promise<void>): () => Promise<void> {
  let previousRun: Promise<unknown> = Promise.resolve();
  let waitingRun: Promise<void> | null = null;

  return () => {
    waitingRun ??= previousRun.then(() => {
      waitingRun = null;
      return work();
    });
    previousRun = Promise.allSettled([waitingRun]);
    return waitingRun;
  };
}
