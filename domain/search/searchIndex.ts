import type {Facility} from '../contract/facility';
import {
  PAGE_SIZE,
  type SearchFilters,
  type SearchRequest,
} from '../contract/search';
import {distanceKm, positionOf} from '../distance';
import {isOpen} from '../hours';
import {zOrder} from '../map/zOrder';
import {DEFAULT_REGION, REGIONS} from '../regions';
import {taiwanTime} from '../taiwanTime';
import {bestRows} from './bestRows';
import {CATALOGUED_FIELDS, createCatalogue} from './catalogue';
import {match} from './match';
import {namesOf} from './names';
import {createNearness} from './nearness';
import {forEachRow} from './rowSet';

export interface SearchIndex {
  /** One page: better matches first, then nearer ones. */
  search(
    request: SearchRequest,
    now: Date,
  ): {
    hits: {facility: Facility; distanceKm: number | null}[];
    hasMore: boolean;
  };
  /** Every match, unranked. */
  matching(filters: SearchFilters, now: Date): Facility[];
  /** Swaps in a facility's new state. False when that takes a new index, as a new name does. */
  replace(facility: Facility): boolean;
}

const INDEXED_FIELDS = [...CATALOGUED_FIELDS, 'closed'] as const;

const indexAlike = (a: Facility, b: Facility) =>
  INDEXED_FIELDS.every(
    field => a[field] === b[field] || `${a[field]}` === `${b[field]}`,
  );

export function createSearchIndex(facilities: Facility[]): SearchIndex {
  // Then by id, so that every process breaks a tie the same way.
  const places = facilities
    .filter(facility => !facility.closed)
    .map(place => ({place, order: zOrder(positionOf(place))}))
    .sort((a, b) => a.order - b.order || (a.place.id < b.place.id ? -1 : 1))
    .map(({place}) => place);
  const rowOfId = new Map(places.map(({id}, row) => [id, row]));
  const names = places.map(namesOf);
  const catalogue = createCatalogue(
    places.length,
    field => places.map(place => place[field]),
    field => names.map(name => name[field]),
  );
  const placeAt = (row: number) => places[row]!;
  const nearnessTo = createNearness(places.map(positionOf));

  /** The filters on what staff change, which are not indexed. */
  function allowedBy({openNow, booking, verified}: SearchFilters, now: Date) {
    const time = openNow && taiwanTime(now);
    return (row: number) =>
      (!booking || places[row]!.bookingEnabled) &&
      (!verified || places[row]!.verified) &&
      (!time || isOpen(places[row]!, time));
  }

  return {
    search(request, now) {
      const origin = positionOf(request);
      const end = (request.page ?? 1) * PAGE_SIZE;
      const rows = bestRows(
        match(catalogue, request, placeAt, now),
        allowedBy(request, now),
        nearnessTo(origin ?? REGIONS[request.region ?? DEFAULT_REGION]),
        end + 1,
      );
      const hits = rows.slice(end - PAGE_SIZE, end).map(row => {
        const facility = places[row]!;
        const position = positionOf(facility);
        return {
          facility,
          distanceKm: origin && position && distanceKm(origin, position),
        };
      });
      return {hits, hasMore: rows.length > end};
    },

    matching(filters, now) {
      const {candidates, costOf} = match(catalogue, filters, placeAt, now);
      const isAllowed = allowedBy(filters, now);
      const found: Facility[] = [];
      forEachRow(candidates, row => {
        if (isAllowed(row) && costOf(row) < Infinity) {
          found.push(places[row]!);
        }
      });
      return found;
    },

    replace(facility) {
      const row = rowOfId.get(facility.id);
      if (row === undefined) {
        return facility.closed;
      }
      const fits = indexAlike(places[row]!, facility);
      if (fits) {
        places[row] = facility;
      }
      return fits;
    },
  };
}
