import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../controls/Button';
import { Text } from '../primitives/Text';
import { ErrorBanner } from '../states/ErrorBanner';
import { Sheet } from './Sheet';

interface ConfirmationSheetProps {
  isVisible: boolean;
  onClose: () => void;
  title: string;
  /** Names what is lost or changed. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The sheet stays open, to show `isLoading` and `error`, until the caller hides it. */
  onConfirm: () => void;
  variant?: 'danger' | 'primary';
  isDisabled?: boolean;
  isLoading?: boolean;
  error?: unknown;
  children?: ReactNode;
}

export function ConfirmationSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  variant = 'danger',
  isDisabled,
  isLoading,
  error,
  children,
  ...sheetProps
}: ConfirmationSheetProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Sheet {...sheetProps}>
      <Text color="secondary">{message}</Text>
      {children}
      <ErrorBanner error={error} />
      <Button
        variant={variant}
        label={confirmLabel}
        isDisabled={isDisabled}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button variant="secondary" label={cancelLabel ?? t('common.cancel')} onPress={sheetProps.onClose} />
    </Sheet>
  );
}
