import { useNavigation } from '@react-navigation/native';
import { FREE_ITEM_LIMIT, type ImportJob } from '@save-search/contract';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../data/hooks/useAccount';
import { Button, Card, Column, Text } from '../../ui';

/** Renders nothing unless the import has ended with records over the free plan's limit. */
export function OverLimitCard({ job }: { job: ImportJob }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { plan } = useAccount();

  if (job.status !== 'done' || job.overLimit === 0) {
    return null;
  }
  const title = t('imports.overLimit.title', { count: job.overLimit });
  return (
    <Card gap="md" role="group" aria-label={title}>
      <Column gap="xs">
        <Text variant="cardTitle">{title}</Text>
        <Text variant="bodySmall" color="secondary">
          {t(`imports.overLimit.${plan}`, { itemLimit: FREE_ITEM_LIMIT })}
        </Text>
      </Column>
      {plan === 'free' && (
        <Button
          size="medium"
          icon={Sparkles}
          label={t('common.upgrade')}
          onPress={() => navigation.navigate('Upgrade')}
        />
      )}
    </Card>
  );
}
