import type { Localization } from '../../../src/device/localization';

const LAYOUT_DIRECTION_KEY = 'device.layoutDirection';

export const browserLocalization: Localization = {
  getLanguageTags: () => [...navigator.languages],
  getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  getLayoutDirection: () => (localStorage.getItem(LAYOUT_DIRECTION_KEY) === 'rtl' ? 'rtl' : 'ltr'),
  restartWithLayoutDirection(direction) {
    localStorage.setItem(LAYOUT_DIRECTION_KEY, direction);
    location.reload();
  },
};
