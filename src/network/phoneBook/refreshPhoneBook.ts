import {openPhoneBook} from '../../../domain/phoneBook/openPhoneBook';
import type {RegionCode} from '../../../domain/regions';
import type {DeviceStorage} from '../../shared/services/storage';
import type {Backend} from '../Backend';
import {NoReplyError} from '../failure';
import {
  writeCheckedAt,
  writePhoneBook,
  type PhoneBookCopy,
} from './savedPhoneBooks';

export interface PhoneBookSources {
  backend: Pick<Backend, 'phoneBook'>;
  storage: DeviceStorage;
}

function openDownload(json: string) {
  try {
    return openPhoneBook(json);
  } catch (error) {
    // What is not JSON was cut off on the way, or is a Wi-Fi portal's page.
    throw error instanceof SyntaxError ? new NoReplyError('offline') : error;
  }
}

/** Brings a copy up to date. Only a download that opens may replace the one on the device. */
export async function refreshPhoneBook(
  {backend, storage}: PhoneBookSources,
  region: RegionCode,
  held: PhoneBookCopy | null,
): Promise<PhoneBookCopy> {
  // A copy that could not be saved is fetched whole, to try saving it again.
  const download = await backend.phoneBook(
    region,
    held?.saved ? held.etag : undefined,
  );
  const copy = download
    ? {
        book: openDownload(download.json),
        etag: download.etag,
        saved: await writePhoneBook(storage, region, download),
      }
    : held;
  if (!copy) {
    throw new Error('The server confirmed a phone book that it never sent');
  }
  const checkedAt = Date.now();
  if (copy.saved) {
    await writeCheckedAt(storage, region, checkedAt);
  }
  return {...copy, checkedAt};
}
