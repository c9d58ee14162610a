import {searchFilters, type SearchHit} from './contract/search';
import {isOpen, type Schedule} from './hours';
import type {TaiwanTime} from './taiwanTime';

/** Beyond this, an emergency room is likely to be the nearer help. */
const NEAR_KM = 10;

/** Whether the API would take this text. The phone book keeps to the same limit. */
export const isSearchable = (text: string) =>
  searchFilters.shape.q.safeParse(text).success;

export const isAnyNear = (hits: Pick<SearchHit, 'distanceKm'>[]) =>
  hits.some(({distanceKm}) => distanceKm !== null && distanceKm <= NEAR_KM);

/** The first `count` places. When all of those are shut, the last gives way to the first that is open. */
export function nearestWithOneOpen<Place extends Schedule>(
  places: Place[],
  count: number,
  now: TaiwanTime,
) {
  const nearest = places.slice(0, count);
  const open = places.find(place => isOpen(place, now));
  return open && !nearest.includes(open)
    ? [...nearest.slice(0, -1), open]
    : nearest;
}
