import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BareTextInput, createStyles, FieldError } from '../../../ui';
import { useAutosavedField, type ItemFieldProps } from './useAutosavedField';

const MAX_TITLE_FONT_SCALE = 1.5;

export function TitleField(props: ItemFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { inputProps, isFocused, error } = useAutosavedField('title', props);

  return (
    <>
      <BareTextInput
        {...inputProps}
        aria-label={t('detail.title')}
        placeholder={t('detail.addTitle')}
        scrollEnabled={false}
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        style={[styles.input, isFocused && styles.focused]}
      />
      {error && <FieldError message={error} />}
    </>
  );
}

const useStyles = createStyles(({ colors, textStyles }) => ({
  // The padding makes a 44-point target, and the margins take it out of the layout.
  input: {
    ...textStyles.title,
    paddingTop: 9,
    paddingBottom: 3,
    marginTop: -8,
    marginBottom: -2,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  focused: { borderColor: colors.tones.accent.color },
}));
