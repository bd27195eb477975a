import { Platform } from 'react-native';
import * as SystemPermissions from 'react-native-permissions';
import type { PermissionName, Permissions } from '../permissions';

const { IOS } = SystemPermissions.PERMISSIONS;

/** The document picker, and Android's photo picker and camera app, need no permission. */
const REQUIRED_PERMISSIONS: Partial<Record<PermissionName, SystemPermissions.Permission>> =
  Platform.OS === 'ios' ? { photos: IOS.PHOTO_LIBRARY, camera: IOS.CAMERA } : {};

function isGranted(status: SystemPermissions.PermissionStatus): boolean {
  return status === 'granted' || status === 'limited';
}

/** Never prompts. */
export async function hasNotificationPermission(): Promise<boolean> {
  return isGranted((await SystemPermissions.checkNotifications()).status);
}

async function requestSystemPermission(name: PermissionName): Promise<SystemPermissions.PermissionStatus> {
  if (name === 'notifications') {
    return (await SystemPermissions.requestNotifications(['alert', 'sound'])).status;
  }
  const permission = REQUIRED_PERMISSIONS[name];
  return permission ? SystemPermissions.request(permission) : 'granted';
}

export const nativePermissions: Permissions = {
  requestPermission: async (name) => (isGranted(await requestSystemPermission(name)) ? 'granted' : 'denied'),
  openSettings: () => SystemPermissions.openSettings(),
};
