import {Platform} from 'react-native';
import notifee, {AndroidNotificationSetting} from 'react-native-notify-kit';
import {
  checkNotifications,
  requestNotifications,
  RESULTS,
} from 'react-native-permissions';
import type {Permission} from '../../shared/services/permission';
import type {Notifications} from '../../shared/services/push';
import {storage} from '../storage';
import {CHANNEL_ID} from './channel';

const ANDROID = Platform.OS === 'android';

const ASKED_KEY = 'notifications:asked';

/** Android prompts from version 13 (API 33), and answers the same before the prompt as after a refusal. */
const hasPromptLeft = async () =>
  Platform.OS !== 'android' ||
  (Platform.Version >= 33 && !(await storage.getItem(ASKED_KEY)));

export const permission: Permission = {
  async checkPermission() {
    const {status} = await checkNotifications();
    if (status === RESULTS.GRANTED) {
      const blocked = await notifee.isChannelBlocked(CHANNEL_ID);
      return blocked ? 'denied' : 'granted';
    }
    // The library's "denied" means that the system may still ask.
    return status === RESULTS.DENIED && (await hasPromptLeft())
      ? 'askable'
      : 'denied';
  },
  async requestPermission() {
    await requestNotifications(['alert', 'sound']);
    await storage.setItem(ASKED_KEY, 'true');
    return permission.checkPermission();
  },
};

export const exactAlarms: Notifications['exactAlarms'] = ANDROID
  ? {
      async areAllowed() {
        const {android} = await notifee.getNotificationSettings();
        return android.alarm !== AndroidNotificationSetting.DISABLED;
      },
      openSettings: () => notifee.openAlarmPermissionSettings(),
    }
  : undefined;
