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

test.each([
  [
    'full, in Chinese, light, 430 wide',
    {languageTag: 'zh-TW', width: 430},
    fillAccount,
  ],
  [
    'full, in English, dark, 320 wide at 200% type',
    {dark: true, width: 320, fontScale: 2},
    fillAccount,
  ],
  [
    'empty, in Chinese, dark, 320 wide at 200% type',
    {languageTag: 'zh-TW', dark: true, width: 320, fontScale: 2},
    null,
  ],
  ['offline with nothing saved, in English, light', {offline: true}, null],
])(
  'every screen is sound when %s',
  async (_, options, fill) => {
    const account = await world.signIn();
    const reminder = await fill?.(account);
    const phone = await world.open('/', {
      account,
      location: 'denied',
      notifications: 'denied',
      ...options,
    });
    await expect(phone.role('tablist')).toBeShown();

    const faults = [];
    for (const [name, path] of Object.entries(PATHS)) {
      const id =
        name === 'ReminderCard'
          ? (reminder?.id ?? randomUUID())
          : world.facilities[0].id;
      await phone.follow(
        `/${path.replace(/:\w+/, id)}${name === 'Search' && fill ? '?q=東區' : ''}`,
      );
      await expect(phone.role('progressbar')).toBeGone();
      await expect(
        phone.role('heading', /Something went wrong|畫面出了點問題/),
      ).toBeGone();
      faults.push(
        ...(await screenFaults(phone.page)).map(fault => `${name}: ${fault}`),
      );
    }
    expect(faults).toEqual([]);
  },
  180000,
);
