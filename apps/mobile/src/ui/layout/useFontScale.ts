import { useWindowDimensions } from 'react-native';

export const MAX_FONT_SCALE = 2;
/** For the labels of a bar or a chart, whose width is fixed. */
export const MAX_LABEL_FONT_SCALE = 1.3;
/** The window's width divided by the font scale. The smallest phone has 320 at the default text size. */
const MIN_INLINE_LAYOUT_WIDTH = 300;

/** The factor by which the system's text size enlarges body text. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}

/** True if text is so large that the parts of a row must be stacked to keep their words whole. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().width / useFontScale() < MIN_INLINE_LAYOUT_WIDTH;
}
