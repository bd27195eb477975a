import { once } from 'node:events';
import { createServer } from 'node:net';
import { PrerequisiteError } from './prerequisiteError.ts';

export const LOOPBACK_HOST = '127.0.0.1';

/** Throws `PrerequisiteError` if `port` cannot be bound. `variableName` is the setting that selects it. */
export async function assertPortAvailable(host: string, port: number, variableName: string): Promise<void> {
  const server = createServer().listen(port, host);
  await once(server, 'listening').catch(({ code }: NodeJS.ErrnoException) => {
    const state = code === 'EADDRINUSE' ? 'in use' : `unavailable (${code})`;
    throw new PrerequisiteError(`Port ${port} is ${state}. Set ${variableName} to a free port.`);
  });
  await once(server.close(), 'close');
}
