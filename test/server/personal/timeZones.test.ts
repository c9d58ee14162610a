import {randomUUID} from 'node:crypto';
import fc from 'fast-check';
import {
  aGlass,
  aReminder,
  book,
  inHours,
  outcome,
  setUpWorld,
  times,
} from '../../contract/world';
import {startTestServer} from '../../support/server';
import {moveTo, ZONES} from '../../support/timeZone';

const world = setUpWorld(startTestServer);

/** Moves the process, and every connection that its pool can hold. */
async function moveServerTo(zone) {
  moveTo(zone);
  const {db} = world.context;
  for (const client of await Promise.all(
    times(db.options.max, () => db.connect()),
  )) {
    await client.query(`SET TIME ZONE '${zone}'`);
    client.release();
  }
}

test.each(ZONES)('the time rules are the same in %s', async zone => {
  await moveServerTo(zone);
  const {backend, self} = await world.signUp();
  const bookIn = async hours => book(backend, await world.addSlot(hours));
  const cancelIn = async hours =>
    backend.cancelAppointment((await bookIn(hours)).id);
  const remind = fields =>
    backend.saveReminder(randomUUID(), aReminder(fields));

  expect(await outcome(bookIn(0))).toBe('422 slot_started');
  expect(await outcome(cancelIn(0.99))).toBe('422 cancel_too_late');
  expect(await cancelIn(1)).toMatchObject({
    status: 'cancelled',
    start: inHours(1),
    createdAt: inHours(0),
  });

  expect(await outcome(remind({fireAt: inHours(0)}))).toBe(
    '422 time_has_passed',
  );
  expect(await remind({fireAt: '2027-03-14T07:45:00+08:00'})).toMatchObject({
    fireAt: inHours(0.25),
  });
  const daily = {repeatDays: 1, wallClock: '2027-03-14T07:00'};
  world.setClock(inHours(-1));
  await remind({...daily, fireAt: inHours(-0.5)});
  world.setClock(inHours(0));
  expect((await backend.reminders()).at(-1)).toMatchObject({
    ...daily,
    fireAt: inHours(23.5),
  });

  const today = aGlass(self.id);
  const yesterday = aGlass(self.id, {loggedAt: '2027-03-13T23:59:00+08:00'});
  await backend.sendWaterEntries([today, yesterday]);
  expect(
    await backend.waterEntries({from: '2027-03-14T00:00:00+08:00'}),
  ).toEqual([today]);

  const soon = await bookIn(0.25);
  await backend.deleteAccount();
  expect(await world.booked(soon.slotId)).toBe(0);
});

test.each(ZONES)(
  'any instant comes back from PostgreSQL unchanged in %s',
  async zone => {
    await moveServerTo(zone);
    const anyDate = fc.date({
      min: new Date(0),
      max: new Date('9999-12-31'),
      noInvalidDate: true,
    });
    const instants = [
      ...fc.sample(anyDate, 200).map(date => date.toISOString()),
      inHours(0),
    ];
    const {rows} = await world.context.db.query(
      `SELECT at, at + '999 microseconds' AS finer FROM unnest($1::timestamptz[]) AS at`,
      [instants],
    );
    expect(rows).toEqual(instants.map(at => ({at, finer: at})));
  },
);
