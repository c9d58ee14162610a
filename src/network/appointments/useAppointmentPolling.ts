import {isActive} from '../../../domain/booking/rules';
import {isNearItsSession, isUpcoming} from '../../../domain/booking/visits';
import type {Appointment} from '../../../domain/contract/appointment';
import {QUEUE_POLL_MS} from '../../../domain/queue';
import {MINUTE_MS} from '../../../domain/taiwanTime';
import {useNow} from '../../shared/hooks/useNow';
import {usePersonalList} from '../usePersonalList';

const JUST_BOOKED_MS = 2 * MINUTE_MS;
const ANSWER_POLL_MS = 3000;

function pollInterval(appointments: Appointment[], now: Date) {
  const pending = appointments.filter(
    visit => visit.status === 'pending' && isUpcoming(visit, now),
  );
  if (
    pending.some(
      ({createdAt}) => now.getTime() - Date.parse(createdAt) < JUST_BOOKED_MS,
    )
  ) {
    return ANSWER_POLL_MS;
  }
  const queueMayMove = appointments.some(
    visit => isActive(visit) && isNearItsSession(visit, now),
  );
  return (pending.length > 0 || queueMayMove) && QUEUE_POLL_MS;
}

/** Follows the clinic's answer to a booking, and the queue during a visit, while the app is in front. */
export function useAppointmentPolling() {
  const now = useNow();
  usePersonalList('appointments', {
    refetchInterval: ({state}) => pollInterval(state.data ?? [], now),
  });
}
