import { subscribeToForeground } from '../device/foreground';
import type { Unsubscribe } from '../device/unsubscribe';
import { isRequestError } from './api/errors';
import { OLDER_PAGES_KEY } from './cache/uncachedItems';
import type { DataLayer } from './dataLayer';
import { getRetryDelayMs } from './sync/backoff';
import { subscribeToChanges } from './sync/changeSocket';
import { hasSendableEntries } from './sync/pushChanges';
import { sendRevocation } from './sync/revocation';

/** Returns false if a task failed, or if a change is still waiting after a server error. */
async function runSyncTasks({ cache, device, sync }: DataLayer): Promise<boolean> {
  try {
    await Promise.all([sync.syncItems().then(sync.syncThumbnails), sync.syncUploads()]);
    return !hasSendableEntries(cache.getState().outbox);
  } catch (error) {
    if (!isRequestError(error)) {
      device.monitoring.reportError(error);
    }
    return false;
  }
}

/** Runs the sync tasks on each request, and again with a backoff until they succeed. */
function serveSyncRequests(data: DataLayer): Unsubscribe {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryCount = 0;
  let isStopped = false;

  function retrySync(): void {
    retryCount += 1;
    data.sync.requestRefresh();
  }

  async function handleRequest(): Promise<void> {
    const isComplete = await runSyncTasks(data);
    clearTimeout(retryTimer);
    if (isComplete) {
      retryCount = 0;
    } else if (!isStopped) {
      retryTimer = setTimeout(retrySync, getRetryDelayMs(retryCount));
    }
  }

  const unsubscribeFromRequests = data.sync.subscribeToRequests(() => void handleRequest());
  // After any request gets no answer, the retries detect when the server is reachable again.
  const unsubscribeFromActivity = data.activity.subscribe((activity, previousActivity) => {
    if (activity.isOffline && !previousActivity.isOffline) {
      clearTimeout(retryTimer);
      retryTimer = setTimeout(retrySync, getRetryDelayMs(retryCount));
    }
  });

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    unsubscribeFromRequests();
    unsubscribeFromActivity();
  };
}

function startSessionSync(data: DataLayer, sessionToken: string): Unsubscribe {
  const { device, preferences, queryClient, sync } = data;

  const subscriptions = [
    serveSyncRequests(data),
    subscribeToChanges(device.serverUrl, sessionToken, sync.requestRefresh),
    preferences.subscribe(({ cacheSize }, previousPreferences) => {
      if (cacheSize !== previousPreferences.cacheSize) {
        void queryClient.resetQueries({ queryKey: [OLDER_PAGES_KEY] });
        sync.requestSync();
      }
    }),
  ];
  sync.requestRefresh();
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

/** Syncs while a user is signed in. A socket does not survive suspension or a lost connection, so both restart it. */
export function startAutomaticSync(data: DataLayer): Unsubscribe {
  let stopSessionSync: Unsubscribe | null = null;
  let wasConnected = true;

  function restartSync(): void {
    const { sessionToken } = data.session.getState();
    stopSessionSync?.();
    stopSessionSync = sessionToken === null ? null : startSessionSync(data, sessionToken);
    void sendRevocation(data.device);
  }

  function handleConnectionStatus(isConnected: boolean): void {
    if (isConnected !== wasConnected) {
      wasConnected = isConnected;
      data.activity.setState({ isOffline: !isConnected });
      restartSync();
    }
  }

  const subscriptions = [
    subscribeToForeground(restartSync),
    data.session.subscribe(({ sessionToken }, previousSession) => {
      if (sessionToken !== previousSession.sessionToken) {
        restartSync();
      }
    }),
    data.device.network.subscribeToConnection(handleConnectionStatus),
  ];
  restartSync();

  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    stopSessionSync?.();
  };
}
