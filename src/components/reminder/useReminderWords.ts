import {useTranslation} from 'react-i18next';
import {localTime} from '../../../domain/localTime';
import {useCalendarWords} from '../../language/useCalendarWords';
import {useNow} from '../../shared/hooks/useNow';

/** Words for a reminder's times, on the phone's own clock. */
export function useReminderWords() {
  const {t} = useTranslation();
  const calendar = useCalendarWords();
  const today = localTime(useNow()).date;
  return {
    day: (date: string) => calendar.day(date, today),
    when: (time: Date) => calendar.dayAndClock(localTime(time), today),
    /** Null for a one-off. */
    repeat: (days: number) =>
      days === 0
        ? null
        : t(`reminders.repeat.${days === 1 ? 'daily' : 'every'}`, {days}),
  };
}
