import {MINUTE} from '@skyperch/domain/time';
import * as z from 'zod';

export const satelliteSchema = z.enum(['east', 'west']);
export type Satellite = z.infer<typeof satelliteSchema>;

/** `longitude` is the usual grid origin, for deciding what a satellite can see. Pixels are placed by each file's own. */
export const SATELLITES: Record<Satellite, {name: string; longitude: number}> = {
  east: {name: 'East', longitude: -75},
  west: {name: 'West', longitude: -137},
};

/** NOAA's letters for the full disk, CONUS and the two mesoscale sectors. */
export type Sector = 'F' | 'C' | 'M1' | 'M2';

export const SECTOR_CADENCE: Record<Sector, number> = {F: 10 * MINUTE, C: 5 * MINUTE, M1: MINUTE, M2: MINUTE};
