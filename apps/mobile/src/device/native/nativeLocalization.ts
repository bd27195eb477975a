import { I18nManager } from 'react-native';
import { getLocales, getTimeZone } from 'react-native-localize';
import type { Localization } from '../localization';
import { restartApp } from './nativeRestart';

export const nativeLocalization: Localization = {
  getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
  getTimeZone,
  getLayoutDirection: () => (I18nManager.isRTL ? 'rtl' : 'ltr'),
  restartWithLayoutDirection(direction) {
    // Without `allowRTL(false)`, a right-to-left system language mirrors a left-to-right app language.
    I18nManager.allowRTL(direction === 'rtl');
    I18nManager.forceRTL(direction === 'rtl');
    restartApp();
  },
};
