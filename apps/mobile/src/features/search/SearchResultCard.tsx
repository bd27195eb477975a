import { FIRST_STRONG_ISOLATE, joinMetaParts } from '@save-search/locales';
import { getHostName } from '@save-search/text';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, HighlightedText, RowCard, Text, useFormatter, useTheme } from '../../ui';
import { CardTitle } from '../items/CardTitle';
import { ItemMeta } from '../items/ItemMeta';
import { ItemThumbnail } from '../items/ItemThumbnail';
import { SourceBadge } from '../items/SourceBadge';
import type { SearchHit } from './mergeResults';

interface SearchResultCardProps {
  hit: SearchHit;
  onPress: (matchedWords: string[]) => void;
}

export function SearchResultCard({ hit: { item, describeMatch }, onPress }: SearchResultCardProps): ReactElement {
  const { t } = useTranslation();
  const { direction } = useTheme();
  const { formatDuration, formatShortDate } = useFormatter();
  const { titleRanges, snippet, matchedWords } = useMemo(() => describeMatch(), [describeMatch]);
  const metaText = joinMetaParts([
    formatShortDate(item.createdAt),
    item.url && getHostName(item.url),
    item.durationSeconds !== null && formatDuration(item.durationSeconds),
  ]);

  return (
    <RowCard onPress={() => onPress(matchedWords)}>
      <ItemThumbnail item={item} />
      <Column flex={1} gap="xs" style={styles.texts}>
        <CardTitle item={item} ranges={titleRanges} />
        {snippet && snippet.text !== item.title && (
          <Text variant="bodySmall" color="secondary" numberOfLines={2}>
            <Text variant="bodySmall" font="semibold" color="secondary">
              {t(`search.fields.${snippet.field}`)}
            </Text>{' '}
            {direction === 'rtl' && FIRST_STRONG_ISOLATE}
            <HighlightedText variant="bodySmall" color="secondary" text={snippet.text} ranges={snippet.ranges} />
          </Text>
        )}
        <ItemMeta type={item.type} text={metaText}>
          <SourceBadge source={item.source} />
        </ItemMeta>
      </Column>
    </RowCard>
  );
}

const styles = StyleSheet.create({ texts: { paddingEnd: 2 } });
