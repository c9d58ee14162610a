import type {Position} from '../distance';
import {MAX_ZOOM, pointsPerDegree, type Viewport} from './viewport';

/** No two markers are closer than this many points, so each is a whole touch target. */
const MARKER_SPACING = 46;
const MAX_MARKERS = 1000;

/** On the map, a degree of latitude in Taiwan is this much longer than one of longitude. */
const STRETCH = 1.09;

const cellDegrees = (zoom: number) => MARKER_SPACING / pointsPerDegree(zoom);

export const FINEST_CELL = cellDegrees(MAX_ZOOM);

/** A marker gathers from three cells each way, so a group within this may never split. */
export const INSEPARABLE_DEGREES = 3 * FINEST_CELL;

export const columnOf = (lng: number, size: number) => Math.floor(lng / size);
export const rowOf = (lat: number, size: number) =>
  Math.floor((lat * STRETCH) / size);

/** Square cells, fixed to the ground so that panning moves no cluster. */
function gridOver(area: Viewport, size: number) {
  const left = columnOf(area.west, size);
  const bottom = rowOf(area.south, size);
  const columns = columnOf(area.east, size) - left + 1;
  return {
    size,
    cellCount: columns * (rowOf(area.north, size) - bottom + 1),
    cellOf: (lat: number, lng: number) =>
      (rowOf(lat, size) - bottom) * columns + columnOf(lng, size) - left,
    neighbourSteps: [-columns, 0, columns].flatMap(row => [
      row - 1,
      row,
      row + 1,
    ]),
  };
}

/** The zoom's own grid, made coarser while the area is larger than any screen. */
export function gridFor(area: Viewport) {
  let grid = gridOver(area, cellDegrees(Math.min(area.zoom, MAX_ZOOM)));
  while (grid.cellCount > MAX_MARKERS) {
    grid = gridOver(area, grid.size * 2);
  }
  return grid;
}

export const isWithin = (degrees: number, a: Position, b: Position) =>
  Math.abs(a.lng - b.lng) < degrees &&
  Math.abs(a.lat - b.lat) * STRETCH < degrees;
