import {
  DEMO_LOGIN,
  prepareDemoAccount,
} from '../../dev/demoAccount/demoAccount';
import {createSimulator} from '../../dev/simulator/simulator';
import {liveNumber} from '../../domain/queue';
import {sessionOfSlot, taiwanInstant} from '../../domain/taiwanTime';
import {startTestServer} from '../support/server';

const EVERY_SESSION = 2 ** 21 - 1;

let server, now;

beforeEach(async () => {
  now = taiwanInstant('2027-03-10', '00:05');
  server = await startTestServer({
    now: () => now,
    facilities: [
      {type: 'pharmacy', specialties: []},
      {specialties: ['牙科'], usualWeek: EVERY_SESSION},
      {specialties: ['中醫一般科'], usualWeek: EVERY_SESSION},
    ],
  });
});
afterEach(() => server.stop());

async function openDemoAccount({withVisits}) {
  await prepareDemoAccount(server.db, {provider: 'google', withVisits}, now);
  await server.refresh();
  const {profile, backend} = await server.signIn(DEMO_LOGIN.subject);
  return {
    profile,
    members: await backend.members(),
    water: await backend.waterEntries({}),
    favourites: await backend.favourites(),
    reminders: await backend.reminders(),
    visits: await backend.appointments(),
  };
}

test('has a family, water, pins, reminders and visits, and asking again doubles nothing', async () => {
  await createSimulator(server.db, () => now).step();
  const account = await openDemoAccount({withVisits: true});

  expect(account.profile.regionCode).toBe('TNN');
  expect(account.members).toMatchObject([
    {isSelf: true},
    {name: '媽媽', goalMl: 1750},
    {name: '女兒'},
  ]);
  const lastDrink = Date.parse(account.water.at(-1).loggedAt);
  expect(lastDrink).toBeGreaterThanOrEqual(+taiwanInstant('2027-03-10'));
  expect(lastDrink).toBeLessThanOrEqual(+now);
  expect(account.favourites.map(({pinned}) => pinned)).toEqual([
    true,
    true,
    true,
    false,
    false,
  ]);
  expect(account.reminders.filter(({active}) => active)).toHaveLength(5);
  expect(account.visits.map(({status}) => status)).toEqual([
    'done',
    'done',
    'confirmed',
    'confirmed',
    'confirmed',
  ]);

  expect(await openDemoAccount({withVisits: true})).toEqual(account);
});

test('has a visit under way at any hour, with its ticket ahead of the queue', async () => {
  const simulator = createSimulator(server.db, () => now);
  for (const clock of ['00:05', '04:30', '12:59', '13:00', '18:17', '23:59']) {
    now = taiwanInstant('2027-03-10', clock);
    await simulator.step();
    const {visits} = await openDemoAccount({withVisits: true});
    const visit = visits.find(
      ({start, end}) => Date.parse(start) <= now && now < Date.parse(end),
    );
    const toGo = visit.ticketNo - (liveNumber(visit.queue, now) ?? NaN);

    expect(visits).toHaveLength(5);
    expect(visit.queue.session).toBe(sessionOfSlot(visit.start));
    expect(toGo).toBeGreaterThan(2);
    expect(toGo).toBeLessThan(20);
  }
});

test('has no visits while the simulator is off', async () => {
  const {visits, favourites} = await openDemoAccount({withVisits: false});
  expect(visits).toEqual([]);
  expect(favourites).toHaveLength(3);
});
