import { useNavigation } from '@react-navigation/native';
import { getWordBoxesEndpoint, type ItemSummary } from '@save-search/contract';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { useEndpointQuery } from '../../../data/hooks/useEndpoint';
import { useItem } from '../../../data/hooks/useItem';
import { createStyles, Icon, Pressable, radii, spacing } from '../../../ui';
import { isPdf } from '../../detail/itemFiles';
import { HighlightedPhoto } from '../../detail/photo/HighlightedPhoto';
import { fitText, type Size } from './fitText';

/** The receipt, cropped to its text. A press opens the full-screen viewer. */
export function ReceiptPreview({ itemId }: { itemId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { item } = useItem(itemId);
  const [frame, setFrame] = useState<Size | null>(null);

  return (
    <Pressable
      aria-label={t('receipts.editor.viewReceipt')}
      disabled={!item}
      onPress={() => navigation.navigate(item && isPdf(item) ? 'PdfViewer' : 'PhotoViewer', { itemId })}
      onLayout={(event) => setFrame(event.nativeEvent.layout)}
      style={styles.frame}
    >
      <Icon icon={ReceiptText} size={32} color="secondary" />
      {item && frame && <CroppedImage item={item} frame={frame} />}
      <View style={styles.zoomMark}>
        <Icon icon={Maximize2} size={16} />
      </View>
    </Pressable>
  );
}

function CroppedImage({ item, frame }: { item: ItemSummary; frame: Size }): ReactElement | null {
  const styles = useStyles();
  const { data, isPending } = useEndpointQuery(getWordBoxesEndpoint, { params: { id: item.id } });
  if (isPending || !item.aspectRatio || !item.thumbnailUrl) {
    return null;
  }

  const { width, height, x, y } = fitText(frame, item.aspectRatio, data?.wordBoxes ?? []);
  return (
    <View style={[StyleSheet.absoluteFill, styles.unmirrored, { transform: [{ translateX: x }, { translateY: y }] }]}>
      {item.type === 'photo' ? (
        <HighlightedPhoto item={item} wordBoxes={[]} width={width} height={height} />
      ) : (
        <Image source={{ uri: item.thumbnailUrl }} style={{ width, height }} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.field,
    backgroundColor: colors.fill,
  },
  unmirrored: { direction: 'ltr' },
  zoomMark: {
    position: 'absolute',
    end: spacing.sm,
    bottom: spacing.sm,
    padding: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
