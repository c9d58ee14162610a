import fc from 'fast-check';
import {slotDays} from '../../domain/booking/slotDays';
import {
  isUpcoming,
  queueProgress,
  visitsForHome,
} from '../../domain/booking/visits';
import {
  HOUR_MS,
  MINUTE_MS,
  SESSIONS,
  taiwanInstant,
} from '../../domain/taiwanTime';

const at = (clock, day = 7) =>
  taiwanInstant(`2027-01-${String(day).padStart(2, '0')}`, clock);

const aVisit = (start, fields) => ({
  status: 'confirmed',
  start: start.toISOString(),
  end: new Date(+start + HOUR_MS).toISOString(),
  ticketNo: 23,
  queue: null,
  ...fields,
});

const aQueue = (session, nowServing, updated) => ({
  session,
  nowServing,
  open: true,
  updatedAt: updated.toISOString(),
});

describe('Home', () => {
  test('lists pending and confirmed visits up to exactly 72 hours ahead, soonest first', () => {
    const last = aVisit(at('09:00', 10));
    const first = aVisit(at('10:00'), {status: 'pending'});
    const others = [
      aVisit(at('09:01', 10)),
      ...['cancelled', 'rejected', 'done'].map(status =>
        aVisit(at('11:00'), {status}),
      ),
    ];
    expect(visitsForHome([last, ...others, first], at('09:00'))).toEqual([
      first,
      last,
    ]);
  });

  test('keeps a visit until its session is over, and longer while its queue still moves', () => {
    const visit = aVisit(at('10:00'));
    const runningLate = {...visit, queue: aQueue('morning', 18, at('13:25'))};
    expect(visitsForHome([visit], at('12:59'))).toHaveLength(1);
    expect(visitsForHome([visit], at('13:00'))).toEqual([]);
    expect(visitsForHome([runningLate], at('13:30'))).toHaveLength(1);
    expect(visitsForHome([runningLate], at('13:40'))).toEqual([]);
  });

  test("the next day's queue does not bring a visit back", () => {
    const visit = aVisit(at('10:00'), {
      queue: aQueue('morning', 3, at('09:00', 8)),
    });
    expect(isUpcoming(visit, at('09:00', 8))).toBe(false);
  });
});

describe('place in the queue', () => {
  const now = at('10:00');
  const progress = (start, queue) => queueProgress(aVisit(start, {queue}), now);

  test('follows the number as it jumps and goes back', () => {
    const toGo = [18, 21, 12, 23, 25].map(
      number => progress(now, aQueue('morning', number, now)).toGo,
    );
    expect(toGo).toEqual([5, 2, 11, 0, null]);
  });

  test.each([
    [
      'an evening ticket in the morning',
      at('19:00'),
      aQueue('morning', 18, now),
    ],
    ["tomorrow morning's ticket", at('10:00', 8), aQueue('morning', 18, now)],
    ['a stale queue', now, aQueue('morning', 18, at('09:49'))],
    ['a closed queue', now, {...aQueue('morning', 18, now), open: false}],
  ])('is not given for %s', (_, start, queue) => {
    expect(progress(start, queue)).toBeNull();
  });

  test("last night's late queue says nothing about tonight's ticket", () => {
    const visit = aVisit(at('19:00'), {
      queue: aQueue('evening', 80, at('00:30')),
    });
    expect(queueProgress(visit, at('00:30'))).toBeNull();
  });

  test('is never negative, and only ever for an upcoming visit', () => {
    const instant = fc
      .nat(3 * 24 * 60)
      .map(minutes => new Date(+at('00:00') + minutes * MINUTE_MS));
    fc.assert(
      fc.property(
        instant,
        instant,
        fc.constantFrom(...SESSIONS),
        fc.nat(60),
        (start, moment, session, number) => {
          const visit = aVisit(start, {queue: aQueue(session, number, moment)});
          const result = queueProgress(visit, moment);
          fc.pre(result !== null);
          expect(result.toGo).toBe(number > 23 ? null : 23 - number);
          expect(isUpcoming(visit, moment)).toBe(true);
        },
      ),
    );
  });
});

test("the date strip goes by Taiwan's days and leaves out slots that have started", () => {
  const slots = [at('09:00'), at('10:00'), at('07:00', 8), at('19:00', 16)].map(
    start => ({start: start.toISOString()}),
  );
  const days = slotDays(slots, at('09:00'));
  expect(days[0].date).toBe('2027-01-07');
  expect(days.map(day => day.slots.length)).toEqual([
    1, 1, 0, 0, 0, 0, 0, 0, 0, 1,
  ]);
});
