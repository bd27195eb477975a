import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { ApiClient } from '../../data/api/apiClient';
import { useApiClient } from '../../data/hooks/useEndpoint';
import { useDevice } from '../../device/DeviceProvider';

/** Returns a mutation that opens one of the payment gateway's pages in the browser. */
export function useBillingPage(
  createSession: (api: ApiClient) => Promise<{ url: string }>,
): UseMutationResult<void, Error, void> {
  const api = useApiClient();
  const { links } = useDevice();
  return useMutation({
    async mutationFn() {
      const { url } = await createSession(api);
      await links.openUrl(url);
    },
  });
}
