import type {TokenStore} from '../../../src/shared/services/storage';

const KEY = 'dev:keychain';

export const tokenStore: TokenStore = {
  read: async () => JSON.parse(localStorage.getItem(KEY) ?? 'null'),
  write: async session => localStorage.setItem(KEY, JSON.stringify(session)),
  clear: async () => localStorage.removeItem(KEY),
};
