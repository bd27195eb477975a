import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Button } from '../controls/Button';
import { TextField, type TextFieldProps } from '../fields/TextField';
import { ErrorBanner } from '../states/ErrorBanner';
import { FormSheet } from './FormSheet';

interface PromptSheetProps {
  isVisible: boolean;
  onClose: () => void;
  title: string;
  field: TextFieldProps;
  initialValue?: string;
  /** Returns the message for an invalid `value`, or null. */
  validateValue: (value: string) => string | null;
  submitLabel: string;
  /** The sheet closes when the promise resolves. After a rejection it shows the error and keeps the text. */
  onSubmit: (value: string) => Promise<unknown>;
}

/** A form of one text field. */
export function PromptSheet({
  field,
  initialValue = '',
  validateValue,
  submitLabel,
  onSubmit,
  onClose,
  ...sheetProps
}: PromptSheetProps): ReactElement {
  const submission = useMutation({ mutationFn: (value: string) => onSubmit(value) });
  const [typedValue, setTypedValue] = useState<string | null>(null);
  const [validationMessage, setValidationMessage] = useState<string | null>(null);
  const value = typedValue ?? initialValue;

  function changeValue(newValue: string | null): void {
    setTypedValue(newValue);
    setValidationMessage(null);
  }

  function closeSheet(): void {
    changeValue(null);
    submission.reset();
    onClose();
  }

  function submitValue(): void {
    const message = validateValue(value);
    setValidationMessage(message);
    if (message === null && !submission.isPending) {
      submission.mutate(value.trim(), { onSuccess: closeSheet });
    }
  }

  return (
    <FormSheet {...sheetProps} onClose={closeSheet} hasUnsavedInput={value.trim() !== initialValue}>
      <TextField
        autoFocus
        returnKeyType="done"
        {...field}
        value={value}
        error={validationMessage}
        onChangeText={changeValue}
        onSubmitEditing={submitValue}
      />
      <ErrorBanner error={submission.error} />
      <Button label={submitLabel} isLoading={submission.isPending} onPress={submitValue} />
    </FormSheet>
  );
}
