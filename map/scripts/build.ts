import {buildPage} from '@skyperch/map/scripts/buildPage';
import {mkdir, writeFile} from 'node:fs/promises';
import {join} from 'node:path';

const directory = join(import.meta.dirname, '../dist');
await mkdir(directory, {recursive: true});
const html = await buildPage();
// The app imports page.js. Tests and benchmarks open page.html without the app.
await writeFile(join(directory, 'page.js'), `export const MAP_PAGE_HTML = ${JSON.stringify(html)};\n`);
await writeFile(join(directory, 'page.html'), html);
