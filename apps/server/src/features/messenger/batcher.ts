import { setTimeout } from 'node:timers/promises';

interface Entry<Input> {
  input: Input;
  resolve(): void;
  reject(error: unknown): void;
}

/** Under load, a batch waits this long for further inputs, because a batch costs much more than an input. */
const COLLECTION_DELAY_MS = 10;

/**
 * Returns a function that passes its input to `handleBatch`, and settles as that call does. One batch runs at a time:
 * the inputs that arrive meanwhile form the next one, so batches grow with the load and add no delay without it.
 */
export function createBatcher<Input>(
  maxBatchSize: number,
  handleBatch: (inputs: Input[]) => Promise<void>,
): (input: Input) => Promise<void> {
  const queue: Entry<Input>[] = [];
  let isDraining = false;

  async function drainQueue(): Promise<void> {
    isDraining = true;
    while (queue.length > 0) {
      const batch = queue.splice(0, maxBatchSize);
      try {
        await handleBatch(batch.map((entry) => entry.input));
        batch.forEach((entry) => entry.resolve());
      } catch (error) {
        batch.forEach((entry) => entry.reject(error));
      }
      if (queue.length > 0 && queue.length < maxBatchSize) {
        await setTimeout(COLLECTION_DELAY_MS);
      }
    }
    isDraining = false;
  }

  return (input) =>
    new Promise((resolve, reject) => {
      queue.push({ input, resolve, reject });
      if (!isDraining) {
        void drainQueue();
      }
    });
}
