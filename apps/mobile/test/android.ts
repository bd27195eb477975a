import { act } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

/** Defines the tests only in the Android project. */
export function describeOnAndroid(name: string, defineTests: () => void) {
  if (Platform.OS === 'android') {
    describe(name, defineTests);
  }
}

export function pressBackButton() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}
