import type {Satellite} from '@skyperch/domain/satellites';
import {HOUR, SECOND} from '@skyperch/domain/time';
import type {Settings} from '@skyperch/server/settings';
import type {BucketProduct, IndexedFile} from '@skyperch/server/sources/bucketProduct';
import {goesHost, goesHourFolder, goesStartTime} from '@skyperch/server/sources/goesNames';

export const GLM_FILE_DURATION = 20 * SECOND;

export interface GlmFile {
  satellite: Satellite;
  file: IndexedFile;
}

/** A file's `time` is the start of its 20 seconds. */
export function getGlmProduct(settings: Settings, satellite: Satellite): BucketProduct {
  return {
    name: `glm-${satellite}`,
    host: goesHost(settings, satellite),
    period: HOUR,
    filesPerPeriod: HOUR / GLM_FILE_DURATION,
    prefixes: hour => [`GLM-L2-LCFA/${goesHourFolder(hour)}/`],
    parseKey: key => {
      const time = goesStartTime(key);
      return time === null ? null : {time, part: 0};
    },
  };
}

/** Keeps the last file for each start time, so that a reissued file does not count twice. */
export function dedupeFiles(files: IndexedFile[]): IndexedFile[] {
  return [...new Map(files.map(file => [file.time, file])).values()];
}
