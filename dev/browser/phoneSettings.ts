import type {Position} from '../../domain/distance';
import type {PermissionStatus} from '../../src/shared/services/permission';
import {createSignal} from '../../src/shared/services/signal';

/** The state of the pretend phone. The dev panel and the browser tests set it. */
export interface PhoneSettings {
  offline: boolean;
  location: PermissionStatus;
  notifications: PermissionStatus;
  exactAlarms: boolean;
  /** Null when the phone gets no fix. */
  position: Position | null;
  fontScale: number;
  /** Null follows the browser. */
  dark: boolean | null;
  languageTag: string | null;
}

export const POSITIONS = {
  Taipei: {lat: 25.0412, lng: 121.5576},
  Tainan: {lat: 22.9955, lng: 120.1935},
  Hualien: {lat: 23.9769, lng: 121.6044},
  Tokyo: {lat: 35.6812, lng: 139.7671},
  'No fix': null,
};

const KEY = 'dev:phone';

const read = (): PhoneSettings => ({
  offline: false,
  location: 'askable',
  notifications: 'askable',
  exactAlarms: true,
  position: POSITIONS.Taipei,
  fontScale: 1,
  dark: null,
  languageTag: null,
  ...JSON.parse(localStorage.getItem(KEY) ?? '{}'),
});

export const phoneSettings = createSignal(read());

window.addEventListener('storage', () => phoneSettings.set(read()));

export function changePhoneSettings(change: Partial<PhoneSettings>) {
  phoneSettings.set({...phoneSettings.get(), ...change});
  localStorage.setItem(KEY, JSON.stringify(phoneSettings.get()));
}
