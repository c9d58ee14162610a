import {
  createContext,
  useContext,
  useSyncExternalStore,
  type ComponentType,
} from 'react';
import type {ConnectBackend} from '../../network/Backend';
import type {DateTimePickerProps} from './dateTimePicker';
import type {Device, Signal} from './device';
import type {IdentityProviders} from './identity';
import type {Locator} from './location';
import type {MapFrameProps} from './mapFrame';
import type {Notifications, PushService} from './push';
import type {DeviceStorage, TokenStore} from './storage';

/** Everything outside the app. An entry point hands these to App. */
export interface Services {
  connectBackend: ConnectBackend;
  device: Device;
  storage: DeviceStorage;
  tokenStore: TokenStore;
  locator: Locator;
  identityProviders: IdentityProviders;
  push: PushService;
  notifications: Notifications;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  MapFrame: ComponentType<MapFrameProps>;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices needs App above it');
  }
  return services;
}

export const useSignal = <Value>(signal: Signal<Value>) =>
  useSyncExternalStore(signal.subscribe, signal.get);

export const useOnline = () => useSignal(useServices().device.online);
