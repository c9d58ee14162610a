import {createHash} from 'node:crypto';
import {promisify} from 'node:util';
import {gzip} from 'node:zlib';
import type {Facility} from '../../domain/contract/facility';
import {packPhoneBook} from '../../domain/phoneBook/packPhoneBook';
import type {RegionCode} from '../../domain/regions';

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

/** Packs a region's phone book again only after one of its own places has changed. */
export function createPhoneBookShelf() {
  const shelf = new Map<RegionCode, Download & {facilities: Facility[]}>();

  return (region: RegionCode, facilities: Facility[]): Download => {
    let kept = shelf.get(region);
    if (!kept || !areSame(kept.facilities, facilities)) {
      kept = {...pack(region, facilities), facilities};
      shelf.set(region, kept);
    }
    return kept;
  };
}
