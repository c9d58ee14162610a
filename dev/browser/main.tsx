import AsyncStorage from '@react-native-async-storage/async-storage';
import {createRoot} from 'react-dom/client';
import {App} from '../../src/App';
import type {Services} from '../../src/shared/services';
import {DevPanel} from './panel/DevPanel';
import {connectBackend} from './standIns/backend';
import {DateTimePicker} from './standIns/DateTimePicker';
import {device} from './standIns/device';
import {identityProviders} from './standIns/identityProviders';
import {locator} from './standIns/locator';
import {MapFrame} from './standIns/MapFrame';
import {notifications, push} from './standIns/push';
import {tokenStore} from './standIns/tokenStore';

const services: Services = {
  connectBackend,
  device,
  storage: AsyncStorage,
  tokenStore,
  locator,
  identityProviders,
  push,
  notifications,
  DateTimePicker,
  MapFrame,
};

createRoot(document.getElementById('app')!).render(<App services={services} />);
createRoot(document.getElementById('panel')!).render(<DevPanel />);
