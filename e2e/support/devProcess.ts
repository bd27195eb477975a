import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { findFreePort } from '../../apps/server/test/loopbackServer.ts';

const DEV_ENTRY_POINT = fileURLToPath(new URL('../../apps/server/dev/main.ts', import.meta.url));

/** Runs the entry point of `npm run dev` on free ports, and resolves with the URL that it prints. */
export async function startDevProcess(variables: { DATABASE_URL: string; DATA_DIRECTORY: string }) {
  const ports = { PORT: String(await findFreePort()), CONSOLE_PORT: String(await findFreePort()) };
  const child = spawn(process.execPath, ['--import', 'tsx', DEV_ENTRY_POINT], {
    // An empty variable overrides the one in `.env`.
    env: { ...process.env, ...variables, ...ports, LAN_HOST: '', TRANSCRIPTION_URL: '' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');

  /** Sends Ctrl-C's signal, and returns the exit code. */
  async function stopProcess() {
    child.kill('SIGINT');
    const [exitCode] = await exit;
    return exitCode;
  }

  for await (const line of createInterface(child.stdout)) {
    const url = /Open (http\S+)/.exec(line)?.[1];
    if (url) {
      return { url, stop: stopProcess };
    }
  }
  throw new Error('The dev entry point exited without printing a URL');
}
