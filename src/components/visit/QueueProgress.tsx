import {useTranslation} from 'react-i18next';
import type {queueProgress} from '../../../domain/booking/visits';
import {useAnnounce} from '../../shared/hooks/useAnnounce';
import {AppText} from '../AppText';
import {Figures} from './Figures';

export function QueueProgress({
  ticketNo,
  nowServing,
  toGo,
}: NonNullable<ReturnType<typeof queueProgress>>) {
  const {t} = useTranslation();
  const advice = toGo
    ? undefined
    : t(`appointments.queue.${toGo === 0 ? 'yourTurn' : 'passed'}`);
  useAnnounce(advice);
  return (
    <>
      <Figures
        figures={[
          {label: t('appointments.queue.ticket'), value: ticketNo},
          {label: t('appointments.queue.nowServing'), value: nowServing},
          ...(toGo ? [{label: t('appointments.queue.toGo'), value: toGo}] : []),
        ]}
      />
      {advice !== undefined && (
        <AppText variant={toGo === 0 ? 'title' : 'label'} color="brand" centred>
          {advice}
        </AppText>
      )}
    </>
  );
}
