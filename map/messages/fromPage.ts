import {latLonSchema} from '@skyperch/domain/geo/coordinates';
import {boundaryFileNameSchema} from '@skyperch/map/messages/boundaryFiles';
import {shareResultSchema} from '@skyperch/map/messages/share';
import * as z from 'zod';

/** A frame is loaded once every pane has its smallest level. */
const loadStateSchema = z.enum(['loading', 'loaded', 'failed']);
export type LoadState = z.infer<typeof loadStateSchema>;

/** What the page sends to the app, as JSON text. */
export const fromPageSchema = z.discriminatedUnion('type', [
  /** The page has started or restarted, and has no state. */
  z.object({type: z.literal('ready')}),
  z.object({type: z.literal('error'), message: z.string()}),

  /** `url` is an expanded `tileUrlTemplate`. The page limits concurrent requests, so each needs a response unless it is cancelled. */
  z.object({type: z.literal('requestTile'), url: z.string()}),
  z.object({type: z.literal('cancelTile'), url: z.string()}),
  /** The tile could not be decoded, so the app should evict it from its cache. */
  z.object({type: z.literal('tileCorrupt'), url: z.string()}),
  z.object({type: z.literal('requestBoundaryFile'), name: boundaryFileNameSchema}),

  /** `paneTimes` holds the scan that each pane shows. */
  z.object({type: z.literal('frameShown'), scanTime: z.string(), paneTimes: z.array(z.string().nullable())}),
  /** By scan time. */
  z.object({type: z.literal('loadStates'), states: z.record(z.string(), loadStateSchema)}),

  /** Sent when the camera comes to rest. `visibleMarkers` holds the ids of the point markers that are on screen. */
  z.object({type: z.literal('cameraMoved'), center: latLonSchema, zoom: z.number(), byUser: z.boolean(), visibleMarkers: z.array(z.string())}),
  /** `position` is null in space. `features` lists the overlay features at the tap, topmost first. */
  z.object({type: z.literal('tap'), position: latLonSchema.nullable(), pane: z.int(), features: z.array(z.object({layerId: z.string(), id: z.string()}))}),
  z.object({type: z.literal('markerDragged'), id: z.string(), position: latLonSchema, done: z.boolean()}),

  /** A position is null in space. */
  z.object({type: z.literal('unprojected'), requestId: z.string(), positions: z.array(latLonSchema.nullable())}),
  z.object({type: z.literal('shareProgress'), requestId: z.string(), done: z.int(), total: z.int()}),
  z.object({type: z.literal('shared'), requestId: z.string(), result: shareResultSchema}),
  z.object({type: z.literal('shareFailed'), requestId: z.string(), message: z.string()}),
]);
export type FromPage = z.infer<typeof fromPageSchema>;
