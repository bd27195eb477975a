import { useWindowDimensions } from 'react-native';
import { useFontScale } from './useFontScale';

const MIN_REGULAR_WINDOW_HEIGHT = 720;

/** True on a small phone or with large text, where decoration shrinks so that a screen's task stays visible. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height / useFontScale() < MIN_REGULAR_WINDOW_HEIGHT;
}
