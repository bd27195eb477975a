import { startTransition, useState, type ReactElement, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { MAX_FONT_SCALE } from '../layout/useFontScale';
import { createStyles } from '../theme/createStyles';
import { useTheme } from '../theme/ThemeProvider';

export interface BareTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed input without a frame. Its container shows the focus. */
export function BareTextInput({ value, onChangeText, style, ...props }: BareTextInputProps): ReactElement {
  const styles = useStyles();
  const { name, colors } = useTheme();
  const [typedText, setTypedText] = useState<string | null>(null);

  // A sheet's portal delivers `value` one render late, and rendering the old value would move the caret and end the
  // keyboard's composition. `typedText` is shown until the transition, which commits after the portal's update.
  function changeText(text: string): void {
    setTypedText(text);
    onChangeText?.(text);
    startTransition(() => setTypedText(null));
  }

  return (
    <TextInput
      value={value === undefined ? undefined : (typedText ?? value)}
      onChangeText={changeText}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.tones.accent.color}
      keyboardAppearance={name === 'dark' ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.input, style]}
      {...props}
    />
  );
}

const useStyles = createStyles(({ colors, fonts, textStyles, direction }) => ({
  input: {
    ...fonts.regular,
    fontSize: textStyles.body.fontSize,
    color: colors.text,
    // Unlike Text, TextInput does not mirror `textAlign` in a right-to-left layout.
    textAlign: direction === 'rtl' ? 'right' : undefined,
    minWidth: 0,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
