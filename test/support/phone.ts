const WAIT_MS = 20000;

// Chromium's own notes on a 4xx reply, a cut connection or its software graphics.
const NOT_THE_APP = /^Failed to load resource|GL Driver Message|WebGL/;

const stateRow = fields =>
  JSON.stringify(
    Object.fromEntries(
      Object.entries(fields).map(([key, value]) => [
        key,
        JSON.stringify(value),
      ]),
    ),
  );

/**
 * A fresh phone. `account` (from `world.signIn()`) starts it signed in; `storage` adds rows to the device;
 * the other options are the dev panel's (see dev/browser/phoneSettings.ts).
 */
export async function openPhone(
  {page, baseURL, prepare},
  time,
  {
    account,
    region = 'TNN',
    storage,
    width = 390,
    height = 868,
    timezoneId = 'Asia/Taipei',
    ...settings
  },
) {
  page.setDefaultTimeout(WAIT_MS);
  const profile = await account?.backend.changeProfile({regionCode: region});
  await prepare({
    time,
    timezoneId,
    width,
    height,
    storage: {
      'dev:phone': JSON.stringify(settings),
      'state:preferences': stateRow({region}),
      ...(account && {
        'dev:keychain': JSON.stringify({
          token: account.token,
          userId: profile.id,
        }),
        'state:account': stateRow({profile}),
      }),
      ...storage,
    },
  });

  const complaints = [];
  page.on('pageerror', error => complaints.push(error.stack));
  page.on('console', message => {
    if (
      ['error', 'warning'].includes(message.type()) &&
      !NOT_THE_APP.test(message.text())
    ) {
      complaints.push(message.text());
    }
  });
  page.on('request', request => {
    if (/^https?:/.test(request.url()) && !request.url().startsWith(baseURL)) {
      complaints.push(`A request left the test's server: ${request.url()}`);
    }
  });

  // Covered screens and other tabs stay in the page, hidden from a screen reader.
  const app = page.locator('body > div');
  const inFront = page.locator(':not([aria-hidden=true] *):visible');

  return {
    page,
    complaints,
    text: (text, options) => app.getByText(text, options).and(inFront),
    role: (role, name, options) => app.getByRole(role, {name, ...options}),
    button: (name, options) => app.getByRole('button', {name, ...options}),
    /** A button in a stand-in for one of the system's own prompts. */
    answer: name =>
      page.locator('dialog').getByRole('button', {name, exact: true}).click(),
    /** Goes to an address without restarting the app, and waits for the screen to change. */
    async follow(address) {
      if (page.url() === new URL(address, baseURL).href) {
        return;
      }
      const before = await page.evaluate(to => {
        const text = document.body.innerText;
        history.pushState(null, '', to);
        window.dispatchEvent(new PopStateEvent('popstate'));
        return text;
      }, address);
      await page.waitForFunction(
        text => document.body.innerText !== text,
        before,
      );
    },
    /** Changes the dev panel's settings, as if on returning from the system's settings. */
    set: change =>
      page.evaluate(values => {
        localStorage['dev:phone'] = JSON.stringify({
          ...JSON.parse(localStorage['dev:phone']),
          ...values,
        });
        window.dispatchEvent(new Event('storage'));
        document.dispatchEvent(new Event('visibilitychange'));
      }, change),
  };
}
