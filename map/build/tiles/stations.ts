import type {Point} from 'geojson';
import {distanceKm} from '../../../domain/distance';
import {englishName} from './englishName';
import type {Item} from './layerFile';
import type {MapFeature} from './types';

const INTERCHANGE_KM = 0.6;

function namesOf({system, name = '', name_en}: Item) {
  if (system === 'THSR') {
    return {name: `高鐵${name}站`, name_en: name_en && `HSR ${name_en}`};
  }
  if (system === 'TRA') {
    return {
      name: `${name}車站`,
      name_en: name_en ? `${name_en} Station` : englishName(`${name}車站`),
    };
  }
  return {name, name_en};
}

function stopOf(station: Item<Point>) {
  const [lng = 0, lat = 0] = station.geometry.coordinates;
  const names = namesOf(station);
  return {station, names, lat, lng, key: names.name.replace('台', '臺')};
}

/** One label for each station, though the source lists an interchange once for each line. */
export function stationFeatures(stations: Item<Point>[]): MapFeature[] {
  const stops = stations.map(stopOf);
  return stops
    .filter(
      stop =>
        stop ===
        stops.find(
          other =>
            other.key === stop.key && distanceKm(stop, other) < INTERCHANGE_KM,
        ),
    )
    .map(({station, names}) => ({
      layer: 'poi',
      minZoom: 12,
      geometry: station.geometry,
      properties: {class: 'railway', subclass: 'station', ...names},
    }));
}
