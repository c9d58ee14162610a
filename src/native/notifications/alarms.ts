import {Platform} from 'react-native';
import notifee, {
  AndroidCategory,
  AndroidStyle,
  RepeatFrequency,
  TriggerType,
  type Notification,
  type TimestampTrigger,
} from 'react-native-notify-kit';
import {planAlarms, type Alarm} from '../../../domain/reminders/planAlarms';
import {lastTime, type Timing} from '../../../domain/reminders/times';
import {DAY_MS, MINUTE_MS} from '../../../domain/taiwanTime';
import {LIGHT} from '../../styles/colors';
import {alarmId, reminderIdOf} from './alarmId';
import {CHANNEL_ID, createChannel, systemWords} from './channel';

export interface Scheduled extends Timing {
  id: string;
  title: string;
  body: string;
}

type Request = [Notification, TimestampTrigger];

const ANDROID = Platform.OS === 'android';
const MAX_PENDING = ANDROID ? 50 : 64;
/** An inexact alarm rings late, and the library shows one up to a day old after a reboot. */
const MAX_DELAY_MS = ANDROID ? DAY_MS : MINUTE_MS;

/** Android reads a title and a body as HTML. */
const asHtml = (text: string) =>
  text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('\n', '<br>');

/** The library asks for an exact alarm, and sets an inexact one when that is refused. */
function androidRequest(alarm: Alarm<Scheduled>): Request {
  const {title, body, repeatDays} = alarm.reminder;
  const timestamp = alarm.time.getTime();
  return [
    {
      id: alarmId(alarm),
      title: asHtml(title),
      body: asHtml(body),
      android: {
        channelId: CHANNEL_ID,
        category: AndroidCategory.REMINDER,
        smallIcon: 'ic_notification',
        color: LIGHT.brand,
        pressAction: {id: 'default'},
        showTimestamp: true,
        // One that is shown late, after the phone was off, says when it was due.
        ...(!alarm.lastPlanned && {timestamp}),
        ...(body && {style: {type: AndroidStyle.BIGTEXT, text: asHtml(body)}}),
      },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp,
      // Only the last repeats natively: a reboot skips a missed repeat, but shows a missed one-shot.
      ...(alarm.lastPlanned && {
        repeatFrequency: RepeatFrequency.DAILY,
        repeatInterval: repeatDays,
      }),
    },
  ];
}

/** iOS runs none of the app's code when an alarm rings, so a series' last alarm asks for a tap. */
function iosRequest(alarm: Alarm<Scheduled>): Request {
  const {title, body} = alarm.reminder;
  return [
    {
      id: alarmId(alarm),
      title,
      body,
      ...(alarm.lastPlanned && {
        subtitle: systemWords().t('reminders.tapToContinue'),
      }),
      ios: {sound: 'default'},
    },
    {type: TriggerType.TIMESTAMP, timestamp: alarm.time.getTime()},
  ];
}

/** What this run has set. After a force stop, Android still lists alarms that it has dropped. */
const armed = new Map<string, string>();

async function arm(alarm: Alarm<Scheduled>) {
  const request = (ANDROID ? androidRequest : iosRequest)(alarm);
  // iOS keeps an alarm as a local time, so a new zone makes it another alarm.
  const contents = JSON.stringify([request, alarm.time.getTimezoneOffset()]);
  if (armed.get(alarmId(alarm)) !== contents && alarm.time > new Date()) {
    await notifee.createTriggerNotification(...request);
    armed.set(alarmId(alarm), contents);
  }
}

/** Alarms that are past their time, and may still be about to ring. */
const lateAlarmIds = (reminders: Scheduled[], now: Date) =>
  reminders.flatMap(reminder => {
    const time = lastTime(reminder, now);
    return time && now.getTime() - time.getTime() < MAX_DELAY_MS
      ? alarmId({reminder, time, lastPlanned: false})
      : [];
  });

async function clearShownExcept(schedule: Map<string, Scheduled>) {
  const shown = await notifee.getDisplayedNotifications();
  await notifee.cancelDisplayedNotifications(
    shown.flatMap(({id}) => (id && !schedule.has(reminderIdOf(id)) ? id : [])),
  );
}

/** Makes the system's alarms match the schedule, touching only those that differ. */
export async function setAlarms(schedule: Map<string, Scheduled>) {
  const reminders = [...schedule.values()];
  const pending = await notifee.getTriggerNotificationIds();
  const now = new Date();
  const late = lateAlarmIds(reminders, now).filter(id => pending.includes(id));
  const plan = planAlarms(reminders, now, MAX_PENDING - late.length);
  const wanted = new Set([...late, ...plan.map(alarmId)]);

  for (const id of armed.keys()) {
    if (!wanted.has(id) || !pending.includes(id)) {
      armed.delete(id);
    }
  }
  await notifee.cancelTriggerNotifications(
    pending.filter(id => !wanted.has(id)),
  );
  await clearShownExcept(schedule);
  await createChannel();
  for (const alarm of plan) {
    await arm(alarm);
  }
}
