import {usePersonalList} from '../usePersonalList';

/** Every reminder, on or off. */
export const useReminders = () => usePersonalList('reminders');
