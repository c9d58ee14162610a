import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {TokenStore} from '../shared/services/storage';

const service = 'tw.zhenhao.app.session';

// iOS keeps the keychain when the app is deleted, but not this mark, so a
// reinstall never opens on the account of whoever had the app before.
const installation = createAsyncStorage('installation');
const MARK = 'wroteToken';

export const tokenStore: TokenStore = {
  async read() {
    if (!(await installation.getItem(MARK))) {
      await resetGenericPassword({service});
      return null;
    }
    const entry = await getGenericPassword({service});
    return entry ? entry.password : null;
  },
  async write(token) {
    const stored = await setGenericPassword('session', token, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!stored) {
      throw new Error('The keychain did not store the session');
    }
    await installation.setItem(MARK, 'true');
  },
  async clear() {
    await installation.removeItem(MARK);
    await resetGenericPassword({service});
  },
};
