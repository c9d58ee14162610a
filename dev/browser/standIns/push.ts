import type {Notifications} from '../../../src/shared/services/push';
import {createMemoryPush} from '../../memoryPush';
import {phoneSettings} from '../phoneSettings';
import {device} from './device';
import {permissionFor} from './permission';

export const memoryPush = createMemoryPush();
setInterval(memoryPush.ringDue, 1000);

export const {push} = memoryPush;

export const notifications: Notifications = {
  ...permissionFor('notifications'),
  ...memoryPush.notifications,
  exactAlarms: {
    areAllowed: async () => phoneSettings.get().exactAlarms,
    openSettings: device.openSettings,
  },
};
