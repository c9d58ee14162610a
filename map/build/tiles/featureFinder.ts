import {geoPath} from 'd3-geo';
import type {MapFeature} from './types';

/** In tiles. A tile draws a little past its edges. */
const OVERHANG = 0.02;

const lngOf = (x: number, z: number) => (x / 2 ** z) * 360 - 180;
const latOf = (y: number, z: number) =>
  (Math.atan(Math.sinh(Math.PI * (1 - (2 * y) / 2 ** z))) * 180) / Math.PI;

/** Finds the features that may show on a tile. */
export function finderOf(features: MapFeature[]) {
  const {bounds} = geoPath();
  const boxes = features.map(feature => {
    const [[west, south], [east, north]] = bounds(feature.geometry);
    return {feature, west, south, east, north};
  });
  return (z: number, x: number, y: number) => {
    const west = lngOf(x - OVERHANG, z);
    const east = lngOf(x + 1 + OVERHANG, z);
    const north = latOf(y - OVERHANG, z);
    const south = latOf(y + 1 + OVERHANG, z);
    return boxes
      .filter(
        box =>
          box.east >= west &&
          box.west <= east &&
          box.north >= south &&
          box.south <= north,
      )
      .map(({feature}) => feature);
  };
}
