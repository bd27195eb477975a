import type { ComponentProps, ReactElement } from 'react';
import { usePreference } from '../../data/hooks/usePreference';
import { Text, useTheme } from '../../ui';

/** Selectable text whose variant is scaled by the reader's font size. */
export function ArticleText({ variant = 'reader', style, ...props }: ComponentProps<typeof Text>): ReactElement {
  const { textStyles } = useTheme();
  const [readerFontSize] = usePreference('readerFontSize');
  const scale = readerFontSize / textStyles.reader.fontSize;
  const { fontSize, lineHeight } = textStyles[variant];
  const scaledStyle = { fontSize: Math.round(fontSize * scale), lineHeight: Math.round(lineHeight * scale) };

  return <Text selectable variant={variant} style={[scaledStyle, style]} {...props} />;
}
