import {readToPage, type ToApp, type ToPage} from '../../domain/map/bridge';

declare global {
  interface Window {
    ReactNativeWebView?: {postMessage(message: string): void};
  }
}

export function tellApp(message: ToApp) {
  (window.ReactNativeWebView ?? window.parent).postMessage(
    JSON.stringify(message),
  );
}

export function listenToApp(onMessage: (message: ToPage) => void) {
  window.addEventListener(
    'message',
    ({source, data}) => {
      // A web view's messages have no source.
      const message = (!source || source === window.parent) && readToPage(data);
      if (message) {
        onMessage(message);
      }
    },
    // Android sends its events to the document, and they do not bubble.
    {capture: true},
  );
  tellApp({type: 'listening'});
}
