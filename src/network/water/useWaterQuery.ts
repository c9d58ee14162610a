import {useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {useToast} from '../../shared/messages/toasts';
import {useDeviceState, useDeviceStore} from '../../shared/redux/hooks';
import {waterQueueOf} from '../../shared/redux/waterQueue';
import {useSession} from '../../shared/session/useSession';
import {SAVED_ON_DEVICE} from '../queryClient';
import {syncWater} from './syncWater';

export function useWaterQueue() {
  const {userId} = useSession();
  return useDeviceState(state => waterQueueOf(state, userId));
}

/** The family's week on the server. Fetching it sends the queue first, so a reconnect or a return to the foreground syncs. */
export function useWaterQuery(refetchInterval: number | false = false) {
  const {t} = useTranslation();
  const {userId, backend, personalKey} = useSession();
  const store = useDeviceStore();
  const toast = useToast();

  return useQuery({
    ...SAVED_ON_DEVICE,
    queryKey: personalKey('water'),
    enabled: userId !== null,
    refetchInterval,
    queryFn: ({client, queryKey, signal}) =>
      syncWater({
        backend,
        store,
        userId: userId ?? '',
        onRound(stored, count) {
          if (signal.aborted) {
            throw new Error(
              'A newer sync has taken over, or the person has left',
            );
          }
          client.setQueryData(queryKey, stored);
          if (count > 0) {
            toast({text: t('water.refused', {count})});
          }
        },
      }),
  });
}
