import type {Marker, MarkerRequest} from '../contract/markers';
import type {SearchFilters} from '../contract/search';
import {isOpen} from '../hours';
import {oncePer} from '../once';
import type {PhoneBook} from '../phoneBook/openPhoneBook';
import {taiwanTime} from '../taiwanTime';
import {markerFinder, type KeptLayer} from './markerFinder';

const finderOf = oncePer((book: PhoneBook) => {
  function matching({q, type, specialty, openNow}: SearchFilters, now: Date) {
    const time = taiwanTime(now);
    return book
      .filter({text: q, type, specialty}, 'zhuyin')
      .rows.map(book.at)
      .filter(place => !openNow || isOpen(place, time));
  }

  // A phone shows one map, so only its latest layer is kept.
  let latest: Record<string, KeptLayer> = {};
  return markerFinder(
    {matching},
    {get: key => latest[key], set: (key, kept) => (latest = {[key]: kept})},
  );
});

/** Markers from a phone book on the device, or null for filters that only the server can answer. */
export function savedMarkers(
  book: PhoneBook,
  request: MarkerRequest,
  now: Date,
): Marker[] | null {
  const {region = book.region, booking, verified, emergency} = request;
  return region !== book.region || booking || verified || emergency
    ? null
    : finderOf(book)(request, now);
}
