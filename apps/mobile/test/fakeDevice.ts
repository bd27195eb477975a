import { randomUUID } from 'node:crypto';
import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import type { DeviceServices } from '../src/device/deviceServices';
import { createEmitter } from '../src/device/emitter';
import type { PickedFile } from '../src/device/filePickers';
import { getTemporaryPath } from '../src/device/files';
import type { PermissionName, PermissionStatus } from '../src/device/permissions';
import type { NotificationData } from '../src/device/push';
import { createFakeAudio } from './fakeDeviceAudio';
import { FakePdfPreview, FakePicker } from './fakeDeviceComponents';
import { createFakeFiles } from './fakeDeviceFiles';
import { createMemoryStorage } from './fakeDeviceStorage';

export type FakeDevice = ReturnType<typeof createFakeDevice>;

/**
 * Returns `DeviceServices` on real SQLite, plus `controls` that act as the operating system. Methods with an outside
 * effect or input are Jest mocks: `device.links.getInitialUrl.mockResolvedValue(url)` simulates a cold start.
 */
export function createFakeDevice({ serverUrl = 'https://save.test', storage = createMemoryStorage() } = {}) {
  const connectionChanges = createEmitter<boolean>();
  const incomingUrls = createEmitter<string>();
  const notificationTaps = createEmitter<NotificationData>();
  const permissionStatuses = new Map<PermissionName, PermissionStatus>();
  let isConnected = true;
  let clipboardText = '';

  const services = {
    serverUrl,
    createDatabaseAdapter: (options) => new SQLiteAdapter({ ...options, dbName: storage.databasePath }),
    createUuid: (): string => randomUUID(),
    setAppearance: jest.fn(),
    audio: createFakeAudio(),
    clipboard: {
      readText: jest.fn(async () => clipboardText),
      writeText: jest.fn((text: string) => {
        clipboardText = text;
      }),
    },
    documentViewer: { openDocument: jest.fn().mockResolvedValue(undefined) },
    filePickers: {
      pickPhotos: jest.fn().mockResolvedValue([]),
      takePhoto: jest.fn().mockResolvedValue(null),
      pickDocument: jest.fn().mockResolvedValue(null),
    },
    files: createFakeFiles(storage.files),
    haptics: { triggerFeedback: jest.fn() },
    links: {
      getInitialUrl: jest.fn().mockResolvedValue(null),
      subscribeToUrls: incomingUrls.subscribe,
      openUrl: jest.fn().mockResolvedValue(undefined),
      openMap: jest.fn().mockResolvedValue(undefined),
    },
    localization: {
      getLanguageTags: jest.fn().mockReturnValue(['en-US']),
      getTimeZone: jest.fn().mockReturnValue('UTC'),
      getLayoutDirection: jest.fn().mockReturnValue('ltr'),
      restartWithLayoutDirection: jest.fn(),
    },
    monitoring: { startView: jest.fn(), reportError: jest.fn() },
    network: { isConnected: async () => isConnected, subscribeToConnection: connectionChanges.subscribe },
    permissions: {
      requestPermission: jest.fn(async (name: PermissionName) => {
        const status = permissionStatuses.get(name) ?? 'granted';
        permissionStatuses.set(name, status);
        return status;
      }),
      openSettings: jest.fn().mockResolvedValue(undefined),
    },
    push: {
      registerDevice: jest.fn().mockResolvedValue({ provider: 'fcm', token: 'push-token' }),
      getInitialNotification: jest.fn().mockResolvedValue(null),
      subscribeToNotificationTaps: notificationTaps.subscribe,
    },
    secureStorage: {
      getValue: jest.fn(async (key: string) => storage.secrets.get(key) ?? null),
      setValue: jest.fn(async (key: string, value: string) => void storage.secrets.set(key, value)),
      deleteValue: jest.fn(async (key: string) => void storage.secrets.delete(key)),
    },
    share: {
      shareText: jest.fn().mockResolvedValue(undefined),
      shareUrl: jest.fn().mockResolvedValue(undefined),
      shareFile: jest.fn().mockResolvedValue(undefined),
    },
    DatePicker: FakePicker,
    PdfPreview: FakePdfPreview,
    TimePicker: FakePicker,
  } satisfies DeviceServices;

  const controls = {
    deliverUrl: incomingUrls.emit,
    tapNotification: notificationTaps.emit,
    setNetworkStatus(status: 'online' | 'offline') {
      isConnected = status === 'online';
      connectionChanges.emit(isConnected);
    },
    /** A permission that is not set is granted at its first request. */
    setPermission(name: PermissionName, status: PermissionStatus) {
      permissionStatuses.set(name, status);
    },
    /** Stores a file, for a picker mock to return. */
    createPickedFile({ fileName = 'photo.jpg', mimeType = 'image/jpeg', content = 'content' } = {}): PickedFile {
      const path = getTemporaryPath(randomUUID(), fileName);
      storage.files.set(path, Buffer.from(content));
      return { path, fileName, mimeType, sizeBytes: Buffer.byteLength(content) };
    },
  };

  return { ...services, controls };
}
