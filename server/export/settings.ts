import {countSetting} from '@skyperch/server/settingTypes';
import {z} from 'zod';

export const exportSettings = {
  FFMPEG_PATH: z.string().default('ffmpeg'),
  CONCURRENT_EXPORTS: countSetting.default(2),
  MAX_OPEN_EXPORTS: countSetting.default(8),
  EXPORT_TIMEOUT_SECONDS: countSetting.default(180),
};
