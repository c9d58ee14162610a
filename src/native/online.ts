import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import {createSignal} from '../shared/services/signal';

// Left alone, NetInfo asks one of Google's servers every minute on iOS.
NetInfo.configure({reachabilityShouldRun: () => false});

// Unknown counts as online: a request then finds out.
export const online = createSignal(true);
NetInfo.addEventListener(({isConnected, type}) => {
  online.set(isConnected !== false || type === 'unknown');
});

// iOS reports no change that happened while the app was in the background.
AppState.addEventListener('change', state => {
  if (state === 'active') {
    void NetInfo.refresh();
  }
});
