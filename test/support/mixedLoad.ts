import {randomUUID} from 'node:crypto';
import {setTimeout as pause} from 'node:timers/promises';
import {call} from './call';

const RETRY_MS = 20;
/** A prime, so that the dropped reply falls on each kind of request in turn. */
const DROP_EVERY = 7;

/**
 * Each person logs water, books and cancels without a break, and sends each request
 * again until it is answered, as a phone does. Records what the servers acknowledged.
 */
export function startMixedLoad({servers, people, slotIds}) {
  const load = {
    water: [],
    bookings: {},
    statuses: [],
    unanswered: 0,
    dropped: 0,
  };
  let sent = 0;
  let running = true;
  let abandoned = false;

  async function send(route, options) {
    while (!abandoned) {
      const turn = ++sent;
      const reply = await call(
        servers[turn % servers.length],
        route,
        options,
      ).catch(() => null);
      if (!reply) {
        load.unanswered++;
      } else if (turn % DROP_EVERY === 0 && reply.status < 300) {
        load.dropped++;
      } else {
        load.statuses.push(reply.status);
        if (reply.status !== 503) {
          return reply;
        }
      }
      await pause(RETRY_MS);
    }
    return {body: {}};
  }

  async function act({token, memberId}, round) {
    const loggedAt = '2027-01-01T00:00:00Z';
    const entries = [{id: randomUUID(), memberId, ml: 250, loggedAt}];
    const receipt = await send('POST /water-entries', {token, json: {entries}});
    load.water.push(...(receipt.body.stored ?? []));

    const id = randomUUID();
    const slotId = slotIds[round % slotIds.length];
    const booking = await send('POST /appointments', {
      token,
      json: {id, slotId},
    });
    if (booking.status === 201) {
      load.bookings[id] = booking.body.status;
      return id;
    }
  }

  const workers = people.map(async (person, index) => {
    let held;
    for (let round = index; running; round++) {
      const booked = await act(person, round);
      if (held) {
        const {body} = await send(`POST /appointments/${held}/cancel`, person);
        load.bookings[held] = body.status;
      }
      held = booked;
    }
  });

  return Object.assign(load, {
    /** Lets each person finish their round. */
    async finish() {
      running = false;
      await Promise.all(workers);
    },
    abandon() {
      running = false;
      abandoned = true;
    },
  });
}
