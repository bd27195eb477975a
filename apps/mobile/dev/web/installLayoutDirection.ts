import { I18nManager } from 'react-native';
import { browserLocalization } from './device/browserLocalization';

// react-native-web lacks `isRTL`, which libraries read when they are imported.
I18nManager.isRTL = browserLocalization.getLayoutDirection() === 'rtl';
