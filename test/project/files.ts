import {
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {DOMParser, onWarningStopParsing} from '@xmldom/xmldom';

export const inRepository = (...parts) =>
  path.resolve(__dirname, '../..', ...parts);

export const read = (...parts) => readFileSync(inRepository(...parts), 'utf8');

export const filesIn = (folder, pattern) =>
  readdirSync(inRepository(folder), {recursive: true})
    .filter(file => pattern.test(file))
    .map(file => path.join(folder, file));

export const libraries = Object.keys(
  JSON.parse(read('package.json')).dependencies,
).map(name => `node_modules/${name}`);

/** The attributes and text of each element with this tag. Throws on malformed XML. */
export const elements = (file, tag) =>
  Array.from(
    new DOMParser({onError: onWarningStopParsing})
      .parseFromString(read(file).trim(), 'text/xml')
      .getElementsByTagName(tag),
    element => ({
      ...Object.fromEntries(
        Array.from(element.attributes, ({name, value}) => [name, value]),
      ),
      text: element.textContent,
    }),
  );

const folders = [];
afterAll(() => folders.forEach(folder => rmSync(folder, {recursive: true})));

/** A temporary folder that holds these files. */
export function folderWith(files) {
  const folder = mkdtempSync(path.join(tmpdir(), 'zhenhao project '));
  folders.push(folder);
  for (const [name, content] of Object.entries(files)) {
    mkdirSync(path.dirname(path.join(folder, name)), {recursive: true});
    writeFileSync(path.join(folder, name), content);
  }
  return folder;
}
