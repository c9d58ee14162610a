import {useEffect, useImperativeHandle, useRef} from 'react';
import type {MapFrameProps} from '../../../src/shared/services/mapFrame';

const FILL = {flex: 1, width: '100%', border: 0};

/** The phone's own map page, in a frame in place of the web view. */
export function MapFrame({ref, label, onMessage, onFailure}: MapFrameProps) {
  const frame = useRef<HTMLIFrameElement>(null);
  useImperativeHandle(
    ref,
    () => ({
      post: message => frame.current?.contentWindow?.postMessage(message),
    }),
    [],
  );

  useEffect(() => {
    const receive = ({source, data}: MessageEvent<string>) => {
      if (source === frame.current?.contentWindow) {
        onMessage(data);
      }
    };
    window.addEventListener('message', receive);
    return () => window.removeEventListener('message', receive);
  }, [onMessage]);

  // A frame has no error event: it loads an error page.
  const checkPage = () => {
    if (!frame.current?.contentDocument?.getElementById('map')) {
      onFailure();
    }
  };

  return (
    <iframe
      ref={frame}
      title={label}
      src="/map-page/index.html"
      onLoad={checkPage}
      style={FILL}
    />
  );
}
