import type {Point, Polygon} from 'geojson';
import {administrativeFeatures} from './atlas';
import {englishName} from './englishName';
import {readLayer, type Item} from './layerFile';
import type {MapContent, MapFeature} from './types';
import {stationFeatures} from './stations';

const MAX_ZOOM = 14;

/** OpenStreetMap's kind of road: its class in the schema, and the zoom at which it appears. */
const ROADS: Record<string, [string, number]> = {
  motorway: ['motorway', 6],
  trunk: ['trunk', 7],
  primary: ['primary', 9],
  secondary: ['secondary', 10],
  tertiary: ['tertiary', 11],
  service: ['service', MAX_ZOOM],
  track: ['track', MAX_ZOOM],
  pedestrian: ['path', MAX_ZOOM],
};

const namesOf = ({name}: Item) => ({name, name_en: name && englishName(name)});

/** The zoom at which an area is first a few points across. */
const zoomToSee = ({area = 0}: Item) =>
  Math.min(MAX_ZOOM, Math.ceil(18.5 - Math.log2(area) / 2));

function road(item: Item): MapFeature[] {
  const {geometry} = item;
  const [kind, minZoom] = ROADS[item.class ?? ''] ?? ['minor', 13];
  const line: MapFeature = {
    layer: 'transportation',
    minZoom,
    geometry,
    properties: {class: kind},
  };
  const label: MapFeature = {
    layer: 'transportation_name',
    minZoom: minZoom < 13 ? 13 : MAX_ZOOM,
    geometry,
    properties: {class: kind, ...namesOf(item)},
  };
  return item.name ? [line, label] : [line];
}

function railway({geometry, class: subclass, tunnel}: Item): MapFeature {
  const mainLine = subclass === 'rail' || subclass === 'narrow_gauge';
  return {
    layer: 'transportation',
    minZoom: mainLine ? 9 : 11,
    geometry,
    properties: {
      class: mainLine ? 'rail' : 'transit',
      subclass,
      brunnel: tunnel ? 'tunnel' : undefined,
    },
  };
}

const ground =
  (layer: MapFeature['layer'], classOf: (item: Item) => string | undefined) =>
  (item: Item): MapFeature => ({
    layer,
    minZoom: zoomToSee(item),
    geometry: item.geometry,
    properties: {class: classOf(item)},
  });

const park = ground('landcover', () => 'grass');
const campus = ground('landuse', item => item.class);
const water = ground('water', item =>
  item.class === 'other' ? 'lake' : item.class,
);

const waterway = (item: Item): MapFeature => ({
  layer: 'waterway',
  minZoom: item.class === 'river' ? 8 : 13,
  geometry: item.geometry,
  properties: {class: item.class, ...namesOf(item)},
});

const landmark = (item: Item): MapFeature => ({
  layer: 'poi',
  minZoom: MAX_ZOOM,
  geometry: item.geometry,
  properties: {
    class:
      {townhall: 'town_hall', university: 'college'}[item.class ?? ''] ??
      item.class,
    ...namesOf(item),
  },
});

/** The data folder's layers, in the OpenMapTiles schema. */
export function streetContent(folder: string): MapContent {
  const read = (layer: string) => readLayer(folder, layer);
  return {
    coasts: readLayer<Polygon>(folder, 'land').flatMap(({geometry}) =>
      geometry.coordinates.slice(0, 1),
    ),
    features: [
      ...read('parks').map(park),
      ...read('campuses').map(campus),
      ...read('water').map(water),
      ...read('waterways').map(waterway),
      ...['roads_major', 'roads_minor', 'roads_service']
        .flatMap(read)
        .flatMap(road),
      ...read('rail_osm').map(railway),
      ...read('landmarks').map(landmark),
      ...stationFeatures(readLayer<Point>(folder, 'stations')),
      ...administrativeFeatures(),
    ],
    maxZoom: MAX_ZOOM,
  };
}
