import { HEARTBEAT_INTERVAL_MS, UNAUTHORIZED_CLOSE_CODE, type SyncEvent } from '@save-search/contract';
import type { WebSocket } from '@fastify/websocket';
import throttle from 'throttleit';
import { ApiError } from '../../http/apiError.ts';
import type { Services } from '../../services.ts';
import { verifySessionToken } from '../auth/sessions.ts';
import type { ChangeListener } from './changeListener.ts';

const AUTHENTICATION_TIMEOUT_MS = 10_000;
/** Limits how often a client pulls during an import. The first change after a pause is sent at once. */
const MIN_EVENT_INTERVAL_MS = 250;
const INTERNAL_ERROR_CLOSE_CODE = 1011;

function sendEvent(socket: WebSocket, event: SyncEvent): void {
  socket.send(event);
}

/** A ping detects a dead client. JavaScript clients cannot observe pings, so they also get a message. */
function startHeartbeat(socket: WebSocket): void {
  let hasAnswered = true;
  const timer = setInterval(() => {
    if (!hasAnswered) {
      socket.terminate();
      return;
    }
    hasAnswered = false;
    socket.ping();
    sendEvent(socket, 'heartbeat');
  }, HEARTBEAT_INTERVAL_MS);
  socket.on('pong', () => {
    hasAnswered = true;
  });
  socket.on('close', () => clearInterval(timer));
}

function closeWithError({ logger }: Services, socket: WebSocket, error: unknown): void {
  if (error instanceof ApiError) {
    socket.close(UNAUTHORIZED_CLOSE_CODE);
  } else {
    logger.error({ error }, 'Change socket failed');
    socket.close(INTERNAL_ERROR_CLOSE_CODE);
  }
}

async function forwardChanges(
  services: Services,
  listener: ChangeListener,
  socket: WebSocket,
  sessionToken: string,
): Promise<void> {
  const { user } = await verifySessionToken(services, sessionToken);
  if (socket.readyState !== socket.OPEN) {
    return;
  }

  // The change can be the revocation of this session.
  function announceChange(): void {
    if (socket.readyState === socket.OPEN) {
      verifySessionToken(services, sessionToken).then(
        () => sendEvent(socket, 'changed'),
        (error: unknown) => closeWithError(services, socket, error),
      );
    }
  }

  const unsubscribe = listener.subscribeToUser(user.id, throttle(announceChange, MIN_EVENT_INTERVAL_MS));
  socket.on('close', unsubscribe);
  startHeartbeat(socket);
  announceChange();
}

export function serveChangeSocket(services: Services, listener: ChangeListener, socket: WebSocket): void {
  const timer = setTimeout(() => socket.close(UNAUTHORIZED_CLOSE_CODE), AUTHENTICATION_TIMEOUT_MS);
  socket.on('close', () => clearTimeout(timer));
  socket.once('message', (sessionToken) => {
    clearTimeout(timer);
    forwardChanges(services, listener, socket, sessionToken.toString()).catch((error: unknown) =>
      closeWithError(services, socket, error),
    );
  });
}
