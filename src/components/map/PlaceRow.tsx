import type {
  FacilitySummary,
  QueueStatus,
} from '../../../domain/contract/facility';
import {
  distanceKm,
  formatDistance,
  type Position,
} from '../../../domain/distance';
import {dotted, usePlaceWords} from '../../language/usePlaceWords';
import {FacilityRow} from '../facility/FacilityRow';
import {LiveTags} from '../facility/LiveTags';
import {OpenStatusText} from '../facility/OpenStatusText';

interface Props {
  facility: FacilitySummary;
  queue?: QueueStatus | null;
  /** Where to measure from. Null shows no distance. */
  origin: Position | null;
}

export function PlaceRow({facility, queue, origin}: Props) {
  const words = usePlaceWords();
  const {lat, lng, street} = facility;
  return (
    <FacilityRow
      facility={facility}
      detail={dotted(
        words.kind(facility),
        street,
        origin &&
          lat !== null &&
          lng !== null &&
          formatDistance(distanceKm(origin, {lat, lng})),
      )}>
      <OpenStatusText facility={facility} />
      <LiveTags queue={queue} bookingEnabled={facility.bookingEnabled} />
    </FacilityRow>
  );
}
