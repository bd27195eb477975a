import type { Locale } from '@save-search/contract';
import { Platform, type TextStyle } from 'react-native';

type Font = Pick<TextStyle, 'fontFamily' | 'fontWeight' | 'fontStyle'>;

/** One family per file, without `fontWeight`: Android replaces a custom family that lacks the requested weight. */
const BUNDLED_FONTS = {
  regular: { fontFamily: 'Inter-Regular' },
  medium: { fontFamily: 'Inter-Medium' },
  semibold: { fontFamily: 'Inter-SemiBold' },
  serif: { fontFamily: 'SourceSerif4-Regular' },
  serifItalic: { fontFamily: 'SourceSerif4-Italic' },
  serifSemibold: { fontFamily: 'SourceSerif4-SemiBold' },
};

export const MONOSPACE_FONT_FAMILY = Platform.OS === 'ios' ? 'Menlo' : 'monospace';

export type Fonts = Record<keyof typeof BUNDLED_FONTS, Font>;

const SYSTEM_FONTS: Fonts = {
  regular: { fontWeight: '400' },
  medium: { fontWeight: '500' },
  semibold: { fontWeight: '600' },
  serif: { fontWeight: '400' },
  serifItalic: { fontStyle: 'italic' },
  serifSemibold: { fontWeight: '700' },
};

/** The bundled fonts have no glyphs for these scripts, whose marks also need taller lines. */
const SYSTEM_FONT_LOCALES: readonly Locale[] = ['ar', 'hi'];
const SYSTEM_FONT_LINE_HEIGHT_RATIO = 1.45;

export type TextVariant =
  | 'hero'
  | 'screenTitle'
  | 'title'
  | 'reader'
  | 'transcript'
  | 'cardTitle'
  | 'body'
  | 'bodySmall'
  | 'label'
  | 'caption'
  | 'heading'
  | 'tag';

export interface Typography {
  fonts: Fonts;
  textStyles: Record<TextVariant, Font & { fontSize: number; lineHeight: number }>;
}

export function createTypography(locale: Locale): Typography {
  const usesSystemFont = SYSTEM_FONT_LOCALES.includes(locale);
  const fonts: Fonts = usesSystemFont ? SYSTEM_FONTS : BUNDLED_FONTS;

  function createStyle(font: Font, fontSize: number, lineHeight: number): Typography['textStyles'][TextVariant] {
    const minLineHeight = usesSystemFont ? Math.round(fontSize * SYSTEM_FONT_LINE_HEIGHT_RATIO) : 0;
    return { ...font, fontSize, lineHeight: Math.max(lineHeight, minLineHeight) };
  }

  return {
    fonts,
    textStyles: {
      hero: createStyle(fonts.serifSemibold, 40, 45),
      screenTitle: createStyle(fonts.serifSemibold, 32, 38),
      title: createStyle(fonts.serifSemibold, 24, 30),
      reader: createStyle(fonts.serif, 19, 30),
      transcript: createStyle(fonts.serif, 18, 28),
      cardTitle: createStyle(fonts.semibold, 16, 21),
      body: createStyle(fonts.regular, 16, 23),
      bodySmall: createStyle(fonts.regular, 14, 20),
      label: createStyle(fonts.medium, 14, 20),
      caption: createStyle(fonts.regular, 13, 18),
      heading: createStyle(fonts.semibold, 13, 18),
      tag: createStyle(fonts.medium, 12, 16),
    },
  };
}
