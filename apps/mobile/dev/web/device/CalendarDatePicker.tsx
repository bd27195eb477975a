import { DateTime, Info } from 'luxon';
import { useState, type CSSProperties, type ReactElement } from 'react';
import type { DatePickerProps } from '../../../src/device/dateTimePickers';
import { PALETTES, PICKER_FONT_FAMILY } from './pickerStyles';

const MONTH_FORMAT = { month: 'long', year: 'numeric' } as const;

function DayButton({ day, ...picker }: DatePickerProps & { day: DateTime }): ReactElement {
  const palette = PALETTES[picker.colorScheme];
  const date = day.toFormat('yyyy-MM-dd', { numberingSystem: 'latn' });
  const isSelected = date === picker.value;
  const isOutOfRange = date < (picker.minimumDate ?? date) || date > (picker.maximumDate ?? date);

  return (
    <button
      aria-label={day.toLocaleString(DateTime.DATE_FULL)}
      aria-pressed={isSelected}
      disabled={isOutOfRange}
      onClick={() => picker.onChange(date)}
      style={{
        ...styles.button,
        gridColumn: day.weekday,
        opacity: isOutOfRange ? 0.3 : 1,
        ...(isSelected && { background: palette.tones.accent.color, color: palette.onAccent }),
      }}
    >
      {day.toFormat('d')}
    </button>
  );
}

/** Imitates the iOS inline calendar. */
export function CalendarDatePicker(props: DatePickerProps): ReactElement {
  const { value, locale, colorScheme, accessibilityLabel } = props;
  const palette = PALETTES[colorScheme];
  const [month, setMonth] = useState(() => DateTime.fromISO(value, { locale }).startOf('month'));
  const days = Array.from({ length: month.endOf('month').day }, (_, index) => month.plus({ days: index }));
  const adjacentMonths = [
    { symbol: '‹', adjacentMonth: month.minus({ months: 1 }) },
    { symbol: '›', adjacentMonth: month.plus({ months: 1 }) },
  ];

  return (
    <div role="group" aria-label={accessibilityLabel} style={{ ...styles.picker, color: palette.text }}>
      <div style={styles.header}>
        <span style={styles.title}>{month.toLocaleString(MONTH_FORMAT)}</span>
        {adjacentMonths.map(({ symbol, adjacentMonth }) => (
          <button
            key={symbol}
            aria-label={adjacentMonth.toLocaleString(MONTH_FORMAT)}
            onClick={() => setMonth(adjacentMonth)}
            style={{ ...styles.button, color: palette.tones.accent.color, fontSize: 28 }}
          >
            {symbol}
          </button>
        ))}
      </div>
      <div style={styles.grid}>
        {Info.weekdays('short', { locale }).map((weekday) => (
          <span key={weekday} style={{ color: palette.textSecondary, fontSize: 12 }}>
            {weekday}
          </span>
        ))}
        {days.map((day) => (
          <DayButton key={day.day} day={day} {...props} />
        ))}
      </div>
    </div>
  );
}

const styles = {
  picker: { alignSelf: 'stretch', fontFamily: PICKER_FONT_FAMILY },
  header: { display: 'flex', alignItems: 'center' },
  title: { flex: 1, paddingInlineStart: 12, fontSize: 17 },
  grid: { display: 'grid', gridTemplate: '24px repeat(6, 42px) / repeat(7, minmax(0, 1fr))', placeItems: 'center' },
  button: {
    width: 40,
    height: 40,
    padding: 0,
    border: 0,
    borderRadius: 20,
    background: 'none',
    color: 'inherit',
    fontFamily: 'inherit',
    fontSize: 17,
    textAlign: 'center',
    cursor: 'pointer',
  },
} satisfies Record<string, CSSProperties>;
