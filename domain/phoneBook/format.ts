import {
  facilitySummary,
  type FacilitySummary,
  type OpeningPeriod,
} from '../contract/facility';
import type {RegionCode} from '../regions';
import type {Names} from '../search/catalogue';

/** Raise it with any change that an installed app could misread, in folding and sounds too. */
export const FORMAT_VERSION = 1;

export type Order = 'zhuyin' | 'latin';

/** `hours` are positions in the book's `periods`. */
export type PackedRow = Omit<FacilitySummary, 'hours'> &
  Names & {hours: number[]};

export const SUMMARY_FIELDS = facilitySummary.keyof().options;
export const NAME_FIELDS = ['names', 'sounds', 'aliasesEn'] as const;

/** One field of every row: its `values` in turn or, where they repeat, the one `at` each row. */
export interface Column<Value> {
  values: Value[];
  at?: number[];
}

export interface Section {
  title: string;
  rows: number[];
}

export interface PackedPhoneBook {
  version: number;
  region: RegionCode;
  size: number;
  districts: string[];
  periods: OpeningPeriod[];
  columns: {[Field in keyof PackedRow]: Column<PackedRow[Field]>};
  orders: Record<Order, Section[]>;
}
