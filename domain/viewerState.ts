import {bboxSchema, latLonSchema} from '@skyperch/domain/geo/coordinates';
import {satelliteSchema} from '@skyperch/domain/satellites';
import {TIER_LIMITS} from '@skyperch/domain/tiers';
import * as z from 'zod';

const MOST_LAYERS = 64;

// Ids are not checked against the catalogs, so that a record saved by a newer release passes through an older one whole.
const idSchema = z.string().regex(/^[\w.-]{1,64}$/, 'expected an id of up to 64 letters, digits and hyphens');

const layerStateSchema = z.object({
  layerId: idSchema,
  visible: z.boolean(),
  opacity: z.number().min(0).max(1),
  /** Higher orders draw on top. */
  order: z.int(),
  variable: idSchema.nullish(),
  level: z.int().nullish(),
});
export type LayerState = z.infer<typeof layerStateSchema>;

const paneSchema = z.object({productId: idSchema, colorTable: idSchema.optional(), layers: z.array(layerStateSchema).max(MOST_LAYERS)});
export type Pane = z.infer<typeof paneSchema>;

/** Everything that the user chose in the Viewer: what a favorite keeps, and what a launch restores. Its own product and layers are the first pane's. */
export const viewerStateSchema = paneSchema.extend({
  satellite: satelliteSchema,
  viewId: idSchema,
  /** The box of the `custom` view. */
  bbox: bboxSchema.optional(),
  center: latLonSchema,
  zoom: z.number(),
  loopFrames: z.int().min(1).max(TIER_LIMITS.pro.frames),
  /** Zero means the newest consecutive scans. */
  loopHours: z.int().min(0).max(TIER_LIMITS.pro.archiveHours),
  paneLayout: z.literal([1, 2, 4]),
  otherPanes: z.array(paneSchema).max(3).optional(),
  parallax: z.boolean().optional(),
});
export type ViewerState = z.infer<typeof viewerStateSchema>;
