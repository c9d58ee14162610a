import {createHash} from 'node:crypto';
import {promisify} from 'node:util';
import {gzip} from 'node:zlib';
import type {Facility} from '../../domain/contract/facility';
import {once} from '../../domain/once';
import {packPhoneBook} from '../../domain/phoneBook/packPhoneBook';
import type {RegionCode} from '../../domain/regions';
import type {Directory} from '../facilities/directory';

interface Download {
  gzipped: Promise<Buffer>;
  etag: string;
}

function pack(region: RegionCode, facilities: Facility[]): Download {
  const json = packPhoneBook(region, facilities);
  // From the content, so that every process agrees; weak, as it serves both encodings.
  const etag = `W/"${createHash('sha256').update(json).digest('base64url')}"`;
  return {gzipped: promisify(gzip)(json), etag};
}

const areSame = (a: Facility[], b: Facility[]) =>
  a.length === b.length && a.every((facility, index) => facility === b[index]);

const contentsOf = (region: RegionCode, facilities: Facility[]) => ({
  facilities,
  online: facilities.filter(({listed}) => listed),
  phoneBook: once(() => pack(region, facilities)),
});

/** Keeps each region's places. Its phone book is packed again only after one of them has changed. */
export function createRegionShelf(directory: Directory, now: () => Date) {
  const shelf = new Map<RegionCode, ReturnType<typeof contentsOf>>();
  const checkedAt = new Map<RegionCode, number>();

  return (region: RegionCode) => {
    if (checkedAt.get(region) !== directory.version) {
      checkedAt.set(region, directory.version);
      const facilities = directory.matching({region}, now());
      const kept = shelf.get(region);
      if (!kept || !areSame(kept.facilities, facilities)) {
        shelf.set(region, contentsOf(region, facilities));
      }
    }
    return shelf.get(region)!;
  };
}
