import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import Clipboard from '@react-native-clipboard/clipboard';
import { Appearance } from 'react-native';
import { v4 as createUuid } from 'uuid';
import type { DeviceServices } from '../deviceServices';
import { getDevelopmentServerUrl } from './developmentServerUrl';
import { createNativeAudioPlayer } from './nativeAudio';
import { NativeDatePicker, NativeTimePicker } from './NativeDateTimePickers';
import { createNativeFilePickers } from './nativeFilePickers';
import { createNativeFiles, excludeDocumentsFromBackup } from './nativeFiles';
import { nativeHaptics } from './nativeHaptics';
import { nativeLinks } from './nativeLinks';
import { nativeLocalization } from './nativeLocalization';
import { startMonitoring, type DatadogSettings } from './nativeMonitoring';
import { nativeNetwork } from './nativeNetwork';
import { NativePdfPreview } from './NativePdfPreview';
import { nativePermissions } from './nativePermissions';
import { createNativePush } from './nativePush';
import { nativeSecureStorage } from './nativeSecureStorage';
import { createNativeDocumentViewer, createNativeShare } from './nativeShare';

/** The contents of `app.json`. */
export interface AppSettings {
  serverUrl: string;
  datadog: DatadogSettings;
}

export function createNativeDevice(settings: AppSettings): DeviceServices {
  const monitoring = startMonitoring(settings.datadog);
  const files = createNativeFiles(monitoring);
  excludeDocumentsFromBackup().catch(monitoring.reportError);

  return {
    serverUrl: __DEV__ ? getDevelopmentServerUrl() : new URL(settings.serverUrl).origin,
    // The JSI mode's Android library is not aligned for 16 KB memory pages.
    createDatabaseAdapter: (options) => new SQLiteAdapter({ ...options, dbName: 'library', jsi: false }),
    createUuid: () => createUuid(),
    setAppearance: (appearance) => Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
    audio: { createPlayer: createNativeAudioPlayer },
    clipboard: { readText: () => Clipboard.getString(), writeText: (text) => Clipboard.setString(text) },
    documentViewer: createNativeDocumentViewer(files),
    filePickers: createNativeFilePickers(files),
    files,
    haptics: nativeHaptics,
    links: nativeLinks,
    localization: nativeLocalization,
    monitoring,
    network: nativeNetwork,
    permissions: nativePermissions,
    push: createNativePush(),
    secureStorage: nativeSecureStorage,
    share: createNativeShare(files),
    DatePicker: NativeDatePicker,
    PdfPreview: NativePdfPreview,
    TimePicker: NativeTimePicker,
  };
}
