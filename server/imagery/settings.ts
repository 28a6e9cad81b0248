import {commaListSchema} from '@skyperch/domain/numbers';
import {countSetting} from '@skyperch/server/settingTypes';
import {z} from 'zod';

const familySchema = z.enum(['l1b', 'cmip', 'mcmip']);
export type Family = z.infer<typeof familySchema>;

const bucketSetting = z.string().regex(/^[a-z0-9][a-z0-9.-]+$/, 'expected the name of an S3 bucket, such as noaa-goes19');

export const imagerySettings = {
  EAST_BUCKET: bucketSetting.default('noaa-goes19'),
  WEST_BUCKET: bucketSetting.default('noaa-goes18'),
  IMAGERY_FAMILIES: commaListSchema.pipe(z.array(z.string().toLowerCase().pipe(familySchema))).default(familySchema.options),
  BUCKET_TIMEOUT_SECONDS: z.coerce.number().positive().default(10),
  SOURCE_CACHE_MB: countSetting.default(4096),
  TILE_CACHE_MB: countSetting.default(4096),
  CONCURRENT_RENDERS: countSetting.default(4),
  RENDER_QUEUE_LENGTH: countSetting.default(512),
  RENDER_AHEAD_VIEWS: z.coerce.number().int().min(0).default(12),
};
