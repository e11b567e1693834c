import * as Keychain from 'react-native-keychain';

import type { TokenStorage } from '../types';

const SERVICE = 'com.vitrine.app.token';
const ACCOUNT_NAME = 'token';

export const tokenStorage: TokenStorage = {
  async readToken() {
    const credentials = await Keychain.getGenericPassword({ service: SERVICE });
    return credentials ? credentials.password : null;
  },

  async writeToken(token) {
    const result = await Keychain.setGenericPassword(ACCOUNT_NAME, token, {
      service: SERVICE,
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`setGenericPassword failed for service ${SERVICE}`);
    }
  },

  async deleteToken() {
    await Keychain.resetGenericPassword({ service: SERVICE });
  },
};
