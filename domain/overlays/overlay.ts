import {aviationHazardSchema, pilotReportSchema} from '@skyperch/domain/overlays/aviationProperties';
import {contourSchema, flashBatchSchema, flashSchema, pictureSchema, windBarbSchema, windBatchSchema} from '@skyperch/domain/overlays/gridProperties';
import {alertSchema, discussionSchema, outlookSchema, probSevereSchema, stormReportSchema} from '@skyperch/domain/overlays/severeProperties';
import {fireSchema, frontSchema, pressureCenterSchema, stationSchema} from '@skyperch/domain/overlays/surfaceProperties';
import {cycloneCoastSchema, cyclonePathSchema, cyclonePositionSchema, disturbanceSchema} from '@skyperch/domain/overlays/tropicalProperties';
import * as z from 'zod';

const positionSchema = z.array(z.number()).min(2);
const lineSchema = z.array(positionSchema);
const linesSchema = z.array(lineSchema);

/** A shape that crosses 180° comes cut into parts there. */
export const shapeSchema = z.discriminatedUnion('type', [
  z.object({type: z.literal('Point'), coordinates: positionSchema}),
  z.object({type: z.literal('LineString'), coordinates: lineSchema}),
  z.object({type: z.literal('MultiLineString'), coordinates: linesSchema}),
  z.object({type: z.literal('Polygon'), coordinates: linesSchema}),
  z.object({type: z.literal('MultiPolygon'), coordinates: z.array(linesSchema)}),
]);
export type Shape = z.infer<typeof shapeSchema>;

const propertiesSchema = z.discriminatedUnion('kind', [
  alertSchema,
  discussionSchema,
  outlookSchema,
  probSevereSchema,
  stormReportSchema,
  stationSchema,
  frontSchema,
  pressureCenterSchema,
  fireSchema,
  pilotReportSchema,
  aviationHazardSchema,
  cyclonePositionSchema,
  cyclonePathSchema,
  cycloneCoastSchema,
  disturbanceSchema,
  flashSchema,
  contourSchema,
  windBarbSchema,
  pictureSchema,
  flashBatchSchema,
  windBatchSchema,
]);
export type OverlayProperties = z.infer<typeof propertiesSchema>;
export type PropertiesOf<Kind extends OverlayProperties['kind']> = Extract<OverlayProperties, {kind: Kind}>;

export const overlayFeatureSchema = z.object({
  type: z.literal('Feature'),
  id: z.string(),
  layerId: z.string(),
  /** This version belongs on the map from `validFrom` until just before `validTo`. */
  validFrom: z.string(),
  validTo: z.string().nullable(),
  /** Its official text is at `/overlays/:layerId/text/:id`. */
  hasText: z.boolean().optional(),
  geometry: shapeSchema,
  properties: propertiesSchema,
});
export type OverlayFeature = z.infer<typeof overlayFeatureSchema>;

export const overlayReplySchema = z.object({
  type: z.literal('FeatureCollection'),
  /** The time inside the agency's data, not when it was fetched. */
  dataTime: z.string(),
  /** `failed`: the last try at a source failed, and the features are the last good ones. `stale`: the source answers, but with old data. */
  status: z.enum(['ok', 'stale', 'failed']),
  /** How many of the source's records could not be read or placed. */
  skipped: z.int(),
  /** There were too many features for one reply, so the least important are left out. */
  thinned: z.boolean(),
  /** The server is still reading source files. Repeating the request returns more features. */
  incomplete: z.boolean().optional(),
  features: z.array(overlayFeatureSchema),
});
export type OverlayReply = z.infer<typeof overlayReplySchema>;

export const overlayTextSchema = z.object({sections: z.array(z.object({heading: z.string(), text: z.string()}))});
export type TextSection = z.infer<typeof overlayTextSchema>['sections'][number];
