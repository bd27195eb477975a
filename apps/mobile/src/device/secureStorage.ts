/** Small secrets in the iOS Keychain or the Android Keystore. */
export interface SecureStorage {
  getValue(key: string): Promise<string | null>;
  setValue(key: string, value: string): Promise<void>;
  deleteValue(key: string): Promise<void>;
}
