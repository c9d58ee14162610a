import type {Locator} from '../../../src/shared/services/location';
import {phoneSettings} from '../phoneSettings';
import {permissionFor} from './permission';

export const locator: Locator = {
  ...permissionFor('location'),
  async currentPosition() {
    const {location, position} = phoneSettings.get();
    if (location !== 'granted' || !position) {
      throw new Error('The phone has no position');
    }
    return position;
  },
};
