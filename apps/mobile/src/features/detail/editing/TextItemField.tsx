import Quote from 'lucide-react-native/icons/quote';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BareTextInput, CopyButton, createStyles, FieldError, Icon, radii, Row, spacing } from '../../../ui';
import { useAutosavedField, type ItemFieldProps } from './useAutosavedField';

/** The content of a text item, which is its note. */
export function TextItemField(props: ItemFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { inputProps, isFocused, error } = useAutosavedField('note', props);

  return (
    <>
      <View style={[styles.card, isFocused && styles.focused]}>
        <Row justify="space-between" style={styles.toolbar}>
          <Icon icon={Quote} size={24} color="text" />
          <CopyButton text={inputProps.value ?? ''} label={t('detail.texts.copy')} color="text" />
        </Row>
        <BareTextInput
          {...inputProps}
          aria-label={t('detail.note')}
          placeholder={t('detail.addNote')}
          scrollEnabled={false}
          style={styles.input}
        />
      </View>
      {error && <FieldError message={error} />}
    </>
  );
}

const CARD_PADDING = 20;

const useStyles = createStyles(({ colors, textStyles }) => ({
  card: { borderRadius: radii.card, backgroundColor: colors.tones.text.tint },
  focused: { boxShadow: `inset 0 0 0 2px ${colors.tones.text.color}` },
  toolbar: { paddingTop: spacing.sm, paddingStart: CARD_PADDING, paddingEnd: spacing.sm },
  input: {
    ...textStyles.reader,
    minHeight: 150,
    paddingHorizontal: CARD_PADDING,
    paddingBottom: CARD_PADDING,
    textAlignVertical: 'top',
  },
}));
