import Config from 'react-native-config';
import {httpBackend} from '../network/httpBackend';
import type {Services} from '../shared/services';
import {DateTimePicker} from './DateTimePicker';
import {device} from './device';
import {locator} from './locator';
import {MapFrame} from './MapFrame';
import {notifications, push} from './notifications';
import type {PhoneSettings} from './settings';
import {identityProviders} from './signIn/identityProviders';
import {storage} from './storage';
import {tokenStore} from './tokenStore';

const settings: PhoneSettings = Config;

export const services: Services = {
  connectBackend: httpBackend({baseURL: settings.API_URL}),
  device,
  storage,
  tokenStore,
  locator,
  identityProviders: identityProviders(settings),
  push,
  notifications,
  DateTimePicker,
  MapFrame,
};
