import { verifyConnection } from '../serverRequests.ts';
import { writeConnection } from '../storage.ts';

export type ConnectionStatus = 'valid' | 'invalidServerAddress' | 'serverNotFound' | 'invalidToken';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];
/** Matches the spaces and typographic dashes of a pasted token, which a header cannot carry. */
const NON_TOKEN_CHARACTERS = /[^a-z0-9-]/gi;

/** "save.example/desktop" gives "https://save.example". Returns undefined for HTTP, except on loopback. */
function parseServerAddress(address: string): string | undefined {
  const url = URL.parse(address.includes('://') ? address : `https://${address}`);
  const isLoopback = url?.protocol === 'http:' && LOOPBACK_HOSTS.includes(url.hostname);
  return url?.protocol === 'https:' || isLoopback ? url.origin : undefined;
}

/** Stores the connection if the server at `address` accepts `token`. */
export async function connectServer(address: string, token: string): Promise<ConnectionStatus> {
  const serverUrl = parseServerAddress(address.trim());
  if (!serverUrl) {
    return 'invalidServerAddress';
  }

  const connection = { serverUrl, token: token.replace(NON_TOKEN_CHARACTERS, '') };
  const status = await verifyConnection(connection);
  if (status === 'valid') {
    await writeConnection(connection);
  }
  return status;
}
