import {MAX_APPOINTMENTS, type Appointment} from '../contract/appointment';
import {ApiError} from '../contract/errors';
import {checkRoom, idTaken} from '../refusals';
import {HOUR_MS} from '../taiwanTime';

const CANCEL_NOTICE_MS = HOUR_MS;

type Visit = Pick<Appointment, 'status' | 'start'>;

export const isActive = ({status}: Pick<Appointment, 'status'>) =>
  status === 'pending' || status === 'confirmed';

export const isCalledOff = ({status}: Pick<Appointment, 'status'>) =>
  status === 'cancelled' || status === 'rejected';

export const canCancel = (visit: Visit, now: Date) =>
  isActive(visit) &&
  Date.parse(visit.start) - now.getTime() >= CANCEL_NOTICE_MS;

/** A booking that is already cancelled passes, so that a retry is harmless. */
export function checkCancellation(visit: Visit, now: Date): void {
  if (visit.status === 'cancelled' || canCancel(visit, now)) {
    return;
  }
  throw isActive(visit)
    ? new ApiError(
        'cancel_too_late',
        'A booking can be cancelled up to an hour before it starts',
      )
    : new ApiError('not_cancellable', `The booking is ${visit.status}`);
}

/** How things stand for one patient and one slot. */
export interface BookingFacts {
  /** Listed, open for business, with booking on, in a live region. */
  bookable: boolean;
  start: string;
  placesLeft: number;
  alreadyBooked: boolean;
  appointmentCount: number;
}

export function checkBooking(facts: BookingFacts, now: Date): void {
  if (!facts.bookable) {
    throw new ApiError(
      'booking_unavailable',
      'This place takes no online bookings',
    );
  }
  if (Date.parse(facts.start) <= now.getTime()) {
    throw new ApiError('slot_started', 'The slot has already started');
  }
  if (facts.alreadyBooked) {
    throw new ApiError('already_booked', 'This patient already has this slot');
  }
  if (facts.placesLeft <= 0) {
    throw new ApiError('slot_full', 'Slot just filled');
  }
  checkRoom(facts.appointmentCount, MAX_APPOINTMENTS, 'appointments');
}

/** An id that is in use gives back its booking, if that is the account's own and the one asked for. */
export function checkRetry<
  Booking extends Pick<Appointment, 'slotId' | 'memberId'>,
>(own: Booking | undefined, slotId: string, memberId: string | null): Booking {
  if (own?.slotId !== slotId || own.memberId !== memberId) {
    throw idTaken();
  }
  return own;
}
