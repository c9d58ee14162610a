import {QUEUE_POLL_MS} from '../../domain/queue';
import {HOUR_MS} from '../../domain/taiwanTime';
import {setUpWorld} from '../support/browser';
import {daily} from '../support/fixtures';
import {listed} from '../support/lists';

const NAMES = [...'一二三四五六七八九'].map(number => `第${number}診所`);

const world = setUpWorld({
  live: ['TNN'],
  facilities: [
    ...NAMES.map((name, index) => ({
      name,
      nameEn: `Clinic ${index + 1}`,
      lat: 22.9922 + (index + 1) * 0.0009,
      lng: 120.1851,
      hours: daily('09:00', '12:00'),
      listed: index === 0,
      bookingEnabled: index === 0,
    })),
    {name: '好晴藥局', type: 'pharmacy', specialties: []},
    ...Array(12).fill({lat: 23.01, lng: 120.1851}),
    {
      nameEn: 'Lunchtime Clinic',
      lat: 23.02,
      lng: 120.1851,
      hours: daily('12:00', '13:00'),
    },
    {
      name: '松菸診所',
      regionCode: 'TPE',
      district: '信義區',
      lat: 25.0412,
      lng: 121.5596,
    },
  ],
});

const featured = phone => async () =>
  (
    await phone
      .role('list', 'Featured favourites')
      .getByRole('listitem')
      .allInnerTexts()
  ).map(text => text.split('\n')[0]);

test('acceptance 1: a new account has no water, appointments or featured favourites', async () => {
  const phone = await world.open('/me');
  await phone.button('Sign in', {exact: true}).click();
  await phone.button('Continue with Apple').click();
  await phone.answer('Cancel');
  await phone.button('Continue with LINE').click();
  await phone.answer('New, empty account');

  await expect(phone.button('0% 0 / 2000 ml')).toBeShown();
  await expect(phone.text('No upcoming appointments')).toBeShown();
  await expect(phone.text('No featured favourites')).toBeShown();
});

test('acceptance 4: a ninth pin is refused, and Home shows eight in drag order', async () => {
  const account = await world.signIn();
  const ids = world.facilities.slice(0, 9).map(({id}) => id);
  await Promise.all(ids.map(account.backend.addFavourite));
  await account.backend.setPins(ids.slice(0, 8));
  const phone = await world.open('/', {account, height: 1400});
  await phone.button('Edit').click();

  const {mouse} = phone.page;
  await phone.button('Reorder Clinic 1').hover();
  const {x, y} = await phone.button('Reorder Clinic 3').boundingBox();
  await mouse.down();
  await mouse.move(x + 22, y + 22, {steps: 8});
  await mouse.up();
  await expect(phone.button('Reorder Clinic 1, now number 3')).toBeShown();

  await phone.button('Reorder Clinic 8').click();
  await phone.button('Move up').click();
  await phone.button('Close').click();

  await phone.button('Pin Clinic 9').click();
  await expect(phone.text('Unpin one first')).toBeShown();

  const order = [1, 2, 0, 3, 4, 5, 7, 6];
  await phone.button('Back').click();
  await expect(featured(phone)).toBecome(order.map(index => NAMES[index]));
  await expect(async () =>
    (await account.backend.favourites()).map(({facilityId}) => facilityId),
  ).toBecome([...order, 8].map(index => ids[index]));
});

test("a featured favourite's queue moves without the list being read again", async () => {
  const [{id}] = world.facilities;
  const account = await world.signIn();
  await account.backend.addFavourite(id);
  await account.backend.setPins([id]);
  await world.staff.setQueue(id, {nowServing: 7, updatedAt: world.now()});
  const phone = await world.open('/', {account});
  const card = phone.role('list', 'Featured favourites');
  await expect(card.getByText('Now serving 7')).toBeShown();

  const paths = [];
  phone.page.on('request', request =>
    paths.push(new URL(request.url()).pathname),
  );
  await world.staff.setQueue(id, {nowServing: 8, updatedAt: world.now()});
  await expect(async () => {
    await world.pass(QUEUE_POLL_MS);
    return card.getByText('Now serving 8').isVisible();
  }).toBecome(true);
  expect(paths).not.toContain('/api/favourites');
  await world.db.query('DELETE FROM queue_status');
});

test('a refused change rolls back, and a closed favourite stays, marked closed', async () => {
  const account = await world.signIn();
  const pharmacy = world.facilities[9];
  await account.backend.addFavourite(pharmacy.id);
  await world.db.query('UPDATE facilities SET closed = true WHERE id = $1', [
    pharmacy.id,
  ]);
  await world.refresh();

  const phone = await world.open('/favourites', {account});
  await expect(phone.button(/好晴藥局.*Closed down/)).toBeShown();
  await expect(phone.button(/^Call/)).toBeGone();

  await phone.set({offline: true});
  await phone.button(/^Pin/).click();
  await expect(phone.text('You are offline', {exact: true})).toBeShown();
  await expect(phone.text('0 / 8')).toBeShown();
});

test('nearby names its origin, and location is asked for only on request', async () => {
  await world.staff.setQueue(world.facilities[0].id, {updatedAt: world.now()});
  const phone = await world.open('/');
  await expect(
    phone.button(/第一診所.*0\.1\skm Open until 12:00 Now serving 18 Book/),
  ).toBeShown();
  await expect(phone.text('from the centre of Tainan')).toBeShown();
  expect(await phone.button(/^Call/).count()).toBe(5);
  expect(await phone.page.locator('dialog').count()).toBe(0);

  await phone.button('Near me').click();
  await phone.answer('Allow');
  await expect(phone.text('from your position')).toBeShown();
  await expect(phone.button(/松菸診所.*0\.2\skm/)).toBeShown();
  const saved = await phone.page.evaluate(() =>
    JSON.stringify({...localStorage, 'dev:phone': ''}),
  );
  expect(saved).not.toContain('121.5576');

  await phone.button('Taipei, change region').click();
  await expect(phone.role('radio', 'Tainan City Live')).toBeShown();
  expect(await phone.role('radio').count()).toBe(22);
  await phone.role('radio', 'Tainan City').click();
  await expect(phone.text('from the centre of Tainan')).toBeShown();

  await world.pass(3 * HOUR_MS);
  await expect(phone.text('Closed, opens tomorrow 09:00')).toBeShown();
  await expect(async () => (await listed(phone)).slice(3)).toBecome([
    'Clinic 4',
    'Lunchtime Clinic',
  ]);
  await expect(phone.button('call 119')).toBeGone();

  await world.pass(HOUR_MS);
  await expect(phone.button('Emergency: call 119')).toBeShown();
});

test('Home paints from the device while every request is still unanswered', async () => {
  const account = await world.signIn();
  const {id} = world.facilities[8];
  await account.backend.addFavourite(id);
  await account.backend.setPins([id]);
  const phone = await world.open('/', {account, offline: true});
  await expect(phone.button('Look in the phone book')).toBeShown();
  await expect(phone.text('Showing what is saved')).toBeGone();

  await phone.page.route('**/api/**', route => route.fulfill({status: 503}));
  await phone.set({offline: false});
  await expect(() => phone.text('could not be loaded').count()).toBecome(4);
  await phone.page.unrouteAll({behavior: 'wait'});
  await phone.button('Try again').first().click();

  const expectHome = async () => {
    await expect(phone.button('12% 250 / 2000 ml')).toBeShown();
    await expect(phone.text('第一診所')).toBeShown();
    await expect(phone.text('No upcoming appointments')).toBeShown();
    await expect(featured(phone)).toBecome(['第九診所']);
  };
  await phone.button('Add 250 ml').click();
  await expectHome();

  const asked = new Set();
  await phone.page.route('**/api/**', route =>
    asked.add(new URL(route.request().url()).pathname),
  );
  await phone.page.reload();
  await expectHome();
  const together = [
    'members',
    'water-entries',
    'facilities',
    'appointments',
    'favourites',
  ];
  await expect(() =>
    together.filter(path => asked.has(`/api/${path}`)),
  ).toBecome(together);
});
