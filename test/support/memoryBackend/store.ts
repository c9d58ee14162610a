import {isCalledOff} from '../../../domain/booking/rules';
import {facilitySummary} from '../../../domain/contract/facility';
import {notFound} from '../../../domain/refusals';
import {createSearchIndex} from '../../../domain/search/searchIndex';

export const byTime = field => (a, b) =>
  Date.parse(a[field]) - Date.parse(b[field]);

/** A field that is undefined would not have been sent. */
export const applyChange = (record, change) =>
  Object.assign(record, JSON.parse(JSON.stringify(change)));

export const findMember = (account, id) =>
  account.members.find(member => member.id === id);

export function orNotFound(record, what) {
  if (!record) {
    throw notFound(what);
  }
  return record;
}

/** The records, and the look-ups that several resources share. */
export function createStore(facilities, live, now) {
  let shown;
  let index;

  const store = {
    now,
    facilities,
    live: new Set(live),
    queues: new Map(),
    slots: new Map(),
    news: [],
    accounts: new Map(),
    sessions: new Map(),
    appointments: new Map(),
    feedback: new Map(),

    refresh() {
      index = undefined;
      shown = new Map(
        facilities.map(place => {
          const listed =
            place.listed && !place.closed && store.live.has(place.regionCode);
          const bookingEnabled = listed && place.bookingEnabled;
          return [place.id, {...place, listed, bookingEnabled}];
        }),
      );
    },
    index: () => (index ??= createSearchIndex([...shown.values()])),
    hasFacility: id => shown.has(id),
    facility: id => orNotFound(shown.get(id), 'facility'),
    summaryOf: id => facilitySummary.parse(store.facility(id)),
    queueOf: id => (store.facility(id).listed && store.queues.get(id)) || null,
    withFacility: record => ({
      ...record,
      facility: store.summaryOf(record.facilityId),
      queue: store.queueOf(record.facilityId),
    }),
    booked: slotId =>
      [...store.appointments.values()].filter(
        visit => visit.slotId === slotId && !isCalledOff(visit),
      ).length,
    visitsOf: account =>
      [...store.appointments.values()].filter(
        visit => visit.userId === account.profile.id,
      ),
    othersThan: account =>
      [...store.accounts.values()].filter(other => other !== account),
  };
  store.refresh();
  return store;
}
