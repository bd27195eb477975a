import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useDevice } from '../device/DeviceProvider';
import { startAutomaticSync } from './automaticSync';
import { createDataLayer, loadStoredData, type DataLayer } from './dataLayer';

const DataContext = createContext<DataLayer | null>(null);

/** Renders nothing until the stored data is read. Throws to the nearest error boundary if the database cannot be opened. */
export function DataProvider({ children }: PropsWithChildren): ReactElement | null {
  const device = useDevice();
  const [loadError, setLoadError] = useState<unknown>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const [data] = useState(() => createDataLayer({ device, getTime: () => Date.now(), onSetUpError: setLoadError }));

  useEffect(() => {
    loadStoredData(data).then(() => setIsLoaded(true), setLoadError);
    return () => data.queryClient.clear();
  }, [data]);

  useEffect(() => {
    return isLoaded ? startAutomaticSync(data) : undefined;
  }, [data, isLoaded]);

  if (loadError) {
    throw loadError;
  }
  if (!isLoaded) {
    return null;
  }
  return (
    <DataContext value={data}>
      <QueryClientProvider client={data.queryClient}>{children}</QueryClientProvider>
    </DataContext>
  );
}

/** For the hooks of `src/data`. Features use those hooks. */
export function useDataLayer(): DataLayer {
  const data = useContext(DataContext);
  if (!data) {
    throw new Error('useDataLayer requires a DataProvider ancestor');
  }
  return data;
}
