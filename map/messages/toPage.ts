import {bboxSchema, latLonSchema} from '@skyperch/domain/geo/coordinates';
import type {OverlayFeature} from '@skyperch/domain/overlays/overlay';
import {shareOptionsSchema} from '@skyperch/map/messages/share';
import {mapStateSchema} from '@skyperch/map/messages/state';
import {z} from 'zod';

/** What the app sends to the page, as JSON text. */
export const toPageSchema = z.discriminatedUnion('type', [
  z.object({type: z.literal('state'), state: mapStateSchema.partial()}),
  /** Stores one layer's features for the whole loop under `key`; null deletes them. The app has validated them, so the page skips that cost. */
  z.object({type: z.literal('setOverlay'), key: z.string(), features: z.array(z.custom<OverlayFeature>()).nullable()}),

  /** Zoom is a ground scale at the center, the same in every projection: 156,543 m to the point at 0, halved by each step. Without one, the scale stays. */
  z.object({type: z.literal('moveCamera'), center: latLonSchema, zoom: z.number().optional(), animate: z.boolean().optional()}),
  /** Fits a box, or the picture if there is none, inside the padding. The fit holds through new frames and new page sizes until the camera is moved. */
  z.object({type: z.literal('fit'), bbox: bboxSchema.nullable()}),

  /** Shows the frame nearest to a time, or with null the newest. A loop paused on its newest frame follows new scans. */
  z.object({type: z.literal('seek'), scanTime: z.string().nullable()}),

  /** Answers `requestTile` with the file in base64, or with null once the app has given up on it. */
  z.object({type: z.literal('tile'), url: z.string(), data: z.string().nullable()}),
  /** Has the page ask again for the tiles that failed. */
  z.object({type: z.literal('retryTiles')}),

  /** Points are x and y from the page's top left. All are read in the pane that holds the first. */
  z.object({type: z.literal('unproject'), requestId: z.string(), points: z.array(z.tuple([z.number(), z.number()]))}),
  z.object({type: z.literal('share'), requestId: z.string(), options: shareOptionsSchema}),
  /** A cancelled share sends nothing more. */
  z.object({type: z.literal('cancelShare'), requestId: z.string()}),
]);
export type ToPage = z.infer<typeof toPageSchema>;
