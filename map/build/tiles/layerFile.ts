import {readFileSync} from 'node:fs';
import path from 'node:path';
import {gunzipSync} from 'node:zlib';
import type {FeatureCollection, Geometry} from 'geojson';
import {PlainError} from '../../../server/PlainError';

interface Fields {
  class?: string;
  name?: string;
  name_en?: string;
  /** Square metres. */
  area?: number;
  tunnel?: number;
  system?: string;
}

export type Item<Shape extends Geometry = Geometry> = Fields & {
  geometry: Shape;
};

export function readLayer<Shape extends Geometry>(
  folder: string,
  layer: string,
): Item<Shape>[] {
  const file = path.join(folder, `${layer}.geojson.gz`);
  try {
    const {features}: FeatureCollection<Shape, Fields> = JSON.parse(
      gunzipSync(readFileSync(file)).toString(),
    );
    return features.map(({geometry, properties}) => ({
      ...properties,
      geometry,
    }));
  } catch (error) {
    throw new PlainError(`Cannot read ${file} as gzipped GeoJSON. ${error}`);
  }
}
