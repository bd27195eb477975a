import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text, type TextProps } from '../primitives/Text';
import { spacing } from '../theme/tokens';

/** A caption below a card, a field or a section, aligned with the section headings. */
export function Footnote({ text, style }: { text: string; style?: TextProps['style'] }): ReactElement {
  return (
    <Text variant="caption" color="secondary" style={[styles.footnote, style]}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ footnote: { paddingHorizontal: spacing.xs } });
