import { useAccount } from '../../data/hooks/useAccount';
import { useOpenWebPage } from '../detail/link/useOpenWebPage';

/** Returns a function that opens the WhatsApp chat with the capture contact. */
export function useOpenChat(): () => void {
  const { contactPhone } = useAccount();
  const openWebPage = useOpenWebPage();
  return () => openWebPage(`https://wa.me/${contactPhone}`);
}
