import {mkdirSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {gzipSync} from 'node:zlib';
import {fromGeojsonVt} from 'vt-pbf';

/** A folder that goes when the file's tests end. */
export function scratchFolder() {
  const folder = mkdtempSync(path.join(tmpdir(), 'zhenhao map '));
  afterAll(() => rmSync(folder, {recursive: true}));
  return folder;
}

export function write(file, content) {
  mkdirSync(path.dirname(file), {recursive: true});
  writeFileSync(file, content);
}

const [LNG, LAT] = [120.2, 23];
const point = east => ({type: 'Point', coordinates: [LNG + east, LAT]});
const line = {
  type: 'LineString',
  coordinates: [
    [LNG - 0.003, LAT],
    [LNG + 0.003, LAT],
  ],
};
const CORNERS = [
  [-1, -1],
  [1, -1],
  [1, 1],
  [-1, 1],
  [-1, -1],
];
const square = half => ({
  type: 'Polygon',
  coordinates: [CORNERS.map(([x, y]) => [LNG + x * half, LAT + y * half])],
});

const ISLAND = {
  land: [[square(0.004), {}]],
  parks: [[square(0.001), {class: 'garden', area: 40000}]],
  campuses: [[square(0.001), {class: 'school', area: 40000}]],
  water: [[square(0.0005), {class: 'other', area: 10000}]],
  waterways: [[line, {class: 'river', name: '鹽水溪'}]],
  roads_major: [[line, {class: 'primary', name: '長榮路二段'}]],
  roads_minor: [[line, {class: 'residential'}]],
  roads_service: [[line, {class: 'service'}]],
  rail_osm: [[line, {class: 'subway', tunnel: 1}]],
  landmarks: [[point(0), {class: 'townhall', name: '東區區公所'}]],
  stations: [
    [point(0), {system: 'TRA', name: '臺南', name_en: 'Tainan'}],
    [point(0.001), {system: 'TRTC', name: '台南車站'}],
  ],
};

/** A data folder's map layers, for one small made-up island where Tainan is. */
export function writeLayers(folder) {
  for (const [layer, items] of Object.entries(ISLAND)) {
    const features = items.map(([geometry, properties]) => ({
      type: 'Feature',
      geometry,
      properties,
    }));
    write(
      path.join(folder, `${layer}.geojson.gz`),
      gzipSync(JSON.stringify({type: 'FeatureCollection', features})),
    );
  }
  return folder;
}

/** Another tool's output: the tile of zoom 5 that holds Taiwan, as one wood. */
export function writeForeignTiles(folder) {
  const ring = CORNERS.map(corner => corner.map(side => 2048 + side * 2048));
  const wood = {
    type: 3,
    geometry: [ring],
    tags: {class: 'wood', subclass: 'forest'},
  };
  write(
    path.join(folder, '5/26/13.pbf'),
    fromGeojsonVt({landcover: {features: [wood]}}, {version: 2}),
  );
  write(path.join(folder, 'metadata.json'), '{}');
  return folder;
}
