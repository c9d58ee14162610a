import type {FacilitySummary} from '../contract/facility';
import type {Position} from '../distance';

type Point = [x: number, y: number, z: number];

const OUT_IN_SPACE: Point = [9, 9, 9];

function onGlobe({lat, lng}: Position): Point {
  const north = (lat * Math.PI) / 180;
  const east = (lng * Math.PI) / 180;
  return [
    Math.cos(north) * Math.cos(east),
    Math.cos(north) * Math.sin(east),
    Math.sin(north),
  ];
}

/**
 * Measures the squared straight line through the globe, which orders places as the haversine
 * does with no trigonometry for each. Places with no position are the farthest from anywhere.
 */
export function createNearness(places: FacilitySummary[]) {
  const points = new Float64Array(places.length * 3);
  places.forEach(({lat, lng}, row) =>
    points.set(
      lat === null || lng === null ? OUT_IN_SPACE : onGlobe({lat, lng}),
      row * 3,
    ),
  );

  return (origin: Position) => {
    const [x, y, z] = onGlobe(origin);
    return (row: number) => {
      const dx = points[row * 3]! - x;
      const dy = points[row * 3 + 1]! - y;
      const dz = points[row * 3 + 2]! - z;
      return dx * dx + dy * dy + dz * dz;
    };
  };
}
