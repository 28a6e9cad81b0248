import {buildPage} from '@skyperch/map/scripts/buildPage';
import {mkdir, writeFile} from 'node:fs/promises';
import {join} from 'node:path';

const directory = join(import.meta.dirname, '../dist');
await mkdir(directory, {recursive: true});
await writeFile(join(directory, 'page.js'), `export const MAP_PAGE_HTML = ${JSON.stringify(await buildPage())};\n`);
