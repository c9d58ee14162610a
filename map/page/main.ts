import {Map as MapView, Marker} from 'maplibre-gl';
import type {ToPage} from '../../domain/map/bridge';
import {MAX_ZOOM, MIN_ZOOM} from '../../domain/map/viewport';
import {createCamera} from './camera';
import {listenToApp, tellApp} from './host';
import {createMarkers} from './markers';
import {createStylist} from './style/stylist';
import {openTiles} from './tiles';

const fail = () => tellApp({type: 'failed'});

function createMap() {
  const map = new MapView({
    container: 'map',
    center: [121, 23.7],
    zoom: 6,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    maxBounds: [114, 15, 127, 32],
    attributionControl: false,
    // North stays up: a map turned by accident is hard to turn back.
    dragRotate: false,
    touchPitch: false,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  return map;
}

function createPositionDot() {
  const element = document.createElement('div');
  element.className = 'position';
  element.setAttribute('aria-hidden', 'true');
  return new Marker({element});
}

async function start() {
  const tiles = await openTiles();
  document.getElementById('credit')?.append(tiles.credit);

  const map = createMap();
  const camera = createCamera(map);
  const stylist = createStylist(map, tiles.source);
  const positionDot = createPositionDot();
  const markers = createMarkers(map, marker => {
    const [place] = marker.places;
    if (place) {
      tellApp({type: 'picked', id: place.id});
    } else {
      camera.enter(marker);
    }
  });

  function select(id: string | null, coveredBottom: number) {
    document.body.style.setProperty('--covered-bottom', `${coveredBottom}px`);
    const selected = markers.select(id);
    if (selected) {
      camera.reveal(selected, coveredBottom);
    }
  }

  function obey(message: ToPage) {
    switch (message.type) {
      case 'look':
        return stylist.setLook(message.look);
      case 'cover':
        return camera.setCoveredTop(message.top);
      case 'focus':
        return camera.focus(message.positions);
      case 'zoom':
        return camera.zoomBy(message.by);
      case 'markers':
        markers.show(message.markers);
        return stylist.nameMarkers(message.markers);
      case 'position':
        return message.position
          ? positionDot.setLngLat(message.position).addTo(map)
          : positionDot.remove();
      case 'selection':
        return select(message.id, message.coveredBottom);
    }
  }

  map.on('load', () => tellApp({type: 'ready'}));
  map.on('error', fail);
  map.on('click', () => tellApp({type: 'picked', id: null}));
  map.on('moveend', () =>
    tellApp({type: 'moved', viewport: camera.viewport()}),
  );
  listenToApp(obey);
}

start().catch(fail);
