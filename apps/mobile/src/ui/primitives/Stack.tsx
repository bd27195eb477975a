import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing, type SpacingName } from '../theme/tokens';

interface StackProps extends ViewProps {
  gap?: SpacingName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  flex?: number;
}

export function Column({ gap, align, justify, flex, style, ...props }: StackProps): ReactElement {
  return (
    <View style={[{ gap: gap && spacing[gap], alignItems: align, justifyContent: justify, flex }, style]} {...props} />
  );
}

export function Row({
  align = 'center',
  wrap = false,
  style,
  ...props
}: StackProps & { wrap?: boolean }): ReactElement {
  return (
    <Column align={align} style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]} {...props} />
  );
}
