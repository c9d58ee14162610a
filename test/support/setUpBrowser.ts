import {execFile} from 'node:child_process';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';
import {prepareMap} from '../../map/build/prepareMap';
import setUpDatabase from './setUpDatabase';
import {afterRun} from './tearDown';

const run = promisify(execFile);

/** With React's warnings left in. */
async function buildDevPage() {
  const folder = await mkdtemp(path.join(tmpdir(), 'zhenhao-page-'));
  afterRun(() => rm(folder, {recursive: true}));
  await run(
    'npx',
    ['vite', 'build', 'dev/browser', '--minify', 'false', '--outDir', folder],
    {env: {...process.env, NODE_ENV: 'development'}},
  );
  process.env.TEST_PAGE = folder;
}

/** Builds the dev page once for the run, and the map if there is none. */
export default async function setUpBrowser() {
  await setUpDatabase();
  await Promise.all([
    buildDevPage(),
    prepareMap({dataFolder: null, log() {}}).then(map => map.stop()),
  ]);
}
