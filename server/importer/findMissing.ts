import {REGIONS} from '../../domain/regions';
import {kindOf, type Listing, type Place, type Places} from './place';
import type {Rows} from './sources/source';

/** `downloadedOn` is set when a download's receipt vouches that the file is whole. */
export type DirectoryFile = Rows<Listing> & {downloadedOn?: string};

// A few places in a hundred close each year, scattered over regions and codes.
const MOST_MISSING = 0.05;
const MOST_MISSING_FROM_A_DOWNLOAD = 0.15;
const LONGEST_GAP = 20;

const KIND_NAMES = {
  medicalCentre: 'the medical centres',
  regional: 'the regional hospitals',
  district: 'the district hospitals',
  hospital: 'the hospitals',
  clinic: 'the clinics',
  pharmacy: 'the pharmacies',
};

interface Comparison {
  files: DirectoryFile[];
  /** In code order. */
  open: Place[];
  missing: Set<Place>;
}

function tooManyMissing({files, open, missing}: Comparison) {
  const most = files.every(file => file.downloadedOn)
    ? MOST_MISSING_FROM_A_DOWNLOAD
    : MOST_MISSING;
  return (
    missing.size > Math.ceil(open.length * most) &&
    `over ${most * 100}% of the directory is missing`
  );
}

function groupMissing({open, missing}: Comparison) {
  const balance = new Map<string, number>();
  for (const place of open) {
    for (const group of [
      REGIONS[place.regionCode].nameEn,
      KIND_NAMES[kindOf(place)],
    ]) {
      balance.set(
        group,
        (balance.get(group) ?? 0) + (missing.has(place) ? -1 : 1),
      );
    }
  }
  const [group] = [...balance].find(([, surplus]) => surplus < 0) ?? [];
  return group && `it lacks most of ${group}`;
}

function gapInCodes({open, missing}: Comparison) {
  let gap = 0;
  const end = open.find(place => {
    gap = missing.has(place) ? gap + 1 : 0;
    return gap > LONGEST_GAP;
  });
  return (
    end && `over ${LONGEST_GAP} codes in a row are missing, around ${end.id}`
  );
}

/** Allows for a few rows added by hand. */
function isInCodeOrder(codes: string[]) {
  const stepsBack = codes.filter((code, at) => code < (codes[at - 1] ?? ''));
  return stepsBack.length <= codes.length / 10;
}

/** A file cut at a line's end looks whole, except that the place due next is missing. */
function doubtAboutFile(source: DirectoryFile, {open, missing}: Comparison) {
  const codes = source.codes.filter(code => code !== null);
  if (codes.length < source.codes.length) {
    return `${source.file} has a row whose code cannot be read`;
  }
  const kinds = new Set(source.rows.map(row => kindOf(row.value)));
  const expected = open.filter(place => kinds.has(kindOf(place)));
  if (source.downloadedOn || !expected.some(place => missing.has(place))) {
    return undefined;
  }
  if (!isInCodeOrder(codes)) {
    return `${source.file} is neither in code order nor in a download's receipt, so it may be cut off`;
  }
  const last = codes.at(-1) ?? '';
  const next = expected.find(place => place.id > last);
  return (
    next && missing.has(next) && `${source.file} looks cut off after ${last}`
  );
}

/** The open places that the files leave out, and any reason to doubt that they have closed. */
export function findMissing(places: Places, files: DirectoryFile[]) {
  const present = new Set(files.flatMap(file => file.codes));
  const open = [...places.values()]
    .filter(place => !place.closed)
    .sort((a, b) => (a.id < b.id ? -1 : 1));
  const missing = new Set(open.filter(place => !present.has(place.id)));
  const comparison = {files, open, missing};
  const doubt =
    missing.size > 0 &&
    (tooManyMissing(comparison) ||
      groupMissing(comparison) ||
      files.map(file => doubtAboutFile(file, comparison)).find(Boolean) ||
      gapInCodes(comparison));
  return {missing: [...missing], doubt: doubt || null};
}
