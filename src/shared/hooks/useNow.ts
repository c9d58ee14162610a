import {useMemo, useSyncExternalStore} from 'react';
import {AppState, type NativeEventSubscription} from 'react-native';

/** Divides a minute, so that a tick falls on midnight and on every opening time. */
const TICK_MS = 15_000;

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setTimeout> | undefined;
let foreground: NativeEventSubscription | undefined;

function tick() {
  clearTimeout(timer);
  timer = setTimeout(tick, TICK_MS - (Date.now() % TICK_MS));
  listeners.forEach(listener => listener());
}

function subscribe(listener: () => void) {
  if (listeners.size === 0) {
    // Timers stand still in the background.
    foreground = AppState.addEventListener('change', tick);
    tick();
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) {
      clearTimeout(timer);
      foreground?.remove();
    }
  };
}

const lastTick = () => Math.floor(Date.now() / TICK_MS) * TICK_MS;

/** The time for what a screen shows, renewed every 15 s. For a record's time, use `new Date()`. */
export function useNow(): Date {
  const time = useSyncExternalStore(subscribe, lastTick);
  return useMemo(() => new Date(time), [time]);
}
