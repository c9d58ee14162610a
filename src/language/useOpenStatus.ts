import {useTranslation} from 'react-i18next';
import type {FacilitySummary} from '../../domain/contract/facility';
import {openStatus, type OpenStatus} from '../../domain/hours';
import {taiwanTime} from '../../domain/taiwanTime';
import {useNow} from '../shared/hooks/useNow';
import type {ColorName} from '../styles/colors';
import {useCalendarWords} from './useCalendarWords';

const COLOR_OF_STATUS: Record<OpenStatus['kind'], ColorName> = {
  open: 'green',
  usuallyOpen: 'green',
  closed: 'quiet',
  usuallyClosed: 'quiet',
  unknown: 'quiet',
  holiday: 'amber',
  closedDown: 'danger',
};

/** Whether a place is open right now, in words and a colour. */
export function useOpenStatus(facility: FacilitySummary) {
  const {t} = useTranslation();
  const {weekday} = useCalendarWords();
  const now = taiwanTime(useNow());
  const status = openStatus(facility, now);
  const trade = facility.type === 'pharmacy' ? '_pharmacy' : '';

  const dayOf = ({inDays, day}: {inDays: number; day: number}) => {
    if (inDays < 2) {
      return t(`facility.status.${inDays === 0 ? 'today' : 'tomorrow'}`);
    }
    return inDays < 7
      ? weekday(day)
      : t('facility.status.nextWeek', {day: weekday(day)});
  };

  // At 9 pm, a bare "until 08:00" reads as an hour ago.
  const openUntil = (time: string) =>
    time !== '00:00' && time < now.clock
      ? t(`facility.status.openOvernight${trade}`, {time})
      : t(`facility.status.openUntil${trade}`, {time});

  const describe = (): string => {
    switch (status.kind) {
      case 'open':
        return status.until
          ? openUntil(status.until)
          : t(`facility.status.openAllDay${trade}`);
      case 'closed':
        return status.inDays === 0
          ? t(`facility.status.opensAt${trade}`, {time: status.opensAt})
          : t(`facility.status.opensOn${trade}`, {
              day: dayOf(status),
              time: status.opensAt,
            });
      case 'usuallyOpen':
        return t(`facility.status.usuallyOpen${trade}`, {
          part: t(`facility.partOfDay.${status.session}`),
        });
      case 'usuallyClosed':
        return t(`facility.status.usuallyClosed${trade}`, {
          day: dayOf(status),
          part: t(`facility.partOfDay.${status.session}`),
        });
      default:
        return t(`facility.status.${status.kind}`);
    }
  };

  return {
    kind: status.kind,
    // "Closed" alone would turn away someone who needs the emergency room.
    text:
      facility.hasEmergencyRoom && !facility.closed
        ? t('facility.status.outpatients', {status: describe()})
        : describe(),
    color: COLOR_OF_STATUS[status.kind],
  };
}
