import type {FacilitySummary, OpeningPeriod} from '../contract/facility';
import type {RegionCode} from '../regions';
import {namesOf} from '../search/names';
import {DISTRICTS} from '../vocabulary/districts';
import {
  FORMAT_VERSION,
  NAME_FIELDS,
  SUMMARY_FIELDS,
  type Column,
  type PackedPhoneBook,
} from './format';
import {sectionsOf} from './sections';

/** Numbers each distinct value as it is first met. */
function createNumbering<Value>() {
  const values: Value[] = [];
  const numbers = new Map<unknown, number>();
  function numberOf(value: Value) {
    const key =
      typeof value === 'object' && value ? JSON.stringify(value) : value;
    if (!numbers.has(key)) {
      numbers.set(key, values.push(value) - 1);
    }
    return numbers.get(key)!;
  }
  return {values, numberOf};
}

function packColumn<Value>(all: Value[]): Column<Value> {
  const {values, numberOf} = createNumbering<Value>();
  const at = all.map(numberOf);
  return values.length < all.length / 2 ? {values, at} : {values: all};
}

const packColumns = <Row>(rows: Row[], fields: readonly (keyof Row)[]) =>
  Object.fromEntries(
    fields.map(field => [field, packColumn(rows.map(row => row[field]))]),
  );

/** A region's open places as the JSON that a device keeps. The same places always give the same text. */
export function packPhoneBook(
  region: RegionCode,
  facilities: FacilitySummary[],
): string {
  const open = facilities.filter(
    ({regionCode, closed}) => regionCode === region && !closed,
  );
  // Alike names side by side compress best.
  const places = sectionsOf(open, 'zhuyin').flatMap(({rows}) =>
    rows.map(row => open[row]!),
  );
  const periods = createNumbering<OpeningPeriod>();
  const columns = {
    ...packColumns(
      places,
      SUMMARY_FIELDS.filter(field => field !== 'hours'),
    ),
    ...packColumns(places.map(namesOf), NAME_FIELDS),
    hours: packColumn(places.map(({hours}) => hours.map(periods.numberOf))),
  };
  const inUse = new Set(places.flatMap(place => place.district ?? []));
  const official = Object.keys(DISTRICTS[region]).filter(name =>
    inUse.has(name),
  );

  return JSON.stringify({
    version: FORMAT_VERSION,
    region,
    size: places.length,
    districts: [...new Set([...official, ...inUse])],
    periods: periods.values,
    columns: columns as PackedPhoneBook['columns'],
    orders: {
      zhuyin: sectionsOf(places, 'zhuyin'),
      latin: sectionsOf(places, 'latin'),
    },
  } satisfies PackedPhoneBook);
}
