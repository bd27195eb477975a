import 'react-native-url-polyfill/auto';
import 'react-native-get-random-values';
import 'intl-pluralrules';
import { AppRegistry } from 'react-native';
import appSettings from './app.json';
import { App } from './src/app/App';
import { createNativeRoot } from './src/device/native/nativeRoot';

const NativeRoot = createNativeRoot(App, appSettings);

AppRegistry.registerComponent(appSettings.name, () => NativeRoot);
