import notifee, {AndroidImportance} from 'react-native-notify-kit';
import {createI18n, languageOfTag} from '../../language/i18n';
import {device} from '../device';

export const CHANNEL_ID = 'reminders';

/** The system shows these words among its own, so they follow its language. */
export const systemWords = () =>
  createI18n(languageOfTag(device.languageTag.get()));

/** Creating it again only renames it. iOS has no channels. */
export async function createChannel() {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: systemWords().t('reminders.title'),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
}
