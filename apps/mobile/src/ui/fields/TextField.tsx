import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Footnote } from '../display/Footnote';
import { useFontScale } from '../layout/useFontScale';
import { Icon } from '../primitives/Icon';
import { Column } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { createStyles } from '../theme/createStyles';
import { useTheme } from '../theme/ThemeProvider';
import { radii, sizes, spacing } from '../theme/tokens';
import { BareTextInput, type BareTextInputProps } from './BareTextInput';
import { FieldError } from './FieldError';

export interface TextFieldProps extends Omit<BareTextInputProps, 'style'> {
  label: string;
  /** Keeps `label` for screen readers only, where a title or an icon already names the field. */
  isLabelHidden?: boolean;
  error?: string | null;
  hint?: string;
  icon?: LucideIcon;
  /** A control at the end of the field, such as a plain `IconButton`. */
  trailing?: ReactNode;
  shape?: 'rounded' | 'pill';
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  icon,
  trailing,
  shape = 'rounded',
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const lineHeight = useTheme().textStyles.body.lineHeight * useFontScale();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Column gap="sm" style={style}>
      {!isLabelHidden && (
        <Text variant="heading" color="secondary" style={styles.label}>
          {label}
        </Text>
      )}
      <View style={[styles.frame, styles[shape], isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {icon && (
          <View style={inputProps.multiline && [styles.multilineIcon, { height: lineHeight }]}>
            <Icon icon={icon} color="secondary" />
          </View>
        )}
        <BareTextInput
          aria-label={label}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            !trailing && styles.lastChild,
            inputProps.multiline && styles.multilineInput,
            inputProps.scrollEnabled !== false && styles.scrollableInput,
          ]}
          {...inputProps}
        />
        {trailing}
      </View>
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? <Footnote text={hint} /> : null}
    </Column>
  );
}

const MULTILINE_PADDING = 14;

const useStyles = createStyles(({ colors, textStyles }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingStart: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  rounded: { minHeight: sizes.control, borderRadius: radii.field },
  pill: { minHeight: sizes.touchTarget + 2, borderRadius: radii.pill },
  focused: { borderColor: colors.tones.accent.color, boxShadow: `inset 0 0 0 1px ${colors.tones.accent.color}` },
  invalid: { borderColor: colors.tones.danger.color, boxShadow: `inset 0 0 0 1px ${colors.tones.danger.color}` },
  input: { flex: 1, alignSelf: 'stretch' },
  lastChild: { marginEnd: spacing.lg },
  scrollableInput: { maxHeight: 220 },
  multilineInput: {
    paddingVertical: MULTILINE_PADDING,
    lineHeight: textStyles.body.lineHeight,
    textAlignVertical: 'top',
  },
  multilineIcon: { alignSelf: 'flex-start', justifyContent: 'center', marginTop: MULTILINE_PADDING },
  label: { paddingHorizontal: spacing.xs },
}));
