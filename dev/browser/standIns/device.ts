import {Linking} from 'react-native';
import {formatPhone} from '../../../domain/phone/formatPhone';
import type {Device, Signal} from '../../../src/shared/services/device';
import {madeUpData} from '../devServer';
import {phoneSettings, type PhoneSettings} from '../phoneSettings';
import {systemDialog} from './systemDialog';

const prefersDark = window.matchMedia('(prefers-color-scheme: dark)');

const notify = () => phoneSettings.set(phoneSettings.get());
prefersDark.addEventListener('change', notify);
for (const event of ['online', 'offline', 'languagechange']) {
  window.addEventListener(event, notify);
}

const signalOf = <Value>(
  pick: (settings: PhoneSettings) => Value,
): Signal<Value> => ({
  get: () => pick(phoneSettings.get()),
  subscribe: phoneSettings.subscribe,
});

/** A desktop has no dialler to show the number, and a made-up one must never ring a stranger. */
async function showCall(link: string) {
  const [phone = ''] = link.slice('tel:'.length).split(',');
  const {sample, madeUpPhones} = madeUpData.get();
  const title = `Call ${formatPhone(phone)}`;
  if (sample || madeUpPhones.includes(phone)) {
    await systemDialog(
      title,
      `${link}\nThe data is made up, so nothing is dialled.`,
      ['OK'],
    );
  } else if ((await systemDialog(title, link, ['Dial', 'Cancel'])) === 'Dial') {
    await Linking.openURL(link);
  }
}

export const device: Device = {
  online: signalOf(({offline}) => !offline && navigator.onLine),
  dark: signalOf(({dark}) => dark ?? prefersDark.matches),
  fontScale: signalOf(({fontScale}) => fontScale),
  languageTag: signalOf(({languageTag}) => languageTag ?? navigator.language),
  openLink: link =>
    link.startsWith('tel:') ? showCall(link) : Linking.openURL(link),
  async openSettings() {
    await systemDialog(
      'System settings',
      'Here, the dev panel holds the permissions.',
      ['OK'],
    );
  },
  copy: text => navigator.clipboard.writeText(text),
  async share(text) {
    await systemDialog('Share', text, ['OK']);
  },
  tap: () => navigator.vibrate?.(10),
};
