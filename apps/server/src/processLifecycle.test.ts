import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

/** Runs a process whose `startServer` has `startServerBody`, and sends it `signal` once it has started. */
async function runChildProcess(startServerBody, signal?) {
  const source = `
    import { createLogger } from '${new URL('./logger.ts', import.meta.url)}';
    import { runProcess } from '${new URL('./processLifecycle.ts', import.meta.url)}';
    setInterval(() => {}, 1000);
    async function startServer() { ${startServerBody} }
    await runProcess({ logger: createLogger('info'), shutdownTimeoutMs: 50, startServer });
  `;
  const child = spawn(process.execPath, ['--import', 'tsx', '--input-type=module', '--eval', source]);
  const logEntries = [];
  createInterface(child.stdout).on('line', (line) => {
    if (!line.includes('Server started')) {
      logEntries.push(JSON.parse(line));
    } else if (signal) {
      child.kill(signal);
    }
  });
  const [exitCode] = await once(child, 'close');
  return { exitCode, logEntries };
}

it('logs the reason of a failed start-up in one line', async () => {
  expect(await runChildProcess(`throw new Error('port 3000 is in use');`)).toMatchObject({
    exitCode: 1,
    logEntries: [{ status: 'fatal', message: 'Start-up failed', reason: 'Error: port 3000 is in use' }],
  });
});

it.each([
  ['an uncaught exception', 'setTimeout(() => { throw new RangeError(); });'],
  ['an unhandled rejection', 'setTimeout(() => Promise.reject(new RangeError()));'],
])('logs %s in one line', async (_description, startServerBody) => {
  expect(await runChildProcess(startServerBody)).toMatchObject({
    exitCode: 1,
    logEntries: [{ status: 'fatal', error: { kind: 'RangeError' } }],
  });
});

it('logs the error of a worker thread and keeps running', async () => {
  const startServerBody = `
    const { Worker } = await import('node:worker_threads');
    await new Promise((resolve) => new Worker('throw new RangeError()', { eval: true, execArgv: [] }).on('exit', resolve));
    return { stop: async () => {} };
  `;

  expect(await runChildProcess(startServerBody, 'SIGTERM')).toMatchObject({
    exitCode: 0,
    logEntries: [{ message: 'Worker thread failed', error: { kind: 'RangeError' } }, { message: 'Server stopped' }],
  });
});

it('stops the server on SIGTERM', async () => {
  expect(await runChildProcess('return { stop: async () => {} };', 'SIGTERM')).toMatchObject({
    exitCode: 0,
    logEntries: [{ message: 'Server stopped' }],
  });
});

it('exits after shutdownTimeoutMs if the server does not stop', async () => {
  expect(await runChildProcess('return { stop: () => new Promise(() => {}) };', 'SIGTERM')).toMatchObject({
    exitCode: 0,
    logEntries: [{ status: 'warn', shutdownTimeoutMs: 50 }],
  });
});
