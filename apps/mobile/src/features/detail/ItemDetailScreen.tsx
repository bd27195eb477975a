import type { ReactElement } from 'react';
import { useItem } from '../../data/hooks/useItem';
import type { ScreenProps } from '../../navigation/routes';
import { Header, Screen } from '../../ui';
import { DetailSkeleton } from './DetailSkeleton';
import { ItemDetail } from './ItemDetail';
import { ItemErrorState } from './ItemErrorState';

export function ItemDetailScreen({ route }: ScreenProps<'ItemDetail'>): ReactElement {
  const { itemId, matchedWords } = route.params;
  const { item, error, refetch } = useItem(itemId);

  if (!item) {
    return (
      <Screen header={<Header leading="back" />}>
        {error ? <ItemErrorState error={error} onRetry={refetch} /> : <DetailSkeleton />}
      </Screen>
    );
  }
  // The ID changes if a save turns out to be a duplicate. The new key saves and resets the drafts.
  return <ItemDetail key={item.id} item={item} matchedWords={matchedWords} />;
}
