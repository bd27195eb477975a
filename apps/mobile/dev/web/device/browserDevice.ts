import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';
import type { DeviceServices } from '../../../src/device/deviceServices';
import type { OutgoingFile } from '../../../src/device/documents';
import { createBrowserAudioPlayer } from './browserAudio';
import { createBrowserFilePickers } from './browserFilePickers';
import { createBrowserFiles } from './browserFiles';
import { browserLocalization } from './browserLocalization';
import { BrowserPdfPreview } from './BrowserPdfPreview';
import { CalendarDatePicker } from './CalendarDatePicker';
import { createSimulatedSystem, type DeviceControls } from './simulatedSystem';
import { WheelTimePicker } from './WheelTimePicker';

declare global {
  interface Window {
    deviceControls: DeviceControls;
  }
}

/** Unlike the phone's SQLite, LokiJS stores a write only at its next autosave, and a reload before that loses it. */
const AUTOSAVE_INTERVAL_MS = 50;

/** Returns the preview's stand-ins for the phone, and sets `window.deviceControls`. */
export async function createBrowserDevice({ serverUrl }: { serverUrl: string }): Promise<DeviceServices> {
  const files = await createBrowserFiles();
  const system = createSimulatedSystem();
  window.deviceControls = system.controls;
  document.documentElement.dir = browserLocalization.getLayoutDirection();

  async function saveToDownloads({ path }: OutgoingFile): Promise<void> {
    const anchor = document.createElement('a');
    anchor.href = files.getUri(path);
    anchor.download = path.slice(path.lastIndexOf('/') + 1);
    anchor.click();
  }

  return {
    ...system.services,
    serverUrl,
    createDatabaseAdapter: (options) =>
      new LokiJSAdapter({
        ...options,
        dbName: 'library',
        useWebWorker: false,
        useIncrementalIndexedDB: true,
        extraLokiOptions: { autosaveInterval: AUTOSAVE_INTERVAL_MS },
      }),
    createUuid: () => crypto.randomUUID(),
    setAppearance: (appearance) => console.debug('Appearance', appearance),
    audio: { createPlayer: createBrowserAudioPlayer },
    clipboard: {
      readText: () => navigator.clipboard.readText(),
      writeText: (text) => void navigator.clipboard.writeText(text),
    },
    documentViewer: { openDocument: saveToDownloads },
    filePickers: createBrowserFilePickers(files),
    files,
    haptics: { triggerFeedback: (feedback) => console.debug('Haptic feedback', feedback) },
    localization: browserLocalization,
    monitoring: { startView: (routeName) => console.debug('View', routeName), reportError: console.error },
    secureStorage: {
      getValue: async (key) => localStorage.getItem(`device.secret.${key}`),
      setValue: async (key, value) => localStorage.setItem(`device.secret.${key}`, value),
      deleteValue: async (key) => localStorage.removeItem(`device.secret.${key}`),
    },
    share: {
      shareText: (text) => navigator.clipboard.writeText(text),
      shareUrl: (url) => navigator.clipboard.writeText(url),
      shareFile: saveToDownloads,
    },
    DatePicker: CalendarDatePicker,
    PdfPreview: BrowserPdfPreview,
    TimePicker: WheelTimePicker,
  };
}
