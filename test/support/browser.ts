import path from 'node:path';
import express from 'express';
import {launchChromium} from '../../dev/launchChromium';
import {listen} from '../../server/listen';
import {newHandset, SWITCHED_OFF} from './handset';
import {openPhone} from './phone';
import {startTestServer} from './server';

/** A Thursday morning in Taiwan. */
const START = '2027-01-07T09:41:00+08:00';

/**
 * The real server and the dev page in Chromium, for the tests of one file.
 * Server and phones share a clock that starts at `at`, so the hour of the run never matters.
 * The result has startTestServer's fields once the tests begin. A console error fails its test.
 */
export function setUpWorld({at = START, ...options} = {}) {
  let offset = 0;
  let browser;
  let site;
  const phones = [];
  const spareHandsets = [];
  const world = {
    now: () => new Date(Date.now() + offset),

    /** See openPhone for the options. */
    async open(address = '/', phoneOptions = {}) {
      const handset =
        spareHandsets.pop() ??
        (await newHandset(browser, `http://127.0.0.1:${site.port}`));
      const phone = await openPhone(handset, world.now(), phoneOptions);
      phones.push({...phone, handset});
      await phone.page.goto(address);
      return phone;
    },

    /** Moves every clock on, firing each timer that falls due once. */
    async pass(ms) {
      offset += ms;
      await Promise.all(phones.map(({page}) => page.clock.fastForward(ms)));
    },

    /** Sets the clock for the server and for phones opened from now on, until the test ends. */
    setClock(instant) {
      offset = new Date(instant).getTime() - Date.now();
    },
  };

  beforeAll(async () => {
    world.setClock(at);
    browser = await launchChromium();
    Object.assign(world, await startTestServer({...options, now: world.now}));
    const pages = express()
      .get(SWITCHED_OFF, (_, response) => response.send(''))
      .get('/api/dev/state', (_, response) =>
        response.json({sample: true, simulated: false, madeUpPhones: []}),
      )
      .use('/api', world.app)
      .use(
        '/map-page',
        express.static(path.resolve('map/dist/map'), {fallthrough: false}),
      )
      .use(express.static(process.env.TEST_PAGE))
      .use((_, response) =>
        response.sendFile('index.html', {root: process.env.TEST_PAGE}),
      );
    site = await listen(pages, 0, '127.0.0.1');
  });

  afterEach(async () => {
    world.setClock(at);
    const opened = phones.splice(0);
    const complaints = opened.flatMap(phone => phone.complaints);
    for (const {handset} of opened) {
      await handset.wipe();
      spareHandsets.push(handset);
    }
    expect(complaints).toEqual([]);
  });

  afterAll(async () => {
    await browser?.close();
    await site?.close();
    await world.stop?.();
  });

  return world;
}
