import { getApps } from '@react-native-firebase/app';
import {
  getInitialNotification,
  getMessaging,
  getToken,
  onNotificationOpenedApp,
} from '@react-native-firebase/messaging';
import type { Push } from '../push';
import { hasNotificationPermission } from './nativePermissions';

const disabledPush: Push = {
  registerDevice: async () => null,
  getInitialNotification: async () => null,
  subscribeToNotificationTaps: () => () => {},
};

export function createNativePush(): Push {
  // A build without `google-services.json` has no Firebase app.
  if (getApps().length === 0) {
    return disabledPush;
  }

  const messaging = getMessaging();
  return {
    async registerDevice() {
      if (!(await hasNotificationPermission())) {
        return null;
      }
      return { provider: 'fcm', token: await getToken(messaging) };
    },
    async getInitialNotification() {
      const message = await getInitialNotification(messaging);
      return message ? { ...message.data } : null;
    },
    subscribeToNotificationTaps: (listener) =>
      onNotificationOpenedApp(messaging, (message) => listener({ ...message.data })),
  };
}
