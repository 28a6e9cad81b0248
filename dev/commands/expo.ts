import {execa} from 'execa';
import {resolve} from 'node:path';

export const PROJECT_ROOT = resolve(import.meta.dirname, '../..');

/** Runs a program in the dev app's folder, with the Expo CLI kept off the network. */
export const runInDevApp = execa({
  cwd: resolve(PROJECT_ROOT, 'dev/app'),
  preferLocal: true,
  env: {EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1'},
});

export async function buildMapPage(): Promise<void> {
  await execa('npm', ['run', 'build', '--workspace', 'map'], {cwd: PROJECT_ROOT});
}

/** Bundles the dev app as the website is bundled for release. Resolves to the folder for WEBSITE_DIR. */
export async function exportDevWebsite(): Promise<string> {
  await buildMapPage();
  await runInDevApp('npm', ['run', 'export:web']);
  return resolve(PROJECT_ROOT, 'dev/app/dist');
}

/** Runs the release build of the website. Resolves to the directory for WEBSITE_DIR. */
export async function exportProductionWebsite(): Promise<string> {
  await runInDevApp('npm', ['run', 'build'], {cwd: PROJECT_ROOT});
  return resolve(PROJECT_ROOT, 'app/dist');
}
