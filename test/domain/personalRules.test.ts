import fc from 'fast-check';
import {
  addFavourite,
  mergePins,
  pinnedIds,
  removeFavourite,
  setPins,
} from '../../domain/favourites';
import {nextFireAt} from '../../domain/reminders/rules';
import {DAY_MS} from '../../domain/taiwanTime';
import {defaultGoalMl} from '../../domain/water/goal';

describe('the default water goal', () => {
  test.each([
    [null, 2000],
    [58, 1750],
    [57.5, 1750],
    [57.4, 1700],
    [3, 500],
    [200, 5000],
  ])('%s kg gives %s ml', (weight, goal) =>
    expect(defaultGoalMl(weight)).toBe(goal),
  );

  test('is the nearest 50 ml to 30 ml a kilogram', () =>
    fc.assert(
      fc.property(fc.double({min: 17, max: 166, noNaN: true}), weight => {
        expect(defaultGoalMl(weight) % 50).toBe(0);
        expect(
          Math.abs(defaultGoalMl(weight) - weight * 30),
        ).toBeLessThanOrEqual(25);
      }),
    ));
});

test('a repeat moves to the first time of its series that is ahead', () => {
  const time = fc.date({
    min: new Date('2020'),
    max: new Date('2030'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(
      time,
      time,
      fc.integer({min: 1, max: 365}),
      (first, now, repeatDays) => {
        let next = +first;
        while (next <= now) {
          next += repeatDays * DAY_MS;
        }
        expect(nextFireAt({fireAt: first.toISOString(), repeatDays}, now)).toBe(
          new Date(next).toISOString(),
        );
      },
    ),
  );
});

describe('favourites', () => {
  const IDS = [...'abcdefghij'];
  const somePins = fc.shuffledSubarray(IDS, {maxLength: 8});
  const all = IDS.map((facilityId, n) => ({
    facilityId,
    addedAt: new Date(n).toISOString(),
  })).reduce(addFavourite, []);

  test('stay in order through any pinning and removal', () =>
    fc.assert(
      fc.property(
        somePins,
        somePins,
        fc.constantFrom(...IDS),
        (earlier, pins, removed) => {
          const list = removeFavourite(
            setPins(setPins(all, earlier), pins),
            removed,
          );
          const order = [...new Set([...pins, ...IDS.toReversed()])];
          const kept = id => id !== removed;

          expect(list.map(item => item.facilityId)).toEqual(order.filter(kept));
          expect(pinnedIds(list)).toEqual(pins.filter(kept));
          expect(list.map(item => item.pinOrder)).toEqual(
            list.map((item, n) => (item.pinned ? n : null)),
          );
        },
      ),
    ));

  test("merged pins hold this phone's changes, and otherwise the other's", () =>
    fc.assert(
      fc.property(somePins, somePins, somePins, (current, wanted, known) => {
        const changed = id => wanted.includes(id) !== known.includes(id);
        expect(mergePins(current, wanted, known).sort()).toEqual(
          IDS.filter(id => (changed(id) ? wanted : current).includes(id)),
        );
        expect(mergePins(current, wanted)).toEqual(wanted);
      }),
    ));
});
