import {useIsFocused} from '@react-navigation/native';
import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';

function subscribe(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

const inForeground = () => AppState.currentState !== 'background';

/** Whether this screen is on top, in an app that is in the foreground. */
export function useIsVisible() {
  const foreground = useSyncExternalStore(subscribe, inForeground);
  return useIsFocused() && foreground;
}
