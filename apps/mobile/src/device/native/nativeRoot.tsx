import type { ComponentType, ReactElement } from 'react';
import type { DeviceServices } from '../deviceServices';
import { AudioHost } from './AudioHost';
import { createNativeDevice, type AppSettings } from './nativeDevice';

/** Returns a component that renders `App` with the phone's services. */
export function createNativeRoot(
  App: ComponentType<{ services: DeviceServices }>,
  settings: AppSettings,
): ComponentType {
  const services = createNativeDevice(settings);

  return function NativeRoot(): ReactElement {
    return (
      <>
        <App services={services} />
        <AudioHost />
      </>
    );
  };
}
