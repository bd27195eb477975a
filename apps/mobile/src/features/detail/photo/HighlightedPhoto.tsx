import type { ItemSummary, WordBox } from '@save-search/contract';
import { darkPalette } from '@save-search/design';
import { Fragment, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useMediaUrls } from '../../../data/hooks/useItemMedia';

interface HighlightedPhotoProps {
  item: ItemSummary;
  wordBoxes: WordBox[];
  /** `width` and `height` have the photo's aspect ratio, once that is known. */
  width: number;
  height: number;
}

/** A highlight extends beyond its word by this fraction of the word's smaller side. */
const HIGHLIGHT_PADDING_RATIO = 0.3;
const HIGHLIGHT_COLOR = darkPalette.tones.warning.color;

/** The cached thumbnail shows at once and offline. The original covers it when it has loaded. */
export function HighlightedPhoto({ item, wordBoxes, width, height }: HighlightedPhotoProps): ReactElement {
  const mediaUrl = useMediaUrls(item).data?.mediaUrl;

  return (
    <View style={[styles.photo, { width, height }]}>
      {item.thumbnailUrl && <Image source={{ uri: item.thumbnailUrl }} style={StyleSheet.absoluteFill} />}
      {mediaUrl && <Image source={{ uri: mediaUrl }} resizeMode="contain" style={StyleSheet.absoluteFill} />}
      {wordBoxes.map((box, index) => {
        const padding = Math.min(box.width * width, box.height * height) * HIGHLIGHT_PADDING_RATIO;
        const frame = {
          width: box.width * width + 2 * padding,
          height: box.height * height + 2 * padding,
          borderRadius: padding,
          transform: [{ translateX: box.left * width - padding }, { translateY: box.top * height - padding }],
        };
        return (
          <Fragment key={index}>
            <View testID="photo-highlight" style={[styles.highlightFill, frame]} />
            <View style={[styles.highlightOutline, frame]} />
          </Fragment>
        );
      })}
    </View>
  );
}

// A photo is neither mirrored nor themed, so its highlights are not either.
const styles = StyleSheet.create({
  photo: { direction: 'ltr' },
  highlightFill: { position: 'absolute', opacity: 0.6, mixBlendMode: 'multiply', backgroundColor: HIGHLIGHT_COLOR },
  // The multiplied fill keeps dark letters sharp, but is invisible on a dark background.
  highlightOutline: { position: 'absolute', borderWidth: 1, borderColor: HIGHLIGHT_COLOR },
});
