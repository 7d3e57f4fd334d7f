const { transformSync } = require('esbuild');

// Far quicker than Babel, but it does not hoist jest.mock: pass fakes in as arguments.
module.exports = {
  process: (source, sourcefile) =>
    transformSync(source, {
      loader: 'ts',
      format: 'cjs',
      target: 'node20',
      sourcemap: 'both',
      sourcefile,
      supported: { 'dynamic-import': false },
    }),
};
