import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;
/** Below Jest's `testTimeout`, so that polling ends before the next test starts. */
const TIMEOUT_MS = 50_000;

/** Polls `isSatisfied` until it returns true. Throws an error that names `description` after `TIMEOUT_MS`. */
export async function waitUntil(description: string, isSatisfied: () => boolean | Promise<boolean>) {
  const deadline = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadline) {
    if (await isSatisfied()) {
      return;
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`Timed out after ${TIMEOUT_MS} ms waiting until ${description}`);
}
