import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../device/DeviceProvider';
import { useToast } from '../../../ui';

/** Returns a function that opens `url` in the browser, or shows a toast if no app handles it. */
export function useOpenWebPage(): (url: string) => void {
  const { t } = useTranslation();
  const { links } = useDevice();
  const showToast = useToast();

  return (url) => {
    links.openUrl(url).catch(() => showToast({ message: t('detail.link.openFailed'), isError: true }));
  };
}
