import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from './ConfirmationSheet';
import { Sheet } from './Sheet';
import type { SheetProps } from './SheetPanel';

interface FormSheetProps extends Omit<SheetProps, 'isDraggable'> {
  /** While set, dismissing the sheet asks for confirmation first. */
  hasUnsavedInput: boolean;
}

export function FormSheet({ hasUnsavedInput, onClose, ...sheetProps }: FormSheetProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  if (isConfirming && !sheetProps.isVisible) {
    setIsConfirming(false);
  }

  function discardInput(): void {
    setIsConfirming(false);
    onClose();
  }

  return (
    <>
      <Sheet
        {...sheetProps}
        isDraggable={!hasUnsavedInput}
        onClose={hasUnsavedInput ? () => setIsConfirming(true) : onClose}
      />
      <ConfirmationSheet
        isVisible={isConfirming}
        title={t('common.discard.title')}
        message={t('common.discard.message')}
        confirmLabel={t('common.discard.confirm')}
        cancelLabel={t('common.discard.cancel')}
        onConfirm={discardInput}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
