import {launch} from './nativeModules';

let native, system, device;

const settle = () => jest.advanceTimersByTimeAsync(0);
const announce = state =>
  system.DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
const returnToApp = () =>
  system.AppState.addEventListener.mock.calls.forEach(([, listener]) =>
    listener('active'),
  );

beforeEach(() => {
  jest.useFakeTimers();
  global.fetch = jest.fn(async () => ({status: 204}));
  native = launch();
  system = require('react-native');
  ({device} = require('../../src/native/device'));
});

describe('online', () => {
  test('asks no server whether the internet is reachable', async () => {
    await settle();
    announce({type: 'cellular', isConnected: true});
    await settle();
    expect(fetch).not.toHaveBeenCalled();
    expect(device.online.get()).toBe(true);
  });

  test('holds before the system has answered', () => {
    launch().RNCNetInfo.getCurrentState.mockReturnValue(new Promise(() => {}));
    expect(require('../../src/native/online').online.get()).toBe(true);
  });

  test('follows the connection, and takes an unknown one as online', async () => {
    await settle();
    let seen;
    const stop = device.online.subscribe(() => (seen = device.online.get()));
    announce({type: 'none', isConnected: false});
    expect(seen).toBe(false);
    announce({type: 'unknown', isConnected: false});
    expect(seen).toBe(true);
    stop();
    announce({type: 'none', isConnected: false});
    expect(seen).toBe(true);
  });

  test('notices a connection that came back while the app was in the background', async () => {
    await settle();
    announce({type: 'none', isConnected: false});
    returnToApp();
    await settle();
    expect(device.online.get()).toBe(true);
  });
});

test('the text size follows the system until unsubscribed', () => {
  const setFontScale = fontScale =>
    system.Dimensions.set({
      window: {width: 390, height: 844, scale: 3, fontScale},
    });
  const seen = [];
  const stop = device.fontScale.subscribe(() =>
    seen.push(device.fontScale.get()),
  );
  setFontScale(1.5);
  stop();
  setFontScale(1);
  expect(seen).toEqual([1.5]);
});

test.each([
  ['dark', true],
  ['light', false],
  [null, false],
])('the colour scheme %s is dark: %s', (scheme, dark) => {
  jest.spyOn(system.Appearance, 'getColorScheme').mockReturnValue(scheme);
  expect(device.dark.get()).toBe(dark);
});

test('the language is read again on return to the app', () => {
  const seen = [device.languageTag.get()];
  device.languageTag.subscribe(() => seen.push(device.languageTag.get()));
  native.RNLocalize.getLocales.mockReturnValue([
    {languageTag: 'en-GB'},
    {languageTag: 'zh-Hant-TW'},
  ]);
  returnToApp();
  expect(seen).toEqual(['zh-Hant-TW', 'en-GB']);
});

describe('openLink', () => {
  const link = 'tel:076250942,23';

  test('hands the link over as it is', async () => {
    await device.openLink(link);
    expect(system.Linking.openURL).toHaveBeenCalledWith(link);
  });

  test('rejects when nothing can dial, but not when the call is cancelled', async () => {
    system.Linking.openURL.mockRejectedValue(new Error('Unable to open URL'));
    system.Linking.canOpenURL.mockResolvedValue(false);
    await expect(device.openLink(link)).rejects.toThrow('Unable to open URL');
    system.Linking.canOpenURL.mockResolvedValue(true);
    await expect(device.openLink(link)).resolves.toBeUndefined();
  });
});

test('copying, sharing, settings and the haptic tap reach the system', async () => {
  const share = jest
    .spyOn(system.Share, 'share')
    .mockResolvedValue({action: 'dismissedAction'});
  await device.copy('長榮路二段100號');
  await device.share('晴禾小兒科診所');
  await device.openSettings();
  device.tap();
  expect(native.RNCClipboard.setString).toHaveBeenCalledWith('長榮路二段100號');
  expect(share).toHaveBeenCalledWith({message: '晴禾小兒科診所'});
  expect(system.Linking.openSettings).toHaveBeenCalled();
  expect(native.RNHapticFeedback.trigger).toHaveBeenCalledWith(
    'impactLight',
    expect.objectContaining({ignoreAndroidSystemSettings: false}),
  );
});
