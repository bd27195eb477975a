import type { ItemSummary } from '@save-search/contract';
import { joinMetaParts } from '@save-search/locales';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Row, Text, useFormatter } from '../../ui';
import { ITEM_TYPE_ICONS } from '../items/itemIcons';
import { SourceBadge } from '../items/SourceBadge';

const NO_BREAK_SPACE = '\u00A0';

/** Where and when the item was saved. Unlike a card's meta line, it wraps, but not inside the date. */
export function SaveInfo({ item }: { item: ItemSummary }): ReactElement {
  const { t } = useTranslation();
  const { toDateTime, formatRelativeDay, formatRelativeDayAndTime } = useFormatter();
  const isToday = toDateTime(item.createdAt).hasSame(toDateTime(Date.now()), 'day');
  const savedAt = isToday ? formatRelativeDayAndTime(item.createdAt) : formatRelativeDay(item.createdAt);

  return (
    <Row style={styles.row}>
      <Icon icon={ITEM_TYPE_ICONS[item.type]} size={14} color={item.type} />
      <Text variant="caption" color="secondary" style={styles.text}>
        {joinMetaParts([t(`detail.savedFrom.${item.source}`), savedAt.replaceAll(' ', NO_BREAK_SPACE)])}
      </Text>
      <SourceBadge source={item.source} />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { gap: 6 }, text: { flex: 1 } });
