import {launch} from './nativeModules';

// Jest resolves the library's iOS files, which hold no Android permission.
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';
const IN_USE = 'ios.permission.LOCATION_WHEN_IN_USE';

function start(os, statuses) {
  const {RNCGeolocation: geolocation} = launch({os});
  const permissions = require('react-native-permissions');
  permissions.checkMultiple.mockResolvedValue(statuses);
  permissions.requestMultiple.mockResolvedValue(statuses);
  const {locator} = require('../../src/native/locator');
  return {locator, permissions, geolocation};
}

test.each([
  ['ios', {[IN_USE]: 'granted'}, 'granted'],
  ['ios', {[IN_USE]: 'denied'}, 'askable'],
  ['ios', {[IN_USE]: 'blocked'}, 'denied'],
  ['ios', {[IN_USE]: 'unavailable'}, 'denied'],
  ['android', {[FINE]: 'blocked', [COARSE]: 'granted'}, 'granted'],
  ['android', {[FINE]: 'denied', [COARSE]: 'denied'}, 'askable'],
])('on %s, %j is %s', async (os, statuses, expected) => {
  const {locator, permissions} = start(os, statuses);
  expect(await locator.checkPermission()).toBe(expected);
  expect(permissions.requestMultiple).not.toHaveBeenCalled();
  expect(await locator.requestPermission()).toBe(expected);
  expect(permissions.requestMultiple).toHaveBeenCalledWith(
    Object.keys(statuses),
  );
});

test("Android's lasting refusal holds until the settings grant location", async () => {
  const {locator, permissions} = start('android', {
    [FINE]: 'denied',
    [COARSE]: 'denied',
  });
  permissions.requestMultiple.mockResolvedValue({
    [FINE]: 'blocked',
    [COARSE]: 'blocked',
  });
  expect(await locator.requestPermission()).toBe('denied');
  expect(await locator.checkPermission()).toBe('denied');
  permissions.checkMultiple.mockResolvedValue({
    [FINE]: 'denied',
    [COARSE]: 'granted',
  });
  expect(await locator.checkPermission()).toBe('granted');
});

test('a fix becomes a position, with no prompt and a time limit', async () => {
  const {locator, geolocation} = start('ios', {[IN_USE]: 'granted'});
  geolocation.getCurrentPosition.mockImplementation((_, found) =>
    found({coords: {latitude: 22.99, longitude: 120.22, accuracy: 3000}}),
  );
  expect(await locator.currentPosition()).toEqual({lat: 22.99, lng: 120.22});
  expect(geolocation.setConfiguration).toHaveBeenCalledWith(
    expect.objectContaining({skipPermissionRequests: true}),
  );
  expect(
    geolocation.getCurrentPosition.mock.lastCall[0].timeout,
  ).toBeLessThanOrEqual(10_000);
});

test('no fix in time rejects', async () => {
  const {locator, geolocation} = start('ios', {[IN_USE]: 'granted'});
  geolocation.getCurrentPosition.mockImplementation(
    (_options, _found, failed) =>
      failed({code: 3, message: 'Location request timed out'}),
  );
  await expect(locator.currentPosition()).rejects.toThrow('timed out');
});

test('without permission no position is sought', async () => {
  const {locator, geolocation} = start('ios', {[IN_USE]: 'denied'});
  await expect(locator.currentPosition()).rejects.toThrow('not permitted');
  expect(geolocation.getCurrentPosition).not.toHaveBeenCalled();
});
