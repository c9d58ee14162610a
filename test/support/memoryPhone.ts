import {NoReplyError} from '../../src/network/failure';
import {createSignal} from '../../src/shared/services/signal';

const permission = status => ({
  checkPermission: async () => status,
  requestPermission: jest.fn(async () => status),
});

/** A phone's services in memory, on a backend from createMemoryBackend. Render it twice to restart the app. */
export function memoryPhone(backend, overrides = {}) {
  const rows = new Map();
  const online = createSignal(true);
  let token = null;

  const whileOnline = calls =>
    Object.fromEntries(
      Object.entries(calls).map(([name, call]) => [
        name,
        (...inputs) =>
          online.get()
            ? call(...inputs)
            : Promise.reject(new NoReplyError('offline')),
      ]),
    );

  return {
    rows,
    connectBackend: credentials => whileOnline(backend.connect(credentials)),
    device: {
      online,
      dark: createSignal(false),
      fontScale: createSignal(1),
      languageTag: createSignal('en'),
      openLink: jest.fn(async () => {}),
      openSettings: jest.fn(async () => {}),
      copy: jest.fn(async () => {}),
      share: jest.fn(async () => {}),
      tap: jest.fn(),
    },
    storage: {
      getItem: async key => rows.get(key) ?? null,
      setItem: async (key, value) => rows.set(key, value),
      removeItem: async key => rows.delete(key),
      getAllKeys: async () => [...rows.keys()],
    },
    tokenStore: {
      read: async () => token,
      write: async value => (token = value),
      clear: async () => (token = null),
    },
    locator: {...permission('denied'), currentPosition: jest.fn()},
    identityProviders: {
      google: {
        signIn: jest.fn(async () => ({idToken: 'first-person'})),
        signOut: jest.fn(async () => {}),
        revoke: jest.fn(async () => true),
      },
    },
    push: {
      register: jest.fn(async () => {}),
      schedule: jest.fn(async () => {}),
      cancel: jest.fn(async () => {}),
      unregister: jest.fn(async () => {}),
    },
    notifications: {
      ...permission('granted'),
      scheduledReminderIds: async () => [],
      onOpened: () => () => {},
    },
    DateTimePicker: () => null,
    MapFrame: () => null,
    ...overrides,
  };
}
