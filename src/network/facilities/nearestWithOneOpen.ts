import {isOpen, type Schedule} from '../../../domain/hours';
import type {TaiwanTime} from '../../../domain/taiwanTime';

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
