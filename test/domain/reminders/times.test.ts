import fc from 'fast-check';
import {localTime} from '../../../domain/localTime';
import {groupReminders} from '../../../domain/reminders/groups';
import {planAlarms} from '../../../domain/reminders/planAlarms';
import {nextFireAt} from '../../../domain/reminders/rules';
import {lastTime, nextTime, timingFrom} from '../../../domain/reminders/times';
import {DAY_MS, MINUTE_MS} from '../../../domain/taiwanTime';
import {moveTo, ZONES} from '../../support/timeZone';

/** Times without an offset are the phone's own. */
const reminderAt = (wallClock, repeatDays = 0, id = wallClock) => ({
  id,
  wallClock,
  repeatDays,
  fireAt: new Date(wallClock).toISOString(),
  active: true,
});
const shown = time => Object.values(localTime(time)).join('T');
const planned = (reminder, now, count) =>
  planAlarms([reminder], new Date(now), count).map(({time}) => time);

const anyInstant = fc
  .nat(365 * 24 * 4)
  .map(quarters => new Date(Date.UTC(2027, 0) + quarters * 15 * MINUTE_MS));
const anyWallClock = fc
  .noBias(anyInstant)
  .map(time => time.toISOString().slice(0, 16));
const anyRepeat = fc.constantFrom(1, 2, 7, 28, 365);

describe.each(ZONES)('with the phone in %s', zone => {
  beforeEach(() => moveTo(zone));

  test('a series keeps its clock time and its days, whatever the server makes of fireAt', () => {
    fc.assert(
      fc.property(
        anyWallClock,
        anyRepeat,
        anyInstant,
        (wallClock, days, now) => {
          const saved = reminderAt(wallClock, days);
          const reminder = {...saved, fireAt: nextFireAt(saved, now)};
          const turns = [];
          for (
            let day = Date.parse(`${wallClock}Z`);
            !(turns.at(-1) > now);
            day += days * DAY_MS
          ) {
            turns.push(new Date(new Date(day).toISOString().slice(0, 16)));
          }
          expect(nextTime(reminder, now)).toEqual(turns.at(-1));
          expect(lastTime(reminder, now)).toEqual(turns.at(-2) ?? null);
        },
      ),
    );
  });

  test('a plan fits its limit, puts next times first, and skips or doubles nothing', () => {
    const anyReminders = fc.array(
      fc.tuple(anyWallClock, fc.oneof(fc.constant(0), anyRepeat)),
      {maxLength: 20, size: 'max'},
    );
    fc.assert(
      fc.property(anyReminders, anyInstant, fc.nat(24), (rows, now, limit) => {
        const reminders = rows.map(([wallClock, days], index) =>
          reminderAt(wallClock, days, `r${index}`),
        );
        const plan = planAlarms(reminders, now, limit);
        const [firsts, repeats, firstsLeft, repeatsLeft] = [[], [], [], []];
        for (const reminder of reminders) {
          const own = plan.filter(alarm => alarm.reminder === reminder);
          own.forEach(({time, lastPlanned}, index) => {
            expect(time).toEqual(
              nextTime(reminder, own[index - 1]?.time ?? now),
            );
            expect(lastPlanned).toBe(
              reminder.repeatDays > 0 && index === own.length - 1,
            );
            (index === 0 ? firsts : repeats).push(time);
          });
          const left = nextTime(reminder, own.at(-1)?.time ?? now) ?? Infinity;
          (own.length === 0 ? firstsLeft : repeatsLeft).push(left);
        }
        const isComplete = Math.min(...firstsLeft, ...repeatsLeft) === Infinity;
        expect(plan).toHaveLength(
          isComplete ? Math.min(plan.length, limit) : limit,
        );
        expect(Math.max(...firsts)).toBeLessThanOrEqual(
          Math.min(...firstsLeft),
        );
        expect(Math.max(...repeats)).toBeLessThanOrEqual(
          Math.min(...repeatsLeft),
        );
        expect(repeats.length > 0 && Math.min(...firstsLeft) < Infinity).toBe(
          false,
        );
        expect(planAlarms([...reminders].reverse(), now, limit)).toEqual(plan);
      }),
      {numRuns: 40},
    );
  });

  test('a series chosen for a time that has passed starts at its next turn', () => {
    const now = new Date('2027-01-07T09:41');
    expect(timingFrom({date: '2027-01-07', clock: '08:00'}, 3, now)).toEqual({
      fireAt: new Date('2027-01-10T08:00').toISOString(),
      wallClock: '2027-01-10T08:00',
      repeatDays: 3,
    });
  });

  test.each([
    ['a one-off', '2027-01-07T09:00', 0, 'off'],
    ['a daily one, after six days unseen,', '2027-01-01T09:00', 1, 'upcoming'],
  ])(
    '%s due at 09:00 while the phone is off from 08:50 to 09:10 is missed once',
    (_, start, days, groupAfter) => {
      const reminder = reminderAt(start, days);
      const due = new Date('2027-01-07T09:00');
      const at = (clock, seen) =>
        groupReminders(
          [reminder],
          {since: 0, times: {}, ...seen},
          new Date(`2027-01-07T${clock}`),
        );

      expect(
        at('08:50', {since: +new Date('2027-01-07T08:00')}).upcoming,
      ).toHaveLength(1);
      expect(at('09:10')).toMatchObject({
        missed: [{missed: due}],
        upcoming: [],
        off: [],
      });
      expect(at('09:11', {times: {[reminder.id]: +due}})).toMatchObject({
        missed: [],
        [groupAfter]: [{reminder}],
      });
      expect(at('09:11', {since: +due + 1}).missed).toEqual([]);
    },
  );
});

test('daily at 07:00 in Berlin rings once a day at 07:00 across 28 March 2027', () => {
  moveTo('Europe/Berlin');
  const times = planned(
    reminderAt('2027-03-20T07:00', 1),
    '2027-03-26T12:00',
    3,
  );
  expect(times.map(time => time.toISOString())).toEqual([
    '2027-03-27T06:00:00.000Z',
    '2027-03-28T05:00:00.000Z',
    '2027-03-29T05:00:00.000Z',
  ]);
});

test.each([
  [
    'Europe/Berlin',
    '02:30',
    ['2027-03-27T02:30', '2027-03-28T03:30', '2027-03-29T02:30'],
  ],
  [
    'Europe/Berlin',
    '02:30',
    ['2027-10-30T02:30', '2027-10-31T02:30', '2027-11-01T02:30'],
  ],
  [
    'America/Los_Angeles',
    '01:30',
    ['2027-11-06T01:30', '2027-11-07T01:30', '2027-11-08T01:30'],
  ],
])(
  'in %s, %s rings once on a night that skips or repeats it',
  (zone, clock, expected) => {
    moveTo(zone);
    const midnight = `${expected[0].slice(0, 10)}T00:00`;
    expect(
      planned(reminderAt(`2027-01-01T${clock}`, 1), midnight, 3).map(shown),
    ).toEqual(expected);
  },
);

test('after a flight a series keeps its clock time, and a one-off its instant', () => {
  moveTo('Asia/Taipei');
  const [series, oneOff] = [2, 0].map(days =>
    reminderAt('2027-01-10T08:00', days),
  );
  moveTo('America/Los_Angeles');
  const now = new Date('2027-01-08T12:00');
  expect(shown(nextTime(series, now))).toBe('2027-01-10T08:00');
  expect(shown(nextTime(oneOff, now))).toBe('2027-01-09T16:00');
});
