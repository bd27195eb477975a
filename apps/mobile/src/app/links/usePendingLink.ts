import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { usePreference } from '../../data/hooks/usePreference';
import { parseDeepLink } from '../../navigation/parseDeepLink';

/** Opens the stored link once. Call it from a component that is mounted only while signed in. */
export function usePendingLink(): void {
  const navigation = useNavigation();
  const [pendingLink, setPendingLink] = usePreference('pendingLink');

  useEffect(() => {
    if (pendingLink === null) {
      return;
    }
    setPendingLink(null);
    const link = parseDeepLink(pendingLink);
    if (link) {
      navigation.dispatch(CommonActions.navigate(link.name, link.params, { pop: true }));
    }
  }, [navigation, pendingLink, setPendingLink]);
}
