import {COLORS} from '@skyperch/map/theme';
import {build} from 'esbuild';
import {join} from 'node:path';

const ROOT = join(import.meta.dirname, '..');
const BROWSERS = ['safari16.4', 'chrome100', 'firefox115'];
/** No directive allows a host, so the page cannot reach the network. */
const POLICY = "default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'; font-src data:; img-src data: blob:; worker-src blob:";

async function bundle(entry: string): Promise<string> {
  const {outputFiles} = await build({entryPoints: [join(ROOT, entry)], bundle: true, minify: true, write: false, target: BROWSERS, loader: {'.ttf': 'dataurl'}});
  return outputFiles[0].text;
}

export async function buildPage(): Promise<string> {
  const [script, styles, gifWorker] = await Promise.all(['main.ts', 'page.css', 'share/gifWorker.ts'].map(bundle));
  return `<!doctype html>
<html lang="en" style="background: ${COLORS.page}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1, user-scalable=no, viewport-fit=cover">
<title>Map</title>
<style>${styles}</style>
</head>
<body><script type="text/plain" id="gifWorker.js">${gifWorker}</script><script>${script}</script></body>
</html>`;
}
