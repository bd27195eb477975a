import type { ReactElement } from 'react';
import { useItem } from '../../data/hooks/useItem';
import type { ScreenProps } from '../../navigation/routes';
import { Screen, ThemeProvider } from '../../ui';
import { ItemErrorState } from './ItemErrorState';
import { ZoomablePhoto } from './photo/ZoomablePhoto';
import { ViewerHeader } from './ViewerHeader';

export function PhotoViewerScreen({ route }: ScreenProps<'PhotoViewer'>): ReactElement {
  const { itemId, matchedWords } = route.params;
  const { item, error, refetch } = useItem(itemId);

  return (
    <ThemeProvider name="dark">
      <Screen layout="fill" header={<ViewerHeader title={item?.title} />}>
        {item && <ZoomablePhoto item={item} matchedWords={matchedWords} />}
        {error && <ItemErrorState error={error} onRetry={refetch} />}
      </Screen>
    </ThemeProvider>
  );
}
