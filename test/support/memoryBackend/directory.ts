import {hash} from 'node:crypto';
import {markerRequest} from '../../../domain/contract/markers';
import {parseRequest} from '../../../domain/contract/parseRequest';
import {searchRequest} from '../../../domain/contract/search';
import {clusterMarkers} from '../../../domain/map/clusterMarkers';
import {layerOf} from '../../../domain/map/layer';
import {packPhoneBook} from '../../../domain/phoneBook/packPhoneBook';
import {REGION_CODES, REGIONS} from '../../../domain/regions';
import {DAY_MS, taiwanInstant} from '../../../domain/taiwanTime';
import {byTime} from './store';

const parseQuery = (schema, request) =>
  parseRequest(
    schema,
    Object.fromEntries(
      Object.entries(request)
        .filter(([, value]) => value !== undefined && value !== null)
        .map(([name, value]) => [name, String(value)]),
    ),
  );

export function directoryCalls(store) {
  const matching = filters => store.index().matching(filters, store.now());
  const publishedBy = (id, records) =>
    store.facility(id).listed
      ? [...records].filter(record => record.facilityId === id)
      : [];

  return {
    regions: () =>
      REGION_CODES.map(code => ({
        code,
        ...REGIONS[code],
        live: store.live.has(code),
      })),

    phoneBook(region, knownEtag) {
      const json = packPhoneBook(region, matching({region}));
      const etag = `"${hash('sha256', json)}"`;
      return etag === knownEtag ? null : {etag, json};
    },

    liveListings: region =>
      matching({region})
        .filter(place => place.listed)
        .map(({id, bookingEnabled}) => ({
          facilityId: id,
          bookingEnabled,
          queue: store.queueOf(id),
        })),

    search(request) {
      const query = parseQuery(searchRequest, request);
      const {hits, hasMore} = store.index().search(query, store.now());
      const items = hits.map(({facility, distanceKm}) => ({
        ...facility,
        distanceKm,
        queue: store.queueOf(facility.id),
      }));
      return {items, page: query.page ?? 1, hasMore};
    },

    markers(request) {
      const query = parseQuery(markerRequest, request);
      return clusterMarkers(layerOf(matching(query)), query);
    },

    facility: id => ({
      ...store.facility(id),
      news: publishedBy(id, store.news)
        .filter(item => new Date(item.publishedAt) <= store.now())
        .sort((a, b) => b.pinned - a.pinned || byTime('publishedAt')(b, a)),
    }),

    queue: store.queueOf,

    slots: (id, {date, days = 1}) =>
      publishedBy(id, store.slots.values())
        .filter(slot => {
          const offset = Date.parse(slot.start) - taiwanInstant(date);
          return offset >= 0 && offset < days * DAY_MS;
        })
        .map(slot => ({...slot, booked: store.booked(slot.id)}))
        .sort(byTime('start')),
  };
}
