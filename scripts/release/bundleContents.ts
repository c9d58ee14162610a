import {readFileSync, statSync} from 'node:fs';
import path from 'node:path';

const TOOLING = /^(dev|test|bench|scripts)\//;
const MAX_PHONE_BYTES = 4_500_000;

export const megabytes = (bytes: number) => `${(bytes / 1e6).toFixed(2)} MB`;

/** The files in a bundle, by its source map, as paths from the repository's root. */
function sourcesOf(bundle: string, root: string) {
  const {sources}: {sources: string[]} = JSON.parse(
    readFileSync(`${bundle}.map`, 'utf8'),
  );
  return sources.map(source =>
    path
      .relative(root, path.resolve(path.dirname(bundle), source))
      .replaceAll(path.sep, '/'),
  );
}

export function* toolingProblems(bundle: string, entry: string, root: string) {
  const name = path.basename(bundle);
  const sources = sourcesOf(bundle, root);
  // Were the map's paths of another form, nothing below could ever match.
  if (!sources.includes(entry)) {
    yield `The source map of ${name} does not list ${entry}.`;
  }
  for (const source of sources.filter(file => TOOLING.test(file))) {
    yield `${name} holds ${source}, which must not ship.`;
  }
}

export function* phoneSizeProblems(bundle: string) {
  const {size} = statSync(bundle);
  if (size > MAX_PHONE_BYTES) {
    yield `${path.basename(bundle)} is ${megabytes(size)}, over the limit of ${megabytes(MAX_PHONE_BYTES)}.`;
  }
}
