import {liveNumber} from '../../domain/queue';

test.each([
  ['08:49:59', null],
  ['08:50:00', 18],
  ['09:10:00', 18],
  ['09:10:01', null],
  ['17:00:00', null],
])('at 09:00, a queue updated at %s shows %s', (clock, number) => {
  const queue = {open: true, nowServing: 18, updatedAt: `2027-03-01T${clock}Z`};
  expect(liveNumber(queue, new Date('2027-03-01T09:00Z'))).toBe(number);
});
