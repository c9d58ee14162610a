import type {
  FacilitySummary,
  QueueStatus,
} from '../../../domain/contract/facility';
import {distanceText, type Position} from '../../../domain/distance';
import {dotted, usePlaceWords} from '../../language/usePlaceWords';
import {FacilityRow} from '../facility/FacilityRow';
import {StatusTags} from '../facility/StatusTags';

interface Props {
  facility: FacilitySummary;
  queue?: QueueStatus | null;
  /** Where to measure from. Null shows no distance. */
  origin: Position | null;
  emergency?: boolean;
}

export function PlaceRow({facility, queue, origin, emergency}: Props) {
  const words = usePlaceWords();
  return (
    <FacilityRow
      facility={facility}
      detail={dotted(
        words.kind(facility),
        words.street(facility.street),
        distanceText(origin, facility),
      )}>
      <StatusTags facility={facility} queue={queue} emergency={emergency} />
    </FacilityRow>
  );
}
