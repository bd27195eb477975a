import { useNavigation } from '@react-navigation/native';
import type { SharedItem } from '@save-search/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, RowCard, spacing } from '../../../ui';
import { CardTitle } from '../../items/CardTitle';
import { ItemThumbnail } from '../../items/ItemThumbnail';
import { SharedItemMeta } from './SharedItemMeta';

interface SharedItemCardProps {
  tagId: string;
  tagOwnerEmail?: string;
  item: SharedItem;
}

export function SharedItemCard({ tagId, tagOwnerEmail, item }: SharedItemCardProps): ReactElement {
  const navigation = useNavigation();

  return (
    <RowCard onPress={() => navigation.navigate('SharedItem', { tagId, itemId: item.id })} style={styles.card}>
      <ItemThumbnail item={item} />
      <Column flex={1} gap="xs">
        <CardTitle item={item} />
        <SharedItemMeta item={item} tagOwnerEmail={tagOwnerEmail} />
      </Column>
    </RowCard>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm },
});
