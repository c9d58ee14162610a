import {useImperativeHandle, useRef} from 'react';
import {Platform, StyleSheet} from 'react-native';
import {WebView} from 'react-native-webview';
import type {MapFrameProps} from '../shared/services/mapFrame';

const ANDROID_PAGE = 'file:///android_asset/map/index.html';
// iOS resolves a relative path against the app bundle, which moves with each install.
const IOS_FOLDER = 'map';
const IOS_PAGE = /^file:\/\/\/[^?#]+\.app\/map\/index\.html$/;

const isMapPage = ({url}: {url: string}) =>
  Platform.OS === 'android' ? url === ANDROID_PAGE : IOS_PAGE.test(url);

export function MapFrame({ref, label, onMessage, onFailure}: MapFrameProps) {
  const webView = useRef<WebView>(null);
  useImperativeHandle(
    ref,
    () => ({post: message => webView.current?.postMessage(message)}),
    [],
  );

  return (
    <WebView
      ref={webView}
      accessibilityLabel={label}
      source={{
        uri:
          Platform.OS === 'android' ? ANDROID_PAGE : `${IOS_FOLDER}/index.html`,
      }}
      allowingReadAccessToURL={IOS_FOLDER}
      // The library opens whatever is off this list in the phone's browser, so everything is on it and isMapPage decides.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={isMapPage}
      onMessage={event => onMessage(event.nativeEvent.data)}
      onError={onFailure}
      onRenderProcessGone={onFailure}
      onContentProcessDidTerminate={onFailure}
      allowsLinkPreview={false}
      dataDetectorTypes={['none']}
      automaticallyAdjustContentInsets={false}
      scrollEnabled={false}
      overScrollMode="never"
      // The page is told the type size and scales its own labels.
      textZoom={100}
      style={styles.frame}
    />
  );
}

const styles = StyleSheet.create({
  frame: {backgroundColor: 'transparent'},
});
