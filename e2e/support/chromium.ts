import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** Chromium resolves no host but loopback, so a test cannot reach the network. */
export const CHROMIUM_ARGUMENTS = ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost'];

export function findChromium(): string {
  const candidates = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((directory) => [join(directory, 'chromium'), join(directory, 'chromium-browser')]);
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}
