import {z} from 'zod';

export const imagerySettings = {
  EAST_BUCKET: z.string().default('noaa-goes19'),
  WEST_BUCKET: z.string().default('noaa-goes18'),
};
