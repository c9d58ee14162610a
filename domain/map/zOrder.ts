import type {Position} from '../distance';
import {columnOf, FINEST_CELL, rowOf} from './grid';

const BITS_EACH_WAY = 22;

/** Above every place's order. */
export const Z_ORDERS = 4 ** BITS_EACH_WAY;

/** A place along the Z-order curve. Sorted by it, the places in any cell of any zoom's grid stand together. */
export function zOrder(position: Position | null): number {
  if (!position) {
    return -1;
  }
  const north = rowOf(position.lat, FINEST_CELL);
  const east = columnOf(position.lng, FINEST_CELL);
  let order = 0;
  for (let bit = BITS_EACH_WAY - 1; bit >= 0; bit--) {
    order = order * 4 + ((north >> bit) & 1) * 2 + ((east >> bit) & 1);
  }
  return order;
}
