import {
  checkBooking,
  checkCancellation,
  checkRetry,
  isActive,
  isCalledOff,
} from '../../../domain/booking/rules';
import {bookingRequest} from '../../../domain/contract/appointment';
import {parseRequest} from '../../../domain/contract/parseRequest';
import {byTime, findMember, orNotFound} from './store';

const remindersFor = (accounts, visit) =>
  [...accounts]
    .flatMap(account => [...account.reminders.values()])
    .filter(reminder => reminder.appointmentId === visit.id);

export function changeVisit(store, visit, change) {
  if (!visit || visit.status === 'cancelled') {
    return;
  }
  Object.assign(visit, change);
  if (isCalledOff(visit)) {
    for (const reminder of remindersFor(store.accounts.values(), visit)) {
      reminder.active = false;
    }
  }
}

export function releaseVisits(store, account, visits) {
  for (const visit of visits) {
    if (new Date(visit.start) > store.now() && visit.status !== 'done') {
      changeVisit(store, visit, {status: 'cancelled'});
      store.appointments.delete(visit.id);
    }
    Object.assign(visit, {userId: null, memberId: null});
    for (const reminder of remindersFor([account], visit)) {
      reminder.appointmentId = null;
    }
  }
}

export function appointmentCalls(store) {
  const ownVisit = (account, id) =>
    store.visitsOf(account).find(visit => visit.id === id);
  const present = (account, visit) => ({
    ...store.withFacility(visit),
    memberName: findMember(account, visit.memberId)?.name ?? null,
  });

  return {
    appointments: account =>
      store
        .visitsOf(account)
        .sort(byTime('start'))
        .map(visit => present(account, visit)),

    book(account, request) {
      const {id, slotId, ...wanted} = parseRequest(bookingRequest, request);
      const slot = orNotFound(store.slots.get(slotId), 'slot');
      const patient = findMember(
        account,
        wanted.memberId ?? account.members[0].id,
      );
      const memberId = orNotFound(patient, 'member').isSelf ? null : patient.id;
      if (store.appointments.has(id)) {
        return present(
          account,
          checkRetry(ownVisit(account, id), slotId, memberId),
        );
      }
      const visits = store.visitsOf(account);
      const facts = {
        bookable: store.facility(slot.facilityId).bookingEnabled,
        start: slot.start,
        placesLeft: slot.capacity - store.booked(slotId),
        alreadyBooked: visits
          .filter(isActive)
          .some(
            visit => visit.slotId === slotId && visit.memberId === memberId,
          ),
        appointmentCount: visits.length,
      };
      checkBooking(facts, store.now());
      store.appointments.set(id, {
        id,
        userId: account.profile.id,
        memberId,
        facilityId: slot.facilityId,
        slotId,
        start: slot.start,
        end: slot.end,
        ticketNo: null,
        status: 'pending',
        createdAt: store.now().toISOString(),
      });
      return present(account, ownVisit(account, id));
    },

    cancelAppointment(account, id) {
      const visit = orNotFound(ownVisit(account, id), 'appointment');
      checkCancellation(visit, store.now());
      changeVisit(store, visit, {status: 'cancelled'});
      return present(account, visit);
    },
  };
}
