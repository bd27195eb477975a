import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../ui';
import { useAutosavedField, type ItemFieldProps } from './useAutosavedField';

export function NoteField(props: ItemFieldProps): ReactElement | null {
  const { t } = useTranslation();
  const { inputProps, isFocused, error } = useAutosavedField('note', props);
  if (inputProps.readOnly && inputProps.value === '' && !isFocused) {
    return null;
  }

  return (
    <TextField
      {...inputProps}
      label={t('detail.note')}
      isLabelHidden
      icon={PencilLine}
      placeholder={t('detail.addNote')}
      error={error}
      // iOS moves a multiline field above the keyboard only if the field itself does not scroll.
      scrollEnabled={false}
    />
  );
}
