import { useNavigation } from '@react-navigation/native';
import type { ItemSummary, WordBox } from '@save-search/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { clamp } from 'react-native-reanimated';
import { Pressable, radii } from '../../../ui';
import { ItemThumbnail } from '../../items/ItemThumbnail';
import { usePreviewWidth } from '../usePreviewWidth';
import { HighlightedPhoto } from './HighlightedPhoto';
import { useMatchedWordBoxes } from './useMatchedWordBoxes';

const MIN_FRAME_ASPECT_RATIO = 1.25;
const MATCH_MARGIN_POINTS = 48;

/** Centers the frame on the photo, then moves it as little as is needed to contain `match`. */
function getCropOffset(photoHeight: number, frameHeight: number, match?: WordBox): number {
  const maxOffset = photoHeight - frameHeight;
  if (!match) {
    return maxOffset / 2;
  }
  const matchOffset = match.top * photoHeight;
  const offset = clamp(
    maxOffset / 2,
    matchOffset + MATCH_MARGIN_POINTS - frameHeight,
    matchOffset - MATCH_MARGIN_POINTS,
  );
  return clamp(offset, 0, maxOffset);
}

/** A tall photo is cropped. A press shows all of it. */
export function PhotoPreview({ item, matchedWords }: { item: ItemSummary; matchedWords?: string[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const wordBoxes = useMatchedWordBoxes(item.id, matchedWords);
  const width = usePreviewWidth();

  const photoHeight = width / (item.aspectRatio ?? MIN_FRAME_ASPECT_RATIO);
  const frameHeight = Math.min(photoHeight, width / MIN_FRAME_ASPECT_RATIO);
  const cropOffset = getCropOffset(photoHeight, frameHeight, wordBoxes[0]);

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
