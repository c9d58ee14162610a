import {randomUUID} from 'node:crypto';
import {DAY_MS, MINUTE_MS} from '../../domain/taiwanTime';
import {linking} from '../../src/routes/linking';
import {setUpWorld} from '../support/browser';
import {daily} from '../support/fixtures';
import {screenFaults} from '../support/screenFaults';

const world = setUpWorld({
  live: ['TNN'],
  facilities: [
    {
      listed: true,
      verified: true,
      bookingEnabled: true,
      hours: daily('08:30', '12:00'),
      registrationFee: 150,
      stepFree: true,
      website: 'https://qinghe.example',
    },
    {
      name: '財團法人臺南市私立向陽社會福利慈善事業基金會附設向陽紀念醫院安平分院',
      nameEn:
        'Xiangyang Social Welfare Foundation Memorial Hospital, Anping Branch',
      type: 'hospital',
      hospitalLevel: 'regional',
      hasEmergencyRoom: true,
      phoneExtension: '1234',
      usualWeek: 0x3fff8,
    },
    {name: '好晴藥局', type: 'pharmacy', specialties: [], phone: null},
  ],
});

const {Tabs, ...stack} = linking.config.screens;
const PATHS = {...Tabs.screens, ...stack};

async function fillAccount({backend}) {
  const ids = world.facilities.map(({id}) => id);
  const [facilityId] = ids;
  const later = ms => new Date(+world.now() + ms).toISOString();

  await Promise.all(ids.map(backend.addFavourite));
  await backend.setPins(ids.slice(0, 2));
  const mum = await backend.addMember({name: '住在臺南的外婆', weightKg: 58});
  const [self] = await backend.members();
  await backend.sendWaterEntries([
    {id: randomUUID(), memberId: self.id, ml: 1250, loggedAt: later(0)},
  ]);

  const slotId = await world.staff.addSlot(facilityId, {
    start: later(90 * MINUTE_MS),
  });
  const visit = await backend.book({
    id: randomUUID(),
    slotId,
    memberId: mum.id,
  });
  await world.staff.answer(visit.id, 'confirmed', 23);
  await world.staff.setQueue(facilityId, {updatedAt: world.now()});
  return backend.saveReminder(randomUUID(), {
    type: 'prescription',
    title: '慢箋第 2 次領藥',
    facilityId,
    fireAt: later(DAY_MS),
    repeatDays: 28,
    note: '記得帶健保卡',
  });
}

/** The screens that have nothing to show until the server answers. */
const WAITING = [
  'PhoneBook',
  'Appointments',
  'Search',
  'Clinic',
  'Booking',
  'Favourites',
  'Diary',
  'Family',
  'MemberForm',
  'Reminders',
  'ReminderCard',
  'Home',
];

/** The buttons that open each screen's sheets and dialogs. */
const OVERLAYS = {
  Appointments: ['Cancel booking'],
  Search: ['Specialty:'],
  Account: ['Language', 'Delete account'],
  Favourites: ['Reorder'],
  Diary: ['Other amount', 'Edit the goal'],
  ReminderForm: ['Clinic or pharmacy'],
};

const CRASHED = /Your records are safe|你的紀錄都還在/;

// Drawing a map in software costs seconds, and the checks do not enter its frame.
const BLANK_MAP = `<div id="map"></div><script>parent.postMessage('{"type":"ready"}')</script>`;

/** A phone that goes from screen to screen, and gathers the faults of each. */
async function startTour({reminderId = randomUUID(), q, ...options}) {
  const phone = await world.open('/', {
    location: 'denied',
    notifications: 'denied',
    ...options,
  });
  const {page} = phone;
  await page.route('**/map-page/**', route =>
    route.fulfill({contentType: 'text/html', body: BLANK_MAP}),
  );
  await expect(phone.role('tablist')).toBeShown();

  const faults = [];

  function goTo(name) {
    const id = name === 'ReminderCard' ? reminderId : world.facilities[0].id;
    const query = name === 'Search' && q ? `?q=${q}` : '';
    return phone.follow(`/${PATHS[name].replace(/:\w+/, id)}${query}`);
  }

  async function check(label) {
    await expect(phone.text(CRASHED)).toBeGone();
    for (const fault of await screenFaults(page)) {
      faults.push(`${label}: ${fault}`);
    }
  }

  async function visit(screens, overlays = {}) {
    for (const name of screens) {
      await goTo(name);
      await expect(phone.role('progressbar')).toBeGone();
      await check(name);

      for (const opener of overlays[name] ?? []) {
        await phone.button(opener).first().click();
        await expect(phone.role('dialog')).toBeShown();
        await check(`${name}, ${opener}`);
        await page.keyboard.press('Escape');
        await expect(phone.role('dialog')).toBeGone();
      }
    }
  }

  return {phone, faults, goTo, check, visit};
}

const SCREENS = Object.keys(PATHS);
const CHINESE = {languageTag: 'zh-TW'};
const CRAMPED = {width: 320, fontScale: 2};

jest.setTimeout(180000);

test.each([
  ['in Chinese, light, 430 wide', {...CHINESE, width: 430}, {}],
  [
    'with its sheets and dialogs, in English, dark, 320 wide at 200% type',
    {...CRAMPED, dark: true},
    OVERLAYS,
  ],
])('every full screen is sound %s', async (_, look, overlays) => {
  const account = await world.signIn();
  const {id: reminderId} = await fillAccount(account);
  const {visit, faults} = await startTour({
    account,
    reminderId,
    q: '東區',
    ...look,
  });
  await visit(SCREENS, overlays);
  expect(faults).toEqual([]);
});

test.each([
  [
    'empty, in Chinese, dark, 320 wide at 200% type',
    {...CHINESE, ...CRAMPED, dark: true},
  ],
  ['offline with nothing saved, in English, light', {offline: true}],
])('every screen is sound when %s', async (_, look) => {
  const {visit, faults} = await startTour({
    account: await world.signIn(),
    ...look,
  });
  await visit(SCREENS);
  expect(faults).toEqual([]);
});

test("a guest's own tabs and a toast are sound, 320 wide at 200% type", async () => {
  const {phone, visit, check, faults} = await startTour(CRAMPED);
  await visit(['Appointments', 'Me', 'Home']);
  await phone.button('Near me').click();
  await expect(phone.button('Open settings')).toBeShown();
  await check('Toast');
  expect(faults).toEqual([]);
});

test('parts that sit side by side are sound just short of large type, 320 wide', async () => {
  const account = await world.signIn();
  const {id: reminderId} = await fillAccount(account);
  const {visit, faults} = await startTour({
    account,
    reminderId,
    width: 320,
    fontScale: 1.35,
  });
  await visit(['Reminders', 'RefillForm', 'ReminderCard']);
  expect(faults).toEqual([]);
});

test('the warnings of late alarms and of a cancelled visit are sound, 320 wide at 200% type', async () => {
  const account = await world.signIn();
  const {id: reminderId, facilityId, fireAt} = await fillAccount(account);
  const [{id: appointmentId}] = await account.backend.appointments();
  await account.backend.saveReminder(reminderId, {
    type: 'appointment',
    title: '外婆回診',
    facilityId,
    appointmentId,
    fireAt,
  });
  await account.backend.cancelAppointment(appointmentId);
  const {phone, goTo, check, faults} = await startTour({
    account,
    reminderId,
    notifications: 'granted',
    exactAlarms: false,
    ...CRAMPED,
  });

  await goTo('ReminderCard');
  await expect(phone.text(/cancelled/)).toBeShown();
  await check('ReminderCard');

  await goTo('Reminders');
  await expect(phone.button('Open settings')).toBeShown();
  await check('Reminders');
  await phone.set({exactAlarms: true});
  await expect(phone.button('Open settings')).toBeGone();
  expect(faults).toEqual([]);
});

test('a screen shows that it is loading, then offers a retry when the server fails', async () => {
  const {phone, faults, goTo, check} = await startTour({
    account: await world.signIn(),
    offline: true,
    q: '東區',
    ...CRAMPED,
  });
  let failing;
  let fail;
  const hold = () => (failing = new Promise(resolve => (fail = resolve)));
  await phone.page.route('**/api/**', async route => {
    await failing;
    await route.fulfill({
      status: 503,
      json: {error: {code: 'database_away', message: 'Away.'}},
    });
  });
  await phone.set({offline: false});

  for (const name of WAITING) {
    hold();
    await goTo(name);
    await expect(phone.role('progressbar')).toBeShown();
    await check(`${name}, loading`);
    fail();
    await expect(phone.button('Try again')).toBeShown();
    await expect(phone.role('progressbar')).toBeGone();
    await check(`${name}, failed`);
  }
  expect(faults).toEqual([]);
});

test('the checks find text that is clipped or overlaps', async () => {
  const phone = await world.open('/family/member', {
    account: await world.signIn(),
  });
  const label = phone.text('Weight (optional)');
  const CLIPPED = 'clipped: Weight (optional)';
  for (const [part, damage, fault] of [
    [label, 'height: 10px', CLIPPED],
    [label, 'width: 50px; white-space: nowrap; overflow: hidden', CLIPPED],
    [
      label.locator('..'),
      'height: 90px; overflow: hidden',
      'clipped: Sets the daily water goal',
    ],
    [
      label,
      'top: 80px',
      'overlapping: Weight (optional), Sets the daily water goal',
    ],
    [phone.role('textbox', 'Name'), 'max-width: 50px', 'clipped: e.g. Mum'],
  ]) {
    const restyle = css =>
      part.evaluate((node, to) => (node.style.cssText = to), css);
    const sound = await part.evaluate(node => node.style.cssText);
    await restyle(sound + damage);
    expect(await screenFaults(phone.page)).toEqual([fault]);
    await restyle(sound);
  }
});
