import { Readability } from '@mozilla/readability';
import type { HtmlContent, HtmlSource } from './contentExtractor.ts';
import { buildArticleText } from './html/articleText.ts';
import { removeBoilerplate } from './html/boilerplate.ts';
import { readMetadata, removeSiteName } from './html/metadata.ts';
import { parseDocument, revealLazyImages } from './html/parseDocument.ts';

/** A shorter text is a teaser, a menu or a request to enable JavaScript. */
const MIN_ARTICLE_LENGTH = 80;

export async function readHtml(source: HtmlSource): Promise<HtmlContent> {
  const document = parseDocument(source);
  // Readability mutates the document, and returns no metadata for a page without text.
  const metadata = readMetadata(document);
  revealLazyImages(document);

  const result = new Readability(document, { keepClasses: true, serializer: (node) => node as HTMLElement }).parse();
  const article = result?.content ?? document.createElement('div');
  removeBoilerplate(article);
  const articleText = buildArticleText(article);
  const hasArticle = articleText.length >= MIN_ARTICLE_LENGTH;
  const siteName = metadata.siteName || result?.siteName || null;

  return {
    ...metadata,
    title: removeSiteName(metadata.title || result?.title || metadata.documentTitle, siteName) || null,
    siteName,
    imageUrl: metadata.imageUrl ?? article.querySelector('figure img')?.getAttribute('src') ?? null,
    articleText: hasArticle ? articleText : null,
    archive: hasArticle && source.includesArchive ? (await import('./html/archive.ts')).buildArchive(article) : null,
  };
}
