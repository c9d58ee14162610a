import {randomUUID} from 'node:crypto';
import {HOUR_MS} from '../../../domain/taiwanTime';
import {changeVisit} from './appointments';

const iso = time => new Date(time).toISOString();

/** The twin of `staffOf` in ../database.ts. */
export const staffOf = store => ({
  async setLive(code, live = true) {
    store.live[live ? 'add' : 'delete'](code);
    store.refresh();
  },

  async setQueue(facilityId, queue = {}) {
    store.queues.set(facilityId, {
      facilityId,
      session: 'morning',
      nowServing: 18,
      open: true,
      ...queue,
      updatedAt: iso(queue.updatedAt ?? store.now()),
    });
  },

  async addSlot(
    facilityId,
    {start, end = +new Date(start) + HOUR_MS, capacity = 3},
  ) {
    const id = randomUUID();
    store.slots.set(id, {
      id,
      facilityId,
      start: iso(start),
      end: iso(end),
      capacity,
    });
    return id;
  },

  async addNews(facilityId, news) {
    store.news.push({
      id: randomUUID(),
      facilityId,
      pinned: false,
      ...news,
      publishedAt: iso(news.publishedAt ?? '2027-01-01T00:00:00Z'),
    });
  },

  answer: async (id, status, ticketNo = null) =>
    changeVisit(store, store.appointments.get(id), {status, ticketNo}),
});
