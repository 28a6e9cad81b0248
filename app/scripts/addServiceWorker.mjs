// Adds a precaching service worker to the web export in ./dist, so that the website launches offline.
import routes from '@skyperch/app/routes.ts';
import {readFile, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {generateSW} from 'workbox-build';

const EXPORT_DIRECTORY = 'dist';
const WORKER_FILE_NAME = 'service-worker.js';
// The bundle exceeds Workbox's 2 MiB default.
const MAX_PRECACHED_FILE_BYTES = 32 * 2 ** 20;

function listScreenPaths(screens) {
  return Object.values(screens).flatMap(screen => (screen.screens ? listScreenPaths(screen.screens) : (screen.path ?? screen)));
}

// Registered in the export, not in the app: Metro's dev server has no worker file to serve.
async function injectRegistration() {
  const indexPath = join(EXPORT_DIRECTORY, 'index.html');
  // The delay equals the page's load time, so that on a weak signal precaching does not compete with the first loop.
  const script = `<script>addEventListener('load', () => setTimeout(() => navigator.serviceWorker?.register('/${WORKER_FILE_NAME}'), performance.now()))</script>`;
  await writeFile(indexPath, (await readFile(indexPath, 'utf8')).replace('</body>', `${script}</body>`));
}

await injectRegistration();
const {warnings} = await generateSW({
  globDirectory: EXPORT_DIRECTORY,
  globPatterns: ['**/*.{html,js,css,ttf,png,ico,mapdata}'],
  // The default ignores node_modules, which is part of the exported fonts' paths.
  globIgnores: [],
  swDest: join(EXPORT_DIRECTORY, WORKER_FILE_NAME),
  maximumFileSizeToCacheInBytes: MAX_PRECACHED_FILE_BYTES,
  dontCacheBustURLsMatching: /[0-9a-f]{32}/,
  navigateFallback: '/index.html',
  // The API shares this origin, and its sign-in redirects are navigations that must reach the server.
  navigateFallbackAllowlist: listScreenPaths(routes.LINKING.config.screens).map(path => new RegExp(`^/${path}(\\?|$)`)),
  skipWaiting: true,
  clientsClaim: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
});
if (warnings.length > 0) throw new Error(`The precache manifest is incomplete: ${warnings.join(' ')}`);
