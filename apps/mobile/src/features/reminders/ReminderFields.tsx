import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipBar, sizes, spacing, TextField, useIsKeyboardVisible, useIsShortWindow } from '../../ui';
import type { ReminderDraft } from './useReminderDraft';

interface ReminderFieldsProps {
  draft: ReminderDraft;
  textError: string | null;
  onSubmit: () => void;
}

/** One field takes the text and the time. A reminder about an item needs only the time. */
export function NewReminderFields({
  draft,
  textError,
  onSubmit,
  hasItem,
}: ReminderFieldsProps & { hasItem: boolean }): ReactElement {
  const { t } = useTranslation();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isShortWindow = useIsShortWindow();

  return (
    <>
      <TextField
        isLabelHidden
        autoFocus={!hasItem}
        label={hasItem ? t('reminders.form.time') : t('reminders.form.textAndTime')}
        placeholder={hasItem ? t('reminders.form.timeExample') : t('reminders.form.textAndTimeExample')}
        value={draft.phrase}
        onChangeText={draft.setPhrase}
        error={textError}
        returnKeyType="done"
        onSubmitEditing={onSubmit}
      />
      {!(isKeyboardVisible && isShortWindow) && <TimeSuggestions draft={draft} />}
    </>
  );
}

export function EditReminderFields({ draft, textError, onSubmit }: ReminderFieldsProps): ReactElement {
  const { t } = useTranslation();
  const isKeyboardVisible = useIsKeyboardVisible();

  return (
    <>
      <TextField
        label={t('reminders.form.text')}
        value={draft.text}
        onChangeText={draft.setText}
        error={textError}
        returnKeyType="done"
      />
      <TextField
        label={t('reminders.form.newTime')}
        placeholder={t('reminders.form.timeExample')}
        value={draft.phrase}
        onChangeText={draft.setPhrase}
        returnKeyType="done"
        onSubmitEditing={onSubmit}
      />
      {!isKeyboardVisible && <TimeSuggestions draft={draft} />}
    </>
  );
}

function TimeSuggestions({ draft }: { draft: ReminderDraft }): ReactElement | null {
  if (draft.suggestions.length === 0) {
    return null;
  }
  return (
    <View style={styles.suggestions}>
      <ChipBar>
        {draft.suggestions.map((suggestion) => (
          <Chip key={suggestion} label={suggestion} onPress={() => draft.applySuggestion(suggestion)} />
        ))}
      </ChipBar>
    </View>
  );
}

const styles = StyleSheet.create({
  suggestions: { marginHorizontal: -sizes.screenMargin, marginVertical: -spacing.xs },
});
