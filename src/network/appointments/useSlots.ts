import {useQuery} from '@tanstack/react-query';
import {BOOKING_DAYS} from '../../../domain/booking/slotDays';
import {taiwanTime} from '../../../domain/taiwanTime';
import {useSession} from '../../shared/session/useSession';

/** A place with its slots for the coming weeks. Never saved: places left go stale in minutes. */
export function useSlots(facilityId: string) {
  const {backend} = useSession();
  return useQuery({
    queryKey: ['slots', facilityId],
    gcTime: 0,
    async queryFn() {
      const range = {date: taiwanTime(new Date()).date, days: BOOKING_DAYS};
      const [facility, slots] = await Promise.all([
        backend.facility(facilityId),
        backend.slots(facilityId, range),
      ]);
      return {facility, slots};
    },
  });
}
