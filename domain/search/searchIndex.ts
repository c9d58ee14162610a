import type {Facility} from '../contract/facility';
import {PAGE_SIZE, type SearchFilters, type SearchRequest} from '../contract/search';
import {distanceKm} from '../distance';
import {isOpen} from '../hours';
import {taiwanTime} from '../taiwanTime';

export type SearchIndex = ReturnType<typeof createSearchIndex>;

export function createSearchIndex(facilities: Facility[]) {
  function matching(filters: SearchFilters, now: Date) {
    const time = taiwanTime(now);
    return facilities.filter(
      place =>
        !place.closed &&
        (!filters.q || (place.name + place.address).includes(filters.q)) &&
        (!filters.type || place.type === filters.type) &&
        (!filters.region || place.regionCode === filters.region) &&
        (!filters.specialty || place.specialties.includes(filters.specialty)) &&
        (!filters.booking || place.bookingEnabled) &&
        (!filters.verified || place.verified) &&
        (!filters.emergency || (place.hasEmergencyRoom && !place.psychiatric)) &&
        (!filters.openNow || isOpen(place, time)),
    );
  }
  function search({lat, lng, page = 1, ...filters}: SearchRequest, now: Date) {
    const hits = matching(filters, now)
      .map(facility => ({
        facility,
        distanceKm:
          lat === undefined || lng === undefined || facility.lat === null || facility.lng === null
            ? null
            : distanceKm({lat, lng}, {lat: facility.lat, lng: facility.lng}),
      }))
      .sort((a, b) => (a.distanceKm ?? 1e9) - (b.distanceKm ?? 1e9));
    const end = page * PAGE_SIZE;
    return {hits: hits.slice(end - PAGE_SIZE, end), hasMore: hits.length > end};
  }
  return {search, matching, replace: (_facility: Facility) => false};
}
