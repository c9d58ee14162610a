import {visitsForHome} from '../../../domain/booking/visits';
import {useNow} from '../../shared/hooks/useNow';
import {useAppointments} from './useAppointments';

/** Pending and confirmed visits within 72 hours, soonest first. */
export function useVisitsForHome() {
  const query = useAppointments();
  return {query, visits: visitsForHome(query.data ?? [], useNow())};
}
