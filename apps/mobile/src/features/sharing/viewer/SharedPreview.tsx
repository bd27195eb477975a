import { Zoomable } from '@likashefqet/react-native-image-zoom';
import type { SharedItem } from '@save-search/contract';
import { getDisplayTitle } from '@save-search/locales';
import Quote from 'lucide-react-native/icons/quote';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { Column, createStyles, Icon, ProseView, radii, Text } from '../../../ui';
import { LocationPreview } from '../../detail/location/LocationPreview';
import { usePreviewWidth } from '../../detail/usePreviewWidth';
import { WaveformPlayer } from '../../detail/voice/WaveformPlayer';
import { ItemThumbnail } from '../../items/ItemThumbnail';

const FRAME_ASPECT_RATIOS = { link: 1.9, document: 1.5 };

async function getRecordingUrl({ id, mediaUrl }: SharedItem): Promise<string> {
  if (mediaUrl === null) {
    throw new Error(`Item ${id} has no media file`);
  }
  return mediaUrl;
}

/** The picture, player or text above the title. */
export function SharedPreview({ item }: { item: SharedItem }): ReactElement {
  const styles = useStyles();
  const width = usePreviewWidth();

  switch (item.type) {
    case 'link':
    case 'document':
      return (
        <ItemThumbnail item={item} width={width} height={width / FRAME_ASPECT_RATIOS[item.type]} style={styles.frame} />
      );
    case 'photo':
      return <SharedPhoto item={item} width={width} />;
    case 'voice':
      return <WaveformPlayer recording={item} loadUri={() => getRecordingUrl(item)} />;
    case 'location':
      return <LocationPreview item={item} />;
    case 'text':
      return (
        <Column gap="md" style={[styles.frame, styles.note]}>
          <Icon icon={Quote} size={24} color="text" />
          <ProseView text={item.text}>
            <Text variant="reader" selectable>
              {item.text}
            </Text>
          </ProseView>
        </Column>
      );
  }
}

/** The whole photo. A pinch magnifies it until the fingers lift. */
function SharedPhoto({ item, width }: { item: SharedItem; width: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const size = { width, height: width / (item.aspectRatio ?? 1) };

  return (
    <View accessible role="img" aria-label={getDisplayTitle(item, t)} style={[styles.frame, size]}>
      <Zoomable>
        <ItemThumbnail item={item} {...size} />
        {item.mediaUrl !== null && <Image source={{ uri: item.mediaUrl }} style={StyleSheet.absoluteFill} />}
      </Zoomable>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { overflow: 'hidden', borderRadius: radii.card },
  note: { padding: 20, backgroundColor: colors.tones.text.tint },
}));
