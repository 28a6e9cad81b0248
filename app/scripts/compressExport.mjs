// Writes .br and .gz variants of the web export in ./dist, so that the server does not compress them on every request.
import {readdir, readFile, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {brotliCompressSync, constants, gzipSync} from 'node:zlib';

const EXPORT_DIRECTORY = 'dist';
const COMPRESSIBLE_FILE = /\.(html|js|css|ttf|mapdata)$/;
// The default quality of 11 takes longer than the export itself.
const BROTLI_OPTIONS = {params: {[constants.BROTLI_PARAM_QUALITY]: 6}};

const relativePaths = await readdir(EXPORT_DIRECTORY, {recursive: true});
for (const relativePath of relativePaths.filter(candidate => COMPRESSIBLE_FILE.test(candidate))) {
  const path = join(EXPORT_DIRECTORY, relativePath);
  const content = await readFile(path);
  await writeFile(`${path}.br`, brotliCompressSync(content, BROTLI_OPTIONS));
  await writeFile(`${path}.gz`, gzipSync(content));
}
