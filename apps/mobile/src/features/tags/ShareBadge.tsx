import type { TagShare } from '@save-search/contract';
import Globe from 'lucide-react-native/icons/globe';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui';

/** Names the widest audience of `shares`. */
export function ShareBadge({ shares }: { shares: TagShare[] }): ReactElement | null {
  const { t } = useTranslation();

  if (shares.some((share) => share.mode === 'link')) {
    return <Badge icon={Globe} label={t('tags.badges.link')} />;
  }
  if (shares.some((share) => share.mode === 'team')) {
    return <Badge icon={Users} label={t('tags.badges.team')} />;
  }
  return shares.length > 0 ? <Badge icon={User} label={t('tags.badges.people', { count: shares.length })} /> : null;
}
