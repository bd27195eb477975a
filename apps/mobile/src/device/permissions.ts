export type PermissionName = 'notifications' | 'photos' | 'camera' | 'files';

/** `undetermined`: the system can still prompt. `denied`: show the explanation and offer `openSettings`. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface Permissions {
  checkPermission(name: PermissionName): Promise<PermissionStatus>;
  /** Prompts only if the status is `undetermined`. */
  requestPermission(name: PermissionName): Promise<'granted' | 'denied'>;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
}
