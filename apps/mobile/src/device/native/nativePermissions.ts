import { Platform } from 'react-native';
import * as SystemPermissions from 'react-native-permissions';
import type { PermissionName, Permissions, PermissionStatus } from '../permissions';

const { IOS } = SystemPermissions.PERMISSIONS;

/** The document picker, and Android's photo picker and camera app, need no permission. */
const REQUIRED_PERMISSIONS: Partial<Record<PermissionName, SystemPermissions.Permission>> =
  Platform.OS === 'ios' ? { photos: IOS.PHOTO_LIBRARY, camera: IOS.CAMERA } : {};

/** In the library, `denied` means that the permission can still be requested. */
const STATUSES: Record<SystemPermissions.PermissionStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'undetermined',
  blocked: 'denied',
  unavailable: 'denied',
};

async function checkSystemPermission(name: PermissionName): Promise<SystemPermissions.PermissionStatus> {
  if (name === 'notifications') {
    return (await SystemPermissions.checkNotifications()).status;
  }
  const permission = REQUIRED_PERMISSIONS[name];
  return permission ? SystemPermissions.check(permission) : 'granted';
}

async function requestSystemPermission(name: PermissionName): Promise<SystemPermissions.PermissionStatus> {
  if (name === 'notifications') {
    return (await SystemPermissions.requestNotifications(['alert', 'sound'])).status;
  }
  const permission = REQUIRED_PERMISSIONS[name];
  return permission ? SystemPermissions.request(permission) : 'granted';
}

export const nativePermissions: Permissions = {
  checkPermission: async (name) => STATUSES[await checkSystemPermission(name)],
  async requestPermission(name) {
    const status = STATUSES[await requestSystemPermission(name)];
    return status === 'granted' ? 'granted' : 'denied';
  },
  openSettings: () => SystemPermissions.openSettings(),
};
