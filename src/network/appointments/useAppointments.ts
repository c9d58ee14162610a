import {usePersonalList} from '../usePersonalList';

/** Past and upcoming appointments, soonest first. */
export const useAppointments = () => usePersonalList('appointments');
