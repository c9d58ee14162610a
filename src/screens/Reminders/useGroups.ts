import {useIsFocused} from '@react-navigation/native';
import {useEffect, useMemo, useState} from 'react';
import type {Reminder} from '../../../domain/contract/reminder';
import {groupReminders} from '../../../domain/reminders/groups';
import {useNow} from '../../shared/hooks/useNow';
import {useDeviceDispatch, useDeviceState} from '../../shared/redux/hooks';
import {dueTimesSeen} from '../../shared/redux/reminderMarks';

/** A missed reminder counts as seen as soon as it shows, and stays under Missed until the screen is left. */
export function useGroups(reminders: Reminder[]) {
  const dispatch = useDeviceDispatch();
  const focused = useIsFocused();
  const now = useNow();
  const marks = useDeviceState(state => state.reminderMarks);
  const since = marks.registration?.since ?? Infinity;

  const [seenOnArrival, setSeenOnArrival] = useState(marks.seenTimes);
  if (!focused && seenOnArrival !== marks.seenTimes) {
    setSeenOnArrival(marks.seenTimes);
  }

  const groups = useMemo(
    () => groupReminders(reminders, {since, times: seenOnArrival}, now),
    [reminders, since, seenOnArrival, now],
  );

  useEffect(() => {
    if (focused) {
      const times = groups.missed.map(({reminder, missed}) => [
        reminder.id,
        Number(missed),
      ]);
      dispatch(dueTimesSeen(Object.fromEntries(times)));
    }
  }, [focused, groups, dispatch]);

  return groups;
}
