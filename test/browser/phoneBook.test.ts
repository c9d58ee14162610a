import {DAY_MS} from '../../domain/taiwanTime';
import {setUpWorld} from '../support/browser';
import {choose, inputMethod, listed, watchFor} from '../support/lists';

const SURNAMES = [
  ['沈', 'Shen'],
  ['曾', 'Zeng'],
  ['長庚', 'Chang Gung'],
  ['重慶', 'Chongqing'],
  ['樂', 'Le'],
  ['王', 'Wang'],
];
const dentist = {
  name: '林牙醫診所',
  nameEn: 'Lin Dental Clinic',
  specialties: ['牙科'],
};

const world = setUpWorld({
  live: ['TNN'],
  facilities: [
    {listed: true, bookingEnabled: true},
    {
      type: 'hospital',
      name: '台灣基督長老教會馬偕醫療財團法人馬偕紀念醫院',
      displayName: '馬偕紀念醫院',
      nameEn: 'MacKay Memorial Hospital',
      phone: '+886225433535',
    },
    {
      type: 'pharmacy',
      name: '台大藥局',
      nameEn: 'Taida Pharmacy',
      specialties: [],
      phone: '+88676250942',
      phoneExtension: '23',
    },
    dentist,
    {
      ...dentist,
      district: '北區',
      street: '公園路',
      address: '臺南市北區公園路1號',
      phone: null,
    },
    ...SURNAMES.flatMap(([surname, romanised]) =>
      Array.from({length: 12}, () => ({
        name: `${surname}診所`,
        nameEn: `${romanised} Clinic`,
      })),
    ),
  ],
});

const dialled = phone =>
  phone.page
    .locator('dialog p')
    .innerText()
    .then(text => text.split('\n')[0]);

test('finds a number however it is asked for, dials it and remembers the call', async () => {
  const [online] = world.facilities;
  await world.staff.setQueue(online.id, {updatedAt: world.now()});
  const account = await world.signIn();
  await account.backend.addFavourite(online.id);
  const phone = await world.open('/phone-book', {account});
  const box = phone.role('searchbox');
  await expect(
    phone.text('77 places · Works offline · Updated today'),
  ).toBeShown();
  await expect(phone.role('heading', 'Favourites')).toBeShown();
  await expect(phone.button(/Qinghe.*Now serving 18.*Book/)).toBeShown();

  await phone.button(/02-4128-678/).click();
  expect(await dialled(phone)).toBe('tel:024128678');
  await phone.answer('OK');

  await box.fill('+886 2 2543 3535');
  await expect(() => listed(phone)).toBecome(['MacKay Memorial Hospital']);
  await expect(phone.text('(02) 2543-3535')).toBeShown();

  await box.fill('taida');
  await phone.button(/^Call Taida/).click();
  expect(await dialled(phone)).toBe('tel:+88676250942,23');
  await phone.answer('OK');
  await box.fill('');
  await expect(phone.button(/Taida.*625-0942 ext. 23.*Today 09:4/)).toBeShown();
  await phone.button('Clear recent calls').click();
  await expect(phone.role('heading', 'Recent calls')).toBeGone();

  await choose(phone, 'Specialty', 'Dentistry');
  await expect(
    phone.button(/Lin Dental.*Changrong Rd. Sec. 2, East District/),
  ).toBeShown();
  await choose(phone, 'District', 'North District');
  await expect(phone.text(/^1 place\s/)).toBeShown();
  await expect(
    phone.button(/Gongyuan Rd., North District.*Number unavailable/),
  ).toBeShown();
  expect(await listed(phone)).toEqual([]);
  await phone.role('radio', 'Pharmacy').click();
  await phone.button('Clear the filters').click();

  await box.fill('字'.repeat(101));
  await expect(phone.text('At most 100 characters; this has 101')).toBeShown();
  await box.fill('花蓮慈濟');
  await expect(phone.button('Report a missing clinic')).toBeShown();
  await phone.button('Search all of Taiwan').click();
  await expect(phone.role('checkbox', 'Open now')).toBeShown();
  expect(await box.inputValue()).toBe('花蓮慈濟');
});

test('the index follows a finger through Zhuyin order, and the list keeps its place', async () => {
  const phone = await world.open('/phone-book', {languageTag: 'zh-TW'});
  const {mouse} = phone.page;
  const index = phone.role('slider', '注音索引');
  const {y: listTop} = await index.boundingBox();
  const textAt = y =>
    phone.page.evaluate(
      top =>
        document.elementFromPoint(40, top).closest('button, [role=heading]')
          ?.textContent,
      listTop + y,
    );
  const top = async () => [
    await textAt(12),
    (await textAt(70))?.split('診所')[0],
  ];
  async function moveTo(letter) {
    const {x, y, height} = await index.getByText(letter).boundingBox();
    await mouse.move(x, y + height / 2);
  }

  await moveTo('ㄊ');
  await mouse.down();
  for (const [letter, surname] of [
    ['ㄌ', '樂'],
    ['ㄔ', '長庚'],
    ['ㄗ', '曾'],
    ['ㄕ', '沈'],
  ]) {
    await moveTo(letter);
    await expect(top).toBecome([letter, surname]);
  }
  await mouse.up();

  await mouse.click(150, listTop + 70);
  await phone.button('返回').click();
  await phone.role('tab', '我的').click();
  await phone.role('tab', '電話簿').click();
  await expect(top).toBecome(['ㄕ', '沈']);
  expect((await listed(phone)).length).toBeLessThan(30);

  // Typing scrolls the list back to its top, which must not end the composition.
  await phone.role('searchbox').click();
  const keys = await inputMethod(phone);
  const flashedEmpty = await watchFor(phone, '沒有符合');
  await keys.compose('ㄧㄚˊ');
  await expect(phone.button(/打電話給林牙醫/)).toBeShown();
  await keys.commit('牙');
  expect(await phone.role('searchbox').inputValue()).toBe('牙');
  expect(await keys.compositions()).toBe(1);

  await phone.role('searchbox').fill('台');
  await keys.compose('ㄉ');
  await world.pass(1000);
  await expect(async () => (await listed(phone))[0]).toBecome('台大藥局');
  expect(await flashedEmpty()).toBe(false);
});

test('is saved unasked, and outlasts a restart with no network and a broken download', async () => {
  const phone = await world.open('/');
  const {page} = phone;
  await expect(phone.role('tab', 'Phone book')).toBeShown();
  await world.pass(5000);
  await page.waitForFunction(() =>
    Object.keys(localStorage).some(key => key.endsWith('TNN:checkedAt')),
  );

  await phone.set({offline: true});
  await world.pass(2 * DAY_MS);
  await page.goto('/phone-book?q=馬偕');
  await expect(
    phone.text('1 place · Works offline · Updated 7 Jan 2027'),
  ).toBeShown();

  await page.route(
    '**/api/regions/TNN/phone-book',
    route => route.fulfill({body: '{"version":1,"reg'}),
    {times: 1},
  );
  await phone.set({offline: false});
  await expect(
    phone.text(/Updated 7 Jan 2027\s· Could not refresh/),
  ).toBeShown();
  expect(await listed(phone)).toEqual(['MacKay Memorial Hospital']);

  const reply = page.waitForResponse(/phone-book/);
  await phone.button('Try again').click();
  expect((await reply).status()).toBe(304);
  await expect(phone.text(/Updated today$/)).toBeShown();

  await phone.set({offline: true});
  await page.goto(`/places/${world.facilities[1].id}`);
  await expect(phone.button('Call (02) 2543-3535')).toBeShown();
});

test('at large type the book starts on the first screen, and a favourite elsewhere names its region', async () => {
  const phone = await world.open('/phone-book', {fontScale: 2});
  const {y} = await phone
    .button(/^Call Chang Gung/)
    .first()
    .boundingBox();
  expect(y).toBeLessThan(600);

  const account = await world.signIn();
  await account.backend.addFavourite(world.facilities[0].id);
  const away = await world.open('/phone-book', {account, region: 'TPE'});
  await expect(away.button(/Qinghe.*East District, Tainan/)).toBeShown();
});

test('a first launch with no network still has the helplines, and fills when the signal returns', async () => {
  const phone = await world.open('/phone-book', {offline: true});
  await expect(phone.text('You are offline')).toBeShown();
  await phone.button(/^119/).click();
  expect(await dialled(phone)).toBe('tel:119');
  await phone.answer('OK');

  await phone.set({offline: false});
  await expect(phone.text(/^77 places/)).toBeShown();
});
