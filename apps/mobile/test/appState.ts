import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

/** Reports `status` to every listener of React Native's mocked `AppState`. */
export async function changeAppState(status: AppStateStatus) {
  await act(async () => {
    jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(status));
  });
}
