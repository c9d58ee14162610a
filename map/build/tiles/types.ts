import type {Geometry, Position} from 'geojson';

/** The layers of the OpenMapTiles schema that we fill. */
type Layer =
  | 'boundary'
  | 'landcover'
  | 'landuse'
  | 'place'
  | 'poi'
  | 'transportation'
  | 'transportation_name'
  | 'water'
  | 'waterway';

export interface MapFeature {
  layer: Layer;
  minZoom: number;
  geometry: Geometry;
  properties: Record<string, string | number | undefined>;
}

export interface MapContent {
  /** The outline of each island. */
  coasts: Position[][];
  features: MapFeature[];
  maxZoom: number;
}

export interface Tile {
  z: number;
  x: number;
  y: number;
  bytes: Uint8Array;
}
