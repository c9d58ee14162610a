import {LRUCache} from 'lru-cache';
import type {SearchFilters} from '../../domain/contract/search';
import {layerOf, type Layer} from '../../domain/map/layer';
import {MINUTE_MS} from '../../domain/taiwanTime';
import type {Directory} from '../facilities/directory';

/** At about 50 bytes each. */
const PLACES_KEPT = 600_000;

/** Gives the places that match. Each pan and zoom asks for the same ones again, so recent layers are kept. */
export function createLayers(directory: Directory) {
  const layers = new LRUCache<string, {asOf: string; layer: Layer}>({
    max: 100,
    maxSize: PLACES_KEPT,
    sizeCalculation: ({layer}) => layer.places.length + 1,
  });

  return (filters: SearchFilters, now: Date) => {
    const key = JSON.stringify(filters);
    // Text can ask for open places too.
    const minute =
      filters.openNow || filters.q ? Math.floor(now.getTime() / MINUTE_MS) : 0;
    const asOf = `${directory.version} ${minute}`;
    let kept = layers.get(key);
    if (kept?.asOf !== asOf) {
      kept = {asOf, layer: layerOf(directory.matching(filters, now))};
      layers.set(key, kept);
    }
    return kept.layer;
  };
}
