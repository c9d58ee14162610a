import {randomUUID} from 'node:crypto';
import {taiwanInstant} from '../../domain/taiwanTime';
import {setUpWorld} from '../support/browser';

const bookable = {listed: true, bookingEnabled: true};
const world = setUpWorld({live: ['TNN'], facilities: Array(5).fill(bookable)});

/** A clinic that no other test uses, with these slots. */
async function clinicWith(...slots) {
  const {id} = world.facilities.pop();
  const slotIds = [];
  for (const [day, clock, capacity] of slots) {
    slotIds.push(
      await world.staff.addSlot(id, {
        start: taiwanInstant(`2027-01-${day}`, clock),
        capacity,
      }),
    );
  }
  return {id, slotIds};
}

const book = (account, slotId) =>
  account.backend.book({id: randomUUID(), slotId});

test('acceptance 5: a booking for tomorrow is on Home, with a reminder offered 2 h before', async () => {
  const clinic = await clinicWith(['07', '10:00'], ['08', '10:00']);
  const account = await world.signIn();
  const phone = await world.open(`/places/${clinic.id}`, {account});

  await phone.button(/^Book/).click();
  await phone.role('radio', '10:00 3 left').click();
  await expect(phone.text('to cancel you must call')).toBeShown();
  await phone.role('radio', 'Friday 8 January').click();
  await expect(phone.button('Choose a time', {disabled: true})).toBeShown();
  await phone.role('radio', '10:00 3 left').click();
  await expect(phone.text('Cancel up to 1 hour before')).toBeShown();
  await phone.button('Confirm booking').dblclick();
  await expect(
    async () => (await account.backend.appointments()).length,
  ).toBecome(1);
  await expect(phone.text('Sent. Waiting for the clinic')).toBeShown();

  const [appointment] = await account.backend.appointments();
  await world.staff.answer(appointment.id, 'confirmed', 23);
  await expect(phone.role('img', 'Your number 23')).toBeShown();

  await phone.button('Set reminder').click();
  await expect(phone.button('08:00')).toBeShown();
  await phone.button('Back').click();
  await phone.button('Done').click();
  await expect(
    phone.button(
      /Tomorrow 10:00 Confirmed.*Me\s· Morning session\s· Number\s23/,
    ),
  ).toBeShown();
  expect(await account.backend.appointments()).toHaveLength(1);
});

test('acceptance 6: a visit four days ahead is under Appointments and not on Home', async () => {
  const clinic = await clinicWith(['11', '09:00']);
  const account = await world.signIn();
  await book(account, clinic.slotIds[0]);
  const phone = await world.open('/', {account, timezoneId: 'Asia/Tokyo'});

  await expect(phone.text('No upcoming appointments')).toBeShown();
  await phone.role('tab', 'Appointments').click();
  await expect(
    phone.button('Mon 11 Jan 09:00 Taiwan time Pending'),
  ).toBeShown();

  await phone.button('Cancel booking').click();
  await phone.button('Yes, cancel it').click();
  await phone.role('tab', 'Past').click();
  await expect(phone.button('09:00 Taiwan time Cancelled')).toBeShown();
  await phone.button('Book again').click();
  await expect(phone.role('radio', '09:00 3 left')).toBeShown();

  await phone.button('Back').click();
  await phone.set({offline: true});
  await phone.button('09:00 Taiwan time Cancelled').click();
  await phone.button('Book', {exact: true}).click();
  await expect(phone.button('Book by phone')).toBeShown();
});

test('acceptance 7: a slot taken meanwhile says "Slot just filled", and the list refreshes', async () => {
  const clinic = await clinicWith(
    ['08', '10:00', 1],
    ['08', '11:00', 1],
    ['08', '12:00', 1],
  );
  const account = await world.signIn();
  const phone = await world.open(`/places/${clinic.id}/book`, {
    account,
    timezoneId: 'America/Los_Angeles',
  });
  await expect(
    phone.role('radio', 'Friday 8 January', {checked: true}),
  ).toBeShown();
  await phone.role('radio', '10:00 1 left').click();

  await book(await world.signIn(), clinic.slotIds[0]);
  await phone.button('Confirm booking').click();
  await expect(phone.text('Slot just filled')).toBeShown();
  await expect(phone.role('radio', '10:00 Full', {disabled: true})).toBeShown();

  // The next try arrives but its reply is lost, so the person picks yet another time.
  await phone.page.route('**/api/appointments', async route => {
    await route.fetch();
    await route.abort();
  });
  await phone.role('radio', '11:00').click();
  await phone.button('Confirm booking').click();
  await expect(phone.text('You are offline')).toBeShown();
  await phone.page.unrouteAll({behavior: 'wait'});
  await phone.role('radio', '12:00').click();
  await phone.button('Confirm booking').click();
  await expect(phone.text('Sent. Waiting for the clinic')).toBeShown();

  await expect(phone.text('11:00 Taiwan time')).toBeShown();
  const appointments = await account.backend.appointments();
  expect(appointments).toHaveLength(1);
  await world.staff.answer(appointments[0].id, 'rejected');
  await phone.button('Choose another time').click();
  await expect(phone.role('radio', '11:00 1 left')).toBeShown();
});

test('a relative added while booking becomes the patient', async () => {
  const clinic = await clinicWith(['08', '10:00']);
  const account = await world.signIn();
  const phone = await world.open(`/places/${clinic.id}/book`, {account});

  await phone.role('radio', '10:00').click();
  await phone.button('Add a family member').click();
  await phone.role('textbox', 'Name').fill('Mum');
  await phone.button('Save').click();
  await phone.button('Confirm booking').click();
  await expect(async () =>
    (await account.backend.appointments()).map(({memberName}) => memberName),
  ).toBecome(['Mum']);
});

test('a visit under way follows the queue, and is cancelled only by phone', async () => {
  const clinic = await clinicWith(['07', '10:00']);
  const account = await world.signIn();
  const {id} = await book(account, clinic.slotIds[0]);
  await world.staff.answer(id, 'confirmed', 23);
  await world.staff.setQueue(clinic.id, {updatedAt: world.now()});

  const phone = await world.open('/', {account, timezoneId: 'UTC'});
  await expect(
    phone.role('img', 'Your number 23, Now serving 18, To go 5'),
  ).toBeShown();

  await world.staff.setQueue(clinic.id, {
    nowServing: 25,
    updatedAt: world.now(),
  });
  await world.pass(30000);
  await expect(phone.text('go to the counter')).toBeShown();

  await phone.role('tab', 'Appointments').click();
  await expect(phone.button('To cancel, call (06) 200-0158')).toBeShown();
  await expect(phone.button('Cancel booking')).toBeGone();
});
