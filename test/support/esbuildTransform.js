// On a cold cache, Babel would take several times as long.
const {transformSync} = require('esbuild');

exports.process = (source, sourcefile) =>
  transformSync(source, {
    sourcefile,
    loader: /\.(tsx?)$/.exec(sourcefile)?.[1] ?? 'jsx',
    jsx: 'automatic',
    format: 'cjs',
    banner: "'use strict';",
    sourcemap: true,
  });
