import PushNotificationIOS from '@react-native-community/push-notification-ios';
import { createEmitter } from '../emitter';
import type { NotificationData, Push } from '../push';
import { hasNotificationPermission } from './nativePermissions';
import { hasRestarted } from './nativeRestart';

async function requestDeviceToken(): Promise<string> {
  try {
    return await new Promise((resolve, reject) => {
      PushNotificationIOS.addEventListener('register', resolve);
      PushNotificationIOS.addEventListener('registrationError', ({ code }) =>
        reject(new Error(`APNs registration failed with code ${code}`)),
      );
      // With the permission already granted, this only registers with APNs.
      PushNotificationIOS.requestPermissions({ alert: true, sound: true }).catch(reject);
    });
  } finally {
    PushNotificationIOS.removeEventListener('register');
    PushNotificationIOS.removeEventListener('registrationError');
  }
}

export function createNativePush(): Push {
  const taps = createEmitter<NotificationData>();
  // The library returns the launch notification on every call.
  let isLaunchNotificationRead = false;
  // The library reports the tap of any notification, remote ones included, under this name.
  PushNotificationIOS.addEventListener('localNotification', (notification) => taps.emit(notification.getData()));

  return {
    async registerDevice() {
      if (!(await hasNotificationPermission())) {
        return null;
      }
      return {
        provider: 'apns',
        token: await requestDeviceToken(),
        apnsEnvironment: __DEV__ ? 'sandbox' : 'production',
      };
    },
    async getInitialNotification() {
      if (isLaunchNotificationRead || (await hasRestarted())) {
        return null;
      }
      isLaunchNotificationRead = true;
      const notification = await PushNotificationIOS.getInitialNotification();
      return notification?.getData() ?? null;
    },
    subscribeToNotificationTaps: taps.subscribe,
  };
}
