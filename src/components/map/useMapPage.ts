import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {readToApp, type ToPage} from '../../../domain/map/bridge';
import {areaAround, type Viewport} from '../../../domain/map/viewport';
import type {MapFrameHandle} from '../../shared/services/mapFrame';

const READY_WITHIN_MS = 15_000;

export type MapPage = ReturnType<typeof useMapPage>;

/** The app's end of the bridge to the map page. */
export function useMapPage({
  onPick,
  onUnavailable,
}: {
  onPick(id: string | null): void;
  onUnavailable(): void;
}) {
  const frame = useRef<MapFrameHandle>(null);
  const [loads, setLoads] = useState(0);
  const [ready, setReady] = useState(false);
  const [area, setArea] = useState<Viewport | null>(null);

  // A web view that is out of sight does not draw.
  const awaited = useIsFocused() && !ready;
  const giveUp = useEffectEvent(onUnavailable);
  useEffect(() => {
    if (awaited) {
      const timer = setTimeout(() => giveUp(), READY_WITHIN_MS);
      return () => clearTimeout(timer);
    }
  }, [awaited]);

  const post = (message: ToPage) =>
    frame.current?.post(JSON.stringify(message));

  function onMessage(text: string) {
    const message = readToApp(text);
    switch (message?.type) {
      case 'listening':
        return setLoads(count => count + 1);
      case 'ready':
        return setReady(true);
      case 'failed':
        return onUnavailable();
      case 'moved':
        return setArea(areaAround(message.viewport));
      case 'picked':
        return onPick(message.id);
    }
  }

  return {
    frameProps: {ref: frame, onMessage, onFailure: onUnavailable},
    loads,
    ready,
    area,
    post,
  };
}

/** Sends the message whenever the page loads, and whenever `key` changes, which by default is with the message. */
export function useTellPage(
  {loads, post}: MapPage,
  message: ToPage | null,
  key = JSON.stringify(message),
) {
  const tell = useEffectEvent(() => message && post(message));
  useEffect(() => {
    if (loads > 0) {
      tell();
    }
  }, [loads, key]);
}
