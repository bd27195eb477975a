import { useNavigation } from '@react-navigation/native';
import type { ItemSummary } from '@save-search/contract';
import { describeFile } from '@save-search/locales';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Column, Icon, Row, spacing, Spinner, Text, useFormatter } from '../../../ui';
import { ItemThumbnail } from '../../items/ItemThumbnail';
import { getFileName, isPdf } from '../itemFiles';
import { usePreviewWidth } from '../usePreviewWidth';
import { useOpenFile } from './useOpenFile';

const FRAME_ASPECT_RATIO = 1.78;

/** The first page or video frame. A press shows a PDF in the app, and any other file in the system's viewer. */
export function DocumentPreview({ item }: { item: ItemSummary }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const width = usePreviewWidth();
  const { openFile, downloadedFraction } = useOpenFile(item);

  return (
    <Card
      padding="none"
      accessibilityHint={t('detail.viewFullScreen')}
      onPress={isPdf(item) ? () => navigation.navigate('PdfViewer', { itemId: item.id }) : openFile}
    >
      <ItemThumbnail item={item} width={width} height={width / FRAME_ASPECT_RATIO} style={styles.thumbnail} />
      <Row gap="md" style={styles.caption}>
        <Column flex={1}>
          <Text variant="cardTitle" numberOfLines={1} ellipsizeMode="middle">
            {getFileName(item)}
          </Text>
          <Text variant="bodySmall" color="secondary">
            {describeFile(item, t, formatter)}
          </Text>
        </Column>
        {downloadedFraction === null ? <Icon icon={ChevronRight} color="secondary" /> : <Spinner />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  thumbnail: { borderRadius: 0 },
  caption: { paddingVertical: spacing.md, paddingHorizontal: spacing.lg },
});
