import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WINDOW_HEIGHT = 720;

/** True on a small phone, where decoration shrinks so that a screen's task stays visible without scrolling. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_WINDOW_HEIGHT;
}
