import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {gzipSync} from 'node:zlib';
import {INDEX_NAME, type TileIndex} from '../../tileSet';
import {openSeaTile} from './cutTiles';
import type {Tile} from './types';

const pack = (bytes: Uint8Array) =>
  gzipSync(bytes, {level: 9}).toString('base64');

/** Writes the tiles and their index in the form that the page loads. */
export async function writeTiles(
  folder: string,
  tiles: Iterable<Tile>,
  credit: string,
) {
  async function write(name: string, content: string | TileIndex) {
    const file = path.join(folder, `${name}.js`);
    await mkdir(path.dirname(file), {recursive: true});
    await writeFile(file, `deliver(${JSON.stringify(content)})`);
  }

  const names: string[] = [];
  let maxZoom = 0;
  for (const {z, x, y, bytes} of tiles) {
    const name = `${z}/${x}/${y}`;
    await write(name, pack(bytes));
    names.push(name);
    maxZoom = Math.max(maxZoom, z);
  }
  await write(INDEX_NAME, {
    credit,
    maxZoom,
    names,
    openSea: pack(openSeaTile()),
  });
}
