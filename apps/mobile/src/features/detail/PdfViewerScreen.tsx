import type { ReactElement } from 'react';
import { useItem } from '../../data/hooks/useItem';
import type { ScreenProps } from '../../navigation/routes';
import { Screen } from '../../ui';
import { PdfPages } from './document/PdfPages';
import { ItemErrorState } from './ItemErrorState';
import { ViewerHeader } from './ViewerHeader';

export function PdfViewerScreen({ route }: ScreenProps<'PdfViewer'>): ReactElement {
  const { item, error, refetch } = useItem(route.params.itemId);

  return (
    <Screen layout="fill" header={<ViewerHeader title={item?.title} />}>
      {item && <PdfPages item={item} />}
      {error && <ItemErrorState error={error} onRetry={refetch} />}
    </Screen>
  );
}
