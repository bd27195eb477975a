import { registerPushDeviceEndpoint, unregisterPushDeviceEndpoint } from '@save-search/contract';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { NOT_LIVE, PUSH_REGISTRATION_QUERY_KEY } from '../../data/api/queryClient';
import { useApiClient } from '../../data/hooks/useEndpoint';
import { useDevice } from '../../device/DeviceProvider';
import { subscribeToForeground } from '../../device/foreground';

/** Registers or removes this device's push token. It is a query so that a failure is repeated on reconnect. */
export function usePushRegistration(): void {
  const { push } = useDevice();
  const api = useApiClient();
  const { refetch } = useQuery({
    queryKey: PUSH_REGISTRATION_QUERY_KEY,
    meta: NOT_LIVE,
    async queryFn() {
      const registration = await push.registerDevice();
      if (registration) {
        await api.callEndpoint(registerPushDeviceEndpoint, { body: registration });
      } else {
        await api.callEndpoint(unregisterPushDeviceEndpoint, {});
      }
      return registration;
    },
  });

  // The user can allow notifications in the system settings while the app is in the background.
  useEffect(() => subscribeToForeground(() => void refetch()), [refetch]);
}
