import { useNavigation } from '@react-navigation/native';
import type { SharedItem } from '@save-search/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, RowCard, spacing, Text } from '../../../ui';
import { getDisplayTitle } from '../../items/itemTexts';
import { ItemThumbnail } from '../../items/ItemThumbnail';
import { SharedItemMeta } from './SharedItemMeta';

interface SharedItemCardProps {
  tagId: string;
  tagOwnerEmail?: string;
  item: SharedItem;
}

export function SharedItemCard({ tagId, tagOwnerEmail, item }: SharedItemCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <RowCard onPress={() => navigation.navigate('SharedItem', { tagId, itemId: item.id })} style={styles.card}>
      <ItemThumbnail item={item} />
      <Column flex={1} gap="xs">
        <Text variant="cardTitle" numberOfLines={2}>
          {getDisplayTitle(item, t)}
        </Text>
        <SharedItemMeta item={item} tagOwnerEmail={tagOwnerEmail} />
      </Column>
    </RowCard>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm },
});
