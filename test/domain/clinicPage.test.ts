import fc from 'fast-check';
import {sessionBit} from '../../domain/hours';
import {hoursGrid} from '../../domain/hoursGrid';
import {websiteHost} from '../../domain/websiteHost';

const gridOf = hours => hoursGrid({hours, usualWeek: 7});

test('the usual week is shown exactly, as three sessions with no clock time', () => {
  fc.assert(
    fc.property(fc.integer({min: 1, max: 2 ** 21 - 1}), usualWeek => {
      const rows = hoursGrid({hours: [], usualWeek});
      const bits = rows.flatMap(({session, days}) =>
        days.map(day => sessionBit(day, session)),
      );
      expect(rows.map(row => row.session)).toEqual([
        'morning',
        'afternoon',
        'evening',
      ]);
      expect(bits.reduce((sum, bit) => sum + bit)).toBe(usualWeek);
      expect(JSON.stringify(rows)).not.toMatch(/\d\d:\d\d/);
    }),
  );
});

test('staff’s periods are each shown once, earliest first', () => {
  const clock = fc.constantFrom('02:00', '08:30', '12:00', '18:00');
  const period = fc.record({day: fc.nat(6), open: clock, close: clock});
  fc.assert(
    fc.property(fc.array(period, {minLength: 1}), hours => {
      const rows = gridOf(hours);
      const shown = rows.flatMap(({open, close, days}) =>
        days.map(day => `${day} ${open} ${close}`),
      );
      const given = new Set(
        hours.map(({day, open, close}) => `${day} ${open} ${close}`),
      );
      const opens = rows.map(row => row.open);
      expect(shown.sort()).toEqual([...given].sort());
      expect(opens).toEqual([...opens].sort());
    }),
  );
});

test.each([
  ['18:00', '02:00', {kind: 'clock', overnight: true}],
  ['09:00', '09:00', {kind: 'clock', overnight: true}],
  ['18:00', '00:00', {kind: 'clock', overnight: false}],
  ['18:00', '24:00', {kind: 'clock', overnight: false}],
  ['00:00', '24:00', {kind: 'allDay'}],
  ['00:00', '00:00', {kind: 'allDay'}],
])('%s to %s is %j', (open, close, row) => {
  expect(gridOf([{day: 6, open, close}])).toMatchObject([{...row, days: [6]}]);
});

test.each([null, 0])(
  'a usual week of %s is unknown, not always closed',
  usualWeek => {
    expect(hoursGrid({hours: [], usualWeek})).toEqual([]);
  },
);

test.each([
  ['https://www.example.org/a?b=c#d', 'example.org'],
  ['HTTP://clinic.example.tw:8080', 'clinic.example.tw'],
  ['https://example.org@other.example/', null],
  ['tel:0900000000', null],
  ['file:///index.html', null],
  ['zhenhao://account?https://example.org', null],
  ['example.org', null],
])('the website %s leads to %s', (link, host) => {
  expect(websiteHost(link)).toBe(host);
});
