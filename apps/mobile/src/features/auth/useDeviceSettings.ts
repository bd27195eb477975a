import type { Account } from '@save-search/contract';
import { selectLocale } from '@save-search/locales';
import { useDevice } from '../../device/DeviceProvider';

/** The settings that a new account takes from the device. */
export function useDeviceSettings(): Pick<Account, 'locale' | 'timezone'> {
  const { localization } = useDevice();
  return { locale: selectLocale(localization.getLanguageTags()), timezone: localization.getTimeZone() };
}
