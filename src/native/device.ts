import Clipboard from '@react-native-clipboard/clipboard';
import {
  Appearance,
  AppState,
  Dimensions,
  Linking,
  Share,
  type NativeEventSubscription,
} from 'react-native';
import {trigger} from 'react-native-haptic-feedback';
import {getLocales} from 'react-native-localize';
import type {Device, Signal} from '../shared/services/device';
import {online} from './online';

const signal = <Value>(
  get: () => Value,
  listen: (onChange: () => void) => NativeEventSubscription,
): Signal<Value> => ({
  get,
  subscribe(onChange) {
    const subscription = listen(onChange);
    return () => subscription.remove();
  },
});

export const device: Device = {
  online,
  dark: signal(
    () => Appearance.getColorScheme() === 'dark',
    onChange => Appearance.addChangeListener(onChange),
  ),
  fontScale: signal(
    () => Dimensions.get('window').fontScale,
    onChange => Dimensions.addEventListener('change', onChange),
  ),
  // The language is changed in the system's settings, so look again on return.
  languageTag: signal(
    () => getLocales()[0]?.languageTag ?? 'en',
    onChange => AppState.addEventListener('change', onChange),
  ),
  async openLink(url) {
    try {
      await Linking.openURL(url);
    } catch (error) {
      // openURL also rejects when the person cancels iOS's call prompt.
      if (!(await Linking.canOpenURL(url))) {
        throw error;
      }
    }
  },
  openSettings: () => Linking.openSettings(),
  copy: async text => Clipboard.setString(text),
  async share(message) {
    await Share.share({message});
  },
  tap: () => trigger('impactLight'),
};
