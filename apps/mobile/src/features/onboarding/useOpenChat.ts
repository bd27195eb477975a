import { useAccount } from '../../data/hooks/useAccount';
import { useDevice } from '../../device/DeviceProvider';
import { useErrorToast } from '../../ui';

/** Returns a function that opens the WhatsApp chat with the capture contact. */
export function useOpenChat(): () => void {
  const { links } = useDevice();
  const { contactPhone } = useAccount();
  const showError = useErrorToast();

  return () => {
    links.openUrl(`https://wa.me/${contactPhone}`).catch(showError);
  };
}
