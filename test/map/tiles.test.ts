import path from 'node:path';
import {gzipSync} from 'node:zlib';
import {VectorTile} from '@mapbox/vector-tile';
import Pbf from 'pbf';
import {REGIONS} from '../../domain/regions';
import {cutTiles} from '../../map/build/tiles/cutTiles';
import {englishName} from '../../map/build/tiles/englishName';
import {readTileFolder} from '../../map/build/tiles/readTileFolder';
import {streetContent} from '../../map/build/tiles/streets';
import {scratchFolder, write, writeLayers} from './mapFiles';

const scratch = scratchFolder();
const content = streetContent(writeLayers(path.join(scratch, 'layers')));
const tiles = [...cutTiles(content)];

function featuresAt(zoom, layerName) {
  const {bytes} = tiles.find(({z}) => z === zoom);
  const layer = new VectorTile(new Pbf(bytes)).layers[layerName];
  return Array.from(
    {length: layer?.length ?? 0},
    (_, index) => layer.feature(index).properties,
  );
}

test('tiles are cut only where there is land, from zoom 5 to 14', () => {
  expect([...new Set(tiles.map(({z}) => z))]).toEqual([
    5, 6, 7, 8, 9, 10, 11, 12, 13, 14,
  ]);
  expect(tiles.filter(({z}) => z === 14)).toMatchObject([
    {x: 13662, y: 7115},
    {x: 13662, y: 7116},
  ]);
});

test.each([
  ['water', [{class: 'ocean'}, {class: 'lake'}]],
  ['waterway', [{class: 'river', name: '鹽水溪', name_en: 'Yanshui River'}]],
  ['landcover', [{class: 'grass'}]],
  ['landuse', [{class: 'school'}]],
  [
    'transportation',
    [
      {class: 'primary'},
      {class: 'minor'},
      {class: 'service'},
      {class: 'transit', subclass: 'subway', brunnel: 'tunnel'},
    ],
  ],
  [
    'transportation_name',
    [
      {
        class: 'primary',
        name: '長榮路二段',
        name_en: 'Changrong Rd. Sec.\u00a02',
      },
    ],
  ],
  [
    'poi',
    [
      {class: 'town_hall', name: '東區區公所'},
      {
        class: 'railway',
        subclass: 'station',
        name: '臺南車站',
        name_en: 'Tainan Station',
      },
    ],
  ],
])('the %s layer follows the OpenMapTiles schema', (layer, features) => {
  expect(featuresAt(14, layer)).toEqual(features);
});

test('small roads are left out until they can be seen', () => {
  expect(featuresAt(10, 'transportation')).toEqual([{class: 'primary'}]);
});

test('every county, district and village is named', () => {
  const named = kind =>
    content.features
      .map(({properties}) => properties)
      .filter(
        place => place.class === kind && place.name && place.name_en !== null,
      )
      .map(({name}) => name);
  expect(named('city').sort()).toEqual(
    Object.values(REGIONS)
      .map(({name}) => name)
      .sort(),
  );
  expect(named('town')).toHaveLength(368);
  expect(named('village')).toHaveLength(7701);
});

test.each([
  ['中山路', 'Zhongshan Rd.'],
  ['忠孝東路四段', 'Zhongxiao E. Rd. Sec.\u00a04'],
  ['重慶南路一段', 'Chongqing S. Rd. Sec.\u00a01'],
  ['濟南路', 'Jinan Rd.'],
  ['仁愛路', "Ren'ai Rd."],
  ['中華三路', 'Zhonghua 3rd Rd.'],
  ['綠川公園', 'Luchuan Park'],
  ['大社', undefined],
  ['中山路二段162巷', 'Ln. 162'],
  ['建工路287巷1弄', 'Aly. 1, Ln. 287'],
  ['市民大道高架道路', undefined],
])('in English, %s reads %s', (name, english) => {
  expect(englishName(name)).toBe(english);
});

test('a folder of tiles that cannot be used is refused with the cause', () => {
  write(path.join(scratch, 'zipped/5/26/13.pbf'), gzipSync('tile'));
  write(path.join(scratch, 'taiwan.mbtiles'), 'SQLite format 3');
  const read = name => () => [...readTileFolder(path.join(scratch, name))];
  expect(read('zipped')).toThrow(/13\.pbf.*compression off/);
  expect(read('taiwan.mbtiles')).toThrow('holds no tiles named z/x/y.pbf');
  expect(read('absent')).toThrow('holds no tiles named z/x/y.pbf');
});
