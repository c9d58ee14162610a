import {useTranslation} from 'react-i18next';
import {keepsTaiwanTime, taiwanTime} from '../../domain/taiwanTime';
import {useNow} from '../shared/hooks/useNow';
import {useCalendarWords} from './useCalendarWords';

/** "Tomorrow 09:00". Abroad, where tomorrow may be another day, it gives the date and says "Taiwan time". */
export function useVisitTime() {
  const {t} = useTranslation();
  const calendar = useCalendarWords();
  const now = useNow();
  return (start: string) => {
    const time = taiwanTime(start);
    return keepsTaiwanTime(start)
      ? calendar.dayAndClock(time, taiwanTime(now).date)
      : `${calendar.format(time.date, 'day')} ${time.clock} ${t('calendar.taiwanTime')}`;
  };
}
