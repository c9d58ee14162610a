import type {FacilitySummary} from '../contract/facility';

/** The number of a place that has closed down may be a stranger's by now. */
export const canCall = <Place extends FacilitySummary>(
  place: Place,
): place is Place & {phone: string} => Boolean(place.phone) && !place.closed;
