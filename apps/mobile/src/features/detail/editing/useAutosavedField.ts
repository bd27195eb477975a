import { MAX_NOTE_LENGTH, MAX_TITLE_LENGTH, type ItemSummary } from '@save-search/contract';
import { hasOwnTitle } from '@save-search/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { useItemActions } from '../../../data/hooks/useItemActions';
import { useDebouncedSave, useErrorMessage, useToast } from '../../../ui';

export interface ItemFieldProps {
  item: ItemSummary;
  onEditingChange: (isEditing: boolean) => void;
}

interface AutosavedField {
  inputProps: Pick<
    TextInputProps,
    'value' | 'maxLength' | 'readOnly' | 'multiline' | 'onChangeText' | 'onFocus' | 'onBlur'
  >;
  isFocused: boolean;
  error: string | null;
}

interface Draft {
  text: string;
  /** The stored text when the user started typing. */
  baseText: string;
  isSaved: boolean;
}

const AUTOSAVE_DELAY_MS = 2000;
const MAX_LENGTHS = { title: MAX_TITLE_LENGTH, note: MAX_NOTE_LENGTH };

/** Saves typed text without a Save button. The draft hides synced values until it is saved and the field is blurred. */
export function useAutosavedField(field: 'title' | 'note', { item, onEditingChange }: ItemFieldProps): AutosavedField {
  const { t } = useTranslation();
  const { editItems } = useItemActions();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const { scheduleSave, flushSave } = useDebouncedSave(AUTOSAVE_DELAY_MS);
  const [draft, setDraft] = useState<Draft | null>(null);
  const [isFocused, setIsFocused] = useState(false);
  const maxLength = MAX_LENGTHS[field];
  const storedText = field === 'title' && !hasOwnTitle(item) ? '' : item[field];

  if (draft?.isSaved && !isFocused) {
    setDraft(null);
  }

  function saveText(text: string, baseText: string): void {
    const retryAction = { label: t('common.retry'), onPress: () => saveText(text, baseText) };
    editItems([item], field === 'note' ? { note: text, baseNote: baseText } : { title: text }).then(
      () => setDraft((current) => (current?.text === text ? { ...current, isSaved: true } : current)),
      (error: unknown) => showToast({ message: getErrorMessage(error), isError: true, action: retryAction }),
    );
  }

  return {
    inputProps: {
      value: draft?.text ?? storedText,
      maxLength,
      multiline: true,
      readOnly: item.deletedAt !== null,
      onChangeText(text) {
        const baseText = draft?.baseText ?? storedText;
        setDraft({ text, baseText, isSaved: false });
        scheduleSave(() => saveText(text, baseText));
      },
      onFocus() {
        setIsFocused(true);
        onEditingChange(true);
      },
      onBlur() {
        flushSave();
        setIsFocused(false);
        onEditingChange(false);
      },
    },
    isFocused,
    error: draft && draft.text.length >= maxLength ? t('detail.lengthLimit', { maxLength }) : null,
  };
}
