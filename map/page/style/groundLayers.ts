import type {
  ExpressionSpecification,
  FillLayerSpecification,
  LayerSpecification,
  LineLayerSpecification,
} from 'maplibre-gl';
import {byZoom, classIs, fromLayer} from './expressions';
import type {Palette} from './palette';

type Filter = ExpressionSpecification | true;

const fill = (
  id: string,
  layer: string,
  filter: Filter,
  paint: FillLayerSpecification['paint'],
): LayerSpecification => ({
  id,
  type: 'fill',
  ...fromLayer(layer),
  filter,
  paint,
});

const line = (
  id: string,
  layer: string,
  filter: Filter,
  paint: LineLayerSpecification['paint'],
): LayerSpecification => ({
  id,
  type: 'line',
  ...fromLayer(layer),
  filter,
  layout: {
    'line-join': 'round',
    'line-cap': paint?.['line-dasharray'] ? 'butt' : 'round',
  },
  paint,
});

const tinted = (kind: string): Filter => [
  'all',
  classIs(kind),
  ['has', 'tint'],
];

const landBorder = (...levels: number[]): Filter => [
  'all',
  ['in', ['get', 'admin_level'], ['literal', levels]],
  ['!=', ['get', 'maritime'], 1],
];

const areaLayers = (palette: Palette) => [
  fill('districts', 'landuse', tinted('suburb'), {
    'fill-color': [
      'to-color',
      [
        'at',
        ['%', ['get', 'tint'], palette.districtTints.length],
        ['literal', palette.districtTints],
      ],
    ],
  }),
  fill('villages', 'landuse', tinted('neighbourhood'), {
    'fill-color': palette.villageShade,
    'fill-opacity': ['*', ['get', 'tint'], 0.022],
  }),
  fill('campuses', 'landuse', classIs('school', 'college', 'university'), {
    'fill-color': palette.campus,
  }),
  fill('hospital-grounds', 'landuse', classIs('hospital'), {
    'fill-color': palette.hospitalGrounds,
  }),
  fill('parks', 'landcover', classIs('grass', 'wood'), {
    'fill-color': palette.park,
  }),
  line('rivers', 'waterway', classIs('river'), {
    'line-color': palette.water,
    'line-width': byZoom({8: 0.6, 13: 2, 18: 14}),
  }),
  line('streams', 'waterway', ['!', classIs('river')], {
    'line-color': palette.water,
    'line-width': byZoom({13: 0.8, 18: 6}),
  }),
  fill('water', 'water', true, {'fill-color': palette.water}),
];

function roadLayers(palette: Palette) {
  const roads: [string[], string, Record<number, number>][] = [
    [['service', 'track', 'path'], palette.road, {14: 0.8, 18: 9}],
    [['minor'], palette.road, {13: 0.8, 15: 3.5, 18: 18}],
    [['tertiary'], palette.mainRoad, {11: 0.7, 15: 6.5, 18: 28}],
    [['primary', 'secondary'], palette.mainRoad, {9: 0.7, 15: 10, 18: 40}],
    [['motorway', 'trunk'], palette.highway, {6: 0.9, 11: 2.4, 15: 8, 18: 30}],
  ];
  const edges = roads.slice(2).map(([classes, , widths]) =>
    line(`${classes[0]}-edge`, 'transportation', classIs(...classes), {
      'line-color': palette.roadEdge,
      'line-gap-width': byZoom(widths),
      'line-width': byZoom({9: 0.4, 15: 1}),
    }),
  );
  const surfaces = roads.map(([classes, colour, widths]) =>
    line(`${classes[0]}-road`, 'transportation', classIs(...classes), {
      'line-color': colour,
      'line-width': byZoom(widths),
    }),
  );
  return [...edges, ...surfaces];
}

/** Everything under the labels, from the bottom up. */
export const groundLayers = (palette: Palette): LayerSpecification[] => [
  {id: 'land', type: 'background', paint: {'background-color': palette.land}},
  ...areaLayers(palette),
  line('village-borders', 'boundary', landBorder(9), {
    'line-color': palette.villageBorder,
    'line-width': byZoom({11: 0.5, 15: 1.6}),
  }),
  ...roadLayers(palette),
  line('railways', 'transportation', classIs('rail', 'transit'), {
    'line-color': palette.rail,
    'line-width': byZoom({9: 0.7, 15: 2}),
    'line-dasharray': [3, 2],
    'line-opacity': ['match', ['get', 'brunnel'], 'tunnel', 0.45, 1],
  }),
  line('district-borders', 'boundary', landBorder(7, 8), {
    'line-color': palette.border,
    'line-width': byZoom({9: 0.5, 14: 1.4}),
    'line-opacity': 0.5,
  }),
  line('county-borders', 'boundary', landBorder(4), {
    'line-color': palette.border,
    'line-width': byZoom({5: 0.7, 14: 1.8}),
    'line-opacity': 0.8,
  }),
];
