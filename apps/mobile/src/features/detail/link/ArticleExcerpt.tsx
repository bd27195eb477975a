import { useNavigation } from '@react-navigation/native';
import type { Item } from '@save-search/contract';
import { useMemo, type ReactElement } from 'react';
import { Card, HighlightedText, ProseView } from '../../../ui';
import { createExcerpt } from '../excerpt';
import { ArticleSource } from './ArticleSource';

const MAX_EXCERPT_LENGTH = 220;

/** The start of the article, or the passage that a search matched. A press opens the reader. */
export function ArticleExcerpt({ item, matchedWords }: { item: Item; matchedWords?: string[] }): ReactElement | null {
  const navigation = useNavigation();
  const text = item.articleText ?? '';
  const excerpt = useMemo(
    () => createExcerpt(text.replace(/\n+/g, '\n'), MAX_EXCERPT_LENGTH, matchedWords),
    [text, matchedWords],
  );
  if (text === '') {
    return null;
  }

  return (
    <Card gap="sm" onPress={() => navigation.navigate('Reader', { itemId: item.id })}>
      <ArticleSource item={item} isArchived={item.hasArchive} />
      <ProseView text={excerpt.text}>
        <HighlightedText {...excerpt} variant="transcript" />
      </ProseView>
    </Card>
  );
}
