// Run as a child process: the API on a free port, with its clock stopped at NOW.
import {pino} from 'pino';
import {createApi} from '../../../server/api';
import {listen} from '../../../server/listen';
import {readSettings, serverSettings} from '../../../server/settings';

process.on('disconnect', () => process.exit());

createApi({
  settings: readSettings(serverSettings),
  log: pino({level: 'error'}, process.stderr),
  now: () => new Date(process.env.NOW),
  signingKeys: {},
})
  .then(api => listen(api.app, 0, '127.0.0.1'))
  .then(({port}) => process.send(port));
