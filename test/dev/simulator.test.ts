import {dropDatabase} from '../../dev/localDatabase';
import {createScratchDatabase} from '../../dev/scratchDatabase';
import {createSimulator} from '../../dev/simulator/simulator';
import {moveQueues} from '../../dev/simulator/queues';
import {fillSlots} from '../../dev/simulator/slots';
import {loadListedClinics} from '../../dev/simulator/timetable';
import {isOpen, sessionBit} from '../../domain/hours';
import {isQueueStale} from '../../domain/queue';
import {MINUTE_MS, taiwanInstant, taiwanTime} from '../../domain/taiwanTime';
import {loadQueue} from '../../server/facilities/queues';
import {createTestDatabase, insertFacility} from '../support/database';

// Lunar New Year's holidays take the Wednesday after this one.
const WEDNESDAY = '2027-02-03';
const FIRST_STEP = taiwanInstant(WEDNESDAY, '07:00');

let morning, database, db, clinic, simulator, now;

const rowsOf = async (sql, ...values) => (await db.query(sql, values)).rows;
const queueOf = id => loadQueue(db, id);

function stepAt(clock, date = WEDNESDAY) {
  now = taiwanInstant(date, clock);
  return simulator.step();
}

const slotsOf = async ({id}) =>
  rowsOf('SELECT * FROM slots WHERE facility_id = $1 ORDER BY starts_at', id);
const datesOf = slots => [
  ...new Set(slots.map(slot => taiwanTime(slot.starts_at).date)),
];

/** Returns a function that reads the booking's status and ticket. */
async function book(clock) {
  const [{id}] = await rowsOf(
    `INSERT INTO appointments (facility_id, slot_id, created_at)
     SELECT facility_id, id, $3 FROM slots WHERE facility_id = $1 AND starts_at = $2 RETURNING id`,
    clinic.id,
    taiwanInstant(WEDNESDAY, clock),
    now,
  );
  return async () =>
    (
      await rowsOf(
        'SELECT status, ticket_no AS ticket FROM appointments WHERE id = $1',
        id,
      )
    )[0];
}

// Laying out a fortnight of slots is slow, so each test gets a copy of one morning.
beforeAll(async () => {
  morning = await createTestDatabase();
  clinic = await insertFacility(morning.db, {
    id: '3521000001',
    usualWeek: sessionBit(3, 'morning') | sessionBit(3, 'evening'),
  });
  await createSimulator(morning.db, () => FIRST_STEP).step();
  await morning.db.end();
});
afterAll(() => dropDatabase(morning.url, morning.name));

beforeEach(async () => {
  database = await createScratchDatabase(morning.name);
  db = database.db;
  now = FIRST_STEP;
  simulator = createSimulator(db, () => now);
});
afterEach(() => database.drop());

test('lists a real clinic without touching its hours, with slots only when it is open', async () => {
  expect(
    await rowsOf(
      'SELECT listed, hours FROM facilities WHERE id = $1',
      clinic.id,
    ),
  ).toEqual([{listed: true, hours: []}]);
  const slots = await slotsOf(clinic);
  expect(datesOf(slots)).toEqual([WEDNESDAY, '2027-02-17']);
  expect(
    slots.filter(slot => !isOpen(clinic, taiwanTime(slot.starts_at))),
  ).toEqual([]);

  await stepAt('07:00', '2027-02-11');
  expect(datesOf(await slotsOf(clinic))).toEqual(['2027-02-17', '2027-02-24']);
});

test('a queue rises, sometimes goes back, closes with the clinic and starts again in the next session', async () => {
  const listed = (await loadListedClinics(db)).filter(
    ({id}) => id === clinic.id,
  );
  const numbers = [];
  for (let minute = 0; minute < 120; minute++) {
    await moveQueues(
      db,
      listed,
      +taiwanInstant(WEDNESDAY, '09:00') + minute * MINUTE_MS,
    );
    numbers.push((await queueOf(clinic.id)).nowServing);
  }
  expect(numbers.at(-1)).toBeGreaterThan(numbers[0] + 10);
  expect(numbers.some((number, i) => number < numbers[i - 1])).toBe(true);

  await stepAt('15:00');
  expect(await queueOf(clinic.id)).toMatchObject({open: false});
  await stepAt('18:00');
  expect(await queueOf(clinic.id)).toMatchObject({
    open: true,
    session: 'evening',
    nowServing: 1,
  });
});

test('at night every live city has a fresh queue, and two have gone stale', async () => {
  await stepAt('03:20', '2027-02-04');
  const open = await rowsOf(
    `SELECT region_code, updated_at AS "updatedAt"
     FROM queue_status JOIN online_facilities ON id = facility_id WHERE open`,
  );
  const fresh = open.filter(queue => !isQueueStale(queue, now));
  expect(new Set(fresh.map(queue => queue.region_code))).toEqual(
    new Set(['TPE', 'NWT', 'TXG', 'TNN', 'KHH']),
  );
  expect(open.length - fresh.length).toBe(2);
});

test('a booking gets a ticket that is called within its slot, and is done afterwards', async () => {
  const [first, second, evening] = [
    await book('10:00'),
    await book('10:00'),
    await book('18:00'),
  ];
  await simulator.step();
  expect(await first()).toEqual({status: 'pending', ticket: null});

  await stepAt('09:59');
  const tickets = [(await first()).ticket, (await second()).ticket];
  expect(tickets[0]).not.toBe(tickets[1]);
  expect(await evening()).toEqual({status: 'confirmed', ticket: 1});
  expect((await queueOf(clinic.id)).nowServing).toBeLessThan(
    Math.min(...tickets),
  );
  await stepAt('10:29');
  expect((await queueOf(clinic.id)).nowServing).toBeGreaterThanOrEqual(
    Math.max(...tickets),
  );

  await stepAt('12:00');
  expect([(await first()).status, (await evening()).status]).toEqual([
    'done',
    'confirmed',
  ]);
});

test('rejects only the next booking made', async () => {
  const before = await book('09:00');
  now = new Date(+now + 1);
  simulator.rejectNext();
  const next = await book('09:30');
  now = new Date(+now + 1);
  const after = await book('10:00');
  await stepAt('07:01');
  const answers = await Promise.all([before(), next(), after()]);
  expect(answers.map(({status}) => status)).toEqual([
    'confirmed',
    'rejected',
    'confirmed',
  ]);
});

test('fills the first free day, and a restart neither undoes that nor doubles anything', async () => {
  await book('09:00');
  await fillSlots(db, {facilityId: clinic.id}, +now);
  const free = (await slotsOf(clinic)).filter(
    slot => slot.booked < slot.capacity,
  );
  expect(datesOf(free)).toEqual(['2027-02-17']);

  const totals = () =>
    rowsOf(`SELECT (SELECT count(*) FROM facilities) AS places, (SELECT count(*) FROM news_items) AS news,
              count(*) AS slots, sum(capacity) AS capacity, sum(booked) AS booked FROM slots`);
  const before = await totals();
  await createSimulator(db, () => now).step();
  expect(await totals()).toEqual(before);
});
