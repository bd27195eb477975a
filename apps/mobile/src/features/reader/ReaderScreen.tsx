import type { ReactElement } from 'react';
import { usePreference } from '../../data/hooks/usePreference';
import { useReaderContent } from '../../data/hooks/useReaderContent';
import type { ScreenProps } from '../../navigation/routes';
import { Header, Screen, ThemeProvider, useTheme } from '../../ui';
import { ItemErrorState } from '../detail/ItemErrorState';
import { Reader } from './Reader';
import { ReaderSkeleton } from './ReaderSkeleton';

export function ReaderScreen({ route }: ScreenProps<'Reader'>): ReactElement {
  const appTheme = useTheme();
  const [readerTheme] = usePreference('readerTheme');
  const { content, error, refetch, savePosition } = useReaderContent(route.params.itemId);

  return (
    <ThemeProvider name={readerTheme ?? appTheme.name}>
      {content ? (
        <Reader content={content} onPositionChange={savePosition} />
      ) : (
        <Screen header={<Header leading="back" />}>
          {error ? <ItemErrorState error={error} onRetry={refetch} /> : <ReaderSkeleton />}
        </Screen>
      )}
    </ThemeProvider>
  );
}
