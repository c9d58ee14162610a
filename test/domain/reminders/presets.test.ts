import {parseDays} from '../../../domain/reminders/parseDays';
import {
  DAYS_SUPPLIED,
  dayToRemind,
  pickupWindows,
} from '../../../domain/reminders/refill';
import {
  outdatedReminders,
  visitsToRemindOf,
} from '../../../domain/reminders/visitReminders';
import {moveTo, ZONES} from '../../support/timeZone';

describe.each(ZONES)('with the phone in %s', zone => {
  beforeEach(() => moveTo(zone));

  test.each([
    [
      '2027-01-01',
      28,
      ['2027-01-19', '2027-01-28', '2027-02-16', '2027-02-25'],
    ],
    [
      '2027-03-01',
      30,
      ['2027-03-21', '2027-03-30', '2027-04-20', '2027-04-29'],
    ],
    ['2027-12-30', 7, ['2027-12-31', '2028-01-05', '2028-01-07', '2028-01-12']],
  ])(
    'from %s, each refill of %i days is due in the last days of the supply before',
    (first, days, dates) => {
      expect(
        pickupWindows(first, days).flatMap(({from, to}) => [from, to]),
      ).toEqual(dates);
    },
  );

  test.each([
    ['2027-01-07T09:00', '2027-01-19'],
    ['2027-01-22T09:00', '2027-01-22'],
    ['2027-01-22T10:00', '2027-01-23'],
    ['2027-02-03T09:00', '2027-01-28'],
  ])('on %s the second pickup is put on %s', (now, date) => {
    const [second] = pickupWindows('2027-01-01', 28);
    expect(dayToRemind(second, '10:00', new Date(now))).toBe(date);
  });

  test.each([
    ['confirmed', '07:59', [], true],
    ['confirmed', '08:00', [], false],
    ['confirmed', '07:00', [{appointmentId: 'visit', active: false}], false],
    ['confirmed', '07:00', [{appointmentId: null}], true],
    ['pending', '07:00', [], false],
    ['rejected', '07:00', [], false],
    ['cancelled', '07:00', [], false],
  ])(
    'a %s visit at 10:00, at %s with reminders %j, is offered one: %s',
    (status, clock, reminders, offered) => {
      const visit = {id: 'visit', status, start: '2027-01-08T10:00:00+08:00'};
      const now = new Date(`2027-01-08T${clock}:00+08:00`);
      expect(visitsToRemindOf([visit], reminders, now)).toEqual(
        offered ? [visit] : [],
      );
    },
  );
});

test('only the reminder of a cancelled or rejected visit is outdated', () => {
  const statuses = ['pending', 'confirmed', 'rejected', 'cancelled', 'done'];
  const visits = statuses.map(status => ({id: status, status}));
  const reminders = [...statuses, null].map(appointmentId => ({
    appointmentId,
    active: true,
  }));
  expect(
    outdatedReminders(reminders, visits).map(
      ({appointmentId}) => appointmentId,
    ),
  ).toEqual(['rejected', 'cancelled']);
});

test.each([
  ['28', 28],
  ['２８', 28],
  [' 30 天', 30],
  ['14 days', 14],
  ['31', null],
  ['6', null],
  ['28.5', null],
  ['', null],
])('days supplied typed as %j are %s', (typed, days) => {
  expect(parseDays(typed, DAYS_SUPPLIED)).toBe(days);
});
