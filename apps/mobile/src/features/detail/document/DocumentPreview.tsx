import { useNavigation } from '@react-navigation/native';
import type { ItemSummary } from '@save-search/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, createStyles, Pressable, radii, spacing, useFormatter } from '../../../ui';
import { describeItem } from '../../items/itemTexts';
import { ItemThumbnail } from '../../items/ItemThumbnail';
import { isPdf } from '../itemFiles';
import { usePreviewWidth } from '../usePreviewWidth';
import { useOpenFile } from './useOpenFile';

const FRAME_ASPECT_RATIO = 1.5;

/** The first page or video frame. A press shows a PDF in the app, and any other file in the system's viewer. */
export function DocumentPreview({ item }: { item: ItemSummary }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const width = usePreviewWidth();
  const { openFile, downloadedFraction } = useOpenFile(item);
  const isDownloading = downloadedFraction !== null;

  return (
    <Pressable
      accessibilityHint={t('detail.viewFullScreen')}
      disabled={isDownloading}
      onPress={isPdf(item) ? () => navigation.navigate('PdfViewer', { itemId: item.id }) : openFile}
    >
      <ItemThumbnail item={item} width={width} height={width / FRAME_ASPECT_RATIO} style={styles.frame} />
      <Badge
        tone="document"
        label={describeItem({ ...item, status: 'ready' }, '', t, formatter)}
        isLoading={isDownloading}
        style={styles.badge}
      />
    </Pressable>
  );
}

const useStyles = createStyles(({ colors, floatingShadow }) => ({
  frame: { borderRadius: radii.card },
  badge: {
    position: 'absolute',
    start: spacing.md,
    bottom: spacing.md,
    maxWidth: '90%',
    paddingVertical: 5,
    backgroundColor: colors.surface,
    boxShadow: floatingShadow,
  },
}));
