import {randomBytes, randomUUID} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {aReminder, book, outcome, setUpWorld} from '../../contract/world';
import {staffOf} from '../../support/database';
import {startTestServer} from '../../support/server';
import {allTables} from './tables';

const world = setUpWorld(startTestServer);

describe('under the staff role', () => {
  // Roles belong to the whole PostgreSQL server, so each run makes its own.
  const role = `zhenhao_staff_${randomBytes(6).toString('hex')}`;
  let client;
  let staff;

  beforeAll(async () => {
    const script = readFileSync('server/staff/role.sql', 'utf8').replaceAll(
      'zhenhao_staff',
      role,
    );
    await world.db.query(`${script} ${script} GRANT ${role} TO CURRENT_USER`);
    client = await world.db.connect();
    await client.query(`SET ROLE ${role}`);
    staff = staffOf(client);
  });
  afterEach(() => client.query('ROLLBACK'));
  afterAll(async () => {
    client.release(true);
    await world.db.query(`DROP OWNED BY ${role}; DROP ROLE ${role}`);
  });

  async function columnsWith(right) {
    const {rows} = await world.db.query(
      `SELECT table_name, string_agg(column_name, ' ' ORDER BY column_name) AS columns
       FROM information_schema.columns WHERE table_schema = 'public'
         AND has_column_privilege($1, table_schema || '.' || table_name, column_name, $2)
       GROUP BY table_name`,
      [role, right],
    );
    return Object.fromEntries(rows.map(row => [row.table_name, row.columns]));
  }

  async function untilTheServerWaits() {
    const waiting = `SELECT FROM pg_stat_activity WHERE datname = current_database()
                     AND (wait_event_type = 'Lock' OR wait_event = 'PgSleep')`;
    while ((await world.db.query(waiting)).rowCount === 0) {}
  }

  test('exactly the shared columns can be written', async () => {
    const ownTables = {
      queue_status: 'facility_id now_serving open session updated_at',
      slots: 'capacity ends_at facility_id starts_at',
      news_items: 'facility_id pinned published_at text',
    };
    expect(await columnsWith('INSERT')).toEqual(ownTables);
    expect(await columnsWith('UPDATE')).toEqual({
      ...ownTables,
      regions: 'live',
      facilities: 'booking_enabled hours listed verified',
      appointments: 'status ticket_no',
    });
  });

  test('nothing personal can be read or deleted', async () => {
    const own = ['news_items', 'queue_status', 'slots'];
    const readable = ['facilities', 'regions', ...own];
    const allowed = sql =>
      client.query(sql).then(
        () => true,
        () => false,
      );
    for (const table of await allTables(world.db)) {
      expect({
        table,
        read: await allowed(`SELECT * FROM ${table}`),
        deleted: await allowed(`DELETE FROM ${table} WHERE false`),
      }).toEqual({
        table,
        read: readable.includes(table),
        deleted: own.includes(table),
      });
    }
    const {appointments, ...rest} = await columnsWith('SELECT');
    expect(appointments).toBe(
      'created_at facility_id id slot_id status ticket_no',
    );
    expect(Object.keys(rest).sort()).toEqual(readable.sort());
  });

  test("the manual's example puts a clinic online", async () => {
    const {id} = world.unlisted;
    const [, example] = /```sql\n(.*?)```/s.exec(
      readFileSync('docs/staff.md', 'utf8'),
    );
    const {backend} = await world.signIn();
    await backend.addFavourite(id);
    expect(await backend.favourites()).toMatchObject([
      {facility: {verified: false}, queue: null},
    ]);

    await client.query(example.replaceAll('3521000000', id));
    await world.refresh();

    expect(await backend.favourites()).toMatchObject([
      {facility: {verified: true}, queue: {nowServing: 18}},
    ]);
    expect(await world.guest.facility(id)).toMatchObject({
      verified: true,
      bookingEnabled: true,
      hours: [{day: 1}],
      news: [{pinned: true}],
    });
    expect(await world.guest.queue(id)).toMatchObject({nowServing: 18});
    expect(await world.guest.slots(id, {date: '2027-03-15'})).toMatchObject([
      {capacity: 6},
    ]);
  });

  test('a rejection frees the place and turns the reminder off', async () => {
    const {backend, visit} = await world.signUpFamily();
    await staff.answer(visit.id, 'rejected');
    expect(await world.booked(visit.slotId)).toBe(0);
    expect(await backend.reminders()).toMatchObject([{active: false}]);
  });

  test('a slot cannot be overbooked, or deleted from under a patient', async () => {
    const slotId = await world.addSlot(24, 1);
    const first = await book((await world.signIn()).backend, slotId);
    await staff.answer(first.id, 'rejected');
    await book((await world.signIn()).backend, slotId);
    const onSlot = sql => client.query(`${sql} WHERE id = $1`, [slotId]);

    await expect(staff.answer(first.id, 'confirmed')).rejects.toThrow(
      'slot_within_capacity',
    );
    await expect(onSlot('UPDATE slots SET capacity = 0')).rejects.toThrow(
      'slot_within_capacity',
    );
    await expect(onSlot('DELETE FROM slots')).rejects.toMatchObject({
      code: '23503',
    });
  });

  test('a slot keeps its time while it has bookings', async () => {
    const {visit} = await world.signUpFamily();
    const change = sql =>
      client.query(`UPDATE slots SET ${sql} WHERE id = $1`, [visit.slotId]);
    const move = column => change(`${column} = ${column} + '10 minutes'`);

    for (const column of ['starts_at', 'ends_at']) {
      await expect(move(column)).rejects.toMatchObject({
        constraint: 'booked_slot_keeps_its_time',
      });
    }
    await change('starts_at = starts_at, capacity = 5');
    await staff.answer(visit.id, 'rejected');
    expect((await move('starts_at')).rowCount).toBe(1);
  });

  async function storedPeriod(fields) {
    const {rows} = await client.query(
      'UPDATE facilities SET hours = $2 WHERE id = $1 RETURNING hours',
      [
        world.clinic.id,
        JSON.stringify([{day: 1, open: '09:00', close: '24:00:00', ...fields}]),
      ],
    );
    return rows[0].hours[0];
  }

  test.each([
    {open: '9:00'},
    {open: '09:00:00'},
    {open: '0900'},
    {open: ' ０９：００'},
    {day: '1'},
  ])('hours with %j are tidied', async fields => {
    expect(await storedPeriod(fields)).toEqual({
      day: 1,
      open: '09:00',
      close: '24:00',
    });
  });

  test.each([
    {open: '9'},
    {open: '9:0'},
    {open: '09:00:30'},
    {close: '9:00 PM'},
    {close: '24:30'},
    {close: undefined},
    {day: 1.5},
    {day: 'Mon'},
  ])('hours with %j are refused, naming the place', fields =>
    expect(storedPeriod(fields)).rejects.toThrow(
      `facility ${world.clinic.id} has {`,
    ),
  );

  test.each(['-infinity', 'infinity', '280000-01-01'])(
    '%s is no time',
    async time => {
      const {id} = world.clinic;
      const addSlot = `INSERT INTO slots (facility_id, starts_at, ends_at, capacity)
                     VALUES ($1, least($2, now()), greatest($2, now()), 1)`;
      await expect(staff.setQueue(id, {updatedAt: time})).rejects.toThrow(
        'updated_at_in_range',
      );
      await expect(
        staff.addNews(id, {text: '休診', publishedAt: time}),
      ).rejects.toThrow('published_at_in_range');
      await expect(client.query(addSlot, [id, time])).rejects.toThrow(
        '_at_in_range',
      );
    },
  );

  test("functions with their owner's rights are out of reach, and have a fixed search path", async () => {
    const {rows} = await client.query(
      `SELECT DISTINCT has_function_privilege(oid, 'EXECUTE') AS callable, proconfig
       FROM pg_proc WHERE prosecdef`,
    );
    expect(rows).toEqual([
      {callable: false, proconfig: ['search_path=public, pg_temp']},
    ]);
  });

  test('rejecting a whole slot passes over a cancelled booking', async () => {
    const {backend, visit} = await world.signUpFamily();
    await book(backend, visit.slotId);
    await book((await world.signIn()).backend, visit.slotId);
    await backend.cancelAppointment(visit.id);

    const {rowCount} = await client.query(
      `UPDATE appointments SET status = 'rejected' WHERE slot_id = $1`,
      [visit.slotId],
    );
    expect([rowCount, await world.booked(visit.slotId)]).toEqual([2, 0]);
  });

  test.each([
    [
      'a cancellation',
      ({backend, visit}) => backend.cancelAppointment(visit.id),
    ],
    [
      "a member's deletion",
      ({backend, child}) => backend.deleteMember(child.id),
    ],
    ["an account's deletion", ({backend}) => backend.deleteAccount()],
  ])(
    'holding a slot and then taking its booking does not deadlock with %s',
    async (_, leave) => {
      const family = await world.signUpFamily();
      const other = await book(
        (await world.signIn()).backend,
        family.visit.slotId,
      );

      await client.query('BEGIN');
      await staff.answer(other.id, 'rejected');
      const left = outcome(leave(family));
      await untilTheServerWaits();
      await staff.answer(family.visit.id, 'confirmed', 1);
      await client.query('COMMIT');

      expect(await left).toBe('ok');
      expect(await world.booked(other.slotId)).toBe(0);
    },
  );

  test('a reminder saved during a rejection is not left on', async () => {
    const {backend, visit} = await world.signUpFamily();
    await client.query('BEGIN');
    await staff.answer(visit.id, 'rejected');
    const saved = outcome(
      backend.saveReminder(randomUUID(), aReminder({appointmentId: visit.id})),
    );
    await untilTheServerWaits();
    await client.query('COMMIT');

    expect(await saved).toBe('422 appointment_cancelled');
  });
});
