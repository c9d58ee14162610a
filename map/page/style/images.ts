import {TrainFront} from 'lucide';
import type {Map as MapView} from 'maplibre-gl';

export const MARKER_SPACE = 'marker-space';
export const STATION_ICON = 'station';

const MARKER_SIZE = 32;
const STATION_COLOUR = '#5B7C99';

/** Lucide's 24-unit icon on a disc of 36. */
function stationImage() {
  const pen = document.createElement('canvas').getContext('2d');
  if (!pen) {
    throw new Error('This web view cannot draw');
  }
  pen.scale(2, 2);
  pen.fillStyle = STATION_COLOUR;
  pen.arc(18, 18, 18, 0, 2 * Math.PI);
  pen.fill();
  pen.translate(6, 6);
  pen.strokeStyle = 'white';
  pen.lineWidth = 2.4;
  pen.lineCap = 'round';
  TrainFront.forEach(([, {d}]) => pen.stroke(new Path2D(String(d))));
  return pen.getImageData(0, 0, 72, 72);
}

/** The style's images are drawn here, so that there is no sprite to fetch. */
export function supplyImages(map: MapView) {
  map.on('styleimagemissing', ({id}) => {
    if (id === STATION_ICON) {
      map.addImage(id, stationImage(), {pixelRatio: 4});
    } else if (id === MARKER_SPACE) {
      map.addImage(id, new ImageData(MARKER_SIZE, MARKER_SIZE));
    }
  });
}
