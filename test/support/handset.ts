/** An empty page of the test's site. */
export const SWITCHED_OFF = '/switched-off';

/** A browser profile that is wiped and used again, since a new one spends a second compiling the app. */
export async function newHandset(browser, baseURL) {
  const page = await browser.newPage({
    baseURL,
    locale: 'en',
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  const devTools = await page.context().newCDPSession(page);
  await page.clock.install();
  await page.goto(SWITCHED_OFF);

  return {
    page,
    baseURL,

    async prepare({time, timezoneId, width, height, storage}) {
      await devTools.send('Emulation.setTimezoneOverride', {timezoneId});
      await page.setViewportSize({width, height});
      await page.evaluate(rows => {
        Object.assign(localStorage, rows);
      }, storage);
      await page.clock.setSystemTime(time);
    },

    async wipe() {
      // First, so that the app can write nothing more.
      await page.goto(SWITCHED_OFF);
      page.removeAllListeners();
      await Promise.all([
        page.unrouteAll({behavior: 'ignoreErrors'}),
        page.emulateMedia({reducedMotion: null}),
        page.clock.resume(),
        page.evaluate(() => localStorage.clear()),
        devTools.send('Network.clearBrowserCache'),
        devTools.send('Page.resetNavigationHistory'),
      ]);
    },
  };
}
