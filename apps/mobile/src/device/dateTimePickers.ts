/** iOS shows a picker inline. Android shows the value as a button that opens the system dialog. */
interface PickerProps {
  onChange: (value: string) => void;
  /** The app's language, which can differ from the system's. */
  locale: string;
  colorScheme: 'light' | 'dark';
  accessibilityLabel: string;
}

export interface DatePickerProps extends PickerProps {
  /** Dates are `YYYY-MM-DD`. */
  value: string;
  minimumDate?: string;
  maximumDate?: string;
}

export interface TimePickerProps extends PickerProps {
  /** `HH:MM`, 24-hour. */
  value: string;
}
