import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {TokenStore} from '../shared/services/storage';

const service = 'tw.zhenhao.app.session';

export const tokenStore: TokenStore = {
  async read() {
    const entry = await getGenericPassword({service});
    return entry ? {token: entry.password, userId: entry.username} : null;
  },
  async write({token, userId}) {
    const stored = await setGenericPassword(userId, token, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!stored) {
      throw new Error('The keychain did not store the session');
    }
  },
  async clear() {
    await resetGenericPassword({service});
  },
};
