import type {FeatureCollection} from 'geojson';
import type {
  GeoJSONSource,
  Map as MapView,
  VectorSourceSpecification,
} from 'maplibre-gl';
import type {Marker} from '../../../domain/contract/markers';
import type {Look} from '../../../domain/map/bridge';
import {TILE_SOURCE} from './expressions';
import {groundLayers} from './groundLayers';
import {supplyImages} from './images';
import {DEVICE_FONTS, labelLayers, MARKER_SOURCE} from './labelLayers';
import {paletteFor, type Palette} from './palette';

/** Named as the tiles' features are. In English the name on the sign stays, above its translation. */
const labelOf = ({type, name, nameEn}: Marker['places'][number]) => ({
  type,
  name,
  name_en: `${name}\n${nameEn}`,
});

const pointsOf = (markers: Marker[]): FeatureCollection => ({
  type: 'FeatureCollection',
  features: markers.map(({lat, lng, count, places: [place]}) => ({
    type: 'Feature',
    geometry: {type: 'Point', coordinates: [lng, lat]},
    properties: place && count === 1 ? labelOf(place) : {},
  })),
});

function styleDocument(palette: Palette, look: Look) {
  const {style} = document.body;
  style.background = palette.land;
  style.fontFamily = DEVICE_FONTS.join();
  Object.entries({
    ...look.typeColours,
    cluster: palette.cluster,
    ring: palette.ring,
    label: palette.label,
    halo: palette.halo,
    'on-marker': palette.onMarker,
    'font-scale': String(look.fontScale),
  }).forEach(([name, value]) => style.setProperty(`--${name}`, value));
}

/** Keeps the map's style in step with the app's look and with the markers. */
export function createStylist(map: MapView, tiles: VectorSourceSpecification) {
  let points = pointsOf([]);
  let source: GeoJSONSource | undefined;

  supplyImages(map);
  map.on('style.load', () => {
    source = map.getSource(MARKER_SOURCE);
    source?.setData(points);
  });

  return {
    setLook(look: Look) {
      const palette = paletteFor(look.dark);
      styleDocument(palette, look);
      map.getContainer().lang = look.english ? 'en' : 'zh-Hant-TW';
      map.getCanvas().setAttribute('aria-label', look.title);
      source = undefined;
      map.setStyle(
        {
          version: 8,
          sources: {
            [TILE_SOURCE]: tiles,
            [MARKER_SOURCE]: {type: 'geojson', data: points},
          },
          layers: [...groundLayers(palette), ...labelLayers(palette, look)],
        },
        {diff: false},
      );
    },

    nameMarkers(markers: Marker[]) {
      points = pointsOf(markers);
      source?.setData(points);
    },
  };
}
