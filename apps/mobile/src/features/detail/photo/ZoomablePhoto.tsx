import { Zoomable } from '@likashefqet/react-native-image-zoom';
import type { ItemSummary } from '@save-search/contract';
import { getDisplayTitle } from '@save-search/locales';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HighlightedPhoto } from './HighlightedPhoto';
import { useMatchedWordBoxes } from './useMatchedWordBoxes';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

/** Fits the whole photo into the available area. A pinch or a double tap magnifies it. */
export function ZoomablePhoto({ item, matchedWords }: { item: ItemSummary; matchedWords?: string[] }): ReactElement {
  const { t } = useTranslation();
  const wordBoxes = useMatchedWordBoxes(item.id, matchedWords);
  const [area, setArea] = useState({ width: 0, height: 0 });
  const aspectRatio = item.aspectRatio ?? area.width / area.height;
  const width = Math.min(area.width, area.height * aspectRatio);

  return (
    <View
      accessible
      role="img"
      aria-label={getDisplayTitle(item, t)}
      onLayout={(event) => setArea(event.nativeEvent.layout)}
      style={styles.area}
    >
      {area.height > 0 && (
        <Zoomable maxScale={MAX_SCALE} doubleTapScale={DOUBLE_TAP_SCALE} isDoubleTapEnabled style={styles.centered}>
          <HighlightedPhoto item={item} wordBoxes={wordBoxes} width={width} height={width / aspectRatio} />
        </Zoomable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, overflow: 'hidden' },
  centered: { alignItems: 'center', justifyContent: 'center' },
});
