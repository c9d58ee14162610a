import type {FacilitySummary} from '../contract/facility';
import {isOpen, openStatus, usuallyOpens} from '../hours';
import {fold} from '../readings/fold';
import {once} from '../once';
import {SESSIONS, type Session, type TaiwanTime} from '../taiwanTime';
import {TIME_WORDS, type TimeWords} from '../vocabulary/timeWords';
import {saysAllDay, type Noted} from './notes';
import {listOf, patternOf} from './tidy';

export type Place = FacilitySummary & Noted;

const pattern = patternOf(TIME_WORDS);
const meanings = once(
  () =>
    new Map(
      TIME_WORDS.flatMap(words =>
        listOf(words).map(word => [fold(word), words] as const),
      ),
    ),
);

/** Staff's clock times hold a session when they cover any of its hours here. */
const HOURS_OF: Record<Session, number[]> = {
  morning: [8, 9, 10, 11],
  afternoon: [14, 15, 16, 17],
  evening: [18.5, 20, 21],
};

/** Parts the words for days and hours from the rest of what was typed. */
export function readWhen(typed: string) {
  const when: TimeWords[] = [];
  const rest =
    typed &&
    typed.normalize('NFKC').replace(pattern(), word => {
      when.push(meanings().get(fold(word))!);
      return ' ';
    });
  return {when, rest};
}

function opensAllNight(place: Place, now: TaiwanTime) {
  if (place.type === 'hospital') {
    const isFullTime = place.hospitalLevel !== 'district' || saysAllDay(place);
    return place.hasEmergencyRoom && !place.psychiatric && isFullTime;
  }
  if (place.hours.length === 0) {
    // In a clinic's note, 24 hours is about births.
    return place.type === 'pharmacy' && saysAllDay(place);
  }
  const status = openStatus(place, now);
  return status.kind === 'open' && status.until === null;
}

/** Whether a place opens at the time asked for. Unknown hours never pass. */
export function opensWhen(when: TimeWords[], now: TaiwanTime) {
  const days = when.flatMap(word =>
    word.inDays === undefined ? (word.days ?? []) : (now.day + word.inDays) % 7,
  );
  const sessions = when.flatMap(word => word.session ?? []);
  if (when.some(word => word.allNight)) {
    return (place: Place) => opensAllNight(place, now);
  }
  if (days.length + sessions.length === 0) {
    return (place: Place) => isOpen(place, now);
  }

  const holds = (place: Place, day: number, session: Session) =>
    place.hours.length === 0
      ? usuallyOpens(place.usualWeek ?? 0, day, session)
      : HOURS_OF[session].some(hour =>
          isOpen(place, {...now, day, minute: hour * 60}),
        );
  const askedOf = <Value>(all: readonly Value[], asked: Value[]) =>
    all.filter(value => asked.length === 0 || asked.includes(value));
  const times = askedOf([0, 1, 2, 3, 4, 5, 6], days).flatMap(day =>
    askedOf(SESSIONS, sessions).map(session => ({day, session})),
  );
  return (place: Place) =>
    times.some(({day, session}) => holds(place, day, session));
}
