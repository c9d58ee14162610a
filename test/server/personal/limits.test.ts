import {randomUUID} from 'node:crypto';
import {MAX_APPOINTMENTS} from '../../../domain/contract/appointment';
import {MAX_FAVOURITES} from '../../../domain/contract/favourite';
import {MAX_FEEDBACK_MESSAGES} from '../../../domain/contract/feedback';
import {MAX_REMINDERS} from '../../../domain/contract/reminder';
import {
  MAX_ENTRIES_PER_REPLY,
  MAX_WATER_ENTRIES,
} from '../../../domain/contract/water';
import {
  aGlass,
  aReminder,
  book,
  inHours,
  outcome,
  setUpWorld,
  tally,
  times,
} from '../../contract/world';
import {call, refusal} from '../../support/call';
import {startTestServer} from '../../support/server';

const world = setUpWorld(startTestServer);
const ONE_FITS = {ok: 1, '422 record_limit': 2};

let person;
let backend;
beforeEach(async () => {
  person = await world.signUp();
  backend = person.backend;
});
const seed = (sql, ...values) =>
  world.db.query(sql, [person.profile.id, ...values]);

test('favourites stop at their limit, and all are listed', async () => {
  await seed(
    `WITH places AS (
       INSERT INTO facilities (id, type, name, display_name, name_en, region_code, address)
       SELECT n, 'clinic', '診所', '診所', 'Clinic', 'TPE', '臺北市' FROM generate_series(2, $2) n
       RETURNING id)
     INSERT INTO favourites (user_id, facility_id) SELECT $1, id FROM places`,
    MAX_FAVOURITES,
  );
  expect(
    await tally(times(3, n => backend.addFavourite(world.pharmacyIds[n]))),
  ).toEqual(ONE_FITS);
  expect(await outcome(backend.addFavourite('2'))).toBe('ok');
  expect(await backend.favourites()).toHaveLength(MAX_FAVOURITES);
});

test('reminders stop at their limit, and can still be edited', async () => {
  await seed(
    `INSERT INTO reminders (user_id, type, title, fire_at)
     SELECT $1, 'other', '吃藥', now() FROM generate_series(2, $2)`,
    MAX_REMINDERS,
  );
  const save = id => backend.saveReminder(id, aReminder());
  expect(await tally(times(3, () => save(randomUUID())))).toEqual(ONE_FITS);
  const reminders = await backend.reminders();
  expect(reminders).toHaveLength(MAX_REMINDERS);
  expect(await outcome(save(reminders[0].id))).toBe('ok');
});

test('appointments stop at their limit', async () => {
  const slots = await Promise.all(times(3, () => world.addSlot()));
  await seed(
    `INSERT INTO appointments (user_id, member_id, facility_id, slot_id, status)
     SELECT $1, $2, $3, $4, 'cancelled' FROM generate_series(2, $5)`,
    person.self.id,
    world.clinic.id,
    slots[0],
    MAX_APPOINTMENTS,
  );
  expect(await tally(slots.map(id => book(backend, id)))).toEqual(ONE_FITS);
  expect(await backend.appointments()).toHaveLength(MAX_APPOINTMENTS);
});

test('feedback stops at its limit', async () => {
  await seed(
    `INSERT INTO feedback (user_id, kind, message)
     SELECT $1, 'suggestion', '好用' FROM generate_series(2, $2)`,
    MAX_FEEDBACK_MESSAGES,
  );
  const send = () =>
    backend.sendFeedback({kind: 'suggestion', message: '好用'});
  expect(await tally(times(3, send))).toEqual(ONE_FITS);
});

test('water stops at its limit, where a retry and an undo still work', async () => {
  await seed(
    'UPDATE users SET water_entries_logged = $2 WHERE id = $1',
    MAX_WATER_ENTRIES - 2,
  );
  await backend.deleteWaterEntry(randomUUID());
  const glasses = times(2, () => aGlass(person.self.id));
  const receipt = {
    stored: [glasses[0].id],
    refused: [{id: glasses[1].id, code: 'record_limit'}],
  };

  expect(await backend.sendWaterEntries(glasses)).toEqual(receipt);
  expect(await backend.sendWaterEntries(glasses)).toEqual(receipt);
  expect(await outcome(backend.deleteWaterEntry(glasses[0].id))).toBe('ok');
  expect(await outcome(backend.deleteWaterEntry(randomUUID()))).toBe(
    '422 record_limit',
  );
});

test('too wide a range of water is refused, not cut short', async () => {
  await seed(
    `INSERT INTO water_entries (member_id, ml, logged_at)
     SELECT id, 250, $2::timestamptz - n * interval '1 hour'
     FROM members, generate_series(0, $3) n WHERE owner_id = $1`,
    inHours(0),
    MAX_ENTRIES_PER_REPLY,
  );
  await expect(backend.waterEntries({})).rejects.toThrow('narrow from and to');
  expect(await backend.waterEntries({from: inHours(-99)})).toHaveLength(100);
});

test.each([
  'POST /members',
  'PATCH /members/1',
  'DELETE /members/1',
  'GET /water-entries?from=yesterday',
  'POST /water-entries',
  'DELETE /water-entries/1',
  'PUT /favourites/%00',
  'DELETE /favourites/%00',
  'PUT /pins',
  'POST /appointments',
  'POST /appointments/1/cancel',
  'PUT /reminders/1',
  'DELETE /reminders/1',
  'POST /feedback',
])('%s with no body is malformed', async route => {
  expect(await call(world, route, person)).toMatchObject(
    refusal(400, 'invalid_request'),
  );
});
