import { HEARTBEAT_INTERVAL_MS, SYNC_SOCKET_URL, UNAUTHORIZED_CLOSE_CODE, type SyncEvent } from '@save-search/contract';
import type { Unsubscribe } from '../../device/unsubscribe';
import { getRetryDelayMs } from './backoff';

const IDLE_TIMEOUT_MS = 2 * HEARTBEAT_INTERVAL_MS;

/** Calls `onChange` on each connection and each change on the server. Reconnects until it is unsubscribed. */
export function subscribeToChanges(serverUrl: string, sessionToken: string, onChange: () => void): Unsubscribe {
  let socket: WebSocket;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function closeSocket(): void {
    clearTimeout(timer);
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  }

  function scheduleReconnection(): void {
    closeSocket();
    restartTimer(openSocket, getRetryDelayMs(failureCount));
    failureCount += 1;
  }

  function handleEvent(event: SyncEvent): void {
    failureCount = 0;
    restartTimer(scheduleReconnection, IDLE_TIMEOUT_MS);
    if (event === 'changed') {
      onChange();
    }
  }

  function openSocket(): void {
    const newSocket = new WebSocket(serverUrl.replace(/^http/, 'ws') + SYNC_SOCKET_URL);
    newSocket.onopen = () => newSocket.send(sessionToken);
    newSocket.onmessage = ({ data }) => handleEvent(data);
    // A close event follows each error.
    newSocket.onerror = () => undefined;
    newSocket.onclose = ({ code }) => {
      scheduleReconnection();
      // The pull receives a 401, which ends the session.
      if (code === UNAUTHORIZED_CLOSE_CODE) {
        onChange();
      }
    };
    socket = newSocket;
    restartTimer(scheduleReconnection, IDLE_TIMEOUT_MS);
  }

  openSocket();
  return closeSocket;
}
