import {latLonSchema} from '@skyperch/domain/geo/coordinates';
import * as z from 'zod';

/** Where each mesoscale sector points. Null where it has no recent scan. */
export const sectorCentersSchema = z.object({M1: latLonSchema.nullable(), M2: latLonSchema.nullable()});
export type SectorCenters = z.infer<typeof sectorCentersSchema>;
