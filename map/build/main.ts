// `npm run map [-- FOLDER]`, where FOLDER holds tiles that another tool has cut.
import path from 'node:path';
import {findDataFolder} from '../../scripts/dataFolder';
import {runCommand} from '../../server/commands/runCommand';
import {buildPage, MAP_FOLDER} from './buildPage';
import {holdsTilesOf, installTiles} from './installTiles';
import {sourceIn, type TileSource} from './tileSource';

runCommand(async () => {
  const [given] = process.argv.slice(2);
  const source: TileSource = given
    ? {kind: 'imported', folder: path.resolve(given)}
    : sourceIn(findDataFolder());
  console.log(
    source.kind === 'base'
      ? 'Building the base map. Streets need a data folder with map/ in it.'
      : `Building the map from ${source.folder}.`,
  );
  await buildPage(MAP_FOLDER);
  await installTiles({
    mapFolder: MAP_FOLDER,
    source,
    isNeeded: () =>
      source.kind === 'imported' || !holdsTilesOf(MAP_FOLDER, source),
  });
  console.log(`The map is in ${MAP_FOLDER}.`);
});
