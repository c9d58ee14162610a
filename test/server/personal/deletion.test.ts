import {randomUUID} from 'node:crypto';
import {writesOn} from '../../contract/privacy';
import {book, inHours, outcome, setUpWorld, tally} from '../../contract/world';
import {startTestServer} from '../../support/server';
import {allTables} from './tables';

const world = setUpWorld(startTestServer);
const FEEDBACK = {kind: 'suggestion', message: '請加上停車資訊'};

async function everyRow() {
  const found = [];
  for (const table of await allTables(world.db)) {
    const {rows} = await world.db.query(`SELECT * FROM ${table}`);
    found.push(...rows.map(row => JSON.stringify({table, ...row})));
  }
  return found;
}

test('deleting an account leaves only a past visit that names nobody', async () => {
  await world.signUpFamily();
  const before = await everyRow();
  const addedRows = async () =>
    (await everyRow())
      .filter(row => !before.includes(row))
      .map(row => JSON.parse(row));

  const {backend, visit} = await world.signUpFamily();
  const past = await book(backend, await world.addSlot(1));
  await world.staff.answer(past.id, 'done', 4);
  await backend.cancelAppointment((await book(backend, visit.slotId)).id);
  await backend.deleteWaterEntry(randomUUID());
  await backend.sendFeedback(FEEDBACK);
  expect(new Set((await addedRows()).map(row => row.table)).size).toBe(11);

  world.setClock(inHours(2));
  await backend.deleteAccount();

  const left = await addedRows();
  const inTable = name => left.filter(row => row.table === name);
  expect(new Set(left.map(row => row.table))).toEqual(
    new Set(['appointments', 'slots', 'used_id_tokens']),
  );
  expect(inTable('appointments')).toMatchObject([
    {id: past.id, status: 'done', ticket_no: 4, user_id: null, member_id: null},
  ]);
  expect(Object.keys(inTable('used_id_tokens')[0])).toEqual([
    'table',
    'claims_hash',
    'expires_at',
  ]);
  expect(await world.booked(visit.slotId)).toBe(0);
  expect(await world.booked(past.slotId)).toBe(1);
  expect(await everyRow()).toEqual(expect.arrayContaining(before));
});

test('a request that races with deletion is carried out or refused, and leaves nothing', async () => {
  for (const turn of [0, 3, 6, 9, 12, 15]) {
    const family = await world.signUpFamily();
    const writes = writesOn(family).map(([, write]) => write);
    writes.splice(
      turn,
      0,
      backend => backend.deleteAccount(),
      backend => backend.sendFeedback(FEEDBACK),
      backend => book(backend, family.visit.slotId),
    );

    const outcomes = await tally(writes.map(write => write(family.backend)));
    expect(
      Object.keys(outcomes).filter(result => !/^(ok|4)/.test(result)),
    ).toEqual([]);
    expect(
      (await everyRow()).filter(row => row.includes(family.profile.id)),
    ).toEqual([]);
    expect(await world.booked(family.visit.slotId)).toBe(0);
  }
});

test('a sign-in that races with deletion succeeds', async () => {
  for (let round = 0; round < 5; round++) {
    const {backend} = await world.signIn('leaver');
    const calls = [world.signIn('leaver'), backend.deleteAccount()];
    expect(await Promise.all(calls.map(outcome))).toEqual(['ok', 'ok']);
  }
});
