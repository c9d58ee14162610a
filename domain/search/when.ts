import type {FacilitySummary} from '../contract/facility';
import {
  ASSUMED_SESSION_MINUTES,
  isOpen,
  openStatus,
  usuallyOpens,
} from '../hours';
import {fold} from '../readings/fold';
import {once} from '../once';
import {
  SESSIONS,
  SLOT_SESSION_HOURS,
  type Session,
  type TaiwanTime,
} from '../taiwanTime';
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

const SMALL_HOURS = {typical: 2, end: 6};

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

function neverShuts(place: Place, now: TaiwanTime) {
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
  if (when.some(word => word.night === 'neverShuts')) {
    return (place: Place) => neverShuts(place, now);
  }
  if (when.some(word => word.night)) {
    const night =
      now.minute < SMALL_HOURS.end * 60
        ? now
        : {...now, day: (now.day + 1) % 7, minute: SMALL_HOURS.typical * 60};
    return (place: Place) => isOpen(place, night) || neverShuts(place, now);
  }
  if (days.length + sessions.length === 0) {
    return (place: Place) => isOpen(place, now);
  }

  const asksForToday = when.some(word => word.inDays === 0);
  function holds(place: Place, day: number, session: Session) {
    // At ten at night, 今晚 must not find a clinic that shut at nine.
    const from = asksForToday && day === now.day ? now.minute : 0;
    return place.hours.length === 0
      ? from < ASSUMED_SESSION_MINUTES[session].to &&
          usuallyOpens(place.usualWeek ?? 0, day, session)
      : from < SLOT_SESSION_HOURS[session].to * 60 &&
          HOURS_OF[session].some(hour =>
            isOpen(place, {...now, day, minute: Math.max(from, hour * 60)}),
          );
  }
  const askedOf = <Value>(all: readonly Value[], asked: Value[]) =>
    all.filter(value => asked.length === 0 || asked.includes(value));
  const times = askedOf([0, 1, 2, 3, 4, 5, 6], days).flatMap(day =>
    askedOf(SESSIONS, sessions).map(session => ({day, session})),
  );
  return (place: Place) =>
    times.some(({day, session}) => holds(place, day, session));
}
