import path from 'node:path';
import {build} from 'esbuild';
import {
  phoneSizeProblems,
  toolingProblems,
} from '../../scripts/release/bundleContents';
import {folderWith} from './files';

async function problemsWhenImporting(file, entry = 'server/main.ts') {
  const root = folderWith({
    'server/main.ts': `import '../${file}'; console.log('main');`,
    [file]: "console.log('imported');",
  });
  const outfile = path.join(root, 'dist/server.js');
  await build({
    absWorkingDir: root,
    entryPoints: ['server/main.ts'],
    bundle: true,
    sourcemap: true,
    outfile: 'dist/server.js',
  });
  return [...toolingProblems(outfile, entry, root)];
}

test.each(['dev/issuer.ts', 'test/support/fixtures.ts'])(
  'a build that holds %s fails',
  async file => {
    expect(await problemsWhenImporting(file)).toEqual([
      `server.js holds ${file}, which must not ship.`,
    ]);
  },
);

test.each(['domain/hours.ts', 'node_modules/library/dev/index.js'])(
  'a build that holds %s passes',
  async file => {
    expect(await problemsWhenImporting(file)).toEqual([]);
  },
);

test('a source map that lacks the entry proves nothing, and fails', async () => {
  expect(await problemsWhenImporting('domain/hours.ts', 'index.js')).toEqual([
    'The source map of server.js does not list index.js.',
  ]);
});

test("Metro's absolute paths are understood", () => {
  const root = path.resolve('/home/dev/zhenhao');
  const sources = ['index.js', 'src/App.tsx', 'dev/issuer.ts'].map(file =>
    path.join(root, file),
  );
  const folder = folderWith({'ios.jsbundle.map': JSON.stringify({sources})});
  expect([
    ...toolingProblems(path.join(folder, 'ios.jsbundle'), 'index.js', root),
  ]).toEqual(['ios.jsbundle holds dev/issuer.ts, which must not ship.']);
});

test("the phone's JavaScript may be 4.5 MB and no more", () => {
  const folder = folderWith({
    fits: Buffer.alloc(4_500_000),
    over: Buffer.alloc(4_510_000),
  });
  expect([...phoneSizeProblems(path.join(folder, 'fits'))]).toEqual([]);
  expect([...phoneSizeProblems(path.join(folder, 'over'))]).toEqual([
    'over is 4.51 MB, over the limit of 4.50 MB.',
  ]);
});
