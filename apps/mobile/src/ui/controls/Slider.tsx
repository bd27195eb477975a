import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';
import type { LayoutDirection } from '../../device/localization';
import { sizes } from '../theme/tokens';

interface SliderProps {
  /** The accessibility label. */
  label: string;
  value: number;
  /** How a screen reader says `value`. */
  valueText: string;
  min: number;
  max: number;
  /** The change for one screen reader gesture. */
  step: number;
  onChange: (value: number) => void;
  /** `min` is at the left edge for `ltr`. */
  direction: LayoutDirection;
  renderTrack: (track: { fraction: number; width: number }) => ReactNode;
}

/** A drag that travels this far horizontally belongs to the slider, and not to a scroll view around it. */
const DRAG_THRESHOLD_POINTS = 4;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** The gestures and accessibility of a slider. The caller draws it. */
export function Slider({
  label,
  value,
  valueText,
  min,
  max,
  step,
  onChange,
  direction,
  renderTrack,
}: SliderProps): ReactElement {
  const [width, setWidth] = useState(0);
  const fraction = max > min ? clamp((value - min) / (max - min), 0, 1) : 0;

  function selectPosition({ x }: { x: number }): void {
    const offset = direction === 'rtl' ? width - x : x;
    onChange(min + clamp(offset / width, 0, 1) * (max - min));
  }

  function adjustValue({ nativeEvent }: AccessibilityActionEvent): void {
    onChange(clamp(nativeEvent.actionName === 'increment' ? value + step : value - step, min, max));
  }

  const tap = Gesture.Tap().runOnJS(true).onStart(selectPosition);
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD_POINTS, DRAG_THRESHOLD_POINTS])
    .onUpdate(selectPosition);

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={min}
        aria-valuemax={Math.ceil(max)}
        aria-valuenow={Math.floor(value)}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={adjustValue}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={styles.target}
      >
        {width > 0 && renderTrack({ fraction, width })}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ target: { flexGrow: 1, minHeight: sizes.touchTarget, justifyContent: 'center' } });
