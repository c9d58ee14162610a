import {FACILITY_TYPES, type FacilitySummary} from '../contract/facility';
import type {Marker} from '../contract/markers';
import type {Position} from '../distance';
import {gridFor, INSEPARABLE_DEGREES, isWithin} from './grid';
import type {Viewport} from './viewport';

type Place = Pick<
  FacilitySummary,
  'id' | 'type' | 'displayName' | 'lat' | 'lng'
>;

interface Group extends Position {
  rows: number[];
}

export type Layer = ReturnType<typeof layerOf>;

/** Places laid out in columns, which are many times quicker to pass over than objects. */
export function layerOf(places: readonly Place[]) {
  const lats = new Float64Array(places.length);
  const lngs = new Float64Array(places.length);
  const types = new Uint8Array(places.length);
  places.forEach(({lat, lng, type}, row) => {
    // NaN lies in no area.
    lats[row] = lat ?? NaN;
    lngs[row] = lng ?? NaN;
    types[row] = FACILITY_TYPES.indexOf(type);
  });
  return {places, lats, lngs, types};
}

function groupOf({lats, lngs}: Layer, rows: number[]): Group {
  let lat = 0;
  let lng = 0;
  for (const row of rows) {
    lat += lats[row]!;
    lng += lngs[row]!;
  }
  return {lat: lat / rows.length, lng: lng / rows.length, rows};
}

const rounded = (degrees: number) => Math.round(degrees * 1e6) / 1e6;

function markerOf({places, lats, lngs, types}: Layer, group: Group): Marker {
  const {rows} = group;
  const firstType = types[rows[0]!]!;
  const inseparable = rows.every(row =>
    isWithin(INSEPARABLE_DEGREES, {lat: lats[row]!, lng: lngs[row]!}, group),
  );
  return {
    lat: rounded(group.lat),
    lng: rounded(group.lng),
    count: rows.length,
    type: rows.every(row => types[row] === firstType)
      ? FACILITY_TYPES[firstType]!
      : null,
    places: (inseparable ? rows : []).map(row => {
      const {id, type, displayName} = places[row]!;
      return {id, type, name: displayName};
    }),
  };
}

function rowsByCell(
  {lats, lngs}: Layer,
  area: Viewport,
  cellOf: (lat: number, lng: number) => number,
) {
  const {west, south, east, north} = area;
  const cells = new Map<number, number[]>();
  // The directory lists neighbours together, so a row is mostly in the last one's cell.
  let lastCell = -1;
  let rows: number[] = [];
  for (let row = 0; row < lats.length; row++) {
    const lat = lats[row]!;
    const lng = lngs[row]!;
    if (lat >= south && lat <= north && lng >= west && lng <= east) {
      const cell = cellOf(lat, lng);
      if (cell !== lastCell) {
        lastCell = cell;
        rows = cells.get(cell) ?? [];
        cells.set(cell, rows);
      }
      rows.push(row);
    }
  }
  return cells;
}

/** Markers whose counts add up to every place in the area. */
export function clusterLayer(layer: Layer, area: Viewport): Marker[] {
  const grid = gridFor(area);
  // The fullest cells keep their spot, and take in neighbours that would overlap them.
  const fullestFirst = [...rowsByCell(layer, area, grid.cellOf)].sort(
    (a, b) => b[1].length - a[1].length || a[0] - b[0],
  );
  const kept = new Map<number, Group>();
  for (const [cell, rows] of fullestFirst) {
    const group = groupOf(layer, rows);
    const host = grid.neighbourSteps
      .map(step => kept.get(cell + step))
      .find(other => other && isWithin(grid.size, group, other));
    if (host) {
      host.rows = host.rows.concat(rows);
    } else {
      kept.set(cell, group);
    }
  }
  return [...kept.values()].map(group => markerOf(layer, group));
}

export const clusterMarkers = (places: readonly Place[], area: Viewport) =>
  clusterLayer(layerOf(places), area);
