import {execFile} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {promisify} from 'node:util';
import {feedbackReport} from '../../../server/feedback/report';
import {inHours, setUpWorld} from '../../contract/world';
import {startTestServer} from '../../support/server';

const world = setUpWorld(startTestServer);
beforeEach(() => world.db.query('DELETE FROM feedback'));

const send = fields =>
  world.guest.sendFeedback({kind: 'suggestion', ...fields});
const run = (...options) =>
  promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'server/commands/feedback.ts', ...options],
    {
      env: {...process.env, DATABASE_URL: world.databaseUrl},
    },
  );

test('a retry is stored once, and words added before it are kept', async () => {
  const {backend, profile} = await world.signIn();
  const first = {id: randomUUID(), kind: 'suggestion', message: '字太小'};
  await send(first);
  await backend.sendFeedback(first);
  await backend.sendFeedback({...first, message: '字太小，看不清楚'});

  const {rows} = await world.db.query(
    'SELECT user_id, message FROM feedback ORDER BY length(message)',
  );
  expect(rows).toEqual([
    {user_id: null, message: '字太小'},
    {user_id: profile.id, message: '字太小，看不清楚'},
  ]);
});

test("people's text stays text in a terminal", async () => {
  await send({
    kind: 'missingClinic',
    regionCode: 'TNN',
    facilityName: '晴禾\n診所\u202e',
    message: '\x1b[2J清空\r覆寫\x9b\n2027-01-01 00:00  suggestion',
  });
  expect(
    (await feedbackReport(world.db, {limit: 1})).split('\n').slice(0, 3),
  ).toEqual([
    '2027-03-14 07:30  missingClinic  臺南市  晴禾\\u000a診所\\u202e',
    '> \\u001b[2J清空\\u000d覆寫\\u009b',
    '> 2027-01-01 00:00  suggestion',
  ]);
});

test('the command prints the newest since a date in Taiwan, and counts the rest', async () => {
  for (const hours of [-8, -7, 0]) {
    world.setClock(inHours(hours));
    await send({message: `第 ${hours} 小時`});
  }
  const {stdout} = await run('--since', '2027-03-14', '--limit', '1');
  expect(stdout).toBe(
    '2027-03-14 07:30  suggestion\n> 第 0 小時\n\nShowing 1 of 2, newest first, in Taiwan time.\n',
  );
});

test('the command answers a bad option with its usage', () =>
  expect(run('--since', 'Monday')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^Usage: .*\n$/),
  }));
