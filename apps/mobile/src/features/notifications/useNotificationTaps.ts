import { useNavigation } from '@react-navigation/native';
import { pushDataSchema } from '@save-search/contract';
import { useEffect, useEffectEvent } from 'react';
import { useDevice } from '../../device/DeviceProvider';
import type { NotificationData } from '../../device/push';
import { useDrawerNavigation } from '../../navigation/useDrawerNavigation';

/** Opens the item or screen that a tapped notification is about, also if the tap launched the app. */
export function useNotificationTaps(): void {
  const { push, monitoring } = useDevice();
  const navigation = useNavigation();
  const openDrawerScreen = useDrawerNavigation();

  const openNotification = useEffectEvent((data: NotificationData | null) => {
    const pushData = pushDataSchema.safeParse(data);
    if (!pushData.success) {
      return;
    }
    const { kind, itemId } = pushData.data;
    if (itemId) {
      return navigation.navigate('ItemDetail', { itemId });
    }
    switch (kind) {
      case 'reminder':
        return openDrawerScreen({ screen: 'Reminders', params: { tab: 'past' } });
      case 'digest':
        return openDrawerScreen({ screen: 'Library', params: {} });
      case 'monthly_summary':
        return openDrawerScreen({ screen: 'Automations' });
      case 'lapse':
        return navigation.navigate('Upgrade');
    }
  });

  useEffect(() => {
    push.getInitialNotification().then((data) => openNotification(data), monitoring.reportError);
    return push.subscribeToNotificationTaps((data) => openNotification(data));
  }, [push, monitoring]);
}
