import type {TokenStore} from '../../../src/shared/services/storage';

const KEY = 'dev:keychain';

export const tokenStore: TokenStore = {
  read: async () => localStorage.getItem(KEY),
  write: async token => localStorage.setItem(KEY, token),
  clear: async () => localStorage.removeItem(KEY),
};
