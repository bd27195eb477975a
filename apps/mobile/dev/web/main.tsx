import './installLayoutDirection';
import { createRoot } from 'react-dom/client';
import { View } from 'react-native';
import { App } from '../../src/app/App';
import { createBrowserDevice } from './device/browserDevice';
import { installFontScale } from './installFontScale';
import { loadFonts } from './loadFonts';
import { PhoneSafeAreaProvider } from './PhoneSafeAreaProvider';

declare module 'react-native' {
  interface ViewProps {
    /** react-native-web resolves `start` and `end` styles from this prop. */
    dir?: 'ltr' | 'rtl';
  }
}

const rootElement = document.getElementById('root');
if (!rootElement) {
  throw new Error('index.html has no element with the ID "root"');
}

const fontScale = localStorage.getItem('device.fontScale');
if (fontScale !== null) {
  installFontScale(Number(fontScale));
}

const serverUrl = new URL(new URLSearchParams(location.search).get('server') ?? location.href).origin;
const [services] = await Promise.all([createBrowserDevice({ serverUrl }), loadFonts()]);

createRoot(rootElement).render(
  <View dir={services.localization.getLayoutDirection()} style={{ flex: 1 }}>
    <App services={services} SafeAreaProvider={PhoneSafeAreaProvider} />
  </View>,
);
