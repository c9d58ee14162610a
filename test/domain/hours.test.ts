import fc from 'fast-check';
import {isOpen, openStatus, sessionBit} from '../../domain/hours';
import {
  MINUTE_MS,
  sessionOfSlot,
  taiwanInstant,
  taiwanTime,
} from '../../domain/taiwanTime';
import {daily} from '../support/fixtures';

const MONDAY = '2027-01-11';
const at = (date, clock) => taiwanTime(taiwanInstant(date, clock));
const byClock = hours => ({hours, usualWeek: null, closed: false});
const byWeek = usualWeek => ({hours: [], usualWeek, closed: false});
const EVERY_SESSION = 2 ** 21 - 1;

describe('clock times', () => {
  test.each([
    [1, '2027-01-12'],
    [6, '2027-01-17'],
  ])('18:00–02:00 on day %i is open at 01:00 on %s', (day, date) => {
    const place = byClock([{day, open: '18:00', close: '02:00'}]);
    expect(openStatus(place, at(date, '01:00'))).toEqual({
      kind: 'open',
      until: '02:00',
    });
    expect(isOpen(place, at(date, '02:00'))).toBe(false);
  });

  test('in the lunch break it is closed and opens at 15:00', () => {
    const place = byClock([
      ...daily('09:00', '12:00'),
      ...daily('15:00', '18:00'),
    ]);
    expect(openStatus(place, at(MONDAY, '13:00'))).toEqual({
      kind: 'closed',
      inDays: 0,
      day: 1,
      opensAt: '15:00',
    });
    expect(openStatus(place, at(MONDAY, '18:00'))).toEqual({
      kind: 'closed',
      inDays: 1,
      day: 2,
      opensAt: '09:00',
    });
  });

  test('periods that touch read as one, and round the clock has no end', () => {
    const joined = byClock([
      ...daily('15:00', '18:00'),
      ...daily('18:00', '21:00'),
    ]);
    expect(openStatus(joined, at(MONDAY, '16:00')).until).toBe('21:00');
    expect(
      openStatus(byClock(daily('00:00', '00:00')), at(MONDAY, '16:00')),
    ).toEqual({kind: 'open', until: null});
  });

  test('they come before the usual week, also on a holiday', () => {
    const place = {
      ...byClock(daily('09:00', '10:00')),
      usualWeek: EVERY_SESSION,
    };
    expect(isOpen(place, at(MONDAY, '11:00'))).toBe(false);
    expect(isOpen(place, at('2027-02-06', '09:30'))).toBe(true);
  });

  test('any week agrees with walking through it half an hour at a time', () => {
    const clockOf = step =>
      taiwanTime(+taiwanInstant(MONDAY) + step * 30 * MINUTE_MS).clock;
    const period = fc.tuple(
      fc.nat(6),
      fc.nat(47),
      fc.integer({min: 1, max: 48}),
    );
    fc.assert(
      fc.property(
        fc.array(period, {minLength: 1}),
        fc.nat(335),
        (periods, step) => {
          const openSteps = periods.flatMap(([day, from, length]) =>
            Array.from({length}, (_, i) => (day * 48 + from + i) % 336),
          );
          const hours = periods.map(([day, from, length]) => ({
            day,
            open: clockOf(from),
            close: clockOf(from + length),
          }));
          const now = taiwanTime(
            +taiwanInstant('2027-01-10') + step * 30 * MINUTE_MS,
          );
          expect(isOpen(byClock(hours), now)).toBe(openSteps.includes(step));
        },
      ),
    );
  });
});

describe('the usual week', () => {
  const mondayEvening = byWeek(sessionBit(1, 'evening'));

  test('names a session and never a clock time', () => {
    expect(openStatus(mondayEvening, at(MONDAY, '21:00'))).toEqual({
      kind: 'usuallyOpen',
      session: 'evening',
    });
    expect(openStatus(mondayEvening, at(MONDAY, '21:30'))).toEqual({
      kind: 'usuallyClosed',
      inDays: 7,
      day: 1,
      session: 'evening',
    });
  });

  test("on Lunar New Year's Day it says to call first", () => {
    const now = at('2027-02-06', '10:00');
    expect(openStatus(byWeek(EVERY_SESSION), now)).toEqual({kind: 'holiday'});
    expect(isOpen(byWeek(EVERY_SESSION), now)).toBe(false);
  });

  test('unknown hours and closed-down places never pass "open now"', () => {
    const now = at(MONDAY, '10:00');
    expect(openStatus(byWeek(null), now)).toEqual({kind: 'unknown'});
    expect(isOpen({...byWeek(EVERY_SESSION), closed: true}, now)).toBe(false);
  });
});

test.each([
  ['12:59', 'morning'],
  ['13:00', 'afternoon'],
  ['17:59', 'afternoon'],
  ['18:00', 'evening'],
])('a slot at %s belongs to the %s', (clock, session) => {
  expect(sessionOfSlot(taiwanInstant(MONDAY, clock))).toBe(session);
});
