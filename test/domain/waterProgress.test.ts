import fc from 'fast-check';
import {parseMl, parseWeightKg} from '../../domain/typedNumber';
import {
  historyStart,
  percentOfGoal,
  waterDay,
  waterHistory,
} from '../../domain/water/progress';

const entry = (ml, time, memberId = 'me') => ({
  memberId,
  ml,
  loggedAt: time.toISOString(),
});

test('the day is split at local midnight, for each member apart', () => {
  const lastMinute = new Date(2027, 0, 7, 23, 59);
  const entries = [entry(500, lastMinute), entry(150, lastMinute, 'mum')];
  expect(waterDay(entries, 'me', lastMinute).totalMl).toBe(500);
  expect(waterDay(entries, 'me', new Date(2027, 0, 8)).totalMl).toBe(0);
});

test('every entry of the week is in exactly one bar', () => {
  const day = fc.date({
    min: new Date(2027, 0, 1),
    max: new Date(2028, 0, 1),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(day, fc.array(fc.nat(1000)), (now, places) => {
      const from = +historyStart(now);
      const entries = places.map(place =>
        entry(1, new Date(from + ((now - from) * place) / 1000)),
      );
      const bars = waterHistory(entries, 'me', now);
      expect(new Set(bars.map(({date}) => date)).size).toBe(7);
      expect(bars.reduce((sum, bar) => sum + bar.totalMl, 0)).toBe(
        places.length,
      );
    }),
  );
});

test.each([
  [500, 25],
  [1999, 99],
  [2000, 100],
  [3000, 100],
  [580, 29],
])('%i of 2000 ml is %i%', (ml, percent) => {
  expect(percentOfGoal(ml, 2000)).toBe(percent);
});

test.each([
  ['５８', 58],
  ['58.5', 58.5],
  ['58,5', 58.5],
  ['５８．５', 58.5],
  ['58。5', 58.5],
  [' 58 公斤', 58],
  ['58KG', 58],
  ['1,500', null],
  ['5 8', null],
  ['1e2', null],
  ['-5', null],
  ['', null],
])('the weight %j is %j', (typed, kg) => expect(parseWeightKg(typed)).toBe(kg));

test.each([
  ['３５０', 350],
  ['1,500', 1500],
  ['350 c.c.', 350],
  ['350㎖', 350],
  ['1.5', null],
  ['1,5', null],
  ['', null],
])('the amount %j is %j', (typed, ml) => expect(parseMl(typed)).toBe(ml));
