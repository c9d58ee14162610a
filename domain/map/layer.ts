import {FACILITY_TYPES, type FacilitySummary} from '../contract/facility';
import type {Viewport} from './viewport';
import {Z_ORDERS, zOrder} from './zOrder';

export type Place = Pick<
  FacilitySummary,
  'id' | 'type' | 'displayName' | 'nameEn' | 'lat' | 'lng'
>;

/** All that a marker needs to know of some places. */
export interface Tally extends Omit<Viewport, 'zoom'> {
  count: number;
  latSum: number;
  lngSum: number;
  /** A bit for each of FACILITY_TYPES. */
  types: number;
}

/** The rows from `first` on, as many as the tally counts. */
export interface Span {
  first: number;
  tally: Tally;
  halves: [Span, Span] | null;
}

export type Layer = ReturnType<typeof layerOf>;

const LONGEST_UNDIVIDED = 32;

export const emptyTally = (): Tally => ({
  count: 0,
  latSum: 0,
  lngSum: 0,
  types: 0,
  south: Infinity,
  north: -Infinity,
  west: Infinity,
  east: -Infinity,
});

export function addTally(sum: Tally, more: Tally) {
  sum.count += more.count;
  sum.latSum += more.latSum;
  sum.lngSum += more.lngSum;
  sum.types |= more.types;
  sum.south = Math.min(sum.south, more.south);
  sum.north = Math.max(sum.north, more.north);
  sum.west = Math.min(sum.west, more.west);
  sum.east = Math.max(sum.east, more.east);
}

/**
 * Halves the places again and again, and tallies each part. The directory lists them in
 * Z-order, so a part mostly lies in one cell of a map, or off it, and is taken or left whole.
 */
export function layerOf(all: readonly Place[]) {
  const places: Place[] = [];
  // Columns are many times quicker to read than objects.
  const lats = new Float64Array(all.length);
  const lngs = new Float64Array(all.length);
  const types = new Uint8Array(all.length);
  all.forEach(place => {
    if (place.lat !== null && place.lng !== null) {
      const row = places.push(place) - 1;
      lats[row] = place.lat;
      lngs[row] = place.lng;
      types[row] = 1 << FACILITY_TYPES.indexOf(place.type);
    }
  });

  // Shared by every row, as making one for each would be most of the work.
  const one = emptyTally();
  one.count = 1;
  function addRow(sum: Tally, row: number) {
    one.latSum = one.south = one.north = lats[row]!;
    one.lngSum = one.west = one.east = lngs[row]!;
    one.types = types[row]!;
    addTally(sum, one);
  }

  const orderOf = (row: number) => zOrder({lat: lats[row]!, lng: lngs[row]!});

  /** The first row beyond the coarsest grid line that parts these two. */
  function middleOf(first: number, last: number) {
    const [from, to] = [orderOf(first), orderOf(last)];
    if (from >= to) {
      return (first + last + 1) >> 1;
    }
    let step = Z_ORDERS;
    while (to - (to % step) <= from) {
      step /= 2;
    }
    const line = to - (to % step);
    while (last - first > 1) {
      const row = (first + last) >> 1;
      [first, last] = orderOf(row) < line ? [row, last] : [first, row];
    }
    return last;
  }

  function spanOf(first: number, end: number): Span {
    const tally = emptyTally();
    if (end - first <= LONGEST_UNDIVIDED) {
      for (let row = first; row < end; row++) {
        addRow(tally, row);
      }
      return {first, tally, halves: null};
    }
    const middle = middleOf(first, end - 1);
    const halves: Span['halves'] = [spanOf(first, middle), spanOf(middle, end)];
    halves.forEach(half => addTally(tally, half.tally));
    return {first, tally, halves};
  }

  return {places, lats, lngs, addRow, whole: spanOf(0, places.length)};
}
