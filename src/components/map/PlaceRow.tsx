import {useTranslation} from 'react-i18next';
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
import {Tag} from '../Tag';

interface Props {
  facility: FacilitySummary;
  queue?: QueueStatus | null;
  /** Where to measure from. Null shows no distance. */
  origin: Position | null;
  /** Leaves out outpatient hours, which would turn away someone who needs the emergency room. */
  emergency?: boolean;
}

export function PlaceRow({facility, queue, origin, emergency}: Props) {
  const {t} = useTranslation();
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
      {!emergency && <OpenStatusText facility={facility} />}
      {facility.hasEmergencyRoom && !facility.psychiatric && (
        <Tag tone="amber" label={t('facility.emergencyRoom')} />
      )}
      {!emergency && (
        <LiveTags queue={queue} bookingEnabled={facility.bookingEnabled} />
      )}
    </FacilityRow>
  );
}
