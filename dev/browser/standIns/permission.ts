import type {Permission} from '../../../src/shared/services/permission';
import {changePhoneSettings, phoneSettings} from '../phoneSettings';
import {systemDialog} from './systemDialog';

/** Like a phone, it prompts once; after that only the dev panel changes the answer. */
export const permissionFor = (
  name: 'location' | 'notifications',
): Permission => ({
  checkPermission: async () => phoneSettings.get()[name],
  async requestPermission() {
    if (phoneSettings.get()[name] === 'askable') {
      const answer = await systemDialog(
        `Allow ${name}?`,
        "This stands in for the phone's own prompt.",
        ['Allow', 'Deny'],
      );
      changePhoneSettings({[name]: answer === 'Allow' ? 'granted' : 'denied'});
    }
    return phoneSettings.get()[name];
  },
});
