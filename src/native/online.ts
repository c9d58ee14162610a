import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import type {Signal} from '../shared/services/device';

// Left alone, NetInfo asks one of Google's servers every minute on iOS.
NetInfo.configure({reachabilityShouldRun: () => false});

// Unknown counts as online: a request then finds out.
let connected = true;
NetInfo.addEventListener(({isConnected, type}) => {
  connected = isConnected !== false || type === 'unknown';
});

// iOS reports no change that happened while the app was in the background.
AppState.addEventListener('change', state => {
  if (state === 'active') {
    void NetInfo.refresh();
  }
});

export const online: Signal<boolean> = {
  get: () => connected,
  subscribe: onChange => NetInfo.addEventListener(() => onChange()),
};
