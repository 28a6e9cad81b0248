import {build} from 'esbuild';
import {mkdir, writeFile} from 'node:fs/promises';
import {join} from 'node:path';

const ROOT = join(import.meta.dirname, '..');

const {outputFiles} = await build({entryPoints: [join(ROOT, 'main.ts')], bundle: true, minify: true, write: false});
const html = `<!doctype html><html lang="en"><body><script>${outputFiles[0].text}</script></body></html>`;
await mkdir(join(ROOT, 'dist'), {recursive: true});
await writeFile(join(ROOT, 'dist/page.js'), `export const MAP_PAGE_HTML = ${JSON.stringify(html)};\n`);
