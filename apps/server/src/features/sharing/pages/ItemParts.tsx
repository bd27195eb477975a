import { isVideo, type SharedContent } from '@save-search/contract';
import type { Translator } from '@save-search/locales';
import { getHostName } from '@save-search/text';
import type { VNode } from 'preact';
import { Icon } from './Icon.tsx';
import { Thumbnail, Waveform } from './Thumbnail.tsx';

interface PartProps {
  item: SharedContent;
  t: Translator;
}

/** With the height that follows from it, this reserves the photo's area before it loads. */
const NOMINAL_PHOTO_WIDTH = 1000;

/** The picture or player above the title. */
export function ItemMedia({ item, t }: PartProps): VNode {
  const { mediaUrl } = item;
  if (mediaUrl && item.type === 'photo') {
    const height = Math.round(NOMINAL_PHOTO_WIDTH / (item.aspectRatio ?? 1));
    return (
      <a class="full-photo" href={mediaUrl}>
        <img src={mediaUrl} alt={item.title || t('item.types.photo')} width={NOMINAL_PHOTO_WIDTH} height={height} />
      </a>
    );
  }
  if (mediaUrl && item.type === 'voice') {
    return (
      <div class="player">
        {item.waveform && <Waveform amplitudes={item.waveform} />}
        <audio controls preload="metadata" src={mediaUrl} />
      </div>
    );
  }
  if (mediaUrl && isVideo(item)) {
    return <video controls playsInline preload="none" src={mediaUrl} poster={item.thumbnailUrl ?? undefined} />;
  }
  return <Thumbnail item={item} />;
}

export function ItemText({ item, t }: PartProps): VNode | null {
  const text = item.type === 'location' ? `${item.lat?.toFixed(5)}, ${item.lng?.toFixed(5)}` : item.text;
  if (item.type === 'text' || text.trim() === '') {
    return null;
  }
  const isProse = item.type === 'link' || item.type === 'voice';
  return (
    <section class="card extract">
      <h2>{t(`sharing.textHeadings.${item.type}`)}</h2>
      <p dir="auto" class={isProse ? 'prose' : undefined}>
        {text}
      </p>
    </section>
  );
}

export function ItemActions({ item, t }: PartProps): VNode {
  return (
    <div class="actions">
      {item.type === 'document' && item.mediaUrl && (
        <a class="button" href={item.mediaUrl} download={item.fileName ?? ''}>
          <Icon name="download" />
          {t('sharing.page.download')}
        </a>
      )}
      {item.type === 'location' && (
        <a class="button" href={`https://www.google.com/maps/search/?api=1&query=${item.lat},${item.lng}`}>
          <Icon name="location" />
          {t('sharing.page.openMap')}
        </a>
      )}
      {item.url && (
        <a class={item.type === 'link' ? 'button' : 'button neutral'} href={item.url} rel="nofollow noreferrer ugc">
          {t('sharing.page.openSource', { host: getHostName(item.url) })}
          <Icon name="open" />
        </a>
      )}
    </div>
  );
}
