import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../data/hooks/useAccount';
import { usePreference } from '../../data/hooks/usePreference';
import { useDevice } from '../../device/DeviceProvider';
import { useFormatter, useToast } from '../../ui';
import { useNotificationPrompt, type NotificationPrompt } from '../notifications/useNotificationPrompt';

interface SaveConfirmation {
  confirmSave: (dueAt: string) => void;
  notificationPrompt: NotificationPrompt;
}

/** Asks for the notification permission where it matters. The toast comes last, or it would cover the denial's sheet. */
export function useSaveConfirmation(): SaveConfirmation {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const { isMessengerLinked } = useAccount();
  const { formatRelativeDayAndTime } = useFormatter();
  const showToast = useToast();
  const [hasSetReminder, setHasSetReminder] = usePreference('hasSetReminder');
  const messageRef = useRef('');
  const showConfirmation = (): void => showToast({ message: messageRef.current });
  const notificationPrompt = useNotificationPrompt(showConfirmation);

  function confirmSave(dueAt: string): void {
    haptics.triggerFeedback('success');
    messageRef.current = t('reminders.confirmation', { time: formatRelativeDayAndTime(dueAt) });
    // Without WhatsApp, a push is the only way for a reminder to arrive.
    if (hasSetReminder && isMessengerLinked) {
      showConfirmation();
    } else {
      notificationPrompt.requestPermission();
    }
    setHasSetReminder(true);
  }

  return { confirmSave, notificationPrompt };
}
