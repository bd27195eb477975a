import * as Keychain from 'react-native-keychain';
import type { SecureStorage } from '../secureStorage';

export const nativeSecureStorage: SecureStorage = {
  async getValue(key) {
    const credentials = await Keychain.getGenericPassword({ service: key });
    return credentials ? credentials.password : null;
  },
  async setValue(key, value) {
    await Keychain.setGenericPassword(key, value, {
      service: key,
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async deleteValue(key) {
    await Keychain.resetGenericPassword({ service: key });
  },
};
