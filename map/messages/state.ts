import {drawingSchema} from '@skyperch/domain/drawing';
import {frameSchema, tiledPictureSchema} from '@skyperch/domain/frames';
import {latLonSchema} from '@skyperch/domain/geo/coordinates';
import {satelliteSchema} from '@skyperch/domain/satellites';
import {unitSystemSchema} from '@skyperch/domain/units';
import {viewerStateSchema} from '@skyperch/domain/viewerState';
import {markerSchema} from '@skyperch/map/messages/markers';
import * as z from 'zod';

/** The page's whole state. The app sends the changed fields, and all fields after `ready`. */
export const mapStateSchema = z.object({
  /** Sets the projection while there are no frames. */
  satellite: satelliteSchema,
  /** If true, a page without frames uses north-up Mercator instead of the satellite's projection. */
  forceMercator: z.boolean(),
  /** Each pane's frames, oldest first: one, two or four lists. The first sets the loop's times, and the others show their newest scan at or before each. */
  loops: z.array(z.array(frameSchema)).min(1).max(4),
  /** Each pane's layers. */
  layers: z.array(viewerStateSchema.shape.layers),
  /** Each pane's picture layers, such as radar: by layer id, then by the first loop's scan time. They share the frames' projection. */
  pictures: z.array(z.record(z.string(), z.record(z.string(), tiledPictureSchema))),
  /** Each pane's vector layers: by layer id, the `key` of the `setOverlay` message that holds the layer's features. */
  overlayKeys: z.array(z.record(z.string(), z.string())),
  selectedFeature: z.object({layerId: z.string(), id: z.string()}).nullable(),
  /** The current time in milliseconds for a live loop, or null for an archive loop. */
  liveNow: z.number().nullable(),
  units: unitSystemSchema,
  /** Positions by the first loop's scan time. The camera centers on the position of each frame that has one. */
  cameraTrack: z.record(z.string(), latLonSchema).nullable(),
  playing: z.boolean(),
  fps: z.number().min(1).max(10),
  /** The highest level to request, as an index into a picture's `levels`. Null sets no limit. */
  levelCap: z.int().min(0).nullable(),
  /** Requests every tile of a level, so that requests do not reveal the map's center. */
  wholeView: z.boolean(),
  /** The points that the app's controls cover along each edge of the page. */
  padding: z.object({top: z.number(), right: z.number(), bottom: z.number(), left: z.number()}),
  drawings: z.array(drawingSchema),
  markers: z.array(markerSchema),
});
export type MapState = z.infer<typeof mapStateSchema>;
export type Padding = MapState['padding'];
