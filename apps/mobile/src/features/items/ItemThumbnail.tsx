import { isVideo, type ItemSummary } from '@save-search/contract';
import { lightPalette } from '@save-search/design';
import { getHostName } from '@save-search/text';
import Play from 'lucide-react-native/icons/play';
import Quote from 'lucide-react-native/icons/quote';
import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Icon, PlacePicture, radii, Text, useTheme } from '../../ui';
import { ITEM_TYPE_ICONS } from './itemIcons';
import { Waveform } from './Waveform';

type ThumbnailItem = Pick<ItemSummary, 'type' | 'thumbnailUrl' | 'aspectRatio' | 'url' | 'mimeType' | 'waveform'>;

interface ItemThumbnailProps {
  item: ThumbnailItem;
  width?: number;
  /** Equal to `width` by default. */
  height?: number;
  style?: StyleProp<ViewStyle>;
}

export const LIST_THUMBNAIL_SIZE = 80;
const A4_ASPECT_RATIO = 210 / 297;

/** The item's picture or, without one, a drawing of its type. */
export function ItemThumbnail({
  item,
  width = LIST_THUMBNAIL_SIZE,
  height = width,
  style,
}: ItemThumbnailProps): ReactElement {
  const { tint } = useTheme().colors.tones[item.type];
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const uri = item.thumbnailUrl === failedUrl ? null : item.thumbnailUrl;
  const picture = uri ? (
    <Image key={uri} source={{ uri }} onError={() => setFailedUrl(uri)} style={StyleSheet.absoluteFill} />
  ) : (
    <TypeDrawing item={item} width={width} height={height} />
  );

  return (
    <View aria-hidden style={[styles.frame, { width, height, backgroundColor: tint }, style]}>
      {item.type === 'document' && !isVideo(item) ? (
        <View style={[styles.page, { aspectRatio: item.aspectRatio ?? A4_ASPECT_RATIO }]}>{picture}</View>
      ) : (
        picture
      )}
      {isVideo(item) && (
        <View style={styles.playBadge}>
          <Play size={14} color={lightPalette.surface} fill={lightPalette.surface} />
        </View>
      )}
    </View>
  );
}

function TypeDrawing({ item, width, height }: Required<Omit<ItemThumbnailProps, 'style'>>): ReactElement | null {
  const glyphSize = Math.min(width, height) * 0.36;

  switch (item.type) {
    case 'link':
      return (
        <Text
          font="serifSemibold"
          color="link"
          allowFontScaling={false}
          style={{ fontSize: glyphSize, lineHeight: height }}
        >
          {item.url && getHostName(item.url).charAt(0).toUpperCase()}
        </Text>
      );
    case 'photo':
      return <Icon icon={ITEM_TYPE_ICONS.photo} size={glyphSize} color="photo" />;
    case 'voice':
      return <Waveform amplitudes={item.waveform} width={width * 0.76} height={height * 0.48} />;
    case 'document':
      return isVideo(item) ? null : <PageDrawing />;
    case 'location':
      return <PlacePicture />;
    case 'text':
      return <Icon icon={Quote} size={glyphSize} color="text" />;
  }
}

function PageDrawing(): ReactElement {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 50 70" preserveAspectRatio="xMidYMin slice">
      <Path d="M9 11h13" stroke={lightPalette.tones.document.color} strokeWidth={4} strokeLinecap="round" />
      <Path
        d="M8 21h34M8 27h29M8 33h33M8 43h24M8 49h34M8 55h30M8 61h18"
        stroke={lightPalette.border}
        strokeWidth={2}
        strokeLinecap="round"
      />
    </Svg>
  );
}

// Paper and video frames look the same in every theme.
const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', borderRadius: radii.thumbnail },
  page: {
    position: 'absolute',
    top: '12%',
    width: '64%',
    overflow: 'hidden',
    borderTopStartRadius: 4,
    borderTopEndRadius: 4,
    backgroundColor: lightPalette.surface,
  },
  playBadge: { padding: 9, borderRadius: radii.pill, backgroundColor: lightPalette.scrim },
});
