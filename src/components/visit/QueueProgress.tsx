import {useTranslation} from 'react-i18next';
import type {queueProgress} from '../../../domain/booking/visits';
import {AppText} from '../AppText';
import {Figures} from './Figures';

export function QueueProgress({
  ticketNo,
  nowServing,
  toGo,
}: NonNullable<ReturnType<typeof queueProgress>>) {
  const {t} = useTranslation();
  return (
    <>
      <Figures
        figures={[
          {label: t('appointments.queue.ticket'), value: ticketNo},
          {label: t('appointments.queue.nowServing'), value: nowServing},
          ...(toGo ? [{label: t('appointments.queue.toGo'), value: toGo}] : []),
        ]}
      />
      {!toGo && (
        <AppText
          aria-live="polite"
          variant={toGo === 0 ? 'title' : 'label'}
          color="brand"
          centred>
          {t(
            toGo === 0
              ? 'appointments.queue.yourTurn'
              : 'appointments.queue.passed',
          )}
        </AppText>
      )}
    </>
  );
}
