import { getItemBatchEndpoint, pullChangesEndpoint, SYNC_SOCKET_URL } from '@save-search/contract';
import type { Feature } from '../../feature.ts';
import { startChangeListener } from './changeListener.ts';
import { serveChangeSocket } from './changeSocket.ts';
import { getItemBatch } from './itemBatch.ts';
import { pullChanges } from './pullChanges.ts';

export const syncFeature: Feature = {
  registerRoutes(app, services) {
    app.route({ ...pullChangesEndpoint, handler: ({ user, body }) => pullChanges(services, user, body) });
    app.route({
      ...getItemBatchEndpoint,
      handler: async ({ user, body }) => ({ items: await getItemBatch(services, user, body.ids) }),
    });

    const listener = startChangeListener(services);
    app.addHook('onClose', listener.stop);
    // The socket's first message authenticates it.
    app.get(SYNC_SOCKET_URL, { websocket: true, config: { isPublic: true }, schema: { hide: true } }, (socket) =>
      serveChangeSocket(services, listener, socket),
    );
  },
};
