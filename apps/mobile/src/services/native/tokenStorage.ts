import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { TokenStorage } from '../storage';

const service = 'app.dorobar.session';

export const tokenStorage: TokenStorage = {
  async readToken() {
    // A token that cannot be decrypted counts as absent; rejecting would fail every launch.
    const credentials = await getGenericPassword({ service }).catch(() => null);
    return credentials ? credentials.password : null;
  },
  async writeToken(token) {
    const result = await setGenericPassword('session', token, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`setGenericPassword returned false for service ${service}`);
    }
  },
  async deleteToken() {
    await resetGenericPassword({ service });
  },
};
