// Usage: compressExport.mjs [BROTLI_QUALITY]. Writes .br and .gz variants of the web export in ./dist, so that the server does not compress them on every request.
import {readdir, readFile, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {argv} from 'node:process';
import {promisify} from 'node:util';
import {brotliCompress, constants, gzip} from 'node:zlib';

const EXPORT_DIRECTORY = 'dist';
const COMPRESSIBLE_FILE = /\.(html|js|css|ttf|mapdata)$/;
const BROTLI_OPTIONS = {params: {[constants.BROTLI_PARAM_QUALITY]: Number(argv[2] ?? constants.BROTLI_MAX_QUALITY)}};

async function compressFile(path) {
  const content = await readFile(path);
  await writeFile(`${path}.br`, await promisify(brotliCompress)(content, BROTLI_OPTIONS));
  await writeFile(`${path}.gz`, await promisify(gzip)(content));
}

const relativePaths = await readdir(EXPORT_DIRECTORY, {recursive: true});
await Promise.all(relativePaths.filter(path => COMPRESSIBLE_FILE.test(path)).map(path => compressFile(join(EXPORT_DIRECTORY, path))));
