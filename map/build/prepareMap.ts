import {buildPage, MAP_FOLDER} from './buildPage';
import {holdsTilesOf, installedTiles, installTiles} from './installTiles';
import {BASE, sourceIn, type TileSource} from './tileSource';

type Log = (line: string) => void;

/** Tiles of another kind stay, unless streets are to replace the base map. */
function isOutdated(mapFolder: string, source: TileSource) {
  const kind = installedTiles(mapFolder)?.kind;
  return (
    (kind === 'base' || kind === source.kind) &&
    !holdsTilesOf(mapFolder, source)
  );
}

async function update(
  mapFolder: string,
  source: TileSource,
  log: Log,
  signal: AbortSignal,
) {
  const isNeeded = () => isOutdated(mapFolder, source);
  if (!isNeeded()) {
    return;
  }
  log("Building the map's tiles in the background.");
  try {
    await installTiles({mapFolder, source, isNeeded, signal});
    log("The map's new tiles are ready. Reload the app to see them.");
  } catch (error) {
    if (!signal.aborted) {
      log(`The map keeps its present tiles. ${(error as Error).message}`);
    }
  }
}

interface Options {
  dataFolder: string | null;
  log: Log;
  mapFolder?: string;
}

/** Resolves once there are tiles to show. Streets follow in the background. */
export async function prepareTiles({
  dataFolder,
  log,
  mapFolder,
}: Required<Options>) {
  await installTiles({
    mapFolder,
    source: BASE,
    isNeeded: () => !installedTiles(mapFolder),
  });
  const stopping = new AbortController();
  const updated = update(mapFolder, sourceIn(dataFolder), log, stopping.signal);
  return {
    async stop() {
      stopping.abort();
      await updated;
    },
  };
}

/** The tiles, and the page that shows them. */
export async function prepareMap({
  mapFolder = MAP_FOLDER,
  ...options
}: Options) {
  const [{stop}] = await Promise.all([
    prepareTiles({...options, mapFolder}),
    buildPage(mapFolder),
  ]);
  return {folder: mapFolder, stop};
}
