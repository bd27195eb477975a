import type { ReactElement } from 'react';
import type { DatePickerProps, TimePickerProps } from '../../device/dateTimePickers';
import { useDevice } from '../../device/DeviceProvider';
import { useLanguageTag } from '../format/useLocale';
import { useTheme } from '../theme/ThemeProvider';

type PickerAppearance = Pick<TimePickerProps, 'locale' | 'colorScheme'>;

function usePickerAppearance(): PickerAppearance {
  return { locale: useLanguageTag(), colorScheme: useTheme().name === 'dark' ? 'dark' : 'light' };
}

/** The platform's date picker in the app's language and theme. */
export function DatePicker(props: Omit<DatePickerProps, keyof PickerAppearance>): ReactElement {
  const device = useDevice();
  const appearance = usePickerAppearance();
  return <device.DatePicker {...appearance} {...props} />;
}

/** The platform's time picker in the app's language and theme. */
export function TimePicker(props: Omit<TimePickerProps, keyof PickerAppearance>): ReactElement {
  const device = useDevice();
  const appearance = usePickerAppearance();
  return <device.TimePicker {...appearance} {...props} />;
}
