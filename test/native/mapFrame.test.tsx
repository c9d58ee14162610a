import {launch} from './nativeModules';

const BUNDLE =
  'file:///private/var/containers/Bundle/Application/1A2B/Zhenhao.app';

/** The adapter on the library's own JavaScript, with the native view played by the test. */
function show(os) {
  const decide = jest.fn();
  launch({
    os,
    modules: {RNCWebViewModule: {shouldStartLoadWithLockIdentifier: decide}},
  });
  // Jest resolves platform files as iOS.
  jest.doMock('react-native-webview', () => ({
    WebView: jest.requireActual(`react-native-webview/src/WebView.${os}`)
      .default,
  }));
  const {createElement, createRef} = require('react');
  const {Linking} = require('react-native');
  const {act, render} = require('@testing-library/react-native/pure');
  const {
    Commands,
  } = require('react-native-webview/src/RNCWebViewNativeComponent');
  const {MapFrame} = require('../../src/native/MapFrame');

  const props = {
    ref: createRef(),
    label: 'Map',
    onMessage: jest.fn(),
    onFailure: jest.fn(),
  };
  const view = render(createElement(MapFrame, props)).UNSAFE_getByType(
    'RNCWebView',
  );
  return {
    ...props,
    view,
    decide,
    Linking,
    posted: jest.spyOn(Commands, 'postMessage').mockImplementation(),
    emit: (event, nativeEvent = {}) =>
      act(() =>
        view.props[event]({
          nativeEvent,
          persist() {},
          isDefaultPrevented: () => false,
        }),
      ),
  };
}

describe.each([
  [
    'android',
    'file:///android_asset/map/index.html',
    'file:///android_asset/map/index.html',
  ],
  ['ios', 'map/index.html', `${BUNDLE}/map/index.html`],
])('on %s', (os, source, pageUrl) => {
  let frame;
  beforeAll(() => {
    frame = show(os);
  });

  test('the bundled page loads', () => {
    expect(frame.view.props.newSource.uri).toBe(source);
    frame.emit('onShouldStartLoadWithRequest', {
      url: pageUrl,
      lockIdentifier: 1,
    });
    expect(frame.decide).toHaveBeenLastCalledWith(true, 1);
  });

  test.each([
    'https://example.com/Zhenhao.app/map/index.html',
    'tel:119',
    'about:blank',
    `${BUNDLE}/Info.plist`,
  ])('%s opens neither in the web view nor outside it', url => {
    frame.emit('onShouldStartLoadWithRequest', {url, lockIdentifier: 2});
    expect(frame.decide).toHaveBeenLastCalledWith(false, 2);
    expect(frame.Linking.canOpenURL).not.toHaveBeenCalled();
  });

  test('messages cross as text, both ways', () => {
    frame.ref.current.post('to the page');
    expect(frame.posted.mock.lastCall[1]).toBe('to the page');
    frame.emit('onMessage', {data: 'to the app'});
    expect(frame.onMessage).toHaveBeenCalledWith('to the app');
  });

  test('a crash of the page, and a failed load, are each reported', () => {
    frame.emit(
      os === 'ios' ? 'onContentProcessDidTerminate' : 'onRenderProcessGone',
    );
    frame.emit('onLoadingError');
    expect(frame.onFailure).toHaveBeenCalledTimes(2);
  });
});
