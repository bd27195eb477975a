import { MAX_REMINDER_TEXT_LENGTH, type Reminder } from '@save-search/contract';
import type { TFunction } from 'i18next';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../data/api/errors';
import { Banner, Button, ErrorBanner } from '../../ui';
import { EditReminderFields, NewReminderFields } from './ReminderFields';
import { TimePreview } from './TimePreview';
import { useReminderActions } from './useReminderActions';
import { useReminderDraft } from './useReminderDraft';

interface ReminderFormProps {
  /** The reminder to edit. Without it, the form creates one for `itemId`. */
  reminder: Reminder | undefined;
  itemId: string | undefined;
  onUnsavedInputChange: (hasUnsavedInput: boolean) => void;
  onSaved: (reminder: Reminder) => void;
  onCancelled: () => void;
}

function getTextError(text: string, { hasItem }: { hasItem: boolean }, t: TFunction): string | null {
  if (text === '' && !hasItem) {
    return t('reminders.form.textMissing');
  }
  if (text.length > MAX_REMINDER_TEXT_LENGTH) {
    return t('reminders.form.textTooLong', { limit: MAX_REMINDER_TEXT_LENGTH });
  }
  return null;
}

export function ReminderForm({ onUnsavedInputChange, ...options }: ReminderFormProps): ReactElement {
  const { t } = useTranslation();
  const { reminder, itemId } = options;
  const draft = useReminderDraft(reminder);
  const actions = useReminderActions(options);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { time, hasChanges } = draft;
  const text = draft.text.trim();
  const hasItem = itemId !== undefined;
  const textError = getTextError(text, { hasItem }, t);
  const isItemUnsynced = hasItem && hasErrorCode(actions.error, 'not_found');
  const isScheduled = reminder?.status === 'scheduled';

  useEffect(() => onUnsavedInputChange(hasChanges), [hasChanges, onUnsavedInputChange]);

  function submitDraft(): void {
    setHasSubmitted(true);
    if (time.status !== 'parsed' || time.dueAt <= new Date()) {
      draft.refreshTime();
    } else if (textError === null) {
      actions.saveReminder(text, time.dueAt.toISOString());
    }
  }

  const fieldProps = { draft, textError: hasSubmitted ? textError : null, onSubmit: submitDraft };
  return (
    <>
      {reminder ? <EditReminderFields {...fieldProps} /> : <NewReminderFields {...fieldProps} hasItem={hasItem} />}
      <TimePreview time={time} />
      {isItemUnsynced ? (
        <Banner icon={CloudUpload} message={t('reminders.form.itemUnsynced')} />
      ) : (
        <ErrorBanner error={actions.error} />
      )}
      <Button
        label={isScheduled ? t('common.save') : t('reminders.form.submit')}
        isDisabled={time.status !== 'parsed'}
        isLoading={actions.isSaving}
        onPress={submitDraft}
      />
      {isScheduled && (
        <Button
          variant="danger"
          label={t('reminders.form.cancel')}
          isLoading={actions.isCancelling}
          onPress={() => actions.cancelReminder(reminder)}
        />
      )}
    </>
  );
}
