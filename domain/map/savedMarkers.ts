import type {Marker, MarkerRequest} from '../contract/markers';
import {isOpen} from '../hours';
import type {PhoneBook} from '../phoneBook/openPhoneBook';
import {taiwanTime} from '../taiwanTime';
import {clusterMarkers} from './clusterMarkers';

/** Markers from a phone book on the device, or null for filters that only the server can answer. */
export function savedMarkers(
  book: PhoneBook,
  request: MarkerRequest,
  now: Date,
): Marker[] | null {
  const {q, type, specialty, region = book.region} = request;
  if (
    region !== book.region ||
    request.booking ||
    request.verified ||
    request.emergency
  ) {
    return null;
  }
  const time = taiwanTime(now);
  const places = book
    .filter({text: q, type, specialty}, 'zhuyin')
    .rows.map(book.at)
    .filter(place => !request.openNow || isOpen(place, time));
  return clusterMarkers(places, request);
}
