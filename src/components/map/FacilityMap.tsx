import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {Marker} from '../../../domain/contract/markers';
import type {SearchFilters} from '../../../domain/contract/search';
import type {Position} from '../../../domain/distance';
import {useMarkers} from '../../network/map/useMarkers';
import {useWhereabouts} from '../../shared/hooks/useWhereabouts';
import {useServices} from '../../shared/services';
import {GUTTER, themedStyles, useTheme} from '../../styles/theme';
import {Spinner} from '../states/Loading';
import {RecentreButton, ZoomButtons} from './MapControls';
import {MapNotice} from './MapNotice';
import {PlaceSheet} from './PlaceSheet';
import {useMapCamera} from './useMapCamera';
import {useMapLook} from './useMapLook';
import {useMapPage, useTellPage} from './useMapPage';
import {useSelection} from './useSelection';
import {useSpotName} from './useSpotName';

interface Props {
  filters: SearchFilters;
  /** Positions to fit, at first and whenever they change. */
  focus?: Position[];
  /** The page failed, or never became ready. */
  onUnavailable(): void;
  /** Floats over the top of the map. */
  children?: ReactNode;
}

/** Every place that passes the filters, on the map, with the sheet that a marker opens. */
export function FacilityMap({filters, focus, onUnavailable, children}: Props) {
  const {t} = useTranslation();
  const nameOf = useSpotName();
  const {MapFrame} = useServices();
  const {largeType} = useTheme();
  const styles = useStyles();
  const [top, setTop] = useState(0);
  const [sheetHeight, setSheetHeight] = useState(0);
  const {places, selectedId, select} = useSelection(filters);

  // A tab bar keeps the map clear of the home bar.
  const insets = useSafeAreaInsets();
  const bottomInset =
    useContext(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;
  const coveredBottom = selectedId ? sheetHeight : bottomInset;

  const page = useMapPage({onPick: pick, onUnavailable});
  const found = useMarkers(filters, page.area);
  const markers = found.markers ?? [];

  function pick(id: string | null) {
    Keyboard.dismiss();
    select(markers.find(marker => marker.places[0]?.id === id));
  }

  function labelOf({count: number, places: here}: Marker) {
    const [place] = here;
    if (!place) {
      return t('map.marker.cluster', {number});
    }
    const name = nameOf(here);
    return number > 1
      ? name
      : t('map.marker.place', {name, type: t(`facility.type.${place.type}`)});
  }

  const position = useWhereabouts().whereabouts?.position ?? null;
  useTellPage(page, {type: 'cover', top});
  const camera = useMapCamera(page, focus);
  useTellPage(page, {type: 'look', look: useMapLook()});
  useTellPage(page, {type: 'position', position});
  useTellPage(page, {
    type: 'markers',
    markers: markers.map(marker => ({...marker, label: labelOf(marker)})),
  });
  useTellPage(page, {type: 'selection', id: selectedId, coveredBottom});

  // The frame comes after what floats over it, so that a screen reader does not meet every marker first.
  return (
    <View style={styles.map}>
      <View style={styles.top}>
        <View
          style={styles.passThrough}
          onLayout={event => setTop(event.nativeEvent.layout.height)}>
          {children}
        </View>
        {page.ready && (
          <MapNotice {...found} onLookWider={() => camera.zoomBy(-2)} />
        )}
      </View>
      <View style={[styles.controls, {bottom: coveredBottom + GUTTER}]}>
        {!selectedId && <ZoomButtons onZoom={camera.zoomBy} />}
        {!(selectedId && largeType) && (
          <RecentreButton busy={camera.isLocating} onPress={camera.recentre} />
        )}
      </View>
      <PlaceSheet
        places={places}
        open={selectedId !== null}
        emergency={filters.emergency}
        bottomInset={bottomInset}
        onClose={() => select()}
        onHeight={setSheetHeight}
      />
      <MapFrame label={t('map.title')} {...page.frameProps} />
      {!page.ready && (
        <View style={[StyleSheet.absoluteFill, styles.veil]}>
          <Spinner />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({colors}) => ({
  map: {flex: 1, overflow: 'hidden'},
  veil: {backgroundColor: colors.page},
  passThrough: {pointerEvents: 'box-none'},
  top: {
    position: 'absolute',
    left: 0,
    right: 0,
    zIndex: 1,
    pointerEvents: 'box-none',
  },
  controls: {position: 'absolute', right: GUTTER, zIndex: 1, gap: 12},
}));
