import {
  cancelReminderEndpoint,
  createReminderEndpoint,
  editReminderEndpoint,
  listRemindersEndpoint,
  type Reminder,
} from '@save-search/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../data/hooks/useEndpoint';
import { useDevice } from '../../device/DeviceProvider';
import { useErrorToast, useToast } from '../../ui';

const MUTATION_OPTIONS = { invalidates: [listRemindersEndpoint] };

interface ReminderActionOptions {
  /** The reminder to edit. Without it, saving creates one for `itemId`. */
  reminder: Reminder | undefined;
  itemId: string | undefined;
  onSaved: (reminder: Reminder) => void;
  onCancelled: () => void;
}

interface ReminderActions {
  saveReminder: (text: string, dueAt: string) => void;
  cancelReminder: (reminder: Reminder) => void;
  isSaving: boolean;
  isCancelling: boolean;
  error: Error | null;
}

export function useReminderActions({ reminder, itemId, onSaved, onCancelled }: ReminderActionOptions): ReminderActions {
  const { t } = useTranslation();
  const { createUuid, haptics } = useDevice();
  const showToast = useToast();
  const showError = useErrorToast();
  const creation = useEndpointMutation(createReminderEndpoint, MUTATION_OPTIONS);
  const edit = useEndpointMutation(editReminderEndpoint, MUTATION_OPTIONS);
  const cancellation = useEndpointMutation(cancelReminderEndpoint, MUTATION_OPTIONS);
  // A retry after a timeout reuses the ID, so it creates no second reminder.
  const [newId] = useState(createUuid);

  function saveReminder(text: string, dueAt: string): void {
    // Without `text`, a reminder follows its item's title.
    const body = { dueAt, text: text === '' || text === reminder?.text ? undefined : text };
    if (reminder) {
      edit.mutate({ params: { id: reminder.id }, body }, { onSuccess: onSaved });
    } else {
      creation.mutate({ body: { ...body, id: newId, itemId } }, { onSuccess: onSaved });
    }
  }

  function cancelReminder({ id, dueAt }: Reminder): void {
    const restoreReminder = (): void => void edit.mutateAsync({ params: { id }, body: { dueAt } }).catch(showError);
    function confirmCancellation(): void {
      haptics.triggerFeedback('warning');
      showToast({ message: t('reminders.cancelled'), action: { label: t('common.undo'), onPress: restoreReminder } });
      onCancelled();
    }
    cancellation.mutate({ params: { id } }, { onSuccess: confirmCancellation });
  }

  return {
    saveReminder,
    cancelReminder,
    isSaving: creation.isPending || edit.isPending,
    isCancelling: cancellation.isPending,
    error: creation.error ?? edit.error ?? cancellation.error,
  };
}
