import {satelliteSchema} from '@skyperch/domain/satellites';
import {z} from 'zod';

/** What `GET /dev/setup` tells the dev app about the server that it talks to. */
export const devSetupSchema = z.object({
  sky: z.enum(['simulated', 'recorded', 'live']),
  /** A replay with no imagery of its own still has a simulated sky. */
  isReplay: z.boolean(),
  /** How far the server's clock is ahead of the system's. */
  clockOffset: z.number(),
  /** Where a replay has something to show. */
  opening: z.object({satellite: satelliteSchema, viewId: z.string(), productId: z.string()}).optional(),
});

export type DevSetup = z.infer<typeof devSetupSchema>;
