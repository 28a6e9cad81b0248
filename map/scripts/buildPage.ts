import {COLORS} from '@skyperch/map/theme';
import {build} from 'esbuild';
import {readdir, readFile} from 'node:fs/promises';
import {join} from 'node:path';

const ROOT = join(import.meta.dirname, '..');
const BROWSERS = ['safari16.4', 'chrome100', 'firefox115'];
/** No directive allows a host, so the page cannot reach the network. */
const POLICY = "default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'; font-src data:; img-src data: blob:; worker-src blob:";

async function bundle(entry: string): Promise<string> {
  const {outputFiles} = await build({entryPoints: [join(ROOT, entry)], bundle: true, minify: true, write: false, target: BROWSERS, loader: {'.ttf': 'dataurl'}});
  return outputFiles[0].text;
}

/** Hermes stores a string that is not pure ASCII at twice the size. */
function escapeJson(json: string): string {
  return json.replace(/[<\u0080-\uffff]/g, character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`);
}

function embed(name: string, text: string): string {
  return `<script type="text/plain" id="${name}">${text}</script>`;
}

export async function buildPage(): Promise<string> {
  const names = (await readdir(join(ROOT, 'data'))).filter(name => name.endsWith('.json'));
  const data = await Promise.all(names.map(async name => embed(name, escapeJson(await readFile(join(ROOT, 'data', name), 'utf8')))));
  const [script, styles, gifWorker] = await Promise.all(['main.ts', 'page.css', 'share/gifWorker.ts'].map(bundle));
  // The script precedes the data, so that `ready` does not wait for megabytes of HTML to be parsed.
  return `<!doctype html>
<html lang="en" style="background: ${COLORS.page}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1, user-scalable=no, viewport-fit=cover">
<title>Map</title>
<style>${styles}</style>
</head>
<body><script>${script}</script>${embed('gifWorker.js', gifWorker)}${data.join('')}</body>
</html>`;
}
