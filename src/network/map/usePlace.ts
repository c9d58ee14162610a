import {useQuery} from '@tanstack/react-query';
import {QUEUE_POLL_MS} from '../../../domain/queue';
import {useSession} from '../../shared/session/useSession';

/** A marker's place, with its queue. */
export function usePlace(id: string) {
  const {backend} = useSession();
  return useQuery({
    queryKey: ['place', id],
    refetchInterval: QUEUE_POLL_MS,
    async queryFn() {
      const [facility, queue] = await Promise.all([
        backend.facility(id),
        backend.queue(id),
      ]);
      return {facility, queue};
    },
  });
}
