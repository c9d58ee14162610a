import {taiwanTime} from '../../domain/taiwanTime';
import type {Database} from '../../server/database/pool';
import {takeTurns} from '../takeTurns';
import {createCounter} from './bookings';
import {listClinics} from './listClinics';
import {moveQueues} from './queues';
import {topUpSlots} from './slots';
import {loadListedClinics} from './timetable';

export type Simulator = ReturnType<typeof createSimulator>;

/** Plays the staff edition, through the tables that it shares with the API. */
export function createSimulator(db: Database, clock: () => Date) {
  const counter = createCounter(db);
  let preparedDate: string | undefined;

  const prepareDay = (now: number) =>
    takeTurns(db, async client => {
      await listClinics(client, now);
      await topUpSlots(client, await loadListedClinics(client), now);
    });

  return {
    rejectNext: () => counter.rejectNext(clock().getTime()),

    /** Brings every listed clinic up to the present. */
    async step() {
      const now = clock().getTime();
      const {date} = taiwanTime(now);
      if (date !== preparedDate) {
        await prepareDay(now);
        preparedDate = date;
      }
      const clinics = await loadListedClinics(db);
      await moveQueues(db, clinics, now);
      await counter.answerBookings(clinics, now);
      await counter.closePastVisits(now);
    },
  };
}
