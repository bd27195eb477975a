import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Column, IconTile, MAX_LABEL_FONT_SCALE, Row, spacing, Spinner, Text } from '../../ui';
import { FILE_SOURCES, type FileSource } from './fileSources';

interface FileSourceButtonsProps {
  /** The source whose files are being picked or copied. */
  busySource: FileSource | undefined;
  onSelect: (source: FileSource) => void;
}

const TILES = {
  photos: { icon: Images, tone: 'photo' },
  camera: { icon: Camera, tone: 'location' },
  files: { icon: FileText, tone: 'document' },
} as const;

export function FileSourceButtons({ busySource, onSelect }: FileSourceButtonsProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Row gap="sm" align="stretch">
      {FILE_SOURCES.map((source) => (
        <Card
          key={source}
          gap="sm"
          aria-busy={source === busySource}
          onPress={() => onSelect(source)}
          style={styles.button}
        >
          <Column justify="center" style={styles.tile}>
            {source === busySource ? <Spinner /> : <IconTile {...TILES[source]} />}
          </Column>
          <Text variant="label" numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
            {t(`addItem.fileSources.${source}`)}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: 'center', paddingHorizontal: spacing.xs, paddingVertical: spacing.md },
  tile: { height: 40 },
});
