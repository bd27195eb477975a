import { darkPalette, lightPalette } from '@save-search/design';

export const PALETTES = { light: lightPalette, dark: darkPalette };
export const PICKER_FONT_FAMILY = 'Inter-Medium, system-ui, sans-serif';
