import { useMutation, useQueryClient } from '@tanstack/react-query';
import { PUSH_REGISTRATION_QUERY_KEY } from '../../data/api/queryClient';
import { useDevice } from '../../device/DeviceProvider';

export interface NotificationPrompt {
  requestPermission: () => void;
  /** True from a denial until `dismissDenial`. */
  isDenied: boolean;
  dismissDenial: () => void;
}

/** Pass the result to `NotificationsDeniedSheet`. `onFinish` runs once nothing is left to ask or explain. */
export function useNotificationPrompt(onFinish?: () => void): NotificationPrompt {
  const { permissions, monitoring } = useDevice();
  const queryClient = useQueryClient();
  const request = useMutation({
    mutationFn: () => permissions.requestPermission('notifications'),
    onError: (error) => monitoring.reportError(error),
    onSettled(status) {
      if (status !== 'denied') {
        void queryClient.invalidateQueries({ queryKey: PUSH_REGISTRATION_QUERY_KEY });
        onFinish?.();
      }
    },
  });

  return {
    requestPermission: () => request.mutate(),
    isDenied: request.data === 'denied',
    dismissDenial() {
      request.reset();
      onFinish?.();
    },
  };
}
