import {useTranslation} from 'react-i18next';
import type {QueueStatus} from '../../../domain/contract/facility';
import {liveNumber} from '../../../domain/queue';
import {useNow} from '../../shared/hooks/useNow';
import {Tag} from '../Tag';

interface Props {
  queue?: QueueStatus | null;
  bookingEnabled?: boolean;
}

/** The queue and online booking at a glance. */
export function LiveTags({queue, bookingEnabled}: Props) {
  const {t} = useTranslation();
  const number = liveNumber(queue, useNow());
  return (
    <>
      {number !== null && <Tag label={t('facility.nowServing', {number})} />}
      {bookingEnabled && <Tag outlined label={t('facility.bookable')} />}
    </>
  );
}
