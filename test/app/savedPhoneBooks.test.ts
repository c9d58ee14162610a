import {packPhoneBook} from '../../domain/phoneBook/packPhoneBook';
import {refreshPhoneBook} from '../../src/network/phoneBook/refreshPhoneBook';
import {
  readCheckedAt,
  readPhoneBook,
  savedRegions,
} from '../../src/network/phoneBook/savedPhoneBooks';
import {aFacility} from '../support/fixtures';
import {memoryPhone} from '../support/memoryPhone';

const edition = (size, regionCode = 'TNN') => ({
  etag: `"${size}"`,
  json: packPhoneBook(
    regionCode,
    Array.from({length: size}, () => aFacility({regionCode})),
  ),
});

function aPhone() {
  const {storage, rows} = memoryPhone();
  const backend = {phoneBook: jest.fn()};
  const read = (region = 'TNN') => readPhoneBook(storage, region);
  async function receive(reply, {region = 'TNN', held} = {}) {
    jest.advanceTimersByTime(1000);
    backend.phoneBook.mockResolvedValue(reply);
    return refreshPhoneBook(
      {backend, storage},
      region,
      held ?? (await read(region)),
    );
  }
  return {
    storage,
    rows,
    read,
    receive,
    etagSent: () => backend.phoneBook.mock.lastCall[1],
  };
}

jest.useFakeTimers();

test('a current copy is only re-dated, and a newer one replaces it', async () => {
  const phone = aPhone();
  await phone.receive(edition(2));
  await phone.receive(null);
  expect(phone.etagSent()).toBe('"2"');
  expect(await phone.read()).toMatchObject({
    book: {size: 2},
    checkedAt: Date.now(),
  });

  await phone.receive(edition(3));
  expect(await phone.read()).toMatchObject({book: {size: 3}, etag: '"3"'});
});

test.each([
  ['cut off', edition(3).json.slice(0, -40), /offline/],
  ['empty', '', /offline/],
  ['a Wi-Fi portal’s page', '<!doctype html><title>Sign in</title>', /offline/],
  ['other JSON', '{"login":"required"}', /not a phone book/],
])(
  'a download that is %s leaves the last good copy',
  async (_, json, cause) => {
    const phone = aPhone();
    await phone.receive(edition(2));
    const before = new Map(phone.rows);
    await expect(phone.receive({etag: '"3"', json})).rejects.toThrow(cause);
    expect(phone.rows).toEqual(before);
  },
);

test('a damaged copy counts as absent and is fetched whole', async () => {
  const phone = aPhone();
  await phone.receive(edition(2));
  phone.rows.forEach((row, key) => phone.rows.set(key, row.slice(0, 200)));
  expect(await phone.read()).toBeNull();
  expect(await readCheckedAt(phone.storage, 'TNN')).toBe(0);

  await phone.receive(edition(2));
  expect(phone.etagSent()).toBeUndefined();
  expect((await phone.read()).book.size).toBe(2);
});

test('with the storage full, the book opens but is not called saved until it is', async () => {
  const phone = aPhone();
  jest.spyOn(phone.storage, 'setItem').mockRejectedValueOnce(new Error('Full'));
  const held = await phone.receive(edition(2));
  expect(held).toMatchObject({book: {size: 2}, saved: false});
  expect(phone.rows.size).toBe(0);

  expect((await phone.receive(edition(2), {held})).saved).toBe(true);
  expect(phone.etagSent()).toBeUndefined();
});

test('only the last three regions are kept, and no older format', async () => {
  const phone = aPhone();
  phone.rows.set('phoneBook:0:TNN', 'old').set('state:recents', 'kept');
  for (const region of ['TNN', 'TPE', 'KHH', 'TNN', 'HUA']) {
    await phone.receive(edition(1, region), {region});
  }
  expect(await savedRegions(phone.storage)).toEqual(['HUA', 'TNN', 'KHH']);
  expect(phone.rows.size).toBe(7);
  expect(phone.rows.get('state:recents')).toBe('kept');
});
