export type PermissionName = 'notifications' | 'photos' | 'camera' | 'files';

/** For `denied`, show the explanation and offer `openSettings`. */
export type PermissionStatus = 'granted' | 'denied';

export interface Permissions {
  /** Prompts only if the system still allows it. */
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
}
