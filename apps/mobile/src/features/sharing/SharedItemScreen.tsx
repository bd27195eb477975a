import { getSharedItemEndpoint } from '@save-search/contract';
import { getDisplayTitle } from '@save-search/locales';
import { hasOwnTitle } from '@save-search/text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../data/api/errors';
import { useEndpointQuery } from '../../data/hooks/useEndpoint';
import type { ScreenProps } from '../../navigation/routes';
import { Column, Header, Screen, Text } from '../../ui';
import { DetailSkeleton } from '../detail/DetailSkeleton';
import { RemoveItemButton } from './viewer/RemoveItemButton';
import { SharedErrorState } from './viewer/SharedErrorState';
import { SharedItemButtons } from './viewer/SharedItemButtons';
import { SharedItemMeta } from './viewer/SharedItemMeta';
import { SharedPreview } from './viewer/SharedPreview';
import { SharedText } from './viewer/SharedText';
import { SHARED_ITEM_REFETCH_INTERVAL_MS } from './viewer/useSharedItems';
import { useSharedTags } from './useSharedTags';

export function SharedItemScreen({ route }: ScreenProps<'SharedItem'>): ReactElement {
  const { t } = useTranslation();
  const { tagId, itemId } = route.params;
  const tag = useSharedTags().sharedTags.find(({ id }) => id === tagId);
  const query = useEndpointQuery(
    getSharedItemEndpoint,
    { params: { id: tagId, itemId } },
    { refetchInterval: SHARED_ITEM_REFETCH_INTERVAL_MS },
  );
  const item = hasErrorCode(query.error, 'not_found') ? undefined : query.data;

  if (!item) {
    return (
      <Screen header={<Header leading="back" />}>
        {query.error ? <SharedErrorState error={query.error} onRetry={query.refetch} /> : <DetailSkeleton />}
      </Screen>
    );
  }

  const isTitleShown = hasOwnTitle({ ...item, note: item.text });
  return (
    <Screen header={<Header leading="back" />}>
      <SharedPreview item={item} />
      <Column gap="xs">
        {isTitleShown && (
          <Text role="heading" variant="title" selectable>
            {getDisplayTitle(item, t)}
          </Text>
        )}
        <SharedItemMeta item={item} tagOwnerEmail={tag?.ownerEmail} />
      </Column>
      <SharedItemButtons item={item} />
      <SharedText item={item} />
      {tag && <RemoveItemButton tag={tag} item={item} />}
    </Screen>
  );
}
