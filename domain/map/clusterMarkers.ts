import {FACILITY_TYPES} from '../contract/facility';
import type {Marker} from '../contract/markers';
import type {Position} from '../distance';
import {gridFor, INSEPARABLE_DEGREES, isWithin} from './grid';
import {addTally, emptyTally, type Layer, type Span, type Tally} from './layer';
import type {Viewport} from './viewport';

const OUTSIDE = -1;

interface Group {
  cell: number;
  tally: Tally;
  /** Single rows and whole spans. */
  members: (number | Span)[];
}

const centreOf = ({latSum, lngSum, count}: Tally) => ({
  lat: latSum / count,
  lng: lngSum / count,
});

const rounded = (degrees: number) => Math.round(degrees * 1e6) / 1e6;

function markerOf(
  {places}: Layer,
  {tally, members}: Group,
  spot: Position,
): Marker {
  const {south, west, north, east, count, types} = tally;
  const inseparable =
    isWithin(INSEPARABLE_DEGREES, {lat: south, lng: west}, spot) &&
    isWithin(INSEPARABLE_DEGREES, {lat: north, lng: east}, spot);
  return {
    lat: rounded(spot.lat),
    lng: rounded(spot.lng),
    count,
    type: FACILITY_TYPES.find((_, bit) => types === 1 << bit) ?? null,
    places: (inseparable ? members : [])
      .flatMap(member =>
        typeof member === 'number'
          ? places[member]!
          : places.slice(member.first, member.first + member.tally.count),
      )
      .map(({id, type, displayName, nameEn}) => ({
        id,
        type,
        name: displayName,
        nameEn,
      })),
  };
}

function groupsByCell(
  {lats, lngs, addRow, whole}: Layer,
  {west, south, east, north}: Viewport,
  {cellOf, cellCount}: ReturnType<typeof gridFor>,
) {
  const groups = new Array<Group | undefined>(cellCount);

  const cellAt = (lat: number, lng: number) =>
    lat >= south && lat <= north && lng >= west && lng <= east
      ? cellOf(lat, lng)
      : OUTSIDE;

  function join(cell: number, member: number | Span) {
    const group = (groups[cell] ??= {cell, tally: emptyTally(), members: []});
    group.members.push(member);
    return group.tally;
  }

  function visit(span: Span) {
    const {first, tally, halves} = span;
    if (
      tally.north < south ||
      tally.south > north ||
      tally.east < west ||
      tally.west > east
    ) {
      return;
    }
    const corner = cellAt(tally.south, tally.west);
    if (corner !== OUTSIDE && corner === cellAt(tally.north, tally.east)) {
      addTally(join(corner, span), tally);
    } else if (halves) {
      halves.forEach(visit);
    } else {
      for (let row = first; row < first + tally.count; row++) {
        const cell = cellAt(lats[row]!, lngs[row]!);
        if (cell !== OUTSIDE) {
          addRow(join(cell, row), row);
        }
      }
    }
  }

  visit(whole);
  return groups.filter(group => group !== undefined);
}

/** Markers whose counts add up to every place in the area. */
export function clusterMarkers(layer: Layer, area: Viewport): Marker[] {
  const grid = gridFor(area);
  // The fullest cells keep their spot, and take in neighbours that would overlap them.
  const fullestFirst = groupsByCell(layer, area, grid).sort(
    (a, b) => b.tally.count - a.tally.count || a.cell - b.cell,
  );
  const kept = new Map<number, {spot: Position; group: Group}>();
  for (const group of fullestFirst) {
    const spot = centreOf(group.tally);
    const host = grid.neighbourSteps
      .map(step => kept.get(group.cell + step))
      .find(other => other && isWithin(grid.size, spot, other.spot))?.group;
    if (host) {
      addTally(host.tally, group.tally);
      host.members = host.members.concat(group.members);
    } else {
      kept.set(group.cell, {spot, group});
    }
  }
  return [...kept.values()].map(({group, spot}) =>
    markerOf(layer, group, spot),
  );
}
