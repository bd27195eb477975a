import { TextInput, View } from 'react-native';
import type { DatePickerProps, TimePickerProps } from '../src/device/dateTimePickers';
import type { PdfPreviewProps } from '../src/device/documents';

/** A test picks a value with `fireEvent.changeText(screen.getByLabelText(accessibilityLabel), '18:30')`. */
export function FakePicker({ value, onChange, accessibilityLabel }: DatePickerProps | TimePickerProps) {
  return <TextInput accessibilityLabel={accessibilityLabel} value={value} onChangeText={onChange} />;
}

/** A test reports a failure with `fireEvent(screen.getByTestId('pdf-preview'), 'error')`. */
export function FakePdfPreview(props: PdfPreviewProps) {
  return <View testID="pdf-preview" {...props} />;
}
