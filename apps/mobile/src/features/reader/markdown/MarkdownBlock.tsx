import type { Archive } from '@save-search/contract';
import { useMemo, type ReactNode } from 'react';
import { useMarkdown } from 'react-native-marked';
import { ArticleRenderer } from './ArticleRenderer';

export function MarkdownBlock({ source, imageUrls }: { source: string; imageUrls?: Archive['imageUrls'] }): ReactNode {
  const renderer = useMemo(() => new ArticleRenderer(imageUrls), [imageUrls]);
  return useMarkdown(source, { renderer });
}
