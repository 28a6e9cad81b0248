import {drawingSchema} from '@skyperch/domain/drawing';
import {frameSchema} from '@skyperch/domain/frames';
import {satelliteSchema} from '@skyperch/domain/satellites';
import {viewerStateSchema} from '@skyperch/domain/viewerState';
import {markerSchema} from '@skyperch/map/messages/markers';
import {z} from 'zod';

/** All that the page shows. The app sends the fields that changed, and all of them to a page that says `ready`. */
export const mapStateSchema = z.object({
  /** Whose view of the Earth to draw until there are frames, which bring their own projection. */
  satellite: satelliteSchema,
  /** Each pane's frames, oldest first: one, two or four lists. The first sets the loop's times, and the others show their newest scan at or before each. */
  loops: z.array(z.array(frameSchema)).min(1).max(4),
  /** Each pane's layers. */
  layers: z.array(viewerStateSchema.shape.layers),
  playing: z.boolean(),
  fps: z.number().min(1).max(10),
  /** The sharpest level to ask for, as an index into a picture's levels. Null sets no cap. */
  levelCap: z.int().min(0).nullable(),
  /** Asks for every tile of a level, so that requests say nothing of where the map is centered. */
  wholeView: z.boolean(),
  /** The points that the app's controls cover along each edge of the page. */
  padding: z.object({top: z.number(), right: z.number(), bottom: z.number(), left: z.number()}),
  drawings: z.array(drawingSchema),
  markers: z.array(markerSchema),
});
export type MapState = z.infer<typeof mapStateSchema>;
export type Padding = MapState['padding'];
