import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { darkPalette, lightPalette } from '@save-search/design';
import { DateTime } from 'luxon';
import type { ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, Text } from 'react-native';
import { uses24HourClock } from 'react-native-localize';
import type { DatePickerProps, TimePickerProps } from '../dateTimePickers';

const PALETTES = { light: lightPalette, dark: darkPalette };
/** The system's pickers work in the phone's time zone. The locale keeps the digits of `value` ASCII. */
const VALUE_OPTIONS = { zone: 'system', locale: 'en-US' };
const MODES = {
  date: { valueFormat: 'yyyy-MM-dd', labelFormat: DateTime.DATE_MED, iosDisplay: 'inline' },
  time: { valueFormat: 'HH:mm', labelFormat: DateTime.TIME_SIMPLE, iosDisplay: 'spinner' },
} as const;

function parseValue(value: string): DateTime {
  return DateTime.fromISO(value, VALUE_OPTIONS);
}

function SystemPicker(props: DatePickerProps & { mode: keyof typeof MODES }): ReactElement {
  const { mode, value, minimumDate, maximumDate, onChange, locale, colorScheme, accessibilityLabel } = props;
  const { valueFormat, labelFormat, iosDisplay } = MODES[mode];
  const palette = PALETTES[colorScheme];
  const options = {
    mode,
    value: parseValue(value).toJSDate(),
    minimumDate: minimumDate ? parseValue(minimumDate).toJSDate() : undefined,
    maximumDate: maximumDate ? parseValue(maximumDate).toJSDate() : undefined,
    onValueChange: (_event: unknown, date: Date) =>
      onChange(DateTime.fromJSDate(date, VALUE_OPTIONS).toFormat(valueFormat, VALUE_OPTIONS)),
  };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...options}
        display={iosDisplay}
        locale={locale}
        themeVariant={colorScheme}
        accentColor={palette.tones.accent.color}
        accessibilityLabel={accessibilityLabel}
        style={styles.inlinePicker}
      />
    );
  }

  const is24Hour = uses24HourClock();
  const label = parseValue(value).toLocaleString({ ...labelFormat, hourCycle: is24Hour ? 'h23' : 'h12' }, { locale });
  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={accessibilityLabel}
      accessibilityValue={{ text: label }}
      onPress={() => DateTimePickerAndroid.open({ ...options, is24Hour })}
      style={({ pressed }) => [styles.button, { backgroundColor: pressed ? palette.border : palette.fill }]}
    >
      <Text style={[styles.label, { color: palette.text }]}>{label}</Text>
    </Pressable>
  );
}

export function NativeDatePicker(props: DatePickerProps): ReactElement {
  return <SystemPicker {...props} mode="date" />;
}

export function NativeTimePicker(props: TimePickerProps): ReactElement {
  return <SystemPicker {...props} mode="time" />;
}

const styles = StyleSheet.create({
  inlinePicker: { alignSelf: 'center' },
  button: { alignSelf: 'stretch', alignItems: 'center', borderRadius: 12, padding: 12 },
  label: { fontFamily: 'Inter-Medium', fontSize: 24, lineHeight: 32 },
});
