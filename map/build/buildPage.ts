import {randomUUID} from 'node:crypto';
import {existsSync} from 'node:fs';
import {mkdir, readFile, rename, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {build} from 'esbuild';

/** What the phone projects bundle. */
export const MAP_FOLDER = path.resolve(__dirname, '../dist/map');

/** Bundles the page as a classic script, since modules do not load from `file://`. */
export async function buildPage(mapFolder: string) {
  const {outputFiles} = await build({
    absWorkingDir: path.resolve(__dirname, '../page'),
    entryPoints: ['index.html', 'main.ts', 'main.css'],
    loader: {'.html': 'copy'},
    bundle: true,
    minify: true,
    target: ['safari15', 'chrome90'],
    outdir: mapFolder,
    write: false,
  });
  await mkdir(mapFolder, {recursive: true});
  for (const {path: file, contents} of outputFiles) {
    if (!existsSync(file) || !(await readFile(file)).equals(contents)) {
      // Renamed into place, so that nobody is served half a file.
      const draft = `${mapFolder}.${randomUUID()}`;
      await writeFile(draft, contents);
      await rename(draft, file);
    }
  }
}
