import type {Position} from 'geojson';
import GeoJSONVT, {type LegacyFeature, type LegacyTile} from 'geojson-vt';
import {fromGeojsonVt} from 'vt-pbf';
import {MIN_ZOOM} from '../../../domain/map/viewport';
import {finderOf} from './featureFinder';
import type {MapContent, MapFeature, Tile} from './types';

/** geojson-vt keeps all that it cuts. From this zoom each block has its own index, which is then let go. */
const BLOCK_ZOOM = 9;

// Short of the date line, where geojson-vt would wrap it round.
const WORLD = [
  [-170, -80],
  [170, -80],
  [170, 80],
  [-170, 80],
  [-170, -80],
];

/** In this schema land is the background, so the sea is a shape with a hole for each island. */
const oceanAround = (coasts: Position[][]): MapFeature => ({
  layer: 'water',
  minZoom: 0,
  geometry: {type: 'Polygon', coordinates: [WORLD, ...coasts]},
  properties: {class: 'ocean'},
});

function groupBy<Value>(values: Value[], keyOf: (value: Value) => unknown) {
  const groups = new Map<unknown, [Value, ...Value[]]>();
  for (const value of values) {
    const key = keyOf(value);
    if (!groups.get(key)?.push(value)) {
      groups.set(key, [value]);
    }
  }
  return [...groups.values()];
}

const indexOf = (features: MapFeature[], maxZoom: number) =>
  new GeoJSONVT(
    {
      type: 'FeatureCollection',
      features: features.map(({geometry, properties}) => ({
        type: 'Feature',
        geometry,
        properties: Object.fromEntries(
          Object.entries(properties).filter(([, value]) => value !== undefined),
        ),
      })),
    },
    {maxZoom},
  );

const LINE = 2;

/** Lines that look alike become one feature, which makes tiles smaller. */
const joinAlike = (features: LegacyFeature[]) =>
  groupBy(features, feature =>
    feature.type === LINE ? JSON.stringify(feature.tags) : feature,
  ).map((alike): LegacyFeature => {
    const [first] = alike;
    return first.type === LINE
      ? {
          ...first,
          geometry: alike.flatMap(line =>
            line.type === LINE ? line.geometry : [],
          ),
        }
      : first;
  });

type Cutter = (z: number, x: number, y: number) => Record<string, LegacyTile>;

function cutterOf(features: MapFeature[], maxZoom: number): Cutter {
  const layers = groupBy(features, ({layer}) => layer).map(inLayer => ({
    name: inLayer[0].layer,
    parts: groupBy(inLayer, ({minZoom}) => minZoom).map(part => ({
      minZoom: part[0].minZoom,
      index: indexOf(part, maxZoom),
    })),
  }));
  return (z, x, y) => {
    const tile: Record<string, LegacyTile> = {};
    for (const {name, parts} of layers) {
      const found = parts
        .filter(({minZoom}) => minZoom <= z)
        .flatMap(({index}) => index.getTile(z, x, y)?.features ?? []);
      if (found.length > 0) {
        tile[name] = {features: joinAlike(found)};
      }
    }
    return tile;
  };
}

const encode = (layers: Record<string, LegacyTile>) =>
  fromGeojsonVt(layers, {version: 2});

export const openSeaTile = () =>
  encode(cutterOf([oceanAround([])], 4)(4, 8, 8));

/** Every tile that holds more than open sea. */
export function cutTiles({coasts, features, maxZoom}: MapContent) {
  const everything = [oceanAround(coasts), ...features];
  const featuresNear = finderOf(everything);
  const land = new GeoJSONVT(
    {type: 'MultiPolygon', coordinates: coasts.map(coast => [coast])},
    {maxZoom, tolerance: 0},
  );

  function* within(
    z: number,
    x: number,
    y: number,
    outerCut: Cutter,
  ): Generator<Tile> {
    const cut =
      z === BLOCK_ZOOM ? cutterOf(featuresNear(z, x, y), maxZoom) : outerCut;
    const layers = cut(z, x, y);
    if (!land.getTile(z, x, y)?.features.length && !layers.transportation) {
      return;
    }
    if (z >= MIN_ZOOM) {
      yield {z, x, y, bytes: encode(layers)};
    }
    for (let quarter = 0; z < maxZoom && quarter < 4; quarter++) {
      yield* within(z + 1, x * 2 + (quarter & 1), y * 2 + (quarter >> 1), cut);
    }
  }
  const overview = everything.filter(({minZoom}) => minZoom < BLOCK_ZOOM);
  return within(0, 0, 0, cutterOf(overview, maxZoom));
}
