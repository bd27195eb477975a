import type { Locale, SharedContent } from '@save-search/contract';
import type { VNode } from 'preact';
import { Icon } from './Icon.tsx';
import { describeItem } from './itemTexts.ts';

export function ItemMeta({ item, locale }: { item: SharedContent; locale: Locale }): VNode {
  return (
    <p class="meta">
      <Icon name={item.type} />
      <span>{describeItem(item, locale)}</span>
    </p>
  );
}
