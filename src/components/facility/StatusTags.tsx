import {useTranslation} from 'react-i18next';
import type {
  FacilitySummary,
  QueueStatus,
} from '../../../domain/contract/facility';
import {Tag} from '../Tag';
import {LiveTags} from './LiveTags';
import {OpenStatusText} from './OpenStatusText';

interface Props {
  facility: FacilitySummary;
  queue?: QueueStatus | null;
  /** Leaves out outpatient hours, which would turn away someone who needs the emergency room. */
  emergency?: boolean;
}

/** A row's last line: whether the place is open, its emergency room, its queue and booking. */
export function StatusTags({facility, queue, emergency}: Props) {
  const {t} = useTranslation();
  return (
    <>
      {!emergency && <OpenStatusText facility={facility} />}
      {facility.hasEmergencyRoom && !facility.psychiatric && (
        <Tag tone="amber" label={t('facility.emergencyRoom')} />
      )}
      {!emergency && (
        <LiveTags queue={queue} bookingEnabled={facility.bookingEnabled} />
      )}
    </>
  );
}
