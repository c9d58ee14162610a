import fc from 'fast-check';
import {readToApp, readToPage} from '../../domain/map/bridge';

test.each([
  '',
  '{"type":"ready"',
  'null',
  '{"type":"navigate"}',
  '{"type":"picked","id":"../account"}',
  '{"type":"moved","viewport":{"west":120}}',
  '{"type":"zoom","by":1}',
])('the app ignores %j', text => {
  expect(readToApp(text)).toBeNull();
});

test.each([
  '{"type":"ready"}',
  '{"type":"focus","positions":[]}',
  '{"type":"position","position":{"lat":91,"lng":120}}',
])('the page ignores %j', text => {
  expect(readToPage(text)).toBeNull();
});

test('any name crosses the bridge unchanged', () => {
  fc.assert(
    fc.property(fc.string({unit: 'binary'}), name => {
      const places = [{id: '1', type: 'clinic', name, nameEn: name}];
      const message = {
        type: 'markers',
        markers: [
          {lat: 23, lng: 120, count: 1, type: 'clinic', places, label: name},
        ],
      };
      expect(readToPage(JSON.stringify(message))).toEqual(message);
    }),
  );
});
