import {useQuery} from '@tanstack/react-query';
import {QUEUE_POLL_MS} from '../../../domain/queue';
import {useSession} from '../../shared/session/useSession';

/** A place's queue, asked for at once and every 30 s while `following` in the foreground. */
export function useQueue(facilityId: string, following: boolean) {
  const {backend} = useSession();
  return useQuery({
    queryKey: ['queue', facilityId],
    queryFn: () => backend.queue(facilityId),
    enabled: following,
    staleTime: 0,
    refetchInterval: QUEUE_POLL_MS,
  });
}
