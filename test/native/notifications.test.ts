import {DAY_MS} from '../../domain/taiwanTime';
import {moveTo} from '../support/timeZone';
import {launch} from './nativeModules';
import {notificationCentre} from './notificationCentre';

// Jest resolves the library's iOS files, which hold no Android permission.
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const LIMITS = {ios: 64, android: 50};
const [PRESS, DELIVERED] = [1, 3];

beforeEach(() => {
  moveTo('Asia/Taipei');
  jest.useFakeTimers({
    now: new Date('2027-01-07T08:00'),
    doNotFake: ['setImmediate'],
  });
});

const settled = () => new Promise(setImmediate);
const aReminder = (title, wallClock, repeatDays = 0, more = {}) => ({
  id: title,
  title,
  wallClock,
  repeatDays,
  fireAt: new Date(wallClock).toISOString(),
  note: '',
  facility: null,
  ...more,
});

/** `start` runs the bundle anew, with the alarms and the storage that the last run left. */
function aPhone(os, apiLevel = 34) {
  const phone = notificationCentre(LIMITS[os]);
  const {RNAsyncStorage} = launch({os});
  phone.start = () => {
    const native = launch({
      os,
      modules: {RNAsyncStorage, NotifeeApiModule: phone.module},
    });
    jest
      .spyOn(require('react-native').Platform, 'Version', 'get')
      .mockReturnValue(apiLevel);
    const listen = jest.spyOn(
      require('react-native-notify-kit').default,
      'onBackgroundEvent',
    );
    return Object.assign(phone, require('../../src/native/notifications'), {
      native,
      permissions: require('react-native-permissions'),
      emit: (type, notification) =>
        listen.mock.lastCall[0]({type, detail: {notification}}),
    });
  };
  phone.scheduleAll = reminders =>
    Promise.all(reminders.map(phone.push.schedule));
  phone.titles = () =>
    phone.pending().map(({notification}) => notification.title);
  return phone.start();
}

describe.each(['ios', 'android'])('on %s', os => {
  test('a refill in 60 days is scheduled beside eight daily reminders', async () => {
    const phone = aPhone(os);
    for (let hour = 10; hour < 18; hour++) {
      await phone.push.schedule(
        aReminder(`daily ${hour}`, `2027-01-07T${hour}:00`, 1),
      );
    }
    await phone.push.schedule(aReminder('refill', '2027-03-08T10:00'));
    expect(phone.titles()).toHaveLength(LIMITS[os]);
    expect(phone.titles().at(-1)).toBe('refill');
    expect(new Set(phone.titles()).size).toBe(9);
  });

  test('200 reminders are planned once, and the same again sets nothing', async () => {
    const phone = aPhone(os);
    const reminders = Array.from({length: 200}, (_, index) =>
      aReminder(`r${index}`, '2027-01-01T09:00', index + 1),
    );
    await phone.scheduleAll(reminders);
    await phone.scheduleAll(reminders);
    expect(phone.module.getTriggerNotificationIds).toHaveBeenCalledTimes(2);
    expect(phone.module.createTriggerNotification).toHaveBeenCalledTimes(
      LIMITS[os],
    );
    expect(await phone.notifications.scheduledReminderIds()).toHaveLength(200);
  });

  test('after a restart an edit or a cancellation touches only its own reminder', async () => {
    const phone = aPhone(os);
    await phone.scheduleAll(
      ['kept', 'edited', 'cancelled'].map(title =>
        aReminder(title, '2027-01-08T09:00'),
      ),
    );
    const {push} = phone.start();
    await push.schedule(
      aReminder('edited', '2027-01-09T09:00', 0, {title: 'new title'}),
    );
    await push.schedule(aReminder('past', '2027-01-07T07:00'));
    await push.cancel('cancelled');
    expect(phone.titles()).toEqual(['kept', 'new title']);
  });

  test('unregistering leaves nothing pending, shown or saved, even while alarms are being set', async () => {
    const phone = aPhone(os);
    await phone.push.schedule(aReminder('rung', '2027-01-07T09:00', 1));
    const rung = phone.ringNext();
    let unregistering;
    phone.module.createTriggerNotification.mockImplementationOnce(async () => {
      unregistering = phone.push.unregister();
    });
    await phone.push.schedule(aReminder('being set', '2027-01-07T10:00', 1));
    await unregistering;
    await phone.start().emit(DELIVERED, rung);
    expect([...phone.pending(), ...phone.shown]).toEqual([]);
    expect(await phone.notifications.scheduledReminderIds()).toEqual([]);
  });

  test('a refusal is reported, and the next call sets the alarm', async () => {
    const phone = aPhone(os);
    const reminder = aReminder('refill', '2027-01-08T09:00');
    phone.module.createTriggerNotification.mockRejectedValueOnce(
      new Error('Not allowed'),
    );
    await expect(phone.push.schedule(reminder)).rejects.toThrow('Not allowed');
    await phone.push.schedule(reminder);
    expect(phone.titles()).toEqual(['refill']);
  });

  test('a tap that starts the app opens its reminder once, and not at the next start', async () => {
    const phone = aPhone(os);
    await phone.push.schedule(aReminder('pills', '2027-01-07T09:00', 1));
    const notification = phone.ringNext();
    phone.module.getInitialNotification.mockResolvedValue({notification});
    const open = jest.fn();

    await phone.start().emit(PRESS, notification);
    phone.notifications.onOpened(open);
    await settled();
    phone.start().notifications.onOpened(open);
    await settled();
    expect(open.mock.calls).toEqual([['pills']]);

    await phone.emit(PRESS, phone.ringNext());
    expect(open).toHaveBeenCalledTimes(2);
  });
});

describe('on iOS alone', () => {
  test('every 3 days rings 64 times with the app closed, and the last asks for the tap that continues it', async () => {
    const phone = aPhone('ios');
    await phone.push.schedule(aReminder('pills', '2027-01-07T09:00', 3));
    const rung = Array.from({length: 64}, () => phone.ringNext());
    expect(Date.now()).toBe(+new Date('2027-01-07T09:00') + 63 * 3 * DAY_MS);
    expect(rung.filter(({subtitle}) => subtitle)).toEqual([rung.at(-1)]);
    await phone.start().emit(PRESS, rung.at(-1));
    expect(phone.pending()).toHaveLength(64);
  });

  test('a one-off is set again in a new zone, since the system keeps it as a local time', async () => {
    const phone = aPhone('ios');
    const visit = aReminder('visit', '2027-01-20T09:00');
    await phone.push.schedule(visit);
    moveTo('Asia/Tokyo');
    await phone.push.schedule(visit);
    expect(phone.module.createTriggerNotification).toHaveBeenCalledTimes(2);
    expect(phone.titles()).toEqual(['visit']);
  });
});

describe('on Android alone', () => {
  test.each([
    ['runs', true],
    ['never runs', false],
  ])(
    'every 3 days rings on past the limit when the system %s the app in the background',
    async (_, runs) => {
      const phone = aPhone('android');
      await phone.push.schedule(aReminder('pills', '2027-01-07T09:00', 3));
      phone.start();
      for (let turn = 0; turn < 55; turn++) {
        const notification = phone.ringNext();
        expect(Date.now()).toBe(
          +new Date('2027-01-07T09:00') + turn * 3 * DAY_MS,
        );
        if (runs) {
          await phone.emit(DELIVERED, notification);
        }
      }
      expect(phone.pending()).toHaveLength(runs ? 50 : 1);
    },
  );

  test.each(['07', '12'])(
    'a daily 09:00 with the phone off until 09:10 on the %sth shows once, with its own time',
    async day => {
      const phone = aPhone('android');
      const pills = aReminder('pills', '2027-01-07T09:00', 1);
      await phone.push.schedule(pills);
      jest.setSystemTime(new Date(`2027-01-${day}T09:10`));
      phone.reboot();
      await phone.start().push.schedule(pills);
      const due = +new Date(`2027-01-${day}T09:00`);
      expect([...phone.shown.values()]).toMatchObject([
        {android: {timestamp: due}},
      ]);
      expect(phone.pending()[0].trigger.timestamp).toBe(due + DAY_MS);
    },
  );

  test('with exact alarms refused it is still scheduled, and opening the app does not cancel it while it is late', async () => {
    const phone = aPhone('android');
    phone.module.getNotificationSettings.mockResolvedValue({
      android: {alarm: 0},
    });
    const refill = aReminder('refill', '2027-01-07T09:00');
    await phone.push.schedule(refill);
    jest.setSystemTime(new Date('2027-01-07T09:20'));
    await phone.start().push.schedule(refill);

    // The library falls back to an inexact alarm only for a trigger of AlarmManager's.
    const type = require('react-native-notify-kit').AlarmType
      .SET_EXACT_AND_ALLOW_WHILE_IDLE;
    expect(phone.pending()).toMatchObject([{trigger: {alarmManager: {type}}}]);
    expect(await phone.notifications.exactAlarms.areAllowed()).toBe(false);
  });

  test('each start sets the alarms again, as a force stop drops them but leaves them listed', async () => {
    const phone = aPhone('android');
    const refill = aReminder('refill', '2027-01-08T09:00');
    await phone.push.schedule(refill);
    await phone.start().push.schedule(refill);
    expect(phone.module.createTriggerNotification).toHaveBeenCalledTimes(2);
    expect(phone.titles()).toEqual(['refill']);
  });

  test('a launching tap opens its reminder without an event', async () => {
    const phone = aPhone('android');
    await phone.push.schedule(aReminder('refill', '2027-01-08T09:00'));
    phone.module.getInitialNotification.mockResolvedValue({
      notification: phone.ringNext(),
    });
    expect(await new Promise(phone.notifications.onOpened)).toBe('refill');
  });

  test('text is not read as HTML, and the channel is named in the system’s language', async () => {
    const phone = aPhone('android');
    await phone.push.register('device');
    phone.native.RNLocalize.getLocales.mockReturnValue([
      {languageTag: 'en-GB'},
    ]);
    await phone.push.schedule(
      aReminder('a', '2027-01-08T09:00', 0, {
        title: '<b>BP',
        note: 'A&E\nfirst',
        facility: {displayName: '好晴藥局'},
      }),
    );
    expect(phone.pending()[0].notification).toMatchObject({
      title: '&lt;b>BP',
      body: '好晴藥局\u00a0· A&amp;E<br>first',
    });
    expect(
      phone.module.createChannel.mock.calls.map(([{name}]) => name),
    ).toEqual(['提醒', 'Reminders']);
  });

  test('permission is askable once from version 13, and a blocked channel counts as denied', async () => {
    const phone = aPhone('android');
    const check = ({permissions, notifications}, status) => {
      permissions.checkNotifications.mockResolvedValue({status});
      return notifications.checkPermission();
    };
    expect(await check(phone, 'denied')).toBe('askable');
    expect(await phone.notifications.requestPermission()).toBe('denied');
    expect(await check(phone.start(), 'denied')).toBe('denied');
    expect(await check(phone, 'granted')).toBe('granted');
    phone.module.isChannelBlocked.mockResolvedValue(true);
    expect(await check(phone, 'granted')).toBe('denied');
    expect(await check(aPhone('android', 31), 'denied')).toBe('denied');
  });
});
