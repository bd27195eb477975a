import type { ReactElement } from 'react';
import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { createStyles } from '../theme/createStyles';

interface PressableProps extends Omit<NativePressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** The pressed state: `opacity` for a control, `highlight` for a row or a card. */
  feedback?: 'opacity' | 'highlight';
}

export function Pressable({ feedback = 'opacity', role = 'button', style, ...props }: PressableProps): ReactElement {
  const styles = useStyles();
  return <NativePressable role={role} style={({ pressed }) => [style, pressed && styles[feedback]]} {...props} />;
}

const useStyles = createStyles(({ colors }) => ({
  opacity: { opacity: 0.65 },
  highlight: { backgroundColor: colors.fill },
}));
