// Lengths here are straight lines through a globe of radius 1. They order places as the
// haversine does, with no trigonometry for each.
import type {Position} from '../distance';
import {BLOCK_SIZE} from './rowSet';

type Point = [x: number, y: number, z: number];

/** Makes a place with no position the farthest from anywhere. */
const OUT_IN_SPACE: Point = [9, 9, 9];
const ROUNDING_MARGIN = 1e-12;
/** Blocks in a row lie together, so one in this many is enough to find where to start. */
const SAMPLING_STRIDE = 4;

function onGlobe({lat, lng}: Position): Point {
  const north = (lat * Math.PI) / 180;
  const east = (lng * Math.PI) / 180;
  return [
    Math.cos(north) * Math.cos(east),
    Math.cos(north) * Math.sin(east),
    Math.sin(north),
  ];
}

const measureFrom =
  ([x, y, z]: Point, points: Float64Array) =>
  (index: number) => {
    const dx = points[index * 3]! - x;
    const dy = points[index * 3 + 1]! - y;
    const dz = points[index * 3 + 2]! - z;
    return Math.sqrt(dx * dx + dy * dy + dz * dz);
  };

export interface Nearness {
  ofRow(row: number): number;
  /** No row of the block is nearer than this. */
  ofBlock(block: number): number;
  nearBlock: number;
}

export function createNearness(positions: (Position | null)[]) {
  const points = positions.map(position =>
    position ? onGlobe(position) : OUT_IN_SPACE,
  );
  const rows = Float64Array.from(points.flat());

  // Each block fits in a ball around its first row.
  const firsts = points.filter((_, row) => row % BLOCK_SIZE === 0);
  const centres = Float64Array.from(firsts.flat());
  const radii = Float64Array.from(firsts, (centre, block) => {
    const first = block * BLOCK_SIZE;
    const toRow = measureFrom(centre, rows);
    const lengths = points
      .slice(first, first + BLOCK_SIZE)
      .map((_, at) => toRow(first + at));
    return Math.max(...lengths) + ROUNDING_MARGIN;
  });

  return (origin: Position): Nearness => {
    const toCentre = measureFrom(onGlobe(origin), centres);
    let nearBlock = 0;
    let least = Infinity;
    for (let block = 0; block < radii.length; block += SAMPLING_STRIDE) {
      const length = toCentre(block);
      if (length < least) {
        least = length;
        nearBlock = block;
      }
    }
    return {
      ofRow: measureFrom(onGlobe(origin), rows),
      ofBlock: block => toCentre(block) - radii[block]!,
      nearBlock,
    };
  };
}
