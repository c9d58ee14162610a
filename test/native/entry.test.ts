import {launch} from './nativeModules';

jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const API_URL = 'https://api.example.test';

jest.useFakeTimers();
const native = launch({settings: {API_URL}});
const {createElement} = require('react');
const {AppRegistry} = require('react-native');
const {render, waitFor} = require('@testing-library/react-native/pure');
const register = jest.spyOn(AppRegistry, 'registerComponent');
const unanswered = jest.fn(() => new Promise(() => {}));
require('axios').default.defaults.adapter = unanswered;

require('../../index');

test('the phone entry opens on Home in the phone’s language, and asks only the configured server', async () => {
  const [name, getRoot] = register.mock.lastCall;
  const screen = render(createElement(getRoot()));

  expect(name).toBe('Zhenhao');
  await screen.findByRole('button', {name: '首頁', selected: true});
  await waitFor(() => expect(unanswered).toHaveBeenCalled());
  const servers = unanswered.mock.calls.map(([request]) => request.baseURL);
  expect(new Set(servers)).toEqual(new Set([API_URL]));
  expect(native.RNPermissions.request).not.toHaveBeenCalled();
  screen.unmount();
});
