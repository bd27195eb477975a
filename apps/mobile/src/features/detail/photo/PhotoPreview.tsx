import { useNavigation } from '@react-navigation/native';
import type { ItemSummary } from '@save-search/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { clamp } from 'react-native-reanimated';
import { Pressable, radii } from '../../../ui';
import { ItemThumbnail } from '../../items/ItemThumbnail';
import { usePreviewWidth } from '../usePreviewWidth';
import { HighlightedPhoto } from './HighlightedPhoto';
import { useMatchedWordBoxes } from './useMatchedWordBoxes';

const MIN_FRAME_ASPECT_RATIO = 1.2;

/** A tall photo is cropped around its first match, or else its center. A press shows all of it. */
export function PhotoPreview({ item, matchedWords }: { item: ItemSummary; matchedWords?: string[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const wordBoxes = useMatchedWordBoxes(item.id, matchedWords);
  const width = usePreviewWidth();

  const photoHeight = width / (item.aspectRatio ?? MIN_FRAME_ASPECT_RATIO);
  const frameHeight = Math.min(photoHeight, width / MIN_FRAME_ASPECT_RATIO);
  const focusOffset = (wordBoxes[0]?.top ?? 0.5) * photoHeight;
  const cropOffset = clamp(focusOffset - frameHeight / 2, 0, photoHeight - frameHeight);

  return (
    <Pressable
      aria-label={t('item.types.photo')}
      accessibilityHint={t('detail.viewFullScreen')}
      onPress={() => navigation.navigate('PhotoViewer', { itemId: item.id, matchedWords })}
      style={styles.frame}
    >
      <ItemThumbnail item={{ ...item, thumbnailUrl: null }} width={width} height={frameHeight} />
      <View style={[styles.photo, { top: -cropOffset }]}>
        <HighlightedPhoto item={item} wordBoxes={wordBoxes} width={width} height={photoHeight} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radii.card },
  photo: { position: 'absolute' },
});
