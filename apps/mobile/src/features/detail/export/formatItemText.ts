import { TEXT_FIELDS, type Item } from '@save-search/contract';
import { getDisplayTitle, joinMetaParts } from '@save-search/locales';
import type { TFunction } from 'i18next';
import type { Formatter } from '../../../ui';
import { formatCoordinates } from '../location/coordinates';

/** Returns everything that a card holds besides its file, as plain text. */
export function formatItemText(item: Item, t: TFunction, { formatDate }: Formatter): string {
  const tagNames = item.tags.map(({ name }) => name).join(', ');
  const headerLines = [
    getDisplayTitle(item, t),
    item.url,
    item.placeAddress,
    formatCoordinates(item),
    joinMetaParts([t(`detail.savedFrom.${item.source}`), formatDate(item.createdAt)]),
    tagNames && t('detail.export.tags', { names: tagNames }),
  ];
  const sections = [headerLines.filter(Boolean).join('\n'), item.note, ...TEXT_FIELDS.map((field) => item[field])];
  return `${sections.filter(Boolean).join('\n\n')}\n`;
}
