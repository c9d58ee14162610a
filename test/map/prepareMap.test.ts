import {cpSync, readdirSync, statSync} from 'node:fs';
import path from 'node:path';
import {installedTiles, installTiles} from '../../map/build/installTiles';
import {prepareMap, prepareTiles} from '../../map/build/prepareMap';
import {scratchFolder, write, writeForeignTiles, writeLayers} from './mapFiles';

const scratch = scratchFolder();
const baseMap = path.join(scratch, 'base/map');

const writeTimes = mapFolder =>
  ['index.html', 'main.js', 'main.css', 'tiles/index.js'].map(
    file => statSync(path.join(mapFolder, file)).mtimeMs,
  );

/** A copy of the base map, and a data folder with street layers. */
function setUp(name) {
  const mapFolder = path.join(scratch, name, 'map');
  const dataFolder = path.join(scratch, `${name} data`);
  cpSync(baseMap, mapFolder, {recursive: true});
  writeLayers(path.join(dataFolder, 'map'));
  return {mapFolder, dataFolder, log: jest.fn()};
}

/** Gives the line that ends the background build. */
async function prepareFully(options) {
  let log;
  const outcome = new Promise(resolve => {
    log = line => line.includes('in the background') || resolve(line);
  });
  await prepareTiles({...options, log});
  return outcome;
}

let seenByCallers;
beforeAll(async () => {
  const call = async () => {
    const {folder} = await prepareMap({
      mapFolder: baseMap,
      dataFolder: null,
      log: jest.fn(),
    });
    return writeTimes(folder).at(-1);
  };
  seenByCallers = await Promise.all([call(), call(), call()]);
});

test('callers at the same moment share one build of the base map', () => {
  expect(new Set(seenByCallers).size).toBe(1);
  expect(installedTiles(baseMap).kind).toBe('base');
  expect(readdirSync(path.dirname(baseMap))).toEqual(['map']);
});

test('streets are swapped in whole, and a current map is then left alone', async () => {
  const options = setUp('streets');
  expect(await prepareFully(options)).toMatch('new tiles are ready');
  expect(readdirSync(path.join(options.mapFolder, 'tiles/12'))).toEqual([
    '3415',
  ]);

  const before = writeTimes(options.mapFolder);
  await prepareMap(options);
  await prepareTiles({...options, dataFolder: null});
  expect(options.log).not.toHaveBeenCalled();
  expect(writeTimes(options.mapFolder)).toEqual(before);

  write(path.join(options.dataFolder, 'map/water.geojson.gz'), 'cut short');
  expect(await prepareFully(options)).toMatch(
    /keeps its present tiles. Cannot read .*water\.geojson\.gz/,
  );
  expect(writeTimes(options.mapFolder)).toEqual(before);
});

test('stopping keeps the base map and leaves nothing behind', async () => {
  const options = setUp('stopped');
  const {stop} = await prepareTiles(options);
  await stop();
  expect(options.log.mock.calls).toEqual([
    [expect.stringContaining('in the background')],
  ]);
  expect(installedTiles(options.mapFolder).kind).toBe('base');
  expect(readdirSync(path.dirname(options.mapFolder))).toEqual(['map']);
});

test('tiles that were dropped in are not replaced', async () => {
  const options = setUp('imported');
  const folder = writeForeignTiles(path.join(scratch, 'foreign'));
  await installTiles({
    ...options,
    source: {kind: 'imported', folder},
    isNeeded: () => true,
  });
  await prepareTiles(options);
  expect(options.log).not.toHaveBeenCalled();
  expect(installedTiles(options.mapFolder).kind).toBe('imported');
});
