import {launch} from './nativeModules';

const VALUE = new Date('2027-03-01T01:00:00Z');
const CHOSEN = new Date('2027-03-05T01:00:00Z');

const propsOf = overrides => ({
  open: true,
  mode: 'date',
  value: VALUE,
  minimum: VALUE,
  title: '日期',
  confirmLabel: '確定',
  cancelLabel: '取消',
  languageTag: 'zh-Hant-TW',
  dark: true,
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
  ...overrides,
});

function start(os) {
  const {openPicker} = launch({os}).RNDatePicker;
  const {createElement} = require('react');
  const {render} = require('@testing-library/react-native/pure');
  const {DateTimePicker} = require('../../src/native/DateTimePicker');
  return {
    openPicker,
    show: props => render(createElement(DateTimePicker, props)),
  };
}

test("opens the system's dialog in Traditional Chinese and the app's theme", () => {
  const {openPicker, show} = start('android');
  show(propsOf({open: false}));
  expect(openPicker).not.toHaveBeenCalled();
  show(propsOf());
  expect(openPicker).toHaveBeenCalledTimes(1);
  expect(openPicker.mock.lastCall[0]).toMatchObject({
    mode: 'date',
    date: VALUE.toISOString(),
    minimumDate: VALUE.toISOString(),
    title: '日期',
    confirmText: '確定',
    cancelText: '取消',
    locale: 'zh-TW',
    theme: 'dark',
  });
});

test('reports a choice and a cancellation on iOS', () => {
  const {openPicker, show} = start('ios');
  const props = propsOf();
  show(props);
  const [, confirm, cancel] = openPicker.mock.lastCall;
  cancel();
  expect(props.onCancel).toHaveBeenCalledTimes(1);
  confirm({timestamp: CHOSEN.getTime()});
  expect(props.onConfirm.mock.calls).toEqual([[CHOSEN]]);
});

test('a closed picker does not silence the open one on Android', () => {
  const {openPicker, show} = start('android');
  const props = propsOf();
  show(props);
  show(propsOf({open: false, mode: 'time'})).unmount();
  require('react-native').DeviceEventEmitter.emit('onConfirm', {
    id: openPicker.mock.lastCall[0].id,
    date: CHOSEN.toISOString(),
  });
  expect(props.onConfirm.mock.calls).toEqual([[CHOSEN]]);
});
