import path from 'node:path';
import {z} from 'zod';
import {download} from '../importer/download';
import {PlainError} from '../PlainError';
import {readSettings} from '../settings';
import {runCommand} from './runCommand';

const downloadSettings = z.object({
  NHI_URL: z
    .url({protocol: /^https?$/, error: 'must be an http or https address'})
    .default('https://info.nhi.gov.tw'),
});

runCommand(async () => {
  const [folder = 'data', ...extra] = process.argv.slice(2);
  if (extra.length > 0 || folder.startsWith('-')) {
    throw new PlainError('Usage: npm run download [-- FOLDER]');
  }
  await download({
    baseUrl: readSettings(downloadSettings).NHI_URL,
    folder,
    onProgress: console.log,
  });
  const files = ['*.csv', '*.json'].map(pattern => path.join(folder, pattern));
  console.log(`Saved. To load it: npm run import -- ${files.join(' ')}`);
});
