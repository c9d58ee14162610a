import path from 'node:path';
import {pathToFileURL} from 'node:url';
import {launchChromium} from '../../dev/launchChromium';
import {buildPage, MAP_FOLDER} from '../../map/build/buildPage';
import {installTiles} from '../../map/build/installTiles';
import {paletteFor} from '../../map/page/style/palette';
import {scratchFolder, writeForeignTiles} from '../map/mapFiles';

const scratch = scratchFolder();
/** Any smaller, and Taiwan is drawn without its county names. */
const SIZE = 520;
const INLAND = [SIZE / 2, SIZE / 2];
const AT_SEA = [SIZE - 5, SIZE - 5];
const LOOK = {
  dark: false,
  english: false,
  fontScale: 1,
  title: 'Map',
  typeColours: {clinic: '#067674', pharmacy: '#9A5004', hospital: '#3D5AC4'},
};

let browser;
beforeAll(async () => {
  browser = await launchChromium();
});
afterAll(() => browser.close());

/** All of Taiwan from `file://` with no network, spoken to as Android's web view does. */
async function openFromFiles(folder) {
  const page = await browser.newPage({
    offline: true,
    viewport: {width: SIZE, height: SIZE},
  });
  const told = [];
  const faults = [];
  page.on('pageerror', error => faults.push(error.message));
  page.on(
    'console',
    line => line.type() === 'error' && faults.push(line.text()),
  );
  page.on(
    'request',
    request =>
      /^(file|blob|data):/.test(request.url()) || faults.push(request.url()),
  );
  await page.exposeFunction('tell', text => told.push(JSON.parse(text).type));
  await page.addInitScript('ReactNativeWebView = {postMessage: tell}');
  // MapLibre draws each character of a label once, on a canvas.
  await page.addInitScript(() => {
    window.drawn = '';
    for (const {prototype} of [
      CanvasRenderingContext2D,
      OffscreenCanvasRenderingContext2D,
    ]) {
      const {fillText} = prototype;
      prototype.fillText = function (text, x, y) {
        window.drawn += text;
        fillText.call(this, text, x, y);
      };
    }
  });
  const post = message =>
    page.evaluate(
      data => document.dispatchEvent(new MessageEvent('message', {data})),
      JSON.stringify(message),
    );

  await page.goto(pathToFileURL(path.join(folder, 'index.html')).href);
  await expect(() => told.includes('listening')).toBecome(true);
  await post({
    type: 'focus',
    positions: [
      {lat: 22, lng: 120.2},
      {lat: 25.3, lng: 121.9},
    ],
  });
  await post({type: 'look', look: LOOK});
  await expect(() => told.filter(type => /ready|failed/.test(type))).toBecome([
    'ready',
  ]);

  const colourAt = async ([x, y]) =>
    page.evaluate(
      async png => {
        const image = Object.assign(new Image(), {
          src: `data:image/png;base64,${png}`,
        });
        await image.decode();
        const pen = new OffscreenCanvas(1, 1).getContext('2d');
        pen.drawImage(image, 0, 0);
        const [r, g, b] = pen.getImageData(0, 0, 1, 1).data;
        return `#${((r << 16) | (g << 8) | b).toString(16).padStart(6, '0')}`.toUpperCase();
      },
      (await page.screenshot({clip: {x, y, width: 1, height: 1}})).toString(
        'base64',
      ),
    );
  return {page, post, colourAt, faults};
}

test('land, sea and labels draw from local files alone, in light and dark', async () => {
  const {page, post, colourAt, faults} = await openFromFiles(MAP_FOLDER);
  await expect(() => colourAt(AT_SEA)).toBecome(paletteFor(false).water);
  expect(await colourAt(INLAND)).not.toBe(paletteFor(false).water);
  await expect(page.getByText('©')).toBeShown();

  const hasDrawn = name => () =>
    page.evaluate(
      text =>
        text.split('').every(character => window.drawn.includes(character)),
      name,
    );
  await post({type: 'look', look: {...LOOK, dark: true}});
  await expect(() => colourAt(AT_SEA)).toBecome(paletteFor(true).water);
  await expect(hasDrawn('花蓮縣')).toBecome(true);
  expect(await hasDrawn('Hualien')()).toBe(false);
  await post({type: 'look', look: {...LOOK, english: true}});
  await expect(hasDrawn('Hualien')).toBecome(true);

  const spot = {lat: 23.5, lng: 121};
  const place = {id: '1', type: 'clinic', name: '晴禾', nameEn: 'Qinghe97'};
  expect(await hasDrawn(place.nameEn)()).toBe(false);
  await post({type: 'focus', positions: [spot]});
  await post({
    type: 'markers',
    markers: [{...spot, count: 1, type: 'clinic', places: [place], label: ''}],
  });
  await expect(hasDrawn(place.name + place.nameEn)).toBecome(true);
  expect(faults).toEqual([]);
  await page.close();
});

test('tiles cut by another tool draw once they are dropped in, with sea around them', async () => {
  const mapFolder = path.join(scratch, 'map');
  const folder = writeForeignTiles(path.join(scratch, 'foreign'));
  await buildPage(mapFolder);
  await installTiles({
    mapFolder,
    source: {kind: 'imported', folder},
    isNeeded: () => true,
  });

  const {page, colourAt, faults} = await openFromFiles(mapFolder);
  await expect(() => colourAt(INLAND)).toBecome(paletteFor(false).park);
  expect(await colourAt(AT_SEA)).toBe(paletteFor(false).water);
  await expect(page.getByText('© OpenStreetMap contributors')).toBeShown();
  expect(faults).toEqual([]);
});
