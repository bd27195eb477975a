import { splitCapturedText } from '@save-search/text';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ErrorBanner, FieldError } from '../../ui';
import { CaptureField } from './CaptureField';
import { FileSourceButtons } from './FileSourceButtons';
import type { FileSource } from './fileSources';
import { getTextError } from './inputErrors';
import type { AddItemsMutation, AddResult } from './useAddItems';

interface AddItemFormProps {
  text: string;
  onChangeText: (text: string) => void;
  addItems: AddItemsMutation;
  onResult: (result: AddResult) => void;
}

export function AddItemForm({ text, onChangeText, addItems, onResult }: AddItemFormProps): ReactElement {
  const { t } = useTranslation();
  const capturedText = useMemo(() => splitCapturedText(text), [text]);
  const linkCount = capturedText.urls.length;
  const textError = getTextError(text, t);

  function submitForm(fileSource?: FileSource): void {
    if (!addItems.isPending && textError === null) {
      addItems.mutate({ text, fileSource }, { onSuccess: onResult });
    }
  }

  return (
    <>
      <CaptureField text={text} onChangeText={onChangeText} capturedText={capturedText} error={textError} />
      {text.trim() !== '' && (
        <Button
          label={linkCount > 0 ? t('addItem.saveLinks', { count: linkCount }) : t('addItem.saveNote')}
          isDisabled={textError !== null}
          onPress={() => submitForm()}
        />
      )}
      <FileSourceButtons
        busySource={addItems.isPending ? addItems.variables.fileSource : undefined}
        onSelect={submitForm}
      />
      {addItems.data?.fileErrors?.map((message, index) => (
        <FieldError key={index} message={message} />
      ))}
      <ErrorBanner error={addItems.error} />
    </>
  );
}
