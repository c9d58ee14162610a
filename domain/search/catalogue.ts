import type {FacilitySummary} from '../contract/facility';
import {distanceKm} from '../distance';
import {toNational} from '../phone/numberingPlan';
import {once} from '../once';
import {LANDMARKS} from '../vocabulary/placeWords';
import {createDictionary} from './dictionary';
import {englishNameWords, englishWordsIn, streetWords} from './ownWords';
import {digitPairs} from './phoneTerms';
import {Postings, scannedPostings} from './postings';

export const NAME_BREAK = ' ';

const SHORT_WALK_KM = 0.8;

export interface Names {
  /** The folded names, with NAME_BREAK between them. */
  names: string;
  /** The sound of each character of `names`. */
  sounds: string;
  /** English abbreviations, with commas between them. */
  aliasesEn: string;
}

/** A change to any other field leaves a catalogue valid. */
export const CATALOGUED_FIELDS = [
  'name',
  'displayName',
  'nameEn',
  'type',
  'specialties',
  'regionCode',
  'district',
  'street',
  'address',
  'phone',
  'lat',
  'lng',
  'hospitalLevel',
  'hasEmergencyRoom',
  'psychiatric',
] as const;

type Entry = Pick<FacilitySummary, (typeof CATALOGUED_FIELDS)[number]>;

/** One field of every row. */
export type ColumnOf<Row> = <Field extends keyof Row>(
  field: Field,
) => Row[Field][];

export type Catalogue = ReturnType<typeof createCatalogue>;

function startsOf(names: string, sounds: string): string {
  let starts = '';
  let at = 0;
  do {
    starts += names.charAt(at) + sounds.charAt(at);
    at = names.indexOf(NAME_BREAK, at) + 1;
  } while (at > 0);
  return starts;
}

/** What the matcher knows of a list of places. Each part is built when first used. */
export function createCatalogue(
  size: number,
  column: ColumnOf<Entry>,
  nameColumn: ColumnOf<Names>,
) {
  const postingsOf = <Field extends keyof Entry>(
    field: Field,
    keysOf: (value: Entry[Field]) => ArrayLike<string>,
  ) =>
    once(() => {
      const values = column(field);
      return new Postings(size, row => keysOf(values[row]!));
    });
  const itself = (value: string | null) => (value ? [value] : []);

  const names = once(() => nameColumn('names'));
  const sounds = once(() => nameColumn('sounds'));
  const phones = once(() =>
    column('phone').map(phone => toNational(phone ?? '')),
  );

  const by = {
    character: once(() => new Postings(size, row => names()[row]!)),
    sound: once(() => new Postings(size, row => sounds()[row]!)),
    /** The first character and sound of each name. */
    start: once(
      () => new Postings(size, row => startsOf(names()[row]!, sounds()[row]!)),
    ),
    hospitalLevel: postingsOf('hospitalLevel', itself),
    type: postingsOf('type', itself),
    specialty: postingsOf('specialties', specialties => specialties),
    region: postingsOf('regionCode', itself),
    district: postingsOf('district', itself),
    street: postingsOf('street', itself),
    sign: once(() =>
      scannedPostings(size, (row, sign) => names()[row]!.includes(sign)),
    ),
    landmark: once(() => {
      const lats = column('lat');
      const lngs = column('lng');
      return scannedPostings(size, (row, name) => {
        const place = {lat: lats[row] ?? NaN, lng: lngs[row] ?? NaN};
        return distanceKm(LANDMARKS[name]!, place) < SHORT_WALK_KM;
      });
    }),
    englishWord: postingsOf('nameEn', englishWordsIn),
    englishName: once(() => {
      const types = column('type');
      const namesEn = column('nameEn');
      const aliases = nameColumn('aliasesEn');
      return new Postings(size, row =>
        types[row] === 'hospital'
          ? [namesEn[row]!, ...aliases[row]!.split(',')]
          : [],
      );
    }),
    service: once(() => {
      const hasRoom = column('hasEmergencyRoom');
      const psychiatric = column('psychiatric');
      return new Postings(size, row =>
        hasRoom[row] && !psychiatric[row] ? ['emergency'] : [],
      );
    }),
    digitPair: once(
      () => new Postings(size, row => digitPairs(phones()[row]!)),
    ),
  };

  return {
    size,
    by,
    phones,
    names,
    sounds,
    addresses: once(() => column('address')),
    hospitals: once(() => by.type().rowsOf(['hospital'])),
    majorHospitals: once(() =>
      by.hospitalLevel().rowsOf(['medicalCentre', 'regional']),
    ),
    streets: once(() =>
      createDictionary(by.street().keys().flatMap(streetWords)),
    ),
    englishNames: once(() =>
      createDictionary(
        englishNameWords(by.englishWord().keys(), by.englishName().keys()),
      ),
    ),
  };
}
