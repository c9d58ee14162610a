import {sessionBit} from '../../domain/hours';
import {QUEUE_POLL_MS} from '../../domain/queue';
import {MINUTE_MS} from '../../domain/taiwanTime';
import {setUpWorld} from '../support/browser';
import {daily} from '../support/fixtures';

const GREY = 'rgb(95, 104, 108)';
const PINNED = '公費流感疫苗已到貨，請攜帶健保卡與兒童手冊 <b>&amp;</b>';

const world = setUpWorld({
  live: ['TNN'],
  facilities: [
    {
      listed: true,
      verified: true,
      bookingEnabled: true,
      source: 'sample',
      hours: [
        ...daily('08:30', '12:00'),
        {day: 1, open: '18:00', close: '02:00'},
      ],
      website: 'tel:0900000000',
    },
    {
      type: 'hospital',
      name: '國立成功大學醫學院附設醫院',
      displayName: '成大醫院',
      nameEn: 'NCKU Hospital',
      address: '臺南市東區長榮路二段89巷2弄7之5、9號1樓',
      phone: '+88662353535',
      hasEmergencyRoom: true,
      stepFree: true,
      registrationFee: 150,
      website: 'https://www.example.org/visit',
      usualWeek:
        sessionBit(1, 'morning') |
        sessionBit(4, 'morning') |
        sessionBit(0, 'evening'),
      usualWeekNote: '8/15 休診',
      usualWeekDate: '2025-08-06',
      sourceDate: '2025-02-24',
    },
    {closed: true},
    {listed: true},
  ],
});

const pageOf = index => `/places/${world.facilities[index].id}`;
const setQueue = queue =>
  world.staff.setQueue(world.facilities[3].id, {
    open: true,
    updatedAt: world.now(),
    ...queue,
  });
const number = (phone, value) =>
  phone.role('status').getByText(String(value), {exact: true});
const colorOf = locator =>
  locator.evaluate(element => getComputedStyle(element).color);

test('acceptance 11: a queue updated 15 minutes ago is grey and may be outdated', async () => {
  await setQueue({updatedAt: new Date(world.now() - 15 * MINUTE_MS)});
  const phone = await world.open(pageOf(3), {timezoneId: 'Asia/Tokyo'});
  await expect(phone.text('may be outdated')).toBeShown();
  await expect(phone.text(/Updated 09:2\d\s· Taiwan time/)).toBeShown();
  expect(await colorOf(number(phone, 18))).toBe(GREY);
});

test('the queue is followed only while it is in sight, and greys with no reply', async () => {
  await setQueue({});
  const phone = await world.open(pageOf(3));
  const {page} = phone;
  expect(await colorOf(number(phone, 18))).not.toBe(GREY);
  for (const nowServing of [21, 12]) {
    await setQueue({nowServing});
    await world.pass(QUEUE_POLL_MS);
    await expect(number(phone, nowServing)).toBeShown();
  }

  let polls = 0;
  page.on('request', request => (polls += request.url().endsWith('/queue')));
  const setVisibility = value =>
    page.evaluate(state => {
      Object.defineProperty(document, 'visibilityState', {
        value: state,
        configurable: true,
      });
      document.dispatchEvent(new Event('visibilitychange'));
    }, value);
  async function expectNoPolls() {
    const before = polls;
    await world.pass(2 * QUEUE_POLL_MS);
    // A poll that fell due would have gone out before this request.
    await page.evaluate(() => fetch('/api/health'));
    expect(polls).toBe(before);
  }

  await setVisibility('hidden');
  await expectNoPolls();
  await setQueue({open: false});
  await setVisibility('visible');
  await expect(phone.text('Not seeing patients now')).toBeShown();
  await expect(number(phone, 18)).toBeGone();

  await phone.button('Add reminder').click();
  await expect(phone.button('Continue as guest')).toBeShown();
  await expectNoPolls();
  await setQueue({nowServing: 30});
  await page.goBack();
  await expect(number(phone, 30)).toBeShown();

  await phone.set({offline: true});
  await world.pass(11 * MINUTE_MS);
  await expect(phone.text('may be outdated')).toBeShown();
  expect(await colorOf(number(phone, 30))).toBe(GREY);
});

test('a listed clinic has news, clock times, a star and booking', async () => {
  const [{id}] = world.facilities;
  await world.staff.addNews(id, {text: PINNED, pinned: true});
  await world.staff.addNews(id, {text: '週六下午休診'});
  const account = await world.signIn();
  const phone = await world.open(pageOf(0), {account});
  const {page} = phone;

  const moving = phone.role('marquee', PINNED).getByText(PINNED).first();
  const {x} = await moving.boundingBox();
  await world.pass(2000);
  await expect(async () => (await moving.boundingBox()).x !== x).toBecome(true);
  await phone.button('Pause the news').click();
  await expect(phone.role('marquee')).toBeGone();
  await phone.button('Scroll the news').click();
  await expect(phone.role('marquee')).toBeShown();
  await page.emulateMedia({reducedMotion: 'reduce'});
  await expect(phone.role('marquee')).toBeGone();
  await expect(phone.text(PINNED)).toBeShown();

  await expect(phone.text('週六下午休診')).toBeShown();
  await expect(phone.text('Open until 12:00')).toBeShown();
  await expect(
    phone.role('listitem', '18:00–02:00 next day: Mon', {exact: true}),
  ).toBeShown();
  await expect(phone.text(/^Source: sample/)).toBeShown();
  await expect(phone.role('link')).toBeGone();

  await phone.button(/add to favourites/i).click();
  await expect(
    async () => (await account.backend.favourites()).length,
  ).toBecome(1);
  await phone.button('Book', {exact: true}).click();
  await page.waitForURL(`**/places/${id}/book`);
});

test('an unlisted hospital shows directory data only, with no invented times', async () => {
  const phone = await world.open(pageOf(1));
  for (const text of [
    'Outpatients: Usually open this morning',
    'Emergency room',
    'Outpatient hours',
    'No. 7-5, Aly. 2, Ln. 89, Changrong Rd. Sec. 2',
    'Registration fee NT$150',
    'Step-free access',
    '國立成功大學醫學院附設醫院',
    'Note of 6 Aug 2025',
    'Source: National Health Insurance Administration · 24 Feb 2025',
  ]) {
    await expect(phone.text(text)).toBeShown();
  }
  expect(
    await phone
      .role('listitem')
      .evaluateAll(rows => rows.map(row => row.ariaLabel)),
  ).toEqual(['Morning: Mon, Thu', 'Afternoon: none', 'Evening: Sun']);
  await expect(phone.role('link', /^example\.org/)).toBeShown();
  await expect(phone.text(/\d\d:\d\d|Queue|Now\sserving/)).toBeGone();
  await expect(phone.button('Book', {exact: true})).toBeGone();
  await expect(phone.button('Call', {exact: true})).toBeShown();

  await phone.button('Copy the number').click();
  await expect(phone.text('Copied')).toBeShown();
  expect(await phone.page.evaluate(() => navigator.clipboard.readText())).toBe(
    '(06) 235-3535',
  );
  await phone.button('Share').click();
  expect(await phone.page.locator('dialog p').innerText()).toBe(
    '成大醫院\nNCKU Hospital\n(06) 235-3535\n臺南市東區長榮路二段89巷2弄7之5、9號1樓',
  );
});

test('a place that has closed down offers no number, and an unknown one says so', async () => {
  const phone = await world.open(pageOf(2));
  await expect(phone.text('This place has closed down')).toBeShown();
  await expect(phone.text('200-0158')).toBeGone();
  await expect(phone.button('Add reminder')).toBeGone();

  await phone.page.goto('/places/0000000000');
  await expect(phone.text('This place was not found')).toBeShown();
  await phone.button('Find another place').click();
  await expect(phone.role('searchbox')).toBeShown();
});

test('a closing time after midnight names its day', async () => {
  world.setClock('2027-01-11T23:30:00+08:00');
  const phone = await world.open(pageOf(0));
  await expect(phone.text('Open until 02:00 tomorrow')).toBeShown();
  await world.pass(45 * MINUTE_MS);
  await expect(phone.text('Open until 02:00', {exact: true})).toBeShown();
});
