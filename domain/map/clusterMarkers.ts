import {FACILITY_TYPES, type FacilitySummary} from '../contract/facility';
import type {Marker} from '../contract/markers';
import type {Position} from '../distance';
import {MAX_ZOOM, pointsPerDegree, type Viewport} from './viewport';

type Place = Pick<
  FacilitySummary,
  'id' | 'type' | 'displayName' | 'lat' | 'lng'
>;
type LocatedPlace = Place & Position;

interface Group extends Position {
  places: LocatedPlace[];
}

/** No two markers are closer than this many points, so each is a whole touch target. */
const MARKER_SPACING = 46;
const MAX_MARKERS = 1000;

/** On the map, a degree of latitude in Taiwan is this much longer than one of longitude. */
const STRETCH = 1.09;

const cellDegrees = (zoom: number) => MARKER_SPACING / pointsPerDegree(zoom);

/** A marker gathers from three cells each way, so a group within this may never split. */
const INSEPARABLE_DEGREES = 3 * cellDegrees(MAX_ZOOM);

/** Square cells, fixed to the ground so that panning moves no cluster. */
function gridOver(area: Viewport, size: number) {
  const columnOf = (lng: number) => Math.floor(lng / size);
  const rowOf = (lat: number) => Math.floor((lat * STRETCH) / size);
  const left = columnOf(area.west);
  const bottom = rowOf(area.south);
  const columns = columnOf(area.east) - left + 1;
  return {
    size,
    cellCount: columns * (rowOf(area.north) - bottom + 1),
    cellOf: ({lat, lng}: Position) =>
      (rowOf(lat) - bottom) * columns + columnOf(lng) - left,
    neighbourSteps: [-columns, 0, columns].flatMap(row => [
      row - 1,
      row,
      row + 1,
    ]),
  };
}

/** The zoom's own grid, made coarser while the area is larger than any screen. */
function gridFor(area: Viewport) {
  let grid = gridOver(area, cellDegrees(Math.min(area.zoom, MAX_ZOOM)));
  while (grid.cellCount > MAX_MARKERS) {
    grid = gridOver(area, grid.size * 2);
  }
  return grid;
}

const isInside = (place: Place, area: Viewport): place is LocatedPlace =>
  place.lat !== null &&
  place.lat >= area.south &&
  place.lat <= area.north &&
  place.lng !== null &&
  place.lng >= area.west &&
  place.lng <= area.east;

const groupOf = (places: LocatedPlace[]): Group => ({
  lat: places.reduce((sum, {lat}) => sum + lat, 0) / places.length,
  lng: places.reduce((sum, {lng}) => sum + lng, 0) / places.length,
  places,
});

const isWithin = (degrees: number, a: Position, b: Position) =>
  Math.abs(a.lng - b.lng) < degrees &&
  Math.abs(a.lat - b.lat) * STRETCH < degrees;

const rounded = (degrees: number) => Math.round(degrees * 1e6) / 1e6;

function markerOf(group: Group): Marker {
  const inseparable = group.places.every(place =>
    isWithin(INSEPARABLE_DEGREES, place, group),
  );
  return {
    lat: rounded(group.lat),
    lng: rounded(group.lng),
    count: group.places.length,
    type:
      FACILITY_TYPES.find(type =>
        group.places.every(place => place.type === type),
      ) ?? null,
    places: inseparable
      ? group.places.map(({id, type, displayName}) => ({
          id,
          type,
          name: displayName,
        }))
      : [],
  };
}

/**
 * Markers whose counts add up to every place in the area. Text and filters make
 * each request's places differ, so this is one pass with no index to build.
 */
export function clusterMarkers(
  places: readonly Place[],
  area: Viewport,
): Marker[] {
  const grid = gridFor(area);
  const cells = new Map<number, LocatedPlace[]>();
  for (const place of places) {
    if (isInside(place, area)) {
      const cell = grid.cellOf(place);
      if (!cells.get(cell)?.push(place)) {
        cells.set(cell, [place]);
      }
    }
  }

  // The fullest cells keep their spot, and take in neighbours that would overlap them.
  const fullestFirst = [...cells].sort(
    ([cellA, a], [cellB, b]) => b.length - a.length || cellA - cellB,
  );
  const kept = new Map<number, Group>();
  for (const [cell, members] of fullestFirst) {
    const group = groupOf(members);
    const host = grid.neighbourSteps
      .map(step => kept.get(cell + step))
      .find(other => other && isWithin(grid.size, group, other));
    if (host) {
      host.places = host.places.concat(members);
    } else {
      kept.set(cell, group);
    }
  }
  return [...kept.values()].map(markerOf);
}
