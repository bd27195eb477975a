import { FREE_ITEM_LIMIT } from '@save-search/contract';
import { splitCapturedText } from '@save-search/text';
import LibraryBig from 'lucide-react-native/icons/library-big';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../data/hooks/useAccount';
import { useDevice } from '../../device/DeviceProvider';
import {
  Button,
  ErrorBanner,
  FieldError,
  FormSheet,
  PermissionDeniedState,
  PremiumState,
  Sheet,
  useToast,
} from '../../ui';
import { CaptureField } from './CaptureField';
import { FileSourceButtons } from './FileSourceButtons';
import type { FileSource } from './fileSources';
import { getTextError } from './inputErrors';
import { useAddItems, type AddResult } from './useAddItems';

interface AddItemSheetProps {
  isVisible: boolean;
  onClose: () => void;
  onItemsSaved: () => void;
}

export function AddItemSheet({ isVisible, onClose, onItemsSaved }: AddItemSheetProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const { plan, itemCount } = useAccount();
  const showToast = useToast();
  const addItems = useAddItems();
  const [text, setText] = useState('');

  const capturedText = useMemo(() => splitCapturedText(text), [text]);
  const linkCount = capturedText.urls.length;
  const hasText = text.trim() !== '';
  const textError = getTextError(text, capturedText.tagNames, t);
  const isLibraryFull = plan === 'free' && itemCount >= FREE_ITEM_LIMIT;
  const deniedSource = addItems.data?.deniedSource;

  function closeSheet(): void {
    setText('');
    addItems.reset();
    onClose();
  }

  function reportResult({ savedCount, fileErrors = [] }: AddResult): void {
    if (savedCount === 0) {
      return;
    }
    haptics.triggerFeedback('success');
    showToast({ message: t('addItem.saved', { count: savedCount }) });
    onItemsSaved();
    if (fileErrors.length === 0) {
      closeSheet();
    }
  }

  function submitForm(fileSource?: FileSource): void {
    if (!addItems.isPending && textError === null) {
      addItems.mutate({ text, fileSource }, { onSuccess: reportResult });
    }
  }

  return (
    <>
      <FormSheet isVisible={isVisible} onClose={closeSheet} title={t('addItem.title')} hasUnsavedInput={hasText}>
        {isLibraryFull && !hasText ? (
          <PremiumState
            icon={LibraryBig}
            title={t('addItem.libraryFull')}
            message={t('common.errors.item_limit_reached', { itemLimit: FREE_ITEM_LIMIT })}
          />
        ) : (
          <>
            <CaptureField text={text} onChangeText={setText} capturedText={capturedText} error={textError} />
            {hasText && (
              <Button
                label={linkCount > 0 ? t('addItem.saveLinks', { count: linkCount }) : t('addItem.saveNote')}
                isDisabled={textError !== null}
                onPress={submitForm}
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
        )}
      </FormSheet>
      <Sheet
        isVisible={deniedSource !== undefined}
        onClose={addItems.reset}
        title={deniedSource ? t(`addItem.fileSources.${deniedSource}`) : ''}
      >
        {deniedSource && <PermissionDeniedState permission={deniedSource} />}
      </Sheet>
    </>
  );
}
