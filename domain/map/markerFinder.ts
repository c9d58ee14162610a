import type {Marker, MarkerRequest} from '../contract/markers';
import type {SearchFilters} from '../contract/search';
import {MINUTE_MS} from '../taiwanTime';
import {clusterMarkers} from './clusterMarkers';
import {layerOf, type Layer, type Place} from './layer';

interface Places {
  /** Quickest in Z-order. */
  matching(filters: SearchFilters, now: Date): Place[];
  /** Changes whenever a place does. */
  readonly version?: number;
}

export interface KeptLayer {
  asOf: string;
  layer: Layer;
}

interface LayerCache {
  get(filters: string): KeptLayer | undefined;
  set(filters: string, kept: KeptLayer): unknown;
}

/** Each pan and zoom asks for the same places again, so their layer is kept. */
export const markerFinder =
  (places: Places, cache: LayerCache) =>
  (request: MarkerRequest, now: Date): Marker[] => {
    const {west, south, east, north, zoom, ...filters} = request;
    const key = JSON.stringify(filters);
    // Text can ask for open places too.
    const minute =
      filters.openNow || filters.q ? Math.floor(now.getTime() / MINUTE_MS) : 0;
    const asOf = `${places.version} ${minute}`;
    let kept = cache.get(key);
    if (kept?.asOf !== asOf) {
      kept = {asOf, layer: layerOf(places.matching(filters, now))};
      cache.set(key, kept);
    }
    return clusterMarkers(kept.layer, {west, south, east, north, zoom});
  };
