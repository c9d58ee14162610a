import type {Appointment} from '../contract/appointment';
import {liveNumber} from '../queue';
import {
  HOUR_MS,
  SLOT_SESSION_HOURS,
  sessionOfSlot,
  taiwanInstant,
  taiwanTime,
} from '../taiwanTime';
import {isActive} from './rules';

const HOME_WINDOW_MS = 72 * HOUR_MS;

// Outside these margins, a queue of the same name belongs to another day.
const EARLY_START_MS = 2 * HOUR_MS;
const LATE_RUNNING_MS = 6 * HOUR_MS;

export type Visit = Pick<
  Appointment,
  'status' | 'start' | 'end' | 'ticketNo' | 'queue'
>;

function sessionSpan({start, end}: Visit) {
  const midnight = taiwanInstant(taiwanTime(start).date).getTime();
  const {from, to} = SLOT_SESSION_HOURS[sessionOfSlot(start)];
  return {
    from: midnight + from * HOUR_MS,
    to: Math.max(midnight + to * HOUR_MS, Date.parse(end)),
  };
}

/** Whether the visit's own queue could be running now. */
export function isNearItsSession(visit: Visit, now: Date): boolean {
  const {from, to} = sessionSpan(visit);
  return (
    now.getTime() >= from - EARLY_START_MS &&
    now.getTime() < to + LATE_RUNNING_MS
  );
}

/** Ticket numbers count within one session, so any other queue says nothing about this visit. */
const ownQueueNumber = (visit: Visit, now: Date) =>
  visit.queue?.session === sessionOfSlot(visit.start) &&
  isNearItsSession(visit, now)
    ? liveNumber(visit.queue, now)
    : null;

/** Clinics run late: a session lasts for as long as its queue moves. */
const isSessionOver = (visit: Visit, now: Date) =>
  now.getTime() >= sessionSpan(visit).to && ownQueueNumber(visit, now) === null;

/** A rejection stays among the upcoming until its time, so that nobody goes for nothing. */
export const isUpcoming = (visit: Visit, now: Date) =>
  (isActive(visit) || visit.status === 'rejected') &&
  !isSessionOver(visit, now);

export const soonestFirst = <Item extends Visit>(visits: Item[]) =>
  [...visits].sort((a, b) => Date.parse(a.start) - Date.parse(b.start));

export const visitsForHome = <Item extends Visit>(visits: Item[], now: Date) =>
  soonestFirst(
    visits.filter(
      visit =>
        isActive(visit) &&
        isUpcoming(visit, now) &&
        Date.parse(visit.start) <= now.getTime() + HOME_WINDOW_MS,
    ),
  );

/** Null unless the visit's own queue is fresh. `toGo` is null once the number has been passed. */
export function queueProgress(visit: Visit, now: Date) {
  const nowServing = ownQueueNumber(visit, now);
  const {ticketNo, status} = visit;
  if (status !== 'confirmed' || ticketNo === null || nowServing === null) {
    return null;
  }
  return {
    ticketNo,
    nowServing,
    toGo: ticketNo >= nowServing ? ticketNo - nowServing : null,
  };
}
