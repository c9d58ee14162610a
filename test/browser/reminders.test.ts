import {randomUUID} from 'node:crypto';
import {DAY_MS, MINUTE_MS} from '../../domain/taiwanTime';
import {setUpWorld} from '../support/browser';

const world = setUpWorld({
  live: ['TNN'],
  facilities: [
    {
      type: 'pharmacy',
      name: '好晴藥局',
      nameEn: 'Haoqing Pharmacy',
      specialties: [],
    },
    {listed: true, bookingEnabled: true},
  ],
});

async function pick(phone, label, value) {
  await phone.button(new RegExp(`^${label}`)).click();
  await phone.page.locator('dialog input').fill(value);
  await phone.answer('Done');
}

/** The server carries out this save, counted from now, but its reply is lost. */
function loseReplyTo(phone, ordinal) {
  let saves = 0;
  return phone.page.route('**/api/reminders/*', async route => {
    const response = await route.fetch();
    await (++saves === ordinal ? route.abort() : route.fulfill({response}));
  });
}

test('acceptance 8: with notifications denied, a prescription reminder is saved and the settings banner shows', async () => {
  const account = await world.signIn();
  const phone = await world.open('/reminders', {
    account,
    notifications: 'denied',
  });
  await phone.button('New reminder').click();
  await phone.role('radio', 'Prescription').click();
  await pick(phone, 'Time', '09:00');
  await phone.button('Save').click();
  await expect(phone.text('Enter a title')).toBeShown();
  await expect(phone.text('Choose a time in the future.')).toBeShown();

  await phone.role('textbox', 'Title').fill('領藥');
  await pick(phone, 'Date', '2027-01-19');
  await phone.button('Clinic or pharmacy').click();
  await phone.role('searchbox').fill('好晴');
  await phone.button('Haoqing Pharmacy').click();
  await loseReplyTo(phone, 1);
  await phone.button('Save').click();
  await expect(phone.text('You are offline')).toBeShown();
  await phone.button('Save').click();

  await expect(
    phone.button('領藥 Haoqing Pharmacy Tue 19 Jan 09:00'),
  ).toBeShown();
  await expect(phone.text('Notifications are off')).toBeShown();
  expect(await account.backend.reminders()).toMatchObject([
    {type: 'prescription', fireAt: '2027-01-19T01:00:00.000Z', active: true},
  ]);

  await phone.button('Open settings').click();
  await phone.answer('OK');
  await phone.set({notifications: 'granted'});
  await expect(phone.text('Notifications are off')).toBeGone();
});

test('the first reminder asks for permission, rings offline, and a tap opens its card', async () => {
  const account = await world.signIn();
  const phone = await world.open(
    `/reminders/edit?facilityId=${world.facilities[0].id}`,
    {account, timezoneId: 'America/Los_Angeles'},
  );
  await phone.role('textbox', 'Title').fill('Mum’s pills');
  await pick(phone, 'Time', '18:00');
  await phone.button('Save').click();
  await phone.answer('Allow');
  await expect(phone.text('Reminder set: Today 18:00')).toBeShown();

  await phone.set({offline: true});
  await world.pass(20 * MINUTE_MS);
  await phone.page.getByRole('button', {name: 'Mum’s pills 好晴藥局'}).click();
  await expect(phone.role('heading', 'Mum’s pills')).toBeShown();
  await expect(phone.text('Wednesday 6 January')).toBeShown();
  await phone.button('Call Haoqing Pharmacy').click();
  await expect(phone.page.getByText('tel:+88662000158')).toBeShown();
  await phone.answer('OK');
  await phone.button('View pharmacy').click();
  await expect(phone.text('長榮路二段')).toBeShown();
  await phone.button('Back', {exact: true}).click();
  await phone.button('Got it').click();

  await phone.button('Reminders').click();
  await expect(phone.role('heading', 'Off', {exact: true})).toBeShown();
  await phone.role('switch', 'Mum’s pills').click();
  await expect(phone.role('heading', 'Edit reminder')).toBeShown();
});

test('a series that came due while the phone was off is seen once as missed, and can be turned off, edited and deleted', async () => {
  const account = await world.signIn();
  await account.backend.saveReminder(randomUUID(), {
    type: 'other',
    title: 'Eye drops',
    fireAt: '2027-01-08T09:00:00+08:00',
    wallClock: '2027-01-08T09:00',
    repeatDays: 1,
  });
  const phone = await world.open('/reminders', {
    account,
    notifications: 'granted',
  });
  await expect(phone.button('Eye drops Tomorrow 09:00 · Daily')).toBeShown();

  await phone.page.goto('/favicon.svg');
  await world.pass(3 * DAY_MS);
  await phone.page.goto('/reminders');
  await expect(phone.role('heading', 'Missed')).toBeShown();
  await expect(
    phone.button('Eye drops Today 09:00 · Daily Next: Tomorrow 09:00'),
  ).toBeShown();
  await phone.button('Back').click();
  await phone.button('Reminders').click();
  await expect(phone.button('Eye drops Tomorrow 09:00 · Daily')).toBeShown();

  await phone.set({offline: true});
  await phone.role('switch', 'Eye drops').click();
  await expect(phone.text('You are offline', {exact: true})).toBeShown();
  await phone.set({offline: false});
  await phone.role('switch', 'Eye drops', {checked: true}).click();
  await expect(phone.text('This reminder is off')).toBeShown();
  await phone.button('Eye drops Daily').click();
  await phone.role('radio', 'Every few days').click();
  await phone.role('textbox', 'Days between').fill('１４');
  await phone.button('Save').click();
  await phone.button('Eye drops Tomorrow 09:00 · Every 14 days').click();
  await phone.button('Delete reminder').click();
  await phone.button('Delete', {exact: true}).click();
  await expect(phone.text('No reminders yet')).toBeShown();
});

test('a long list draws only the rows near the screen, and a switch being saved stays with its reminder', async () => {
  const account = await world.signIn();
  for (let day = 1; day <= 40; day++) {
    await account.backend.saveReminder(randomUUID(), {
      type: 'other',
      title: `Day ${day}.`,
      fireAt: new Date(+world.now() + day * DAY_MS).toISOString(),
    });
  }
  const phone = await world.open('/reminders', {account});
  await phone.page.route('**/api/reminders/*', () => {});
  await phone.role('switch', 'Day 1.').click();
  const off = phone.role('switch', 'Day', {checked: false});
  await expect(off).toBeShown();
  expect(await phone.role('switch').count()).toBeLessThan(20);

  await phone.page.mouse.wheel(0, 10000);
  await expect(phone.role('switch', 'Day 40.')).toBeShown();
  await expect(off).toBeGone();
  await phone.page.mouse.wheel(0, -10000);
  await expect(phone.role('switch', 'Day 1.', {checked: false})).toBeShown();
});

test('a visit’s card gives the time of the visit, not of the alarm', async () => {
  const account = await world.signIn();
  const slotId = await world.staff.addSlot(world.facilities[1].id, {
    start: '2027-01-08T10:00:00+08:00',
  });
  const {id} = await account.backend.book({id: randomUUID(), slotId});
  await account.backend.saveReminder(id, {
    type: 'appointment',
    title: 'Check-up',
    appointmentId: id,
    fireAt: '2027-01-07T20:00:00+08:00',
  });
  const phone = await world.open(`/reminders/due/${id}`, {
    account,
    timezoneId: 'Asia/Tokyo',
  });
  await expect(phone.text('10:00', {exact: true})).toBeShown();
  await expect(phone.text('Friday 8 January · Taiwan time')).toBeShown();
});

test('a refill sets the second and third pickups, and a retry from halfway doubles neither', async () => {
  const account = await world.signIn();
  await account.backend.addMember({name: 'Mum'});
  const phone = await world.open('/reminders/refill', {
    account,
    notifications: 'granted',
  });
  await pick(phone, 'First pickup', '2026-09-01');
  await phone.button('Save').click();
  await expect(phone.text('Both pickups have passed')).toBeShown();

  await pick(phone, 'First pickup', '2027-01-01');
  const patient = phone.role('textbox', 'Who it is for');
  await patient.fill('Mum');
  await expect(phone.role('radio', 'Mum', {checked: true})).toBeShown();
  await patient.fill('A neighbour');
  await phone.role('radio', 'Mum', {checked: false}).click();
  expect(await patient.inputValue()).toBe('Mum');
  await loseReplyTo(phone, 2);
  await phone.button('Save').click();
  await expect(phone.text('You are offline')).toBeShown();
  await pick(phone, 'Third pickup Tue 16 Feb', '2027-02-18');
  await phone.button('Save').click();

  await expect(phone.text('Reminder set')).toBeShown();
  expect(await account.backend.reminders()).toMatchObject([
    {
      title: 'Refill for Mum: Second pickup',
      fireAt: '2027-01-19T02:00:00.000Z',
    },
    {title: 'Refill for Mum: Third pickup', fireAt: '2027-02-18T02:00:00.000Z'},
  ]);
});
