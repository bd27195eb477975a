import { renderHook, waitFor } from '@testing-library/react-native';
import { DataProvider } from '../src/data/DataProvider';
import { DeviceProvider } from '../src/device/DeviceProvider';
import type { FakeDevice } from './fakeDevice';
import './reactSetup';

/** Renders `useHook` over the data layer of `device`, and resolves when it has a result. */
export async function renderDataHook(device: FakeDevice, useHook) {
  const wrapper = ({ children }) => (
    <DeviceProvider services={device}>
      <DataProvider>{children}</DataProvider>
    </DeviceProvider>
  );
  const view = renderHook(useHook, { wrapper });
  await waitFor(() => expect(view.result.current).not.toBeNull());
  return view;
}
