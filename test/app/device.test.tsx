import {act, screen, waitFor} from '@testing-library/react-native';
import * as appText from '../../src/components/AppText';
import {createMemoryBackend} from '../support/memoryBackend';
import {memoryPhone, press, renderApp} from '../support/renderApp';

const waterShown = ml => screen.findByText(`${ml} / 2000 ml`);
const savedText = phone => [...phone.rows.values()].join();

const amountsOf = async (server, subject) =>
  (await (await server.signIn(subject)).backend.waterEntries({})).map(
    ({ml}) => ml,
  );

/** Signed in through a guest's first glass, which the server has. */
async function phoneInUse(overrides) {
  const server = createMemoryBackend({facilities: [{regionCode: 'TPE'}]});
  const phone = memoryPhone(server, overrides);
  renderApp(phone);
  await press('+250');
  await press('Continue with Google');
  await waitFor(async () =>
    expect(await amountsOf(server, 'first-person')).toEqual([250]),
  );
  await waterShown(250);
  return {server, phone};
}

function restart(phone, meanwhile = () => {}) {
  screen.unmount();
  meanwhile();
  renderApp(phone);
}

test('the token is in the token store and nowhere else', async () => {
  const {phone} = await phoneInUse();
  expect(savedText(phone)).toContain('first-person');
  expect(savedText(phone)).not.toContain((await phone.tokenStore.read()).token);
});

test('adding water renders only its card and the toast', async () => {
  // A tick of the clock would render every opening status.
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now());
  const rendered = jest.spyOn(appText, 'AppText');
  const {phone} = await phoneInUse();
  await screen.findByText('No upcoming appointments');
  await screen.findByText('No featured favourites');
  rendered.mockClear();

  await press('+250');
  await waterShown(500);
  await waitFor(() =>
    expect(phone.rows.get('state:waterQueue')).not.toContain('loggedAt'),
  );
  const texts = rendered.mock.calls.map(([{children}]) => [children].flat()[0]);
  expect(new Set(texts)).toEqual(
    new Set([
      'Water today · 25%',
      500,
      '/\u00a02000\u00a0ml',
      '+250',
      'Added 250 ml',
      'Undo',
    ]),
  );
  clock.mockRestore();
  screen.unmount();
  rendered.mockRestore();
});

test('a reinstall starts as a guest, though the keychain outlived it', async () => {
  const {phone} = await phoneInUse();
  restart(phone, () => phone.rows.clear());
  await waterShown(0);
  expect(await phone.tokenStore.read()).toBeNull();
});

test("unsent water waits for its owner through an expired session and someone else's sign-in", async () => {
  const {server, phone} = await phoneInUse();
  const {online} = phone.device;
  const expireThenSignIn = async idToken => {
    server.expireSessions();
    await act(async () => online.set(true));
    phone.identityProviders.google.signIn.mockResolvedValue({idToken});
    await press('Continue with Google');
  };

  await act(async () => online.set(false));
  await press('+250');
  await screen.findByText('Not synced yet');
  expect(await phone.tokenStore.read()).not.toBeNull();

  await expireThenSignIn('second-person');
  await waterShown(0);
  expect(await amountsOf(server, 'first-person')).toEqual([250]);

  await act(async () => online.set(false));
  await expireThenSignIn('first-person');
  await waterShown(500);
  expect(await amountsOf(server, 'first-person')).toEqual([250, 250]);
  expect(await amountsOf(server, 'second-person')).toEqual([]);
});

test("someone else's token beside the saved profile sends none of that profile's water", async () => {
  const {server, phone} = await phoneInUse();
  await act(async () => phone.device.online.set(false));
  await press('+250');
  await waitFor(() =>
    expect(phone.rows.get('state:waterQueue')).toContain('loggedAt'),
  );

  const {token, profile} = await server.signIn('second-person');
  await phone.tokenStore.write({token, userId: profile.id});
  restart(phone, () => phone.device.online.set(true));
  await press('Me');
  expect(await screen.findByText('Sign out')).toBeOnTheScreen();
  await press('Sign in');
  await press('Continue with Google');
  await waterShown(500);
});

test('a deletion whose reply was lost is finished once the token is refused', async () => {
  const {server, phone} = await phoneInUse();
  await press('Me');
  await press('Account and settings');
  await act(async () => phone.device.online.set(false));
  await press('Delete account');
  await press('Delete for good');
  await screen.findByText('You are offline');
  await (await server.signIn('first-person')).backend.deleteAccount();

  await act(async () => phone.device.online.set(true));
  await screen.findByText('Your account is deleted');
  await waitFor(() => expect(phone.push.unregister).toHaveBeenCalled());
  await waitFor(() => expect(savedText(phone)).not.toContain('first-person'));
});

test('a glass given up on at Sign-in is not logged at a later one', async () => {
  const server = createMemoryBackend();
  renderApp(memoryPhone(server));
  await press('+250');
  await press('Continue as guest');
  await press('Me');
  await press('Sign in');
  await press('Continue with Google');
  await waterShown(0);
  await press('Me');
  expect(await screen.findByText('0 ml today')).toBeOnTheScreen();
});

describe('the app starts', () => {
  // React and redux-persist each report the fault that the test plants.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
  afterEach(() => console.error.mockRestore());

  const rewrite = (phone, damage) => () =>
    phone.rows.forEach((value, key) => phone.rows.set(key, damage(value, key)));

  test.each([
    ['cut short', value => value.slice(0, value.length / 2)],
    [
      'of another shape',
      () =>
        '{"region":"7","language":"[]","profile":"5","queues":"null","calls":"1"}',
    ],
  ])('with every saved row %s', async (_, damage) => {
    const {phone} = await phoneInUse();
    restart(phone, rewrite(phone, damage));
    expect(await screen.findByText('晴禾小兒科診所')).toBeOnTheScreen();
  });

  test('afresh when a saved reply cannot be shown', async () => {
    const {phone} = await phoneInUse();
    restart(
      phone,
      rewrite(phone, value => value.replace('"data":', '"data":7,"was":')),
    );
    await press('Start again');
    expect(await waterShown(250)).toBeOnTheScreen();
  });

  test('with full storage, says so, and still gets water to the server', async () => {
    const {server, phone} = await phoneInUse();
    phone.storage.setItem = () =>
      Promise.reject(new Error('database or disk is full'));
    restart(phone);
    await waterShown(250);
    await press('+250');
    expect(
      await screen.findByText(/Could not save to this phone/),
    ).toBeOnTheScreen();
    await waitFor(async () =>
      expect(await amountsOf(server, 'first-person')).toEqual([250, 250]),
    );
  });
});
