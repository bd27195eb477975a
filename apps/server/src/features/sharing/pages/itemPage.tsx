import type { Locale, SharedContent } from '@save-search/contract';
import { getDisplayTitle, getTranslator } from '@save-search/locales';
import { hasOwnTitle, shortenText } from '@save-search/text';
import type { FastifyReply } from 'fastify';
import type { VNode } from 'preact';
import { getRequestLocale, sendPage } from '../../../http/pages/sendPage.tsx';
import { Icon } from './Icon.tsx';
import { ItemMeta } from './ItemMeta.tsx';
import { ItemActions, ItemMedia, ItemText } from './ItemParts.tsx';
import { describeItem } from './itemTexts.ts';
import { PublicLayout } from './PublicLayout.tsx';
import { itemStylesheet } from './stylesheets.ts';

interface ItemPage {
  item: SharedContent;
  url: string;
  /** The public tag through which the viewer reached the item. */
  tag?: { name: string; url: string };
}

const MAX_DESCRIPTION_LENGTH = 160;

function ItemContent({ item, locale }: { item: SharedContent; locale: Locale }): VNode {
  const t = getTranslator(locale);
  if (item.type === 'text') {
    const repeatsText = !hasOwnTitle({ ...item, note: item.text });
    return (
      <>
        <div class="note">
          <span class="quotation-mark" aria-hidden="true" />
          <h1 dir="auto" class={repeatsText ? 'visually-hidden' : undefined}>
            {getDisplayTitle(item, t)}
          </h1>
          <p dir="auto">{item.text}</p>
        </div>
        <ItemMeta item={item} locale={locale} />
      </>
    );
  }
  return (
    <>
      <ItemMedia item={item} t={t} />
      <hgroup>
        <h1 dir="auto">{getDisplayTitle(item, t)}</h1>
        <ItemMeta item={item} locale={locale} />
      </hgroup>
      <ItemActions item={item} t={t} />
      <ItemText item={item} t={t} />
    </>
  );
}

export function sendItemPage(reply: FastifyReply, { item, url, tag }: ItemPage): FastifyReply {
  const locale = getRequestLocale(reply.request);
  const t = getTranslator(locale);
  const title = getDisplayTitle(item, t);

  return sendPage(reply, {
    locale,
    title,
    linkPreview: {
      description: shortenText(item.text, MAX_DESCRIPTION_LENGTH) || describeItem(item, locale),
      url,
      imageUrl: item.thumbnailUrl,
    },
    stylesheet: itemStylesheet,
    body: (
      <PublicLayout t={t} width="narrow">
        {tag && (
          <a class="back" href={tag.url}>
            <Icon name="back" />
            <bdi>{tag.name}</bdi>
          </a>
        )}
        <article data-type={item.type}>
          <ItemContent item={item} locale={locale} />
        </article>
      </PublicLayout>
    ),
  });
}
