// The native halves of the libraries, written from their iOS and Android sources.
// Their JavaScript halves run for real.

/** What a native module rejects with. */
export const nativeError = (code, message = 'Native failure') =>
  Object.assign(new Error(message), {code});

const resolving = value => jest.fn(async () => value);
const emitter = () => ({addListener: jest.fn(), removeListeners: jest.fn()});

function asyncStorage() {
  const databases = {};
  const open = name => (databases[name] ??= new Map());
  return {
    getValues: async (name, keys) =>
      keys.map(key => ({key, value: open(name).get(key) ?? null})),
    setValues: jest.fn(async (name, entries) =>
      entries.forEach(({key, value}) => open(name).set(key, value)),
    ),
    removeValues: async (name, keys) =>
      keys.forEach(key => open(name).delete(key)),
    getKeys: async name => [...open(name).keys()],
  };
}

function keychain() {
  const entries = new Map();
  return {
    entries,
    setGenericPasswordForOptions: jest.fn(
      async ({service}, username, password) => {
        entries.set(service, {service, username, password});
        return {service};
      },
    ),
    getGenericPasswordForOptions: jest.fn(
      async ({service}) => entries.get(service) ?? false,
    ),
    resetGenericPasswordForOptions: jest.fn(async ({service}) =>
      entries.delete(service),
    ),
  };
}

const nativeModules = (os, settings) => ({
  RNCConfigModule: {getConfig: () => ({config: settings})},
  RNAsyncStorage: asyncStorage(),
  RNKeychainManager: keychain(),
  RNCNetInfo: {
    ...emitter(),
    configure: jest.fn(),
    getCurrentState: resolving({type: 'wifi', isConnected: true}),
  },
  RNLocalize: {getLocales: jest.fn(() => [{languageTag: 'zh-Hant-TW'}])},
  RNCClipboard: {...emitter(), setString: jest.fn()},
  RNHapticFeedback: {trigger: jest.fn()},
  RNPermissions: {
    check: resolving('denied'),
    request: resolving('granted'),
    checkNotifications: resolving({status: 'denied', settings: {}}),
  },
  RNCGeolocation: {
    ...emitter(),
    setConfiguration: jest.fn(),
    getCurrentPosition: jest.fn(),
  },
  RNDatePicker: {...emitter(), openPicker: jest.fn()},
  RNCWebViewModule: {},
  RNGoogleSignin: {
    getConstants: () => ({SIGN_IN_CANCELLED: '-5', SIGN_IN_REQUIRED: '-4'}),
    configure: resolving(null),
    playServicesAvailable: resolving(true),
    signIn: resolving({idToken: 'google-token', user: {}}),
    signInSilently: resolving({idToken: 'google-token', user: {}}),
    signOut: resolving(null),
    revokeAccess: resolving(null),
  },
  LineLogin: {
    setup: resolving(null),
    login: resolving({
      accessToken: {idToken: 'line-token'},
      idTokenNonce: 'line-nonce',
    }),
    logout: resolving(null),
  },
  ...(os === 'ios'
    ? {
        RNAppleAuthModule: {
          ...emitter(),
          isSupported: true,
          performRequest: jest.fn(),
        },
      }
    : {
        RNAppleAuthModuleAndroid: {
          E_SIGNIN_CANCELLED_ERROR: 'E_SIGNIN_CANCELLED_ERROR',
          ResponseType: {ALL: 'ALL'},
          Scope: {NAME: 'NAME'},
          configure: jest.fn(),
          signIn: jest.fn(),
        },
      }),
});

/** A newly started app: whatever is required after this sees only these native modules. */
export function launch({os = 'ios', settings = {}, modules = {}} = {}) {
  jest.resetModules();
  const {NativeModules, Platform} = require('react-native');
  Platform.OS = os;
  Platform.select = choices => choices[os] ?? choices.native ?? choices.default;
  return Object.assign(NativeModules, nativeModules(os, settings), modules);
}
