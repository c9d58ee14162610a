import {DEFAULT_REGION, REGIONS} from '../../domain/regions';
import {setUpWorld} from '../support/browser';
import {daily} from '../support/fixtures';

const {lat, lng} = REGIONS.TNN;
const MARKUP = '<img src=x onerror=alert(1)>"藥局';
const IN_TAIPEI = {lat: 25.0412, lng: 121.5576};

const world = setUpWorld({
  live: ['TNN'],
  facilities: [
    {lat, lng, listed: true, hours: daily('08:00', '12:00')},
    {name: MARKUP, nameEn: MARKUP, type: 'pharmacy', lat: lat + 0.002, lng},
    {name: '一樓診所', lat, lng: lng - 0.002},
    {name: '二樓診所', lat, lng: lng - 0.002},
    {name: '青田醫院', type: 'hospital', regionCode: 'TPE', ...IN_TAIPEI},
  ],
});

const markerOf = ({page}, name) =>
  page.frameLocator('iframe').getByRole('button', {name});

async function pointsFromCentre(phone, locator) {
  const middle = ({x, y, width, height}) => [x + width / 2, y + height / 2];
  const [mapX, mapY] = middle(await phone.page.locator('iframe').boundingBox());
  const [x, y] = middle(await locator.boundingBox());
  return Math.hypot(x - mapX, y - mapY);
}

// The search box and the chips push the middle down a little.
const isCentred = (phone, locator) => async () =>
  (await pointsFromCentre(phone, locator)) < 70;

test('acceptance 10: with location denied, the map centres on the region and markers load', async () => {
  const [clinic] = world.facilities;
  await world.staff.setQueue(clinic.id, {
    nowServing: 18,
    updatedAt: world.now(),
  });
  const phone = await world.open('/map', {location: 'denied'});
  const marker = markerOf(phone, /^Qinghe .+, Clinic$/);
  await expect(isCentred(phone, marker)).toBecome(true);
  await expect(markerOf(phone, `${MARKUP}, Pharmacy`)).toBeShown();
  expect(
    await phone.page.frameLocator('iframe').locator('img, .position').count(),
  ).toBe(0);

  await phone.role('radio', 'Hospital').click();
  await expect(phone.text('Nothing matches in this area')).toBeShown();
  await expect(marker).toBeGone();
  await phone.role('radio', 'All').click();

  await markerOf(phone, '2 places here').click();
  await expect(phone.button(/^一樓診所/)).toBeShown();
  await expect(phone.button(/^二樓診所/)).toBeShown();
  await phone.button('Close', {exact: true}).click();

  await phone.role('checkbox', 'Open now').click();
  await expect(markerOf(phone, '2 places here')).toBeGone();
  await marker.click();
  await expect(phone.text('Now serving 18')).toBeShown();
  await expect(phone.button(/^Call Qinghe/)).toBeShown();
  await phone.button('View clinic').click();
  await phone.page.waitForURL(`**/${clinic.id}`);
});

test('opening the map asks for the location, goes there on a first start, and can always return', async () => {
  const position = {lat: lat - 0.001, lng};
  const phone = await world.open('/', {region: DEFAULT_REGION, position});
  await phone.page.emulateMedia({reducedMotion: 'reduce'});
  await expect(phone.button('Near me')).toBeShown();
  await phone.role('tab', 'Map').click();
  await phone.answer('Allow');
  const dot = phone.page.frameLocator('iframe').locator('.position');
  await expect(isCentred(phone, dot)).toBecome(true);
  await markerOf(phone, /^Qinghe .+, Clinic$/).hover();

  await phone.page.mouse.down();
  await phone.page.mouse.move(60, 250, {steps: 2});
  await phone.page.mouse.up();
  await expect(isCentred(phone, dot)).toBecome(false);
  await phone.button('Go to my position').click();
  await expect(isCentred(phone, dot)).toBecome(true);
});

test('offline, clusters and the sheet come from the saved phone book', async () => {
  const phone = await world.open('/phone-book', {location: 'denied'});
  await phone.page.emulateMedia({reducedMotion: 'reduce'});
  await expect(phone.text('晴禾小兒科診所')).toBeShown();
  await phone.set({offline: true});
  await phone.role('tab', 'Map').click();
  await expect(phone.text('Offline: showing Tainan only')).toBeShown();

  for (let step = 0; step < 3; step++) {
    await phone.button('Zoom out').click();
  }
  await markerOf(phone, '4 places, zoom in').click();
  await phone.button('Zoom in').click();
  await markerOf(phone, /^Qinghe .+, Clinic$/).click();
  await expect(phone.role('dialog').getByText('Open until 12:00')).toBeShown();
});

test('a page that fails, or never reports ready, gives way to the list', async () => {
  const phone = await world.open('/me', {location: 'denied'});
  const notice = phone.text('The map could not be shown');
  await phone.page.route('**/tiles/index.js', route => route.abort());
  await phone.role('tab', 'Map').click();
  await expect(notice).toBeShown();
  await expect(
    phone.text('Nearest first, from the centre of Tainan'),
  ).toBeShown();
  await expect(phone.text(MARKUP)).toBeShown();

  await phone.page.route('**/map-page/main.js', route => route.abort());
  await phone.button('Show on the map').click();
  await expect(notice).toBeGone();
  await world.pass(15000);
  await expect(notice).toBeShown();
});
