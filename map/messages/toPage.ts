import {bboxSchema, latLonSchema} from '@skyperch/domain/geo/coordinates';
import type {OverlayFeature} from '@skyperch/domain/overlays/overlay';
import {boundaryFileNameSchema} from '@skyperch/map/messages/boundaryFiles';
import {shareOptionsSchema} from '@skyperch/map/messages/share';
import {mapStateSchema} from '@skyperch/map/messages/state';
import * as z from 'zod';

/** What the app sends to the page, as JSON text. */
export const toPageSchema = z.discriminatedUnion('type', [
  z.object({type: z.literal('state'), state: mapStateSchema.partial()}),
  /** Stores one layer's features for the whole loop under `key`; null deletes them. The app has validated them, so the page skips that cost. */
  z.object({type: z.literal('setOverlay'), key: z.string(), features: z.array(z.custom<OverlayFeature>()).nullable()}),

  /** `zoom` is the ground scale at the center in any projection: 156,543 m per point at 0, halved by each step. It defaults to the current zoom. */
  z.object({type: z.literal('moveCamera'), center: latLonSchema, zoom: z.number().optional(), animate: z.boolean().optional()}),
  /** Fits `bbox`, or the picture if it is null, inside the padding. The fit is reapplied on new frames and resizes until the camera moves. */
  z.object({type: z.literal('fit'), bbox: bboxSchema.nullable()}),
  /** If `position` is displayed below page coordinate `maxY` in `pane`, pans it up to `maxY`, or as near as the pane allows. */
  z.object({type: z.literal('reveal'), pane: z.int().min(0), position: latLonSchema, maxY: z.number()}),

  /** Shows the frame nearest to a time, or with null the newest. A loop paused on its newest frame follows new scans. */
  z.object({type: z.literal('seek'), scanTime: z.string().nullable()}),

  /** The response to `requestTile`. `data` is base64, or null if the download failed. */
  z.object({type: z.literal('tile'), url: z.string(), data: z.string().nullable()}),
  /** The response to `requestBoundaryFile`. `text` is null if the file could not be read. */
  z.object({type: z.literal('boundaryFile'), name: boundaryFileNameSchema, text: z.string().nullable()}),
  /** Makes the page request its failed tiles and boundary files again. */
  z.object({type: z.literal('retryRequests')}),

  /** `points` are x and y from the page's top left. All are unprojected in the pane that contains the first. */
  z.object({type: z.literal('unproject'), requestId: z.string(), points: z.array(z.tuple([z.number(), z.number()]))}),
  z.object({type: z.literal('share'), requestId: z.string(), options: shareOptionsSchema}),
  /** A cancelled share sends nothing more. */
  z.object({type: z.literal('cancelShare'), requestId: z.string()}),
]);
export type ToPage = z.infer<typeof toPageSchema>;
