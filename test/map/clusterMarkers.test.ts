import fc from 'fast-check';
import {clusterMarkers} from '../../domain/map/clusterMarkers';
import {layerOf} from '../../domain/map/layer';
import {savedMarkers} from '../../domain/map/savedMarkers';
import {
  areaAround,
  MAX_ZOOM,
  MIN_ZOOM,
  pointsPerDegree,
} from '../../domain/map/viewport';
import {openPhoneBook} from '../../domain/phoneBook/openPhoneBook';
import {packPhoneBook} from '../../domain/phoneBook/packPhoneBook';
import {aFacility, daily} from '../support/fixtures';

const TAIWAN = {west: 118, south: 21.5, east: 122.5, north: 26.5};

const markersOf = (places, area) => clusterMarkers(layerOf(places), area);
const total = markers => markers.reduce((sum, {count}) => sum + count, 0);
const listedIds = markers =>
  markers.flatMap(({places}) => places.map(({id}) => id)).sort();
const inside = (places, {west, south, east, north}) =>
  places.filter(
    ({lat, lng}) => lat >= south && lat <= north && lng >= west && lng <= east,
  );

/** A screenful somewhere in Taiwan, with places crowded in and around it. */
const screens = zooms =>
  fc
    .record({
      zoom: zooms,
      lat: fc.integer({min: 2200, max: 2630}).map(value => value / 100),
      lng: fc.integer({min: 11820, max: 12200}).map(value => value / 100),
      spread: fc.constantFrom(0.1, 0.5, 1),
      offsets: fc.array(
        fc.tuple(
          fc.integer({min: -250, max: 250}),
          fc.integer({min: -250, max: 250}),
        ),
        {maxLength: 120, size: 'max'},
      ),
    })
    .map(({zoom, lat, lng, spread, offsets}) => {
      const point = 1 / pointsPerDegree(zoom);
      const half = 200 * point;
      return {
        area: {
          west: lng - half,
          south: lat - half,
          east: lng + half,
          north: lat + half,
          zoom,
        },
        places: offsets.map(([x, y]) =>
          aFacility({
            lat: lat + y * spread * point,
            lng: lng + x * spread * point,
          }),
        ),
      };
    });

test('the counts add up to every place in the area', () => {
  fc.assert(
    fc.property(
      screens(fc.integer({min: MIN_ZOOM, max: 22})),
      ({places, area}) => {
        expect(total(markersOf(places, area))).toBe(
          inside(places, area).length,
        );
      },
    ),
  );
});

test('at the closest zoom every place is listed, once', () => {
  fc.assert(
    fc.property(screens(fc.constant(MAX_ZOOM)), ({places, area}) => {
      expect(listedIds(markersOf(places, area))).toEqual(
        inside(places, area)
          .map(({id}) => id)
          .sort(),
      );
    }),
  );
});

test('neighbours listed together, and so taken whole, give the same markers', () => {
  const plain = markers =>
    markers.map(marker => [marker.count, marker.type, listedIds([marker])]);
  fc.assert(
    fc.property(screens(fc.constantFrom(8, 13, MAX_ZOOM)), ({places, area}) => {
      const some = places.slice(0, 8);
      const copies = Array.from({length: 70}, (_, copy) => copy);
      const copyOf = (place, copy) => ({
        ...place,
        id: `${place.id}x${copy}`,
        type: place === some[0] && copy === 35 ? 'pharmacy' : 'clinic',
      });
      const together = some.flatMap(place =>
        copies.map(copy => copyOf(place, copy)),
      );
      const apart = copies.flatMap(copy =>
        some.map(place => copyOf(place, copy)),
      );
      expect(plain(markersOf(together, area))).toEqual(
        plain(markersOf(apart, area)),
      );
    }),
  );
});

test('no two 44-point markers overlap on the screen', () => {
  const northing = ({lat}) =>
    (Math.asinh(Math.tan((lat * Math.PI) / 180)) * 180) / Math.PI;
  fc.assert(
    fc.property(
      screens(fc.integer({min: 7, max: MAX_ZOOM})),
      ({places, area}) => {
        const gaps = markersOf(places, area).flatMap((a, index, all) =>
          all
            .slice(0, index)
            .map(b =>
              Math.max(
                Math.abs(a.lng - b.lng),
                Math.abs(northing(a) - northing(b)),
              ),
            ),
        );
        expect(
          Math.min(...gaps) * pointsPerDegree(area.zoom),
        ).toBeGreaterThanOrEqual(44);
      },
    ),
  );
});

test('places at one address share a marker that lists them all, at any zoom', () => {
  const places = [aFacility(), aFacility(), aFacility({type: 'pharmacy'})];
  for (const zoom of [0, 10, 22]) {
    expect(markersOf(places, {...TAIWAN, zoom})).toEqual([
      {
        lat: 22.9905,
        lng: 120.2218,
        count: 3,
        type: null,
        places: places.map(({id, type, name, nameEn}) => ({
          id,
          type,
          name,
          nameEn,
        })),
      },
    ]);
  }
});

test('a cluster that zooming splits lists nothing, and has the type that its places share', () => {
  const places = [22.99, 22.995].map(lat => aFacility({lat, type: 'pharmacy'}));
  expect(markersOf(places, {...TAIWAN, zoom: 7})).toMatchObject([
    {count: 2, type: 'pharmacy', places: []},
  ]);
});

test('a place with no position has no marker', () => {
  const world = {west: -180, south: -90, east: 180, north: 90, zoom: 0};
  expect(markersOf([aFacility({lat: null, lng: null})], world)).toEqual([]);
});

test('all of Taiwan at street zoom gives at most 1,000 markers, and leaves nothing out', () => {
  const places = Array.from({length: 10000}, (_, index) =>
    aFacility({
      lat: 21.6 + (index % 100) * 0.048,
      lng: 118.1 + Math.floor(index / 100) * 0.043,
    }),
  );
  const markers = markersOf(places, {...TAIWAN, zoom: 22});
  expect(markers.length).toBeLessThanOrEqual(1000);
  expect(total(markers)).toBe(10000);
});

test('the area asked for covers the view, and a nudge does not change it', () => {
  fc.assert(
    fc.property(
      screens(fc.integer({min: 50, max: 180}).map(tenths => tenths / 10)),
      ({area: view}) => {
        const corners = [
          {lat: view.south, lng: view.west},
          {lat: view.north, lng: view.east},
        ];
        expect(inside(corners, areaAround(view))).toEqual(corners);
      },
    ),
  );
  const view = {
    west: 120.181,
    south: 22.985,
    east: 120.189,
    north: 23,
    zoom: 15,
  };
  expect(areaAround({...view, west: 120.18101, zoom: 15.4})).toEqual(
    areaAround(view),
  );
});

describe('markers from a saved phone book', () => {
  const open = aFacility({hours: daily('08:00', '12:00')});
  const pharmacy = aFacility({
    type: 'pharmacy',
    name: '好晴藥局',
    specialties: [],
  });
  const book = openPhoneBook(packPhoneBook('TNN', [open, pharmacy]));
  const find = (filters, clock = '09:00') =>
    savedMarkers(
      book,
      {...TAIWAN, zoom: 7, ...filters},
      new Date(`2027-01-07T${clock}:00+08:00`),
    );

  test.each([
    [{region: 'TNN'}, [open.id, pharmacy.id]],
    [{type: 'pharmacy'}, [pharmacy.id]],
    [{q: '好晴'}, [pharmacy.id]],
    [{specialty: '兒科'}, [open.id]],
    [{openNow: true}, [open.id]],
  ])('follow %j', (filters, ids) => {
    expect(listedIds(find(filters))).toEqual(ids);
  });

  test('filter the book once for many pans, and again as the clock moves', () => {
    const filter = jest.spyOn(book, 'filter');
    expect(listedIds(find({openNow: true}, '11:59'))).toEqual([open.id]);
    expect(find({openNow: true, west: 121}, '11:59')).toEqual([]);
    expect(filter).toHaveBeenCalledTimes(1);
    expect(find({openNow: true}, '12:00')).toEqual([]);
  });

  test.each([
    {region: 'TPE'},
    {booking: true},
    {verified: true},
    {emergency: true},
  ])('are not offered for %j', filters => {
    expect(find(filters)).toBeNull();
  });
});
