import { useMutation } from '@tanstack/react-query';
import type { ComponentProps, ReactElement } from 'react';
import { useDevice } from '../../device/DeviceProvider';
import { useToast } from '../toast/ToastProvider';
import { ConfirmationSheet } from './ConfirmationSheet';

interface RequestSheetProps extends Omit<ComponentProps<typeof ConfirmationSheet>, 'isLoading' | 'error'> {
  onConfirm: () => Promise<unknown>;
  successMessage?: string;
}

/** Confirms a request, shows its progress or error, and closes when it succeeds. */
export function RequestSheet({ onConfirm, onClose, successMessage, ...sheetProps }: RequestSheetProps): ReactElement {
  const { haptics } = useDevice();
  const showToast = useToast();
  const request = useMutation({
    // The message is a parameter because the request can change or unmount this sheet before it resolves.
    mutationFn: async (message: string | undefined) => {
      await onConfirm();
      haptics.triggerFeedback('success');
      if (message) {
        showToast({ message });
      }
    },
  });

  function closeSheet(): void {
    request.reset();
    onClose();
  }

  return (
    <ConfirmationSheet
      {...sheetProps}
      isLoading={request.isPending}
      error={request.error}
      onClose={closeSheet}
      onConfirm={() => request.mutate(successMessage, { onSuccess: closeSheet })}
    />
  );
}
