import fc from 'fast-check';
import {PAGE_SIZE} from '../../../domain/contract/search';
import {distanceKm} from '../../../domain/distance';
import {isOpen} from '../../../domain/hours';
import {REGIONS} from '../../../domain/regions';
import {createCatalogue} from '../../../domain/search/catalogue';
import {match} from '../../../domain/search/match';
import {namesOf} from '../../../domain/search/names';
import {createSearchIndex} from '../../../domain/search/searchIndex';
import {taiwanTime} from '../../../domain/taiwanTime';
import {aFacility} from '../../support/fixtures';
import {anyPosition, anyQuery, PLACES} from './places';
import {NOW} from './town';

const index = createSearchIndex(PLACES);
const open = PLACES.filter(place => !place.closed);
const idsOf = places => places.map(place => place.id).sort();

function allPages(request, searched = index) {
  const all = [];
  for (let page = 1, more = true; more; page++) {
    const {hits, hasMore} = searched.search({...request, page}, NOW);
    all.push(...hits.map(hit => hit.facility));
    more = hasMore;
  }
  return all;
}

test('the pages hold what scoring every place gives: once each, better first, then nearer', () => {
  const rows = open.map(place => ({...place, ...namesOf(place)}));
  const column = field => rows.map(row => row[field]);
  const catalogue = createCatalogue(rows.length, column, column);
  fc.assert(
    fc.property(anyQuery, anyPosition, (q, origin) => {
      const {costOf} = match(catalogue, {q}, row => open[row], NOW);
      const rankOf = place => [
        costOf(open.indexOf(place)),
        place.lat === null ? 1e9 : Number(distanceKm(origin, place).toFixed(5)),
      ];
      const expected = open.filter((_, row) => costOf(row) < Infinity);
      const paged = allPages({q, ...origin});
      expect(idsOf(paged)).toEqual(idsOf(expected));
      expect(paged.map(rankOf)).toEqual(
        expected.map(rankOf).sort((a, b) => a[0] - b[0] || a[1] - b[1]),
      );
    }),
    {numRuns: 60},
  );
});

test('any part of a name finds every place whose name holds it', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...open),
      fc.nat(2),
      fc.integer({min: 1, max: 8}),
      ({name}, start, length) => {
        const q = name.slice(start, start + length);
        const matches = new Set(index.matching({q}, NOW));
        expect(
          open.filter(place => place.name.includes(q) && !matches.has(place)),
        ).toEqual([]);
      },
    ),
  );
});

test('filters in any mix agree with a plain scan', () => {
  const COVERS = {
    牙科: ['牙科', '齒顎矯正科'],
    齒顎矯正科: ['齒顎矯正科'],
    中醫: ['中醫一般科'],
    家醫科: ['家醫科', '不分科'],
    constructor: [],
  };
  const anyFilters = fc.record(
    {
      type: fc.constantFrom('clinic', 'pharmacy', 'hospital'),
      specialty: fc.constantFrom(...Object.keys(COVERS)),
      region: fc.constantFrom('TNN', 'KHH', 'TPE'),
      openNow: fc.boolean(),
      booking: fc.boolean(),
      verified: fc.boolean(),
      emergency: fc.boolean(),
    },
    {requiredKeys: []},
  );
  fc.assert(
    fc.property(anyFilters, anyQuery, (filters, q) => {
      const {type, specialty, region, openNow, booking, verified, emergency} =
        filters;
      const expected = index
        .matching({q}, NOW)
        .filter(
          place =>
            (!type || place.type === type) &&
            (!specialty ||
              COVERS[specialty].some(name =>
                place.specialties.includes(name),
              )) &&
            (!region || place.regionCode === region) &&
            (!openNow || isOpen(place, taiwanTime(NOW))) &&
            (!booking || place.bookingEnabled) &&
            (!verified || place.verified) &&
            (!emergency || (place.hasEmergencyRoom && !place.psychiatric)),
        );
      expect(idsOf(index.matching({q, ...filters}, NOW))).toEqual(
        idsOf(expected),
      );
      expect(idsOf(allPages({q, ...filters}))).toEqual(idsOf(expected));
    }),
  );
});

test('any text at all gives a page', () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.string({unit: 'binary'}), fc.string({maxLength: 100})),
      q => {
        const matches = index.matching({q}, NOW).length;
        expect(index.search({q}, NOW).hits).toHaveLength(
          Math.min(PAGE_SIZE, matches),
        );
      },
    ),
  );
});

test('the order does not depend on the order of loading', () => {
  const reversed = createSearchIndex([...PLACES].reverse());
  expect(allPages({q: '安'}, reversed)).toEqual(allPages({q: '安'}));
});

test('a full last page says that there is no more', () => {
  const onePage = createSearchIndex(open.slice(0, PAGE_SIZE));
  expect(onePage.search({}, NOW).hasMore).toBe(false);
  expect(onePage.search({page: 2}, NOW)).toEqual({hits: [], hasMore: false});
});

test("without a position, the order is from the region's centre and no distance is given", () => {
  const {lat, lng} = REGIONS.KHH;
  const fromCentre = index.search({region: 'KHH', lat, lng}, NOW).hits;
  expect(index.search({region: 'KHH'}, NOW).hits).toEqual(
    fromCentre.map(hit => ({...hit, distanceKm: null})),
  );
});

test('a place with no position comes last, with no distance, from anywhere on Earth', () => {
  const [lost, known] = [aFacility({lat: null, lng: null}), aFacility()];
  const origin = {lat: 0, lng: 0};
  expect(createSearchIndex([lost, known]).search(origin, NOW).hits).toEqual([
    {facility: known, distanceKm: distanceKm(origin, known)},
    {facility: lost, distanceKm: null},
  ]);
});

test("staff's changes are swapped in, and others ask for a new index", () => {
  const place = aFacility();
  const small = createSearchIndex([place]);
  const verified = {...place, verified: true};
  expect(small.replace(verified)).toBe(true);
  for (const change of [
    {name: '別家診所'},
    {specialties: []},
    {lat: 23},
    {closed: true},
    {id: 'new'},
  ]) {
    expect(small.replace({...place, ...change})).toBe(false);
  }
  expect(small.matching({verified: true}, NOW)).toEqual([verified]);
});
