// The child process that makes a set of tiles: `main.ts TARGET KIND [FOLDER]`.
import {runCommand} from '../../../server/commands/runCommand';
import {baseContent} from './atlas';
import {cutTiles} from './cutTiles';
import {readTileFolder} from './readTileFolder';
import {streetContent} from './streets';
import {writeTiles} from './writeTiles';

const ATLAS_CREDIT = '© 內政部 Ministry of the Interior';
const STREET_CREDIT = '© OpenStreetMap contributors © OpenMapTiles';

// If the parent is killed, nobody is left to use the tiles.
process.on('disconnect', () => process.exit(1));
process.channel?.unref();

runCommand(async () => {
  const [target = '', kind, folder = ''] = process.argv.slice(2);
  if (kind === 'base') {
    await writeTiles(target, cutTiles(baseContent()), ATLAS_CREDIT);
  } else if (kind === 'streets') {
    await writeTiles(target, cutTiles(streetContent(folder)), STREET_CREDIT);
  } else {
    await writeTiles(target, readTileFolder(folder), STREET_CREDIT);
  }
});
