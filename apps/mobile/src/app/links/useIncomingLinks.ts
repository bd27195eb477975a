import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { usePreference } from '../../data/hooks/usePreference';
import { useDevice } from '../../device/DeviceProvider';
import { parseDeepLink } from '../../navigation/parseDeepLink';

/**
 * Receives the launch URL and later URLs. A sign-in link opens at once. Every other link needs an account, so it is
 * stored for `usePendingLink`, and survives sign-in and a restart.
 */
export function useIncomingLinks(): void {
  const { links, monitoring } = useDevice();
  const navigation = useNavigation();
  const [, setPendingLink] = usePreference('pendingLink');

  const handleUrl = useEffectEvent((url: string | null) => {
    const link = url === null ? null : parseDeepLink(url);
    if (link?.name === 'SignInLink') {
      navigation.navigate(link.name, link.params);
    } else if (link) {
      setPendingLink(url);
    }
  });

  useEffect(() => {
    links.getInitialUrl().then((url) => handleUrl(url), monitoring.reportError);
    return links.subscribeToUrls((url) => handleUrl(url));
  }, [links, monitoring]);
}
