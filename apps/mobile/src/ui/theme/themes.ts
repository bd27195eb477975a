import type { Locale } from '@save-search/contract';
import { darkPalette, lightPalette, sepiaPalette, type Palette, type ToneName } from '@save-search/design';
import type { LayoutDirection } from '../../device/localization';
import { createTypography, type Typography } from './typography';

const PALETTES = { light: lightPalette, dark: darkPalette, sepia: sepiaPalette };

export type ThemeName = keyof typeof PALETTES;

export interface Theme extends Typography {
  name: ThemeName;
  colors: Palette;
  direction: LayoutDirection;
  /** The `boxShadow` of an element that floats above the content. */
  floatingShadow: string;
}

/** `primary` and `secondary` are the text colors. The tone named `text` is the hue of text items. */
export type ColorName = 'primary' | 'secondary' | 'onAccent' | ToneName;

const themeCache = new Map<string, Theme>();

/** Returns the same object for the same arguments, so styles can be cached by theme identity. */
export function getTheme(name: ThemeName, locale: Locale, direction: LayoutDirection): Theme {
  const cacheKey = `${name}/${locale}/${direction}`;
  const theme = themeCache.get(cacheKey) ?? {
    name,
    colors: PALETTES[name],
    direction,
    floatingShadow: `0 8px 24px rgba(0, 0, 0, ${name === 'dark' ? 0.5 : 0.13})`,
    ...createTypography(locale),
  };
  themeCache.set(cacheKey, theme);
  return theme;
}

export function getColor({ colors }: Theme, colorName: ColorName): string {
  switch (colorName) {
    case 'primary':
      return colors.text;
    case 'secondary':
      return colors.textSecondary;
    case 'onAccent':
      return colors.onAccent;
    default:
      return colors.tones[colorName].color;
  }
}
