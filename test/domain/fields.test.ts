import {instant, text} from '../../domain/contract/fields';
import {distanceKm, formatDistance} from '../../domain/distance';
import {REGIONS} from '../../domain/regions';

test('text counts a rare character or an emoji as one', () => {
  expect(text(1, 2).parse(' 𠀋😀 ')).toBe('𠀋😀');
  expect(text(1, 2).safeParse('𠀋😀a').success).toBe(false);
});

test.each(['a\0b', 'a\ud83d', '\udc00', '   '])('text refuses %j', value => {
  expect(text(1, 9).safeParse(value).success).toBe(false);
});

test('an instant is given back in UTC', () => {
  expect(instant.parse('2027-01-08T07:30:00+08:00')).toBe(
    '2027-01-07T23:30:00.000Z',
  );
});

test.each([
  '2027-02-30T00:00:00Z',
  '0000-01-01T00:00:00Z',
  '2027-01-08',
  'soon',
  5,
])('%j is no instant', value =>
  expect(instant.safeParse(value).success).toBe(false),
);

test('distance is the great circle, shown to one decimal', () => {
  expect(distanceKm({lat: 23, lng: 120}, {lat: 24, lng: 120})).toBeCloseTo(
    111.195,
    2,
  );
  expect(formatDistance(distanceKm(REGIONS.TPE, REGIONS.NWT))).toBe(
    '10.4\u00a0km',
  );
});
