import {fork} from 'node:child_process';
import {once} from 'node:events';
import {existsSync, readFileSync, renameSync} from 'node:fs';
import {mkdir, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {text} from 'node:stream/consumers';
import {setTimeout as sleep} from 'node:timers/promises';
import {lock} from 'proper-lockfile';
import {PlainError} from '../../server/PlainError';
import {TILE_FOLDER} from '../tileSet';
import {fingerprintOf, type TileSource} from './tileSource';

interface Stamp {
  kind: TileSource['kind'];
  fingerprint: string;
}

const STAMP_FILE = 'stamp.json';
const LOCK_RETRY_MS = 200;

/** What the map's present tiles were made from, or null if it has none. */
export function installedTiles(mapFolder: string): Stamp | null {
  const file = path.join(mapFolder, TILE_FOLDER, STAMP_FILE);
  return existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')) : null;
}

export function holdsTilesOf(mapFolder: string, source: TileSource) {
  const stamp = installedTiles(mapFolder);
  return (
    stamp?.kind === source.kind && stamp.fingerprint === fingerprintOf(source)
  );
}

// The library's own retries cannot be called off.
async function waitForLock(folder: string, signal?: AbortSignal) {
  for (;;) {
    try {
      return await lock(folder, {realpath: false, stale: 30_000, update: 2000});
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code !== 'ELOCKED') {
        throw error;
      }
      await sleep(LOCK_RETRY_MS, undefined, {signal});
    }
  }
}

/** Cutting takes a whole core and much memory, so it has a process of its own. */
async function cutInChild(
  target: string,
  source: TileSource,
  signal?: AbortSignal,
) {
  signal?.throwIfAborted();
  const child = fork(
    path.join(__dirname, 'tiles/main.ts'),
    [target, source.kind, 'folder' in source ? source.folder : ''],
    {cwd: __dirname, execArgv: ['--import', 'tsx'], silent: true},
  );
  signal?.addEventListener('abort', () => child.kill());
  const [complaint, [status, endedBy]] = await Promise.all([
    child.stderr && text(child.stderr),
    once(child, 'exit'),
  ]);
  if (status !== 0) {
    throw new PlainError(
      complaint?.trim() || `The tile build was ended by ${endedBy}.`,
    );
  }
}

/** Makes the source's tiles beside the map and swaps them in whole. Of several callers, one does the work. */
export async function installTiles({
  mapFolder,
  source,
  isNeeded,
  signal,
}: {
  mapFolder: string;
  source: TileSource;
  isNeeded: () => boolean;
  signal?: AbortSignal;
}) {
  if (!isNeeded()) {
    return;
  }
  await mkdir(mapFolder, {recursive: true});
  const workshop = `${mapFolder}.${source.kind}`;
  const fresh = path.join(workshop, 'new');
  const live = path.join(mapFolder, TILE_FOLDER);
  const clearWorkshop = () => rm(workshop, {recursive: true, force: true});

  const release = await waitForLock(workshop, signal);
  try {
    if (!isNeeded()) {
      return;
    }
    const stamp: Stamp = {
      kind: source.kind,
      fingerprint: fingerprintOf(source),
    };
    await clearWorkshop();
    await cutInChild(fresh, source, signal);
    await writeFile(path.join(fresh, STAMP_FILE), JSON.stringify(stamp));
    // Better tiles may have arrived meanwhile, under another kind's lock.
    if (isNeeded()) {
      if (existsSync(live)) {
        renameSync(live, path.join(workshop, 'old'));
      }
      renameSync(fresh, live);
    }
  } finally {
    await clearWorkshop();
    await release();
  }
}
