import type { ComponentType } from 'react';
import type { Audio } from './audio';
import type { Clipboard } from './clipboard';
import type { DatabaseAdapterFactory } from './databaseAdapter';
import type { DatePickerProps, TimePickerProps } from './dateTimePickers';
import type { DocumentViewer, PdfPreviewProps } from './documents';
import type { FilePickers } from './filePickers';
import type { Files } from './files';
import type { Haptics } from './haptics';
import type { Links } from './links';
import type { Localization } from './localization';
import type { Monitoring } from './monitoring';
import type { Network } from './network';
import type { Permissions } from './permissions';
import type { Push } from './push';
import type { SecureStorage } from './secureStorage';
import type { SystemShare } from './systemShare';

/** Everything that the app needs from the phone. An entry point constructs it and passes it to `App`. */
export interface DeviceServices {
  /** The server's origin, without a trailing slash. */
  serverUrl: string;
  createDatabaseAdapter: DatabaseAdapterFactory;
  createUuid: () => string;
  /** Themes what the system draws for the app: scroll indicators, text menus, dialogs and the navigation bar. */
  setAppearance: (appearance: 'system' | 'light' | 'dark') => void;
  audio: Audio;
  clipboard: Clipboard;
  documentViewer: DocumentViewer;
  filePickers: FilePickers;
  files: Files;
  haptics: Haptics;
  links: Links;
  localization: Localization;
  monitoring: Monitoring;
  network: Network;
  permissions: Permissions;
  push: Push;
  secureStorage: SecureStorage;
  share: SystemShare;
  DatePicker: ComponentType<DatePickerProps>;
  PdfPreview: ComponentType<PdfPreviewProps>;
  TimePicker: ComponentType<TimePickerProps>;
}
