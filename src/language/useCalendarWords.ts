import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {format} from 'date-fns/format';
import {enUS} from 'date-fns/locale/en-US';
import {zhTW} from 'date-fns/locale/zh-TW';
import {parseISO} from 'date-fns/parseISO';
import {setDay} from 'date-fns/setDay';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {calendar} from './strings/common';

type Pattern = keyof typeof calendar.pattern;

const NEAR_DAYS = ['yesterday', 'today', 'tomorrow'] as const;

/** Words for dates. Dates are YYYY-MM-DD, so they serve Taiwan's calendar and the phone's alike. */
export function useCalendarWords() {
  const {t, i18n} = useTranslation();
  const locale = i18n.language === 'en' ? enUS : zhTW;

  return useMemo(() => {
    const write = (date: Date, pattern: Pattern) =>
      format(date, t(`calendar.pattern.${pattern}`), {locale});

    /** "Today", "Tomorrow", "Yesterday", else "Fri 8 Jan". */
    const day = (date: string, today: string) => {
      const offset = differenceInCalendarDays(parseISO(date), parseISO(today));
      const near = NEAR_DAYS[offset + 1];
      const sameYear = date.slice(0, 4) === today.slice(0, 4);
      return near
        ? t(`calendar.${near}`)
        : write(parseISO(date), sameYear ? 'day' : 'dayWithYear');
    };

    return {
      day,
      /** "Tomorrow 08:00". A full-width bracket brings its own space. */
      dayAndClock: (time: {date: string; clock: string}, today: string) =>
        `${day(time.date, today)} ${time.clock}`.replace('） ', '）'),
      format: (date: string, pattern: Pattern) =>
        write(parseISO(date), pattern),
      /** Day 0 is Sunday. */
      weekday: (dayOfWeek: number, pattern: Pattern = 'weekday') =>
        write(setDay(0, dayOfWeek), pattern),
    };
  }, [t, locale]);
}
