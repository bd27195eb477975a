import type { Locale, SharedContent } from '@save-search/contract';
import { getDisplayTitle, getTranslator } from '@save-search/locales';
import type { FastifyReply } from 'fastify';
import type { VNode } from 'preact';
import { getRequestLocale, sendPage } from '../../../http/pages/sendPage.tsx';
import type { PublicTag } from '../sharedTags.ts';
import { Icon } from './Icon.tsx';
import { ItemMeta } from './ItemMeta.tsx';
import { PublicLayout } from './PublicLayout.tsx';
import { tagStylesheet } from './stylesheets.ts';
import { Thumbnail } from './Thumbnail.tsx';

interface TagPage {
  tag: PublicTag;
  items: SharedContent[];
  nextCursor: string | null;
  url: string;
}

function TagContent({ tag, items, nextCursor, url, locale }: TagPage & { locale: Locale }): VNode {
  const t = getTranslator(locale);
  return (
    <PublicLayout t={t} width="wide">
      <div class="tag-heading">
        <Icon name="tag" />
        <hgroup>
          <h1>
            <bdi>{tag.name}</bdi>
          </h1>
          <p class="secondary">{t('sharing.cardCount', { count: tag.itemCount })}</p>
        </hgroup>
      </div>
      {items.length === 0 && <p class="card empty secondary">{t('sharing.sharedTag.emptyMessage')}</p>}
      <div class="grid">
        {items.map((item) => (
          <a key={item.id} class="card" data-type={item.type} href={`${url}/${item.id}`}>
            <Thumbnail item={item} />
            <h2 dir="auto">{getDisplayTitle(item, t)}</h2>
            <ItemMeta item={item} locale={locale} />
          </a>
        ))}
      </div>
      {nextCursor && (
        <a class="button neutral next" rel="next" href={`${url}?${new URLSearchParams({ cursor: nextCursor })}`}>
          {t('sharing.page.olderCards')}
        </a>
      )}
    </PublicLayout>
  );
}

export function sendTagPage(reply: FastifyReply, page: TagPage): FastifyReply {
  const locale = getRequestLocale(reply.request);
  const t = getTranslator(locale);

  return sendPage(reply, {
    locale,
    title: page.tag.name,
    linkPreview: {
      description: t('sharing.cardCount', { count: page.tag.itemCount }),
      url: page.url,
      imageUrl: page.items.find((item) => item.thumbnailUrl)?.thumbnailUrl,
    },
    stylesheet: tagStylesheet,
    body: <TagContent {...page} locale={locale} />,
  });
}
