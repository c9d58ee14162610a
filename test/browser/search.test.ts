import {setUpWorld} from '../support/browser';
import {daily} from '../support/fixtures';
import {
  choose,
  inputMethod,
  listed,
  scrollTo,
  watchFor,
} from '../support/lists';

const EVERY_SESSION = 2 ** 21 - 1;
const SEARCHES = '**/api/facilities?*';

const pharmacy = (name, nameEn, more) => ({
  type: 'pharmacy',
  specialties: [],
  name,
  nameEn,
  ...more,
});
const dentist = (nameEn, more) => ({
  name: '林牙醫診所',
  specialties: ['牙科'],
  nameEn,
  ...more,
});
const hospital = {type: 'hospital', hasEmergencyRoom: true};

const world = setUpWorld({
  live: ['TNN'],
  facilities: [
    pharmacy('日光藥局', 'Day Pharmacy', {hours: daily('08:00', '18:00')}),
    pharmacy('安平藥局', 'Usual Pharmacy', {usualWeek: EVERY_SESSION}),
    pharmacy('月光藥局', 'Evening Pharmacy', {hours: daily('18:00', '22:00')}),
    pharmacy('無名藥局', 'Unknown Pharmacy'),
    dentist('Booked Dental', {
      listed: true,
      verified: true,
      bookingEnabled: true,
      usualWeek: EVERY_SESSION,
    }),
    dentist('Verified Dental', {listed: true, verified: true}),
    dentist('Plain Dental'),
    dentist('Northern Dental', {
      regionCode: 'TPE',
      district: '大安區',
      address: '臺北市大安區和平東路1號',
      lat: 25.03,
      lng: 121.54,
      hours: daily('00:00', '06:00'),
    }),
    {...hospital, name: '台大醫院', nameEn: 'General Hospital'},
    {
      ...hospital,
      name: '嘉南療養院',
      nameEn: 'Psychiatric Hospital',
      psychiatric: true,
    },
    ...Array.from({length: 45}, (_, n) => ({
      name: '明亮眼科診所',
      nameEn: `Eye ${n}`,
      specialties: ['眼科'],
      lat: 23 + n / 1000,
    })),
  ],
});

test('acceptance 9: pharmacy and open now give only the pharmacies open at this time', async () => {
  const phone = await world.open('/search');
  const box = phone.role('searchbox');
  await choose(phone, 'Type', 'Pharmacy');
  await expect(async () => (await listed(phone)).length).toBecome(4);
  await phone.role('checkbox', 'Open now').click();
  await box.fill('pharmacy');
  await expect(phone.text('Best match first')).toBeShown();
  await expect(() => listed(phone)).toBecome([
    'Day Pharmacy',
    'Usual Pharmacy',
  ]);
  await expect(
    phone.button(/Day Pharmacy.*3.8.km.*Open until 18:00/),
  ).toBeShown();
});

test('filters mix, the map keeps them, and a search is remembered', async () => {
  const phone = await world.open('/search?q=dentist&type=nonsense');
  const box = phone.role('searchbox');
  await expect(async () => (await listed(phone)).length).toBecome(4);
  await choose(phone, 'Region', 'Taipei City');
  await expect(() => listed(phone)).toBecome(['Northern Dental']);
  await expect(phone.text('from the centre of Taipei')).toBeShown();
  await choose(phone, 'Region', 'Tainan City');
  await phone.role('checkbox', 'Verified').click();
  await expect(() => listed(phone)).toBecome([
    'Booked Dental',
    'Verified Dental',
  ]);
  await phone.role('checkbox', 'Online booking').click();
  await expect(() => listed(phone)).toBecome(['Booked Dental']);

  await phone.page.route('**/map-page/**', route =>
    route.fulfill({contentType: 'text/html', body: ''}),
  );
  await phone.role('radio', 'Map').click();
  await expect(phone.text(/The map could not be shown/)).toBeShown();
  await expect(() => listed(phone)).toBecome(['Booked Dental']);

  await choose(phone, 'Specialty', 'Eye care');
  await expect(phone.button('Report a missing clinic')).toBeShown();
  await phone.button('Clear the filters').click();
  await phone.button(/^林牙醫診所.*Plain/).click();
  await phone.button('Back').click();
  await box.fill('');
  await phone.button('dentist', {exact: true}).click();
  await expect(async () => (await listed(phone)).length).toBecome(4);
  expect(await box.inputValue()).toBe('dentist');

  await phone.button('Near me').click();
  await phone.answer('Allow');
  await expect(async () => (await listed(phone))[0]).toBecome(
    'Northern Dental',
  );
});

test('"Find a clinic to book" lists those that can be booked, and marks an English name', async () => {
  const phone = await world.open('/appointments');
  await phone.button('Find a clinic to book').click();
  await expect(() => listed(phone)).toBecome(['Booked Dental']);

  await phone.role('searchbox').fill('booked');
  await expect(phone.text('Booked', {exact: true})).toBeShown();
});

test('pages follow one another with no repeat or gap, also after one fails', async () => {
  const phone = await world.open('/search?q=眼科');
  await expect(phone.button(/^Call Eye 0,/)).toBeShown();
  await phone.page.route(/page=3/, route => route.abort(), {times: 1});

  const all = Array.from({length: 45}, (_, n) => `Eye ${n}`);
  // Rows are recycled and drawn ahead as the list moves, so each stretch is given time to settle.
  async function scrollThrough(names) {
    for (let at = 0; at < names.length; at += 4) {
      await expect(async () => {
        await scrollTo(phone, names[at]);
        const drawn = await listed(phone);
        expect(new Set(drawn).size).toBe(drawn.length);
        return drawn.slice(drawn.indexOf(names[at])).slice(0, 5);
      }).toBecome(names.slice(at, at + 5));
    }
  }
  await scrollThrough(all.slice(0, 40));
  await phone.button('Try again').click();
  await scrollThrough(all.slice(39));
  await expect(phone.button(/Report a missing clinic/)).toBeShown();
});

test('replies never disturb an input method, flash empty or arrive out of turn', async () => {
  const phone = await world.open('/search');
  const {page} = phone;
  const box = phone.role('searchbox');
  await box.click();
  const keys = await inputMethod(phone);
  const flashedEmpty = await watchFor(phone, 'Nothing found');
  const asks = text => message =>
    new URL(message.url()).searchParams.get('q') === text;

  await keys.compose('ㄧㄚˊ');
  await expect(phone.button(/^Call Plain Dental/)).toBeShown();
  await keys.commit('牙');
  expect(await box.inputValue()).toBe('牙');
  expect(await keys.compositions()).toBe(1);

  // With the clock held, a slow machine cannot turn these strokes into a pause in typing.
  await page.clock.pauseAt(world.now().getTime() + 30_000);
  await box.fill('台');
  for (const [strokes, matches] of [
    ['ㄉ', true],
    ['卜尸', false],
  ]) {
    const reply = page.waitForResponse(asks(`台${strokes}`));
    await keys.compose(strokes);
    await page.clock.runFor(300);
    const {items} = await (await reply).json();
    expect(items.length > 0).toBe(matches);
    await page.clock.runFor(200);
    await expect(async () => (await listed(phone))[0]).toBecome(
      'General Hospital',
    );
  }
  const reply = page.waitForResponse(asks('台大'));
  await keys.commit('大');
  await page.clock.resume();
  await reply;
  expect(await flashedEmpty()).toBe(false);

  const held = [];
  await page.route(SEARCHES, route => held.push(route), {times: 1});
  await box.fill('眼科');
  await expect(() => held.length).toBecome(1);
  await box.fill('月光');
  await expect(() => listed(phone)).toBecome(['Evening Pharmacy']);
  await expect(() => held[0].request().failure()?.errorText).toBecome(
    'net::ERR_ABORTED',
  );
});

test('a slow search offers a retry, and offline leads to the phone book with the text', async () => {
  const phone = await world.open('/search');
  const box = phone.role('searchbox');
  await phone.page.route(/q=pharmacy/, () => {}, {times: 1});
  // The browser's own time-out does not follow the test's clock, so it is read and then cut short.
  await phone.page.evaluate(() => {
    const {open, send} = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.open = function (method, url) {
      open.call(this, method, url);
      if (url.includes('q=pharmacy') && !window.patience) {
        this.send = () => {
          window.patience = this.timeout;
          window.runOut = () => (this.timeout = 1);
          send.call(this);
        };
      }
    };
  });
  await box.fill('pharmacy');
  await expect(phone.role('progressbar', 'Loading')).toBeShown();
  await expect(() => phone.page.evaluate(() => window.patience)).toBecome(
    10_000,
  );
  await phone.page.evaluate(() => window.runOut());
  await expect(phone.text(/The connection is too slow/)).toBeShown();
  await phone.page.waitForFunction(() =>
    Object.keys(localStorage).some(key => key.endsWith('TNN:checkedAt')),
  );
  await phone.button('Try again').click();
  await expect(phone.button(/^Call Day Pharmacy/)).toBeShown();

  await phone.set({offline: true});
  await box.fill('胸痛');
  await expect(phone.button(/call 119/)).toBeShown();
  await box.fill('月光');
  await expect(phone.button(/call 119/)).toBeGone();
  await expect(phone.role('heading', 'You are offline')).toBeShown();
  await expect(
    phone.text(/Your Tainan phone book is on this phone/),
  ).toBeShown();
  await phone.button('Look in the phone book').click();
  await expect(() => listed(phone)).toBecome(['Evening Pharmacy']);
  expect(await box.inputValue()).toBe('月光');
});

test('with nothing open nearby at night, it offers 119 and emergency rooms', async () => {
  world.setClock('2027-01-08T02:00:00+08:00');
  const phone = await world.open('/search?type=clinic&openNow=true');
  await expect(phone.text('None is open nearby')).toBeShown();
  await expect(() => listed(phone)).toBecome([
    'General Hospital',
    'Northern Dental',
  ]);
  await phone.button(/call 119/).click();
  await expect(phone.page.locator('dialog').getByText('tel:119')).toBeShown();
});

test('typed words for an emergency, or for what is open, bring the same help as the filters', async () => {
  world.setClock('2027-01-08T02:00:00+08:00');
  const phone = await world.open('/search?q=台大');
  const ambulance = phone.button(/call 119/);
  await expect(phone.text('Outpatients: Call to check hours')).toBeShown();

  for (const [text, places, urgent] of [
    ['急診', ['General Hospital'], true],
    ['Taipei dentist open now', ['Northern Dental'], false],
    ['dentist open now', ['General Hospital', 'Northern Dental'], true],
    ['明天 牙醫', ['Booked Dental'], false],
    ['今晚 眼科', ['General Hospital'], true],
  ]) {
    await phone.role('searchbox').fill(text);
    await expect(async () => [
      await listed(phone),
      await ambulance.isVisible(),
    ]).toBecome([places, urgent]);
    await expect(phone.text('Outpatients')).toBeGone();
  }
});

test('on Lunar New Year’s Day, places known only by their usual week are not called open', async () => {
  world.setClock('2027-02-06T10:00:00+08:00');
  const phone = await world.open('/search?q=dentist&openNow=true');
  await expect(phone.text('Today is a public holiday')).toBeShown();
  await expect(() => listed(phone)).toBecome(['General Hospital']);
  await phone.button('Show all').click();
  await expect(
    phone.button(/Booked Dental.*Public holiday: call first/),
  ).toBeShown();
});
