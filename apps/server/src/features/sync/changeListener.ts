import { EventEmitter, once } from 'node:events';
import pg from 'pg';
import { waitUnlessAborted } from '../../jobs/delay.ts';
import type { Services } from '../../services.ts';

const RECONNECT_DELAY_MS = 500;
const KEEP_ALIVE_DELAY_MS = 30_000;

export interface ChangeListener {
  /** Calls `callback` after any process changes data that the user sees. Returns the unsubscribe function. */
  subscribeToUser(userId: string, callback: () => void): () => void;
  stop(): Promise<void>;
}

/** Holds this process's one LISTEN connection for sync. */
export function startChangeListener({ settings, logger }: Services): ChangeListener {
  const eventsByUserId = new EventEmitter().setMaxListeners(0);
  const controller = new AbortController();
  const { signal } = controller;

  async function listenUntilDisconnected(): Promise<void> {
    const client = new pg.Client({
      connectionString: settings.databaseUrl,
      keepAlive: true,
      keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    });
    client.on('error', (error) => logger.warn({ error }, 'Change listener lost its connection'));
    client.on('notification', ({ payload: userId = '' }) => eventsByUserId.emit(userId));
    try {
      await client.connect();
      await client.query('LISTEN user_changes');
      // PostgreSQL does not keep the notifications that were sent while this process was disconnected.
      eventsByUserId.eventNames().forEach((userId) => eventsByUserId.emit(userId));
      await once(client, 'error', { signal });
    } catch (error) {
      if (!signal.aborted) {
        logger.warn({ error }, 'Change listener cannot connect');
      }
    } finally {
      await client.end();
    }
  }

  async function listenUntilStopped(): Promise<void> {
    while (!signal.aborted) {
      await listenUntilDisconnected();
      await waitUnlessAborted(RECONNECT_DELAY_MS, signal);
    }
  }

  const completion = listenUntilStopped();
  return {
    subscribeToUser(userId, callback) {
      eventsByUserId.on(userId, callback);
      return () => eventsByUserId.off(userId, callback);
    },
    async stop() {
      controller.abort();
      await completion;
    },
  };
}
