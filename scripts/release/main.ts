// Builds what ships, as far as that needs no phone SDK, and checks it.
import {execFileSync, execSync} from 'node:child_process';
import {mkdirSync, rmSync, statSync} from 'node:fs';
import path from 'node:path';
import {reportProblems} from '../reportProblems';
import {megabytes, phoneSizeProblems, toolingProblems} from './bundleContents';

const root = process.cwd();
const output = path.join(root, '.cache/release');

const HERMES_FOLDERS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};
const HERMESC = `node_modules/hermes-compiler/hermesc/${HERMES_FOLDERS[process.platform]}/hermesc`;

const run = (program: string, args: string[]) =>
  execFileSync(program, args, {stdio: 'inherit'});

function checkPhoneBundle(platform: string) {
  const bundle = path.join(output, `${platform}.jsbundle`);
  run(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`,
  ]);
  run(HERMESC, ['-emit-binary', '-O', '-w', `-out=${bundle}.hbc`, bundle]);
  console.log(
    `${platform}: ${megabytes(statSync(bundle).size)} of JavaScript, ${megabytes(statSync(`${bundle}.hbc`).size)} of Hermes bytecode`,
  );
  reportProblems(toolingProblems(bundle, 'index.js', root));
  reportProblems(phoneSizeProblems(bundle));
}

rmSync(output, {recursive: true, force: true});
mkdirSync(output, {recursive: true});

execSync('npm run build', {stdio: 'inherit'});
reportProblems(toolingProblems('dist/server.js', 'server/main.ts', root));

checkPhoneBundle('ios');
checkPhoneBundle('android');

run(process.execPath, [
  'node_modules/react-native/scripts/generate-codegen-artifacts.js',
  '--path=.',
  '--targetPlatform=all',
  `--outputPath=${path.join(output, 'codegen')}`,
]);
console.log('Generated the native bindings for both platforms');
