import { useNavigation } from '@react-navigation/native';
import type { ToneName } from '@save-search/design';
import type { LucideIcon } from 'lucide-react-native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../display/Badge';
import { Illustration } from '../illustrations/Illustration';
import { Column } from '../primitives/Stack';
import { EmptyState } from './EmptyState';

interface PremiumStateProps {
  icon: LucideIcon;
  tone?: ToneName;
  title: string;
  /** What the feature does. */
  message: string;
}

export function PremiumState({ icon, tone, title, message }: PremiumStateProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyState
      illustration={
        <Column align="center" gap="md">
          <Illustration icon={icon} tone={tone} />
          <Badge icon={Sparkles} label={t('common.premium')} />
        </Column>
      }
      title={title}
      message={message}
      action={{ label: t('common.upgrade'), icon: Sparkles, onPress: () => navigation.navigate('Upgrade') }}
    />
  );
}
