import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import {config as loadEnvFile} from 'dotenv';
import {createScratchDatabase} from '../../dev/scratchDatabase';
import {explainFailure} from '../../server/commands/explainFailure';
import {afterRun} from './tearDown';

/** Migrates one template for the run; each test file copies it. */
export default async function setUpDatabase() {
  if (process.env.TEST_TEMPLATE) {
    return;
  }
  loadEnvFile({quiet: true});
  const template = await createScratchDatabase().catch(error => {
    console.error(explainFailure(error) ?? error);
    process.exit(1);
  });
  afterRun(template.drop);
  await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'server/commands/migrate.ts'],
    {env: {...process.env, DATABASE_URL: template.url}},
  ).catch(async error => {
    await template.drop();
    throw error;
  });
  process.env.TEST_TEMPLATE = template.name;
}
