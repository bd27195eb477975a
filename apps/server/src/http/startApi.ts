import type { Stoppable } from '../processLifecycle.ts';
import type { Services } from '../services.ts';
import { buildApp } from './app.ts';

const IDLE_CHECK_INTERVAL_MS = 100;

export async function startApi(
  services: Services,
  address: { host: string; port: number },
): Promise<Stoppable & { url: string }> {
  const app = await buildApp(services);
  const url = await app.listen(address);
  return {
    url,
    async stop() {
      // `close` ends only the connections that are idle now. A busy one would stay open for the keep-alive timeout.
      const timer = setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
      await app.close().finally(() => clearInterval(timer));
    },
  };
}
