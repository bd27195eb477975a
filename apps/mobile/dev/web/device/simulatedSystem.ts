import type { DeviceServices } from '../../../src/device/deviceServices';
import { createEmitter } from '../../../src/device/emitter';
import type { PermissionName, PermissionStatus } from '../../../src/device/permissions';
import type { NotificationData } from '../../../src/device/push';

/** Lets a browser test, or a parent frame of the same origin, act as the operating system. */
export interface DeviceControls {
  /** Delivers a link to the running app. For a cold start, load the preview with `?link=<encoded URL>`. */
  deliverUrl(url: string): void;
  tapNotification(data: NotificationData): void;
  /** Changes the reported status only: requests still succeed. The browser's own offline mode does both. */
  setNetworkStatus(status: 'online' | 'offline'): void;
  /** A permission that is not set is granted at its first request. */
  setPermission(name: PermissionName, status: PermissionStatus): void;
  /** The URLs that the app opened, oldest first. */
  openedUrls: string[];
  /** Receives each URL that the app opens. It opens a tab, unless it is replaced. */
  handleOpenedUrl(url: string): void;
}

interface SimulatedSystem {
  services: Pick<DeviceServices, 'links' | 'network' | 'permissions' | 'push'>;
  controls: DeviceControls;
}

/** Removes the `link` parameter from the address, so that a reload is a launch without a link. */
function consumeInitialUrl(): string | null {
  const pageUrl = new URL(location.href);
  const initialUrl = pageUrl.searchParams.get('link');
  pageUrl.searchParams.delete('link');
  history.replaceState(null, '', pageUrl);
  return initialUrl;
}

function getPermission(name: PermissionName): PermissionStatus | null {
  const status = localStorage.getItem(`device.permission.${name}`);
  return status === 'granted' || status === 'denied' ? status : null;
}

function setPermission(name: PermissionName, status: PermissionStatus): void {
  localStorage.setItem(`device.permission.${name}`, status);
}

export function createSimulatedSystem(): SimulatedSystem {
  const initialUrl = consumeInitialUrl();
  const connectionChanges = createEmitter<boolean>();
  const incomingUrls = createEmitter<string>();
  const notificationTaps = createEmitter<NotificationData>();
  let isConnected = navigator.onLine;

  const controls: DeviceControls = {
    deliverUrl: incomingUrls.emit,
    tapNotification: notificationTaps.emit,
    setNetworkStatus(status) {
      isConnected = status === 'online';
      connectionChanges.emit(isConnected);
    },
    setPermission,
    openedUrls: [],
    handleOpenedUrl: (url) => void window.open(url, '_blank', 'noopener'),
  };
  window.addEventListener('online', () => controls.setNetworkStatus('online'));
  window.addEventListener('offline', () => controls.setNetworkStatus('offline'));

  async function openUrl(url: string): Promise<void> {
    controls.openedUrls.push(url);
    controls.handleOpenedUrl(url);
  }

  const services: SimulatedSystem['services'] = {
    links: {
      getInitialUrl: async () => initialUrl,
      subscribeToUrls: incomingUrls.subscribe,
      openUrl,
      openMap: ({ latitude, longitude }) =>
        openUrl(`https://www.openstreetmap.org/?mlat=${latitude}&mlon=${longitude}`),
    },
    network: { isConnected: async () => isConnected, subscribeToConnection: connectionChanges.subscribe },
    permissions: {
      async requestPermission(name) {
        const status = getPermission(name) ?? 'granted';
        setPermission(name, status);
        return status;
      },
      openSettings: async () => void controls.openedUrls.push('app-settings:'),
    },
    push: {
      registerDevice: async () => ({ provider: 'fcm', token: 'browser-preview' }),
      getInitialNotification: async () => null,
      subscribeToNotificationTaps: notificationTaps.subscribe,
    },
  };

  return { services, controls };
}
