import { TRASH_RETENTION_DAYS, type ItemSummary } from '@save-search/contract';
import { getDisplayTitle } from '@save-search/locales';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useItemActions } from '../../data/hooks/useItemActions';
import { useDevice } from '../../device/DeviceProvider';
import { Chip, Column, RowCard, spacing, useErrorToast, useFormatter, useToast } from '../../ui';
import { CardTitle } from '../items/CardTitle';
import { ItemMeta } from '../items/ItemMeta';
import { ItemThumbnail } from '../items/ItemThumbnail';

export function TrashCard({ item }: { item: ItemSummary }): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const { toDateTime } = useFormatter();
  const { restoreItems } = useItemActions();
  const showToast = useToast();
  const showError = useErrorToast();
  const title = getDisplayTitle(item, t);
  const deletedAt = toDateTime(item.deletedAt ?? Date.now());
  const elapsedDays = Math.trunc(toDateTime(Date.now()).diff(deletedAt, 'days').days);
  const remainingDays = Math.max(1, TRASH_RETENTION_DAYS - elapsedDays);

  function restoreItem(): void {
    haptics.triggerFeedback('success');
    restoreItems([item]).then(() => showToast({ message: t('trash.restored') }), showError);
  }

  return (
    <RowCard style={styles.card}>
      <ItemThumbnail item={item} width={56} />
      <Column flex={1} gap="xs">
        <CardTitle item={item} />
        <ItemMeta type={item.type} text={t('trash.daysLeft', { count: remainingDays })} />
      </Column>
      <Chip label={t('trash.restore')} accessibilityLabel={t('trash.restoreNamed', { title })} onPress={restoreItem} />
    </RowCard>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm },
});
