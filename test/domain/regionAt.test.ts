import {regionAt} from '../../domain/regionAt';
import {REGION_CODES, REGIONS} from '../../domain/regions';

test('each hall stands in its own region', () => {
  expect(REGION_CODES.map(code => regionAt(REGIONS[code]))).toEqual(
    REGION_CODES,
  );
});

test.each([
  ["Xizhi, nearer to Taipei's hall than to its own", 25.068, 121.661, 'NWT'],
  ["Wanhua, nearer to New Taipei's hall", 25.0368, 121.4999, 'TPE'],
  ['the sandbar of Qijin', 22.6108, 120.2668, 'KHH'],
  ['Jinhu, on Kinmen', 24.4394, 118.4166, 'KIN'],
  ['Orchid Island', 22.0444, 121.5484, 'TTT'],
  ['Xiamen, in sight of Kinmen', 24.4798, 118.0894, null],
  ['Tokyo', 35.68, 139.77, null],
])('%s', (_, lat, lng, region) => {
  expect(regionAt({lat, lng})).toBe(region);
});
