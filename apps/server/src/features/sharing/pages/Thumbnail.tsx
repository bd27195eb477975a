import { isVideo, type SharedContent } from '@save-search/contract';
import { getHostName } from '@save-search/text';
import type { ComponentChildren, VNode } from 'preact';
import { Icon } from './Icon.tsx';

const BAR_SPACING = 10;
const RING_RADII = [44, 76, 108, 140, 172, 204];

export function Waveform({ amplitudes }: { amplitudes: number[] }): VNode {
  const bars = amplitudes.map((amplitude, index) => `M${(index + 0.5) * BAR_SPACING} ${-amplitude / 2}v${amplitude}`);
  return (
    <svg
      class="waveform"
      viewBox={`0 -55 ${amplitudes.length * BAR_SPACING} 110`}
      preserveAspectRatio="none"
      aria-hidden="true"
    >
      <path d={bars.join('')} />
    </svg>
  );
}

function PlaceDrawing(): VNode {
  return (
    <svg class="place" viewBox="-200 -110 400 220" preserveAspectRatio="xMidYMid slice" aria-hidden="true">
      {RING_RADII.map((radius) => (
        <circle key={radius} r={radius} fill="none" stroke="currentColor" opacity="0.18" />
      ))}
      <path
        fill="currentColor"
        fill-rule="evenodd"
        d="M0 28c-14-15-22-26-22-37a22 22 0 0 1 44 0c0 11-8 22-22 37zM-8-9a8 8 0 0 0 16 0 8 8 0 0 0-16 0"
      />
    </svg>
  );
}

function renderPicture(item: SharedContent): ComponentChildren {
  if (item.thumbnailUrl) {
    const isPage = item.type === 'document' && !isVideo(item);
    return <img class={isPage ? 'paper' : 'cover'} src={item.thumbnailUrl} alt="" loading="lazy" />;
  }
  if (item.type === 'link' && item.url) {
    return <span class="initial">{getHostName(item.url).charAt(0)}</span>;
  }
  if (item.type === 'voice' && item.waveform) {
    return <Waveform amplitudes={item.waveform.filter((_, index) => index % 2 === 0)} />;
  }
  if (item.type === 'text') {
    return <span class="quotation-mark" />;
  }
  return item.type === 'location' ? <PlaceDrawing /> : <Icon name={item.type} />;
}

/** The item's picture or, without one, a drawing of its type. */
export function Thumbnail({ item }: { item: SharedContent }): VNode {
  return (
    <div class="thumbnail" aria-hidden="true">
      {renderPicture(item)}
    </div>
  );
}
