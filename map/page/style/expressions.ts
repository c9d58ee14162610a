import type {ExpressionSpecification} from 'maplibre-gl';

export const TILE_SOURCE = 'openmaptiles';

export const fromLayer = (layer: string) => ({
  source: TILE_SOURCE,
  'source-layer': layer,
});

export const classIs = (...classes: string[]): ExpressionSpecification => [
  'in',
  ['get', 'class'],
  ['literal', classes],
];

/** A number that grows smoothly through the values given for whole zooms. */
export const byZoom = (
  stops: Record<number, number>,
): ExpressionSpecification => [
  'interpolate',
  ['exponential', 1.5],
  ['zoom'],
  ...Object.entries(stops).flatMap(([zoom, value]) => [Number(zoom), value]),
];
