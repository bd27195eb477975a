import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { MAX_FONT_SCALE } from '../layout/useFontScale';
import { useTheme } from '../theme/ThemeProvider';
import { getColor, type ColorName } from '../theme/themes';
import type { Fonts, TextVariant } from '../theme/typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Replaces the variant's font and keeps its size. */
  font?: keyof Fonts;
  align?: 'center';
}

/** Titles are large already, so they follow the system's text size less far than body text. */
const MAX_TITLE_FONT_SCALES: Partial<Record<TextVariant, number>> = { hero: 1.15, screenTitle: 1.3, title: 1.5 };

/** Aligns with the layout, since React Native mirrors `left`, and reads in the direction of its first letter. */
export function Text({ variant = 'body', color = 'primary', font, align, style, ...props }: TextProps): ReactElement {
  const theme = useTheme();

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_TITLE_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      style={[
        theme.textStyles[variant],
        font && theme.fonts[font],
        { color: getColor(theme, color), textAlign: align ?? 'left' },
        style,
      ]}
      {...props}
    />
  );
}
