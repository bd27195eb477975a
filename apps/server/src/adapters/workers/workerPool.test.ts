import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { BroadcastChannel } from 'node:worker_threads';
import { createWorkerPool } from './workerPool.ts';

/** Doubles a number, and throws outside any task when the channel "failure" has a message. */
const WORKER_SOURCE = `
  new BroadcastChannel('failure').onmessage = () => {
    throw new Error('The idle thread failed');
  };
  export default (number) => 2 * number;
`;

const directory = await mkdtemp(join(tmpdir(), 'save-search-worker-'));
const workerPath = join(directory, 'double.worker.mjs');
await writeFile(workerPath, WORKER_SOURCE);
const baseUrl = pathToFileURL(workerPath).href;
const pool = createWorkerPool({ moduleName: 'double.worker', baseUrl, threadCount: 1, maxHeapMegabytes: 64 });
afterAll(() => Promise.all([pool.destroy(), rm(directory, { recursive: true })]));

async function crashIdleThread() {
  const channel = new BroadcastChannel('failure');
  channel.postMessage(null);
  // `events.once` would add an `error` listener of its own.
  await new Promise((resolve) => pool.once('workerDestroy', resolve));
  channel.close();
}

it('runs the next task after a thread fails outside a task', async () => {
  await pool.run(1);

  await crashIdleThread();

  expect(await pool.run(21)).toBe(42);
});
