import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import type { DeviceServices } from './deviceServices';

const DeviceContext = createContext<DeviceServices | null>(null);

interface DeviceProviderProps {
  services: DeviceServices;
  children: ReactNode;
}

export function DeviceProvider({ services, children }: DeviceProviderProps): ReactElement {
  return <DeviceContext value={services}>{children}</DeviceContext>;
}

export function useDevice(): DeviceServices {
  const services = useContext(DeviceContext);
  if (!services) {
    throw new Error('useDevice requires a DeviceProvider ancestor');
  }
  return services;
}
