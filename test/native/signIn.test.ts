import {signInRequest} from '../../domain/contract/account';
import {launch, nativeError} from './nativeModules';

const COMPLETE = {
  LINE_CHANNEL_ID: '2001234567',
  GOOGLE_WEB_CLIENT_ID: 'web.apps.googleusercontent.com',
  GOOGLE_IOS_CLIENT_ID: 'ios.apps.googleusercontent.com',
  APPLE_SERVICES_ID: 'tw.zhenhao.android',
  APPLE_RETURN_URL: 'https://api.example.test/apple',
};

function start(os = 'ios', settings = COMPLETE) {
  const native = launch({os});
  const {
    identityProviders,
  } = require('../../src/native/signIn/identityProviders');
  return [identityProviders(settings), native];
}

const order = mock => mock.mock.invocationCallOrder[0];

test.each([
  ['ios', 'no settings', ['apple'], {LINE_CHANNEL_ID: ''}],
  ['android', 'no settings', [], {LINE_CHANNEL_ID: ''}],
  ['ios', 'no iOS client', ['apple'], {GOOGLE_WEB_CLIENT_ID: 'web'}],
  ['android', 'no iOS client', ['google'], {GOOGLE_WEB_CLIENT_ID: 'web'}],
  ['android', 'no return address', [], {APPLE_SERVICES_ID: 'id'}],
  ['android', 'every setting', ['line', 'google', 'apple'], COMPLETE],
])('%s with %s offers %j', (os, _, offered, settings) => {
  const [providers] = start(os, settings);
  expect(Object.keys(providers)).toEqual(offered);
});

describe.each([
  [
    'google',
    'ios',
    native => native.RNGoogleSignin.signIn,
    [nativeError('-5')],
  ],
  ['line', 'ios', native => native.LineLogin.login, [nativeError('3003')]],
  [
    'line',
    'android',
    native => native.LineLogin.login,
    [
      nativeError('LOGIN_CANCELLED'),
      nativeError('CANCEL'),
      nativeError('AUTHENTICATION_AGENT_ERROR'),
    ],
  ],
  [
    'apple',
    'ios',
    native => native.RNAppleAuthModule.performRequest,
    [nativeError('1001')],
  ],
  [
    'apple',
    'android',
    native => native.RNAppleAuthModuleAndroid.signIn,
    [nativeError('EUNSPECIFIED', 'E_SIGNIN_CANCELLED_ERROR')],
  ],
])('%s on %s', (name, os, promptOf, cancellations) => {
  let provider, prompt;

  beforeAll(() => {
    const [providers, native] = start(os);
    provider = providers[name];
    prompt = promptOf(native);
  });

  test.each(cancellations.map(error => [error.code, error]))(
    'takes %s as cancelled',
    async (_, error) => {
      prompt.mockRejectedValue(error);
      expect(await provider.signIn()).toBeNull();
    },
  );

  test('passes a failure on', async () => {
    prompt.mockRejectedValue(nativeError('NETWORK_ERROR'));
    await expect(provider.signIn()).rejects.toThrow('Native failure');
  });

  test('fails on a reply with no ID token', async () => {
    prompt.mockResolvedValue({accessToken: {}});
    await expect(provider.signIn()).rejects.toThrow('no ID token');
  });
});

describe('Google', () => {
  test('forgets the last account first, so that the ID token is new', async () => {
    const [{google}, {RNGoogleSignin: sdk}] = start();
    expect(await google.signIn()).toEqual({idToken: 'google-token'});
    expect(sdk.configure).toHaveBeenCalledWith({
      webClientId: COMPLETE.GOOGLE_WEB_CLIENT_ID,
      iosClientId: COMPLETE.GOOGLE_IOS_CLIENT_ID,
    });
    expect(order(sdk.signOut)).toBeLessThan(order(sdk.signIn));
  });

  test('fails without Play Services', async () => {
    const [{google}, {RNGoogleSignin: sdk}] = start('android');
    sdk.playServicesAvailable.mockRejectedValue(
      nativeError('PLAY_SERVICES_NOT_AVAILABLE'),
    );
    await expect(google.signIn()).rejects.toThrow('Native failure');
    expect(sdk.signIn).not.toHaveBeenCalled();
  });

  test('reports access as revoked only when it was', async () => {
    const [{google}, {RNGoogleSignin: sdk}] = start();
    expect(await google.revoke()).toBe(true);
    sdk.revokeAccess.mockRejectedValueOnce(nativeError('7'));
    expect(await google.revoke()).toBe(false);
    sdk.signInSilently.mockRejectedValue(nativeError('-4'));
    expect(await google.revoke()).toBe(false);
  });
});

describe('LINE', () => {
  test('is set up first, and gives the ID token with its own nonce', async () => {
    const [{line}, {LineLogin: sdk}] = start();
    expect(await line.signIn()).toEqual({
      idToken: 'line-token',
      nonce: 'line-nonce',
    });
    expect(sdk.setup).toHaveBeenCalledWith({
      channelId: COMPLETE.LINE_CHANNEL_ID,
    });
    expect(sdk.login).toHaveBeenCalledWith({scopes: ['openid', 'profile']});
    expect(order(sdk.setup)).toBeLessThan(order(sdk.login));
  });

  test('signs out even offline, and leaves unlinking to the person', async () => {
    const [{line}, {LineLogin: sdk}] = start();
    expect(await line.revoke()).toBe(false);
    expect(order(sdk.setup)).toBeLessThan(order(sdk.logout));
    sdk.logout.mockRejectedValue(nativeError('NETWORK_ERROR'));
    await expect(line.signOut()).resolves.toBeUndefined();
  });
});

describe('Apple', () => {
  test.each([
    [{familyName: '陳', givenName: '怡君'}, '陳怡君'],
    [{familyName: 'Chen', givenName: 'Amy'}, 'Amy Chen'],
    [{familyName: null, givenName: 'Amy'}, 'Amy'],
    [{familyName: null, givenName: null}, undefined],
    [null, undefined],
  ])('names %j as %s', async (fullName, displayName) => {
    const [{apple}, {RNAppleAuthModule: sdk}] = start();
    sdk.performRequest.mockResolvedValue({
      identityToken: 'token',
      nonce: 'raw',
      fullName,
    });
    const request = {provider: 'apple', ...(await apple.signIn())};
    expect(signInRequest.parse(request)).toEqual({
      provider: 'apple',
      idToken: 'token',
      nonce: 'raw',
      displayName,
    });
  });

  test('on Android takes a new nonce for each sign-in', async () => {
    const [{apple}, {RNAppleAuthModuleAndroid: sdk}] = start('android');
    sdk.signIn.mockImplementation(async () => ({
      id_token: 'token',
      nonce: `nonce-${sdk.configure.mock.calls.length}`,
      user: {name: {firstName: '怡君', lastName: '陳'}},
    }));
    await apple.signIn();
    expect(await apple.signIn()).toEqual({
      idToken: 'token',
      nonce: 'nonce-2',
      displayName: '陳怡君',
    });
    expect(sdk.configure.mock.lastCall[0]).toMatchObject({
      clientId: COMPLETE.APPLE_SERVICES_ID,
      redirectUri: COMPLETE.APPLE_RETURN_URL,
    });
  });

  test('leaves revoking to the person', async () => {
    const [{apple}] = start();
    expect(await apple.revoke()).toBe(false);
  });
});
