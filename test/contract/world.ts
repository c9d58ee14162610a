import {randomUUID} from 'node:crypto';
import {HOUR_MS, taiwanTime} from '../../domain/taiwanTime';

/** 07:30 on a Sunday in Taipei: still Saturday in UTC, and the eve of summer time in Los Angeles. */
const START = Date.parse('2027-03-14T07:30:00+08:00');

export const inHours = hours => new Date(START + hours * HOUR_MS).toISOString();

const BOOKABLE = {listed: true, bookingEnabled: true};
const PLACES = {
  clinic: {...BOOKABLE, name: '安心牙醫診所', specialties: ['牙科']},
  bookingOff: {listed: true},
  unlisted: {bookingEnabled: true},
  notLive: {...BOOKABLE, regionCode: 'KHH'},
  closed: {...BOOKABLE, closed: true},
};
const PHARMACIES = Array(10).fill({type: 'pharmacy', name: '康和藥局'});

/** 'ok', or a refusal's status and code. */
export const outcome = call =>
  call.then(
    () => 'ok',
    error => `${error.status} ${error.code ?? error}`,
  );

/** How often each outcome came. */
export async function tally(calls) {
  const counts = {};
  for (const result of await Promise.all(calls.map(outcome))) {
    counts[result] = (counts[result] ?? 0) + 1;
  }
  return counts;
}

export const times = (length, make) =>
  Array.from({length}, (_, index) => make(index));

export const aGlass = (memberId, fields) => ({
  id: randomUUID(),
  memberId,
  ml: 250,
  loggedAt: inHours(0),
  ...fields,
});

export const aReminder = fields => ({
  type: 'prescription',
  title: '領藥',
  fireAt: inHours(5),
  ...fields,
});

export const book = (backend, slotId, memberId = null) =>
  backend.book({id: randomUUID(), slotId, memberId});

/** One backend for the enclosing block, with a clock that each test finds at START. */
export function setUpWorld(start) {
  let time = START;

  const world = {
    setClock: instant => (time = +new Date(instant)),

    async signUp(...identity) {
      const person = await world.signIn(...identity);
      const [self] = await person.backend.members();
      return {...person, self};
    },

    addSlot: (hours = 24, capacity = 3, place = world.clinic) =>
      world.staff.addSlot(place.id, {start: inHours(hours), capacity}),

    async booked(slotId) {
      const range = {date: taiwanTime(START).date, days: 31};
      const slots = await world.guest.slots(world.clinic.id, range);
      return slots.find(slot => slot.id === slotId).booked;
    },

    /** An account with one record of every kind. */
    async signUpFamily(...identity) {
      const person = await world.signUp(...identity);
      const {backend} = person;
      const child = await backend.addMember({name: '小安'});
      const glass = aGlass(child.id);
      await backend.sendWaterEntries([glass]);
      await backend.addFavourite(world.clinic.id);
      await backend.setPins([world.clinic.id]);
      const visit = await book(backend, await world.addSlot(), child.id);
      const reminder = await backend.saveReminder(
        randomUUID(),
        aReminder({appointmentId: visit.id}),
      );
      return {...person, child, glass, visit, reminder};
    },
  };

  beforeAll(async () => {
    const started = await start({
      facilities: [...Object.values(PLACES), ...PHARMACIES],
      live: ['TNN'],
      now: () => new Date(time),
    });
    Object.assign(world, started);
    Object.keys(PLACES).forEach(
      (name, index) => (world[name] = started.facilities[index]),
    );
    world.pharmacyIds = started.facilities
      .slice(-PHARMACIES.length)
      .map(({id}) => id);
  });
  beforeEach(() => {
    time = START;
  });
  afterAll(() => world.stop?.());

  return world;
}
