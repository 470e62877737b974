const { transformSync } = require('esbuild');

// Code that runs under Node is compiled as tsx compiles it, not lowered for Hermes.
exports.process = (source, sourcefile) =>
  transformSync(source, {
    sourcefile,
    loader: 'ts',
    format: 'cjs',
    target: 'node20',
    supported: { 'dynamic-import': false },
    sourcemap: 'both',
  });
