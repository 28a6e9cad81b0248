const {transform} = require('esbuild');
const {Buffer} = require('node:buffer');

/** A Metro minifier. esbuild reads the input source map from an inline comment. */
module.exports = async function minifyModule({code, map, filename}) {
  const sourceMapUrl = `data:application/json;base64,${Buffer.from(JSON.stringify(map)).toString('base64')}`;
  const minified = await transform(`${code}\n//# sourceMappingURL=${sourceMapUrl}`, {
    minify: true,
    target: 'es2022',
    sourcefile: filename,
    sourcemap: 'external',
    sourcesContent: false,
  });
  return {code: minified.code, map: JSON.parse(minified.map)};
};
