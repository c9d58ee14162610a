import type {
  ExpressionSpecification,
  SymbolLayerSpecification,
} from 'maplibre-gl';
import type {Look} from '../../../domain/map/bridge';
import {classIs, fromLayer} from './expressions';
import {MARKER_SPACE, STATION_ICON} from './images';
import type {Palette} from './palette';

export const MARKER_SOURCE = 'markers';

/** The style names no glyph server, so MapLibre draws every character with these. */
export const DEVICE_FONTS = [
  '-apple-system',
  'Roboto',
  'PingFang TC',
  'Noto Sans CJK TC',
  'Microsoft JhengHei',
  'sans-serif',
];
// MapLibre takes the weight from the first name.
const BOLD_FONTS = ['Semibold', ...DEVICE_FONTS];

// The tools that cut this schema differ in which of its name fields they fill.
const CHINESE_NAMES = ['name', 'name:latin'];
const ENGLISH_NAMES = ['name:en', 'name_en', 'name:latin', 'name'];

/** Any larger, and labels would no longer fit along their streets. */
const MAX_FONT_SCALE = 1.5;

type Label = Omit<SymbolLayerSpecification, 'type' | 'paint'> & {
  size: number;
  colour: string | ExpressionSpecification;
};

const ALONG_LINE = {'symbol-placement': 'line', 'text-max-angle': 30} as const;

/** An area's name may step aside for a marker. */
const AREA_NAME: Label['layout'] = {
  'text-font': BOLD_FONTS,
  'text-variable-anchor': ['center', 'top', 'bottom', 'left', 'right'],
  'text-radial-offset': 1.2,
};

/** Later labels win the room. */
const labels = (palette: Palette, {typeColours}: Look): Label[] => [
  {
    id: 'lane-names',
    ...fromLayer('transportation_name'),
    filter: classIs('service', 'track', 'path'),
    minzoom: 16,
    layout: ALONG_LINE,
    size: 11,
    colour: palette.label,
  },
  {
    id: 'street-names',
    ...fromLayer('transportation_name'),
    filter: classIs('minor'),
    minzoom: 15,
    layout: {...ALONG_LINE, 'text-padding': 8},
    size: 11,
    colour: palette.label,
  },
  {
    id: 'village-names',
    ...fromLayer('place'),
    filter: classIs('village'),
    minzoom: 13,
    layout: {...AREA_NAME, 'text-font': DEVICE_FONTS, 'text-padding': 10},
    size: 12,
    colour: palette.label,
  },
  {
    id: 'landmark-names',
    ...fromLayer('poi'),
    filter: classIs('park', 'school', 'college', 'town_hall'),
    minzoom: 15,
    size: 11,
    colour: ['case', classIs('park'), palette.parkLabel, palette.label],
  },
  {
    id: 'river-names',
    ...fromLayer('waterway'),
    minzoom: 11,
    layout: ALONG_LINE,
    size: 12,
    colour: palette.waterLabel,
  },
  {
    id: 'road-names',
    ...fromLayer('transportation_name'),
    filter: classIs('motorway', 'trunk', 'primary', 'secondary', 'tertiary'),
    minzoom: 13,
    layout: ALONG_LINE,
    size: 12,
    colour: palette.placeLabel,
  },
  {
    id: 'station-names',
    ...fromLayer('poi'),
    filter: classIs('railway'),
    minzoom: 13,
    layout: {
      'icon-image': STATION_ICON,
      'text-font': BOLD_FONTS,
      'text-variable-anchor': ['top', 'bottom', 'left', 'right'],
      'text-radial-offset': 0.95,
      'text-optional': true,
    },
    size: 12,
    colour: palette.station,
  },
  {
    id: 'district-names',
    ...fromLayer('place'),
    filter: classIs('town', 'suburb'),
    minzoom: 9,
    layout: {...AREA_NAME, 'text-padding': 6},
    size: 13,
    colour: palette.label,
  },
  {
    id: 'county-names',
    ...fromLayer('place'),
    filter: classIs('city'),
    minzoom: 6,
    maxzoom: 10,
    layout: {...AREA_NAME, 'symbol-sort-key': ['get', 'rank']},
    size: 13,
    colour: palette.placeLabel,
  },
  {
    id: 'marker-names',
    source: MARKER_SOURCE,
    filter: ['has', 'name'],
    minzoom: 9,
    layout: {
      'text-font': BOLD_FONTS,
      'text-variable-anchor': ['left', 'right', 'top', 'bottom'],
      'text-radial-offset': 1.75,
      'text-justify': 'auto',
    },
    size: 12,
    colour: ['to-color', ['get', ['get', 'type'], ['literal', typeColours]]],
  },
];

/** Markers lie above the canvas. A blank image under each keeps labels out of its way. */
const markerSpace: SymbolLayerSpecification = {
  id: MARKER_SPACE,
  type: 'symbol',
  source: MARKER_SOURCE,
  layout: {
    'icon-image': MARKER_SPACE,
    'icon-allow-overlap': true,
    'icon-padding': 0,
  },
};

export function labelLayers(
  palette: Palette,
  look: Look,
): SymbolLayerSpecification[] {
  const name: ExpressionSpecification = [
    'coalesce',
    ...(look.english ? ENGLISH_NAMES : CHINESE_NAMES).map(
      (field): ExpressionSpecification => ['get', field],
    ),
  ];
  const layerOf = ({
    size,
    colour,
    layout,
    ...layer
  }: Label): SymbolLayerSpecification => ({
    ...layer,
    type: 'symbol',
    layout: {
      'text-field': name,
      'text-font': DEVICE_FONTS,
      'text-size': size * Math.min(look.fontScale, MAX_FONT_SCALE),
      'text-max-width': 8,
      ...layout,
    },
    paint: {
      'text-color': colour,
      'text-halo-color': palette.halo,
      'text-halo-width': 1.4,
    },
  });
  return [...labels(palette, look).map(layerOf), markerSpace];
}
