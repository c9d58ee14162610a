import {MINUTE_MS} from '../../domain/taiwanTime';
import {setUpWorld} from '../support/browser';

const world = setUpWorld({facilities: [{}]});

const amountsOf = account => async () =>
  (await account.backend.waterEntries({})).map(({ml}) => ml);

test('acceptance 2: +250 twice is 500 ml and 25%, and undo gives 250 ml', async () => {
  const account = await world.signIn();
  const phone = await world.open('/', {account});

  await phone.button('Add 250 ml').click();
  await phone.button('Add 250 ml').click();
  await expect(phone.button('Water today · 25% 500 / 2000 ml')).toBeShown();

  await phone.button('Water today').click();
  await phone.button('Undo last').click();
  await expect(phone.button('250 / 2000 ml today')).toBeShown();
  await expect(amountsOf(account)).toBecome([250]);
});

test('acceptance 3: Mum at 58 kg has a goal of 1750 ml and a log of her own', async () => {
  const phone = await world.open('/diary', {account: await world.signIn()});

  await phone.button('Add a family member').click();
  await phone.role('textbox', 'Name').fill('Mum');
  await phone.page.keyboard.press('Enter');
  await phone.page.keyboard.insertText('５８');
  await phone.button('Back').click();
  await phone.button('Keep editing').click();
  await phone.button('Save').click();

  await phone.role('radio', 'Mum').click();
  await phone.button('Add 500 ml').click();
  await expect(phone.button('500 / 1750 ml today')).toBeShown();
  await phone.role('radio', 'Me').click();
  await expect(phone.button(/^0 \/ 2000 ml today/)).toBeShown();

  // Her doctor limits her to 1,000 ml: going over is stated, not cheered.
  await phone.role('radio', 'Mum').click();
  await phone.button('Edit the goal').click();
  await expect(phone.role('heading', 'Mum · Daily goal')).toBeShown();
  await phone.role('textbox', 'Goal').fill('400');
  await phone.button('Save').click();
  await expect(phone.text('Enter a whole number from 500 to 5000')).toBeShown();
  await phone.role('textbox', 'Goal').fill('1,000');
  await phone.button('Save').click();
  await phone.button('Other amount').click();
  await phone.role('textbox', 'Amount').fill('700');
  await phone.button('Add', {exact: true}).click();
  await expect(phone.text('100% · 200 ml above the goal')).toBeShown();

  await phone.button('Family', {exact: true}).click();
  await phone.button('Mum 58 kg · Water goal 1000 ml').click();
  await phone.button('Delete this member').click();
  await phone.button('Delete', {exact: true}).click();
  await expect(phone.text('Add relatives or friends')).toBeShown();
});

test('acceptance 12: water logged offline shows at once, outlives a restart and syncs once', async () => {
  const account = await world.signIn();
  const phone = await world.open('/diary', {account});
  await expect(phone.text('Nothing logged today')).toBeShown();

  await phone.set({offline: true});
  await phone.button('Add 150 ml').click();
  await phone.button('Add 500 ml').click();
  await phone.button('Undo last').click();
  await expect(phone.button('150 / 2000 ml today')).toBeShown();

  await phone.page.reload();
  await expect(phone.button('150 / 2000 ml today')).toBeShown();
  await expect(phone.text('Not synced yet')).toBeShown();
  expect(await amountsOf(account)()).toEqual([]);

  // This is a reconnect and a return to the foreground at once.
  await phone.set({offline: false});
  await expect(phone.text('Not synced yet')).toBeGone();
  expect(await amountsOf(account)()).toEqual([150]);
});

test("Home starts again at local midnight, and Taipei's morning counts though it is yesterday in UTC", async () => {
  world.setClock('2027-01-07T23:58:00+08:00');
  const account = await world.signIn();
  const phone = await world.open('/', {account});
  await phone.button('Add 250 ml').click();
  await expect(amountsOf(account)).toBecome([250]);

  await world.pass(2 * MINUTE_MS);
  await expect(phone.button('0% 0 / 2000 ml')).toBeShown();

  await world.pass(450 * MINUTE_MS);
  await phone.button('Add 250 ml').click();
  await expect(amountsOf(account)).toBecome([250, 250]);
  await world.pass(60 * MINUTE_MS);
  await expect(phone.button('12% 250 / 2000 ml')).toBeShown();
});
