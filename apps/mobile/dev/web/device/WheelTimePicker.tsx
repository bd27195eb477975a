import { useLayoutEffect, useRef, useState, type CSSProperties, type ReactElement } from 'react';
import type { TimePickerProps } from '../../../src/device/dateTimePickers';
import { PALETTES, PICKER_FONT_FAMILY } from './pickerStyles';

const ROW_HEIGHT = 40;
const HOURS = Array.from({ length: 24 }, (_, index) => String(index).padStart(2, '0'));
const MINUTES = Array.from({ length: 12 }, (_, index) => String(index * 5).padStart(2, '0'));

interface WheelProps {
  label: string | undefined;
  options: string[];
  value: string;
  onChange: (value: string) => void;
}

function Wheel({ label, options, value, onChange }: WheelProps): ReactElement {
  const wheelRef = useRef<HTMLDivElement>(null);
  // The wheel rests in the middle copy of `options`, so that it wraps around.
  const rows = [...options, ...options, ...options];
  const selectedIndex = options.length + options.findLastIndex((option) => option <= value);
  const [centeredIndex, setCenteredIndex] = useState(selectedIndex);

  useLayoutEffect(() => {
    wheelRef.current?.scrollTo({ top: selectedIndex * ROW_HEIGHT });
  }, [selectedIndex]);

  function selectIndex(index: number): void {
    const option = rows[index];
    if (option && index !== selectedIndex) {
      onChange(option);
    }
  }

  return (
    <div
      ref={wheelRef}
      role="listbox"
      aria-label={label}
      tabIndex={0}
      style={styles.wheel}
      onScroll={(event) => setCenteredIndex(Math.round(event.currentTarget.scrollTop / ROW_HEIGHT))}
      onScrollEnd={(event) => selectIndex(Math.round(event.currentTarget.scrollTop / ROW_HEIGHT))}
    >
      {rows.map((option, index) => (
        <div
          key={index}
          role="option"
          aria-hidden={Math.floor(index / options.length) !== 1}
          aria-selected={index === selectedIndex}
          style={styles.row}
          onClick={() => selectIndex(index)}
        >
          <span style={index === centeredIndex ? styles.centeredLabel : styles.label}>{option}</span>
        </div>
      ))}
    </div>
  );
}

/** Imitates the iOS wheel picker. */
export function WheelTimePicker(props: TimePickerProps): ReactElement {
  const { value, onChange, locale, colorScheme, accessibilityLabel } = props;
  const palette = PALETTES[colorScheme];
  const fieldNames = new Intl.DisplayNames(locale, { type: 'dateTimeField' });
  const hour = value.slice(0, 2);
  const minute = value.slice(3);

  return (
    <div role="group" aria-label={accessibilityLabel} dir="ltr" style={{ ...styles.picker, color: palette.text }}>
      <div style={{ ...styles.selection, background: palette.fill }} />
      <Wheel
        label={fieldNames.of('hour')}
        options={HOURS}
        value={hour}
        onChange={(newHour) => onChange(`${newHour}:${minute}`)}
      />
      <Wheel
        label={fieldNames.of('minute')}
        options={MINUTES}
        value={minute}
        onChange={(newMinute) => onChange(`${hour}:${newMinute}`)}
      />
    </div>
  );
}

const styles = {
  picker: {
    position: 'relative',
    display: 'flex',
    justifyContent: 'center',
    alignSelf: 'stretch',
    fontFamily: PICKER_FONT_FAMILY,
    userSelect: 'none',
  },
  selection: { position: 'absolute', inset: 0, height: 48, margin: 'auto', borderRadius: 12 },
  wheel: {
    position: 'relative',
    boxSizing: 'border-box',
    width: 58,
    height: ROW_HEIGHT * 5,
    paddingBlock: ROW_HEIGHT * 2,
    overflowY: 'scroll',
    overscrollBehavior: 'contain',
    scrollSnapType: 'y mandatory',
    scrollbarWidth: 'none',
    maskImage: 'linear-gradient(#0002, #000 35%, #000 65%, #0002)',
  },
  row: { display: 'grid', placeItems: 'center', height: ROW_HEIGHT, scrollSnapAlign: 'center', cursor: 'pointer' },
  label: { fontSize: 21, opacity: 0.55 },
  centeredLabel: { fontSize: 26 },
} satisfies Record<string, CSSProperties>;
