import type { ItemSummary } from '@save-search/contract';
import { joinMetaParts } from '@save-search/locales';
import { getHostName } from '@save-search/text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Row, Text } from '../../../ui';

interface ArticleSourceProps {
  item: Pick<ItemSummary, 'type' | 'url' | 'readingMinutes'>;
  isArchived: boolean;
}

/** The site, the reading time and the badge of a permanent copy. */
export function ArticleSource({ item, isArchived }: ArticleSourceProps): ReactElement {
  const { t } = useTranslation();
  const origin = item.url === null ? t(`item.types.${item.type}`) : getHostName(item.url);
  const readingTime = item.readingMinutes ? t('item.readingTime', { minutes: item.readingMinutes }) : null;

  return (
    <Row wrap gap="sm" justify="space-between">
      <Text variant="caption" color="secondary" numberOfLines={2}>
        {joinMetaParts([origin, readingTime])}
      </Text>
      {isArchived && <Badge icon={ShieldCheck} label={t('detail.link.savedCopy')} />}
    </Row>
  );
}
