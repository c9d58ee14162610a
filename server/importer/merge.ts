import {isSameBuilding} from './address';
import {findMissing, type DirectoryFile} from './findMissing';
import {
  isSamePlace,
  UNKNOWN_DETAILS,
  type Listing,
  type Place,
  type Places,
} from './place';
import {
  ofFormat,
  type Position,
  type Rows,
  type SkippedRow,
  type Source,
  type Week,
} from './sources/source';
import {withDistrict} from './withDistrict';
import {withEmergencyNote} from './withEmergencyNote';

/** The place as a row leaves it, or the reason that the row is skipped. */
type Outcome = Place | string;

const NOT_IN_DIRECTORY =
  'no clinic, pharmacy or hospital in the directory has this code';

function withListing(
  known: Place | undefined,
  listing: Listing,
  date?: string,
): Outcome {
  if (!known && listing.closed) {
    return 'its contract has ended';
  }
  const hasMoved = known && !isSameBuilding(known, listing);
  const place = withDistrict(
    Object.assign(
      {},
      known ?? UNKNOWN_DETAILS,
      hasMoved && {lat: null, lng: null},
      listing,
    ),
  );
  // An earlier date holds only while an undated file says the same.
  const earlierDate =
    known && isSamePlace(known, place) ? known.sourceDate : null;
  return {...place, sourceDate: date ?? earlierDate};
}

function withPosition(
  known: Place | undefined,
  {address, lat, lng}: Position,
): Outcome {
  if (!known) {
    return NOT_IN_DIRECTORY;
  }
  return address && !isSameBuilding(known, address)
    ? "the coordinates are for another address than the directory's"
    : withDistrict({...known, lat, lng});
}

function withWeek(known: Place | undefined, week: Week): Outcome {
  if (!known) {
    return NOT_IN_DIRECTORY;
  }
  return week.usualWeekDate && week.usualWeekDate < (known.usualWeekDate ?? '')
    ? 'a later week is already known'
    : {...known, ...week};
}

/** The archived records first, so that the published lists, which are newer, win. */
function directoriesIn(sources: Source[]): DirectoryFile[][] {
  const receipts = ofFormat(sources, 'receipt');
  const lists = ofFormat(sources, 'list').map(list => ({
    ...list,
    downloadedOn: receipts.find(receipt =>
      receipt.checksums.includes(list.checksum),
    )?.downloadedOn,
  }));
  return [ofFormat(sources, 'records'), lists].filter(
    files => files.length > 0,
  );
}

/** The directory as the files leave it. `stored` is not changed. */
export function merge(stored: Places, sources: Source[]) {
  const places = new Map(stored);
  const skipped: SkippedRow[] = [];
  let keptOpen: {count: number; reason: string} | null = null;

  function apply<Value extends {id: string}>(
    {file, rows}: Rows<Value>,
    update: (known: Place | undefined, value: Value) => Outcome,
  ) {
    for (const {at, value} of rows) {
      const outcome = update(places.get(value.id), value);
      if (typeof outcome === 'string') {
        skipped.push({file, at, reason: outcome});
      } else {
        places.set(value.id, outcome);
      }
    }
  }

  for (const files of directoriesIn(sources)) {
    const listedOpen = new Set<string>();
    for (const file of files) {
      apply(file, (known, listing) => {
        if (listedOpen.has(listing.id)) {
          return 'an earlier row has the same code';
        }
        if (!listing.closed) {
          listedOpen.add(listing.id);
        }
        return withListing(known, listing, file.downloadedOn);
      });
    }
    const {missing, doubt} = findMissing(places, files);
    keptOpen = doubt ? {count: missing.length, reason: doubt} : null;
    if (!doubt) {
      missing.forEach(place => places.set(place.id, {...place, closed: true}));
    }
  }
  ofFormat(sources, 'coordinates').forEach(file => apply(file, withPosition));
  ofFormat(sources, 'sessions').forEach(file => apply(file, withWeek));
  places.forEach((place, id) => places.set(id, withEmergencyNote(place)));

  return {places, skipped, keptOpen};
}
