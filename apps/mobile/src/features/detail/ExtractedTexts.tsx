import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LibraryItemWithText } from '../../data/libraryItem';
import { Card, Skeleton, SkeletonBlock, Text } from '../../ui';
import { ItemStatusBadge } from '../items/ItemStatusBadge';
import { CopyableCard } from './CopyableCard';
import { ExtractedTextCard } from './ExtractedTextCard';
import { ArticleExcerpt } from './link/ArticleExcerpt';

interface ExtractedTextsProps {
  item: LibraryItemWithText;
  matchedWords?: string[];
}

/** What processing read from the item, and the URL that it came from. */
export function ExtractedTexts({ item, matchedWords }: ExtractedTextsProps): ReactElement {
  const { t } = useTranslation();
  const isProcessing = item.status === 'received' || item.status === 'processing';

  return (
    <>
      <ArticleExcerpt item={item} matchedWords={matchedWords} />
      <ExtractedTextCard item={item} field="ocrText" matchedWords={matchedWords} />
      <ExtractedTextCard item={item} field="transcript" matchedWords={matchedWords} />
      <ExtractedTextCard item={item} field="documentText" matchedWords={matchedWords} />
      {isProcessing && (
        <Card gap="md">
          <ItemStatusBadge item={item} />
          <Skeleton>
            <SkeletonBlock width="90%" />
            <SkeletonBlock width="60%" />
          </Skeleton>
        </Card>
      )}
      {item.url !== null && (
        <CopyableCard heading={t('detail.link.address')} text={item.url} copyLabel={t('detail.link.copy')}>
          <Text variant="bodySmall" numberOfLines={3} selectable>
            {item.url}
          </Text>
        </CopyableCard>
      )}
    </>
  );
}
