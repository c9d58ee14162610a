import {FORMAT_VERSION} from '../../../domain/phoneBook/format';
import {
  openPhoneBook,
  type PhoneBook,
} from '../../../domain/phoneBook/openPhoneBook';
import {REGION_CODES, type RegionCode} from '../../../domain/regions';
import type {DeviceStorage} from '../../shared/services/storage';
import type {PhoneBookDownload} from '../Backend';

/** Home, work and the parents' town. The largest region takes 1.1 MB. */
const KEPT_REGIONS = 3;
const PREFIX = 'phoneBook:';

export interface PhoneBookCopy {
  book: PhoneBook;
  etag: string;
  /** When the server last confirmed it current, in epoch milliseconds; 0 when unknown. */
  checkedAt: number;
  /** False while it is in memory only, because the storage refused it. */
  saved: boolean;
}

/** The ETag and the book share a row, so they never disagree. The time has its own, as it changes often. */
const bookKey = (region: RegionCode) => `${PREFIX}${FORMAT_VERSION}:${region}`;
const timeKey = (region: RegionCode) => `${bookKey(region)}:checkedAt`;
const keysOf = (region: RegionCode) => [bookKey(region), timeKey(region)];

const removeAll = (storage: DeviceStorage, keys: string[]) =>
  Promise.allSettled(keys.map(key => storage.removeItem(key)));

export const readCheckedAt = async (
  storage: DeviceStorage,
  region: RegionCode,
) => Number(await storage.getItem(timeKey(region)).catch(() => null)) || 0;

export const writeCheckedAt = (
  storage: DeviceStorage,
  region: RegionCode,
  checkedAt: number,
) => storage.setItem(timeKey(region), String(checkedAt)).catch(() => {});

/** The regions on the device, the latest checked first. */
export async function savedRegions(storage: DeviceStorage) {
  const keys = await storage.getAllKeys();
  const dated = await Promise.all(
    REGION_CODES.filter(region => keys.includes(bookKey(region))).map(
      async region => ({region, at: await readCheckedAt(storage, region)}),
    ),
  );
  return dated.sort((a, b) => b.at - a.at).map(({region}) => region);
}

/** Null when the device has none. A damaged copy is dropped, so that it is fetched again. */
export async function readPhoneBook(
  storage: DeviceStorage,
  region: RegionCode,
): Promise<PhoneBookCopy | null> {
  const row = await storage.getItem(bookKey(region)).catch(() => null);
  if (row === null) {
    return null;
  }
  const cut = row.indexOf('\n');
  try {
    return {
      book: openPhoneBook(row.slice(cut + 1)),
      etag: row.slice(0, cut),
      checkedAt: await readCheckedAt(storage, region),
      saved: true,
    };
  } catch {
    await removeAll(storage, keysOf(region));
    return null;
  }
}

/** Drops older regions and formats to make room. False when the storage refuses it. */
export async function writePhoneBook(
  storage: DeviceStorage,
  region: RegionCode,
  {etag, json}: PhoneBookDownload,
): Promise<boolean> {
  try {
    const kept = [...new Set([region, ...(await savedRegions(storage))])]
      .slice(0, KEPT_REGIONS)
      .flatMap(keysOf);
    const keys = await storage.getAllKeys();
    await removeAll(
      storage,
      keys.filter(key => key.startsWith(PREFIX) && !kept.includes(key)),
    );
    await storage.setItem(bookKey(region), `${etag}\n${json}`);
    return true;
  } catch {
    return false;
  }
}
