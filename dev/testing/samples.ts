import {resolve} from 'node:path';

/** A path among the recorded NOAA files, which are too large to keep in the repository. */
export function samplePath(...parts: string[]): string {
  if (!process.env.SAMPLES_DIR) throw new Error('Set SAMPLES_DIR to the folder of recorded NOAA files.');
  return resolve(process.env.SAMPLES_DIR, ...parts);
}
