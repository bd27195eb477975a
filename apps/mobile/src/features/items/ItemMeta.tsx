import type { ItemType } from '@save-search/contract';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Row, Text } from '../../ui';
import { ITEM_TYPE_ICONS } from './itemIcons';

interface ItemMetaProps {
  type: ItemType;
  text: string;
  maxLineCount?: number;
  /** Shown at the end of the line, such as a `SourceBadge`. */
  children?: ReactNode;
}

export function ItemMeta({ type, text, maxLineCount = 1, children }: ItemMetaProps): ReactElement {
  return (
    <Row style={styles.row}>
      <Icon icon={ITEM_TYPE_ICONS[type]} size={14} color={type} />
      <Text variant="caption" color="secondary" numberOfLines={maxLineCount} style={styles.text}>
        {text}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { gap: 5 }, text: { flex: 1 } });
