import {readdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';
import {PlainError} from '../../../server/PlainError';
import type {Tile} from './types';

const TILE_FILE = /^(\d+)[\\/](\d+)[\\/](\d+)\.(?:pbf|mvt)$/;

/** A vector tile is a list of layers, so it starts with that field's tag. */
const LAYER_TAG = 0x1a;

/** Tiles that another tool has cut, as `z/x/y.pbf`. */
export function* readTileFolder(folder: string): Generator<Tile> {
  const matches = (
    statSync(folder, {throwIfNoEntry: false})?.isDirectory()
      ? readdirSync(folder, {recursive: true, encoding: 'utf8'})
      : []
  )
    .map(name => TILE_FILE.exec(name))
    .filter(match => match !== null);
  if (matches.length === 0) {
    throw new PlainError(`${folder} holds no tiles named z/x/y.pbf.`);
  }
  for (const [name, z, x, y] of matches) {
    const file = path.join(folder, name);
    const bytes = readFileSync(file);
    if (bytes.length > 0 && bytes[0] !== LAYER_TAG) {
      throw new PlainError(
        `${file} is not a plain vector tile. Cut the tiles with compression off.`,
      );
    }
    yield {z: Number(z), x: Number(x), y: Number(y), bytes};
  }
}
