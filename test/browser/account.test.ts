import {setUpWorld} from '../support/browser';

const world = setUpWorld({facilities: [{}]});

async function signInAsNew(phone, provider = 'Google') {
  await phone.button(`Continue with ${provider}`).click();
  await phone.answer('New, empty account');
}

const deviceHolds = (phone, text) => () =>
  phone.page.evaluate(
    wanted => JSON.stringify(localStorage).includes(wanted),
    text,
  );

test("a guest's star is carried out after sign-in, and the next person sees none of it", async () => {
  const phone = await world.open(`/places/${world.facilities[0].id}`);
  await phone.button('Add to favourites').click();
  await signInAsNew(phone);
  await phone.button('Pin to Home').click();
  await expect(phone.role('list', 'Featured favourites')).toBeShown();
  const {
    rows: [user],
  } = await world.db.query('SELECT id FROM users');
  await expect(deviceHolds(phone, user.id)).toBecome(true);

  await phone.role('tab', 'Phone book').click();
  await phone.role('searchbox').fill('身心科');
  await phone.role('tab', 'Me', {exact: true}).click();
  await phone.button('Sign out').click();
  await phone.role('dialog').getByRole('button', {name: 'Sign out'}).click();
  await expect(deviceHolds(phone, user.id)).toBecome(false);
  await expect(
    async () => (await world.db.query('SELECT FROM sessions')).rowCount,
  ).toBecome(0);

  await phone.role('tab', 'Phone book').click();
  expect(await phone.role('searchbox').inputValue()).toBe('');
  await phone.role('tab', 'Home').click();
  await phone.button('Add 250 ml').click();
  await signInAsNew(phone);
  await expect(phone.button('12% 250 / 2000 ml')).toBeShown();
  await expect(phone.text('No featured favourites')).toBeShown();
});

test('at 200% type on a small phone, Sign-in opens on a way in and a way out', async () => {
  const phone = await world.open('/me', {
    width: 320,
    height: 592,
    fontScale: 2,
  });
  await phone.button('Family Book for a parent or child').click();
  const {y, height} = await phone.button('Continue with LINE').boundingBox();
  expect(y + height).toBeLessThan(592);
  await phone.button('Close').click();
  await expect(phone.role('heading', 'Make it yours')).toBeShown();
});

test('a report outlives sign-in, a failure and an expired session', async () => {
  const phone = await world.open(
    `/feedback?facilityName=${encodeURIComponent('向陽<b>診所')}`,
  );
  // The same person signs in both times.
  await phone.page.route('**/dev/id-token', async route =>
    route.fulfill({
      json: await world.issuer.issue({
        provider: 'google',
        subject: 'reporter',
        name: 'Reporter',
      }),
    }),
  );
  await signInAsNew(phone);
  await phone.button('Continue your report').click();
  await phone.role('textbox', 'Details').fill('Opposite the station');

  await phone.set({offline: true});
  await phone.button('Send').click();
  await expect(phone.text('You are offline')).toBeShown();

  await world.db.query('DELETE FROM sessions');
  await phone.set({offline: false});
  await expect(phone.text('Your sign-in has expired')).toBeShown();
  await signInAsNew(phone);
  await phone.button('Continue your report').click();
  await phone.button('Send').click();
  await expect(phone.text('Thank you')).toBeShown();

  const {rows} = await world.db.query(
    'SELECT facility_name, region_code, message FROM feedback',
  );
  expect(rows).toEqual([
    {
      facility_name: '向陽<b>診所',
      region_code: 'TNN',
      message: 'Opposite the station',
    },
  ]);
});

test('a region picked offline reaches the profile, and deleting the account clears the device', async () => {
  const account = await world.signIn();
  const phone = await world.open('/account', {account, offline: true});
  await phone.button('Region').click();
  await phone.role('radio', 'Hualien').click();
  await phone.set({offline: false});
  await expect(
    async () => (await account.backend.profile()).regionCode,
  ).toBecome('HUA');

  await phone.button('Language').click();
  await phone.role('radio', '繁體中文').click();
  await phone.button('刪除帳號').click();
  await phone.button('永久刪除').click();
  await expect(phone.text('帳號已刪除')).toBeShown();
  await expect(account.backend.profile()).rejects.toMatchObject({status: 401});
  await expect(deviceHolds(phone, account.profile.id)).toBecome(false);
  await expect(deviceHolds(phone, account.token)).toBecome(false);
});
