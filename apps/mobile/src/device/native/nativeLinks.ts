import { Linking, Platform } from 'react-native';
import type { Links, MapLocation } from '../links';
import { hasRestarted } from './nativeRestart';

function buildMapUrl({ latitude, longitude, label }: MapLocation): string {
  const coordinates = `${latitude},${longitude}`;
  // Parentheses delimit the label of a `geo:` URI.
  const encodedLabel = encodeURIComponent(label.replace(/[()]/g, '') || coordinates);
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?ll=${coordinates}&q=${encodedLabel}`
    : `geo:${coordinates}?q=${coordinates}(${encodedLabel})`;
}

export const nativeLinks: Links = {
  getInitialUrl: async () => ((await hasRestarted()) ? null : Linking.getInitialURL()),
  subscribeToUrls(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
  openUrl: (url) => Linking.openURL(url),
  openMap: (location) => Linking.openURL(buildMapUrl(location)),
};
