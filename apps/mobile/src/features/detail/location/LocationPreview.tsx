import type { ItemSummary } from '@save-search/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Column, CopyButton, PlacePicture, Row, spacing, Text } from '../../../ui';
import { formatCoordinates } from './coordinates';

export function LocationPreview({ item }: { item: Pick<ItemSummary, 'lat' | 'lng' | 'placeAddress'> }): ReactElement {
  const { t } = useTranslation();
  const coordinates = formatCoordinates(item);

  return (
    <Card padding="none">
      <View aria-hidden style={styles.picture}>
        <PlacePicture />
      </View>
      {coordinates !== null && (
        <Row style={styles.caption}>
          <Column flex={1}>
            <Text variant="cardTitle" selectable>
              {item.placeAddress || t('detail.location.coordinates')}
            </Text>
            <Text variant="bodySmall" color="secondary">
              {coordinates}
            </Text>
          </Column>
          <CopyButton text={coordinates} label={t('detail.location.copy')} color="secondary" />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  picture: { aspectRatio: 1.9 },
  caption: { paddingVertical: spacing.md, paddingStart: spacing.lg, paddingEnd: spacing.xs },
});
