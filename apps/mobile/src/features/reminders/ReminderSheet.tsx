import { useNavigation } from '@react-navigation/native';
import type { Reminder } from '@save-search/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../data/hooks/useAccount';
import { useItem } from '../../data/hooks/useItem';
import { FormSheet, useFormatter, useIsKeyboardVisible } from '../../ui';
import { ItemCard } from '../items/ItemCard';
import { describeItem } from '../items/itemTexts';
import { NotificationsDeniedSheet } from '../notifications/NotificationsDeniedSheet';
import { ReminderForm } from './ReminderForm';
import { RemindersPremiumState } from './RemindersPremiumState';
import { useSaveConfirmation } from './useSaveConfirmation';

interface ReminderSheetProps {
  isVisible: boolean;
  onClose: () => void;
  /** The reminder to edit. */
  reminder?: Reminder;
  /** The item of a new reminder. */
  itemId?: string;
}

function getMode(reminder: Reminder | undefined): 'create' | 'edit' | 'repeat' {
  if (!reminder) {
    return 'create';
  }
  return reminder.status === 'scheduled' ? 'edit' : 'repeat';
}

export function ReminderSheet({ isVisible, onClose, reminder, itemId }: ReminderSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { plan } = useAccount();
  const { confirmSave, notificationPrompt } = useSaveConfirmation();
  const [hasUnsavedInput, setHasUnsavedInput] = useState(false);
  const displayedItemId = itemId ?? reminder?.itemId;
  // Another screen would unmount the form.
  const canOpenItem = reminder !== undefined && !hasUnsavedInput;

  function handleSaved({ dueAt }: Reminder): void {
    onClose();
    confirmSave(dueAt);
  }

  return (
    <>
      <FormSheet
        isVisible={isVisible}
        onClose={onClose}
        title={t(`reminders.form.titles.${getMode(reminder)}`)}
        hasUnsavedInput={hasUnsavedInput}
      >
        {plan === 'premium' ? (
          <>
            {displayedItemId ? (
              <ReminderItemCard
                itemId={displayedItemId}
                onPress={canOpenItem ? () => navigation.navigate('ItemDetail', { itemId: displayedItemId }) : undefined}
              />
            ) : null}
            <ReminderForm
              key={reminder?.id ?? itemId}
              reminder={reminder}
              itemId={itemId}
              onUnsavedInputChange={setHasUnsavedInput}
              onSaved={handleSaved}
              onCancelled={onClose}
            />
          </>
        ) : (
          <RemindersPremiumState />
        )}
      </FormSheet>
      <NotificationsDeniedSheet prompt={notificationPrompt} />
    </>
  );
}

/** It hides while the keyboard is open, which leaves room for the form's button. */
function ReminderItemCard({ itemId, onPress }: { itemId: string; onPress?: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { item } = useItem(itemId);
  const isKeyboardVisible = useIsKeyboardVisible();

  if (!item || isKeyboardVisible) {
    return null;
  }
  const metaText = describeItem(item, formatter.formatRelativeDay(item.createdAt), t, formatter);
  return <ItemCard item={item} metaText={metaText} onPress={onPress} />;
}
