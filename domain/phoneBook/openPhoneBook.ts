import type {FacilitySummary, FacilityType} from '../contract/facility';
import {phonetics} from '../readings/phonetics';
import type {RegionCode} from '../regions';
import {createCatalogue, type ColumnOf} from '../search/catalogue';
import {match, type Match} from '../search/match';
import {append} from '../search/postings';
import {readQuery} from '../search/query';
import {hasRow} from '../search/rowSet';
import {vocabulary} from '../search/vocabulary';
import {
  FORMAT_VERSION,
  NAME_FIELDS,
  SUMMARY_FIELDS,
  type Order,
  type PackedPhoneBook,
  type PackedRow,
  type Section,
} from './format';

export interface PhoneBookFilters {
  text?: string;
  type?: FacilityType;
  district?: string;
  specialty?: string;
}

export interface Listing {
  rows: number[];
  /** `start` is a position in `rows`. */
  sections: {title: string; start: number}[];
}

export interface PhoneBook {
  region: RegionCode;
  size: number;
  districts: string[];
  find(id: string): FacilitySummary | undefined;
  /** Gives the same object each time. */
  at(row: number): FacilitySummary;
  /** With text, the rows come best first and have no sections. */
  filter(filters: PhoneBookFilters, order: Order): Listing;
  /** Each builds a part of the index that would otherwise hold up a first keystroke. */
  preparations: (() => unknown)[];
}

const countRows = (sections: Section[]) =>
  sections.reduce((count, {rows}) => count + rows.length, 0);

function parse(json: string): PackedPhoneBook {
  const book: PackedPhoneBook = JSON.parse(json);
  if (book.version !== FORMAT_VERSION) {
    throw new Error('This is not a phone book in a format that this app reads');
  }
  const lengths = [
    ...[...SUMMARY_FIELDS, ...NAME_FIELDS].map(
      field => (book.columns[field].at ?? book.columns[field].values).length,
    ),
    countRows(book.orders.zhuyin),
    countRows(book.orders.latin),
  ];
  if (lengths.some(length => length !== book.size)) {
    throw new Error('The phone book has rows missing');
  }
  return book;
}

function inSections({candidates}: Match, order: Section[]): Listing {
  const listing: Listing = {rows: [], sections: []};
  for (const {title, rows} of order) {
    const kept = rows.filter(row => hasRow(candidates, row));
    if (kept.length > 0) {
      listing.sections.push({title, start: listing.rows.length});
      listing.rows = listing.rows.concat(kept);
    }
  }
  return listing;
}

function bestFirst({candidates, costOf}: Match, order: Section[]): Listing {
  // There are few distinct costs, so grouping is far quicker than sorting the rows.
  const rowsByCost = new Map<number, number[]>();
  for (const {rows} of order) {
    rows.forEach(
      row => hasRow(candidates, row) && append(rowsByCost, costOf(row), row),
    );
  }
  rowsByCost.delete(Infinity);
  const groups = [...rowsByCost].sort(([a], [b]) => a - b);
  return {
    rows: groups.reduce<number[]>((all, [, rows]) => all.concat(rows), []),
    sections: [],
  };
}

/** Throws when the text is damaged, or in another version's format. */
export function openPhoneBook(json: string): PhoneBook {
  const {region, size, districts, periods, columns, orders} = parse(json);

  function cell<Field extends keyof PackedRow>(field: Field, row: number) {
    const {values, at} = columns[field];
    return values[at ? at[row]! : row] as PackedRow[Field];
  }
  const column: ColumnOf<PackedRow> = field => {
    const {values, at} = columns[field];
    return at ? at.map(position => values[position]!) : values;
  };
  const catalogue = createCatalogue(size, column, column);

  const expanded = new Array<FacilitySummary | undefined>(size);
  const summaryAt = (row: number) =>
    (expanded[row] ??= {
      ...Object.fromEntries(
        SUMMARY_FIELDS.map(field => [field, cell(field, row)]),
      ),
      hours: cell('hours', row).map(position => periods[position]),
    } as FacilitySummary);

  return {
    region,
    size,
    districts,
    at: summaryAt,
    preparations: [
      phonetics,
      vocabulary,
      ...Object.values(catalogue.by),
      catalogue.streets,
      catalogue.englishNames,
    ],
    find(id) {
      const row = column('id').indexOf(id);
      return row < 0 ? undefined : summaryAt(row);
    },
    filter({text = '', ...filters}, order) {
      const found = match(
        catalogue,
        {...filters, q: text},
        summaryAt,
        new Date(),
      );
      return readQuery(text)
        ? bestFirst(found, orders[order])
        : inSections(found, orders[order]);
    },
  };
}
