import {LngLatBounds, type Map as MapView} from 'maplibre-gl';
import type {Position} from '../../domain/distance';
import type {Viewport} from '../../domain/map/viewport';

/** A few minutes' walk each way. */
const WALKING_ZOOM = 15;
const CLUSTER_ZOOM_STEP = 2;
/** Keeps a marker clear of the buttons at the map's edge. */
const MARGIN = 88;

export function createCamera(map: MapView) {
  let coveredTop = 0;
  let placed = false;

  return {
    setCoveredTop(height: number) {
      coveredTop = height;
    },

    focus(positions: Position[]) {
      const bounds = new LngLatBounds();
      positions.forEach(position => bounds.extend(position));
      // A frame that is hidden or crowded out must still leave room to fit.
      const {clientWidth, clientHeight} = map.getCanvas();
      const margin = Math.min(MARGIN, clientWidth / 4, clientHeight / 8);
      map.fitBounds(bounds, {
        padding: {
          top: Math.min(coveredTop, clientHeight / 2) + margin,
          right: margin,
          bottom: margin,
          left: margin,
        },
        maxZoom: WALKING_ZOOM,
        animate: placed,
        maxDuration: 1500,
      });
      placed = true;
    },

    zoomBy(steps: number) {
      map.zoomTo(Math.round(map.getZoom()) + steps, {duration: 250});
    },

    enter({lat, lng}: Position) {
      map.easeTo({
        center: {lat, lng},
        zoom: Math.floor(map.getZoom()) + CLUSTER_ZOOM_STEP,
        offset: [0, coveredTop / 2],
      });
    },

    /** Pans just enough that the sheet does not hide the position. */
    reveal(position: Position, coveredBottom: number) {
      const bottom = map.getCanvas().clientHeight - coveredBottom;
      const lowest = Math.max(bottom - MARGIN, (coveredTop + bottom) / 2);
      const hiddenBy = map.project(position).y - lowest;
      if (hiddenBy > 0) {
        map.panBy([0, hiddenBy]);
      }
    },

    viewport(): Viewport {
      const bounds = map.getBounds();
      return {
        west: bounds.getWest(),
        south: bounds.getSouth(),
        east: bounds.getEast(),
        north: bounds.getNorth(),
        zoom: map.getZoom(),
      };
    },
  };
}
