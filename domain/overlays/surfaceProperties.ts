import * as z from 'zod';

/** A METAR. Its title is the station's identifier, and `validFrom` is when it was observed. */
export const stationSchema = z.object({
  kind: z.literal('station'),
  title: z.string(),
  /** For thinning: stations up to rank n lie about 8° / 2ⁿ apart. */
  rank: z.int(),
  temperatureC: z.number().optional(),
  dewpointC: z.number().optional(),
  /** Where the wind comes from. A variable wind has a speed and no direction. */
  windDirection: z.number().optional(),
  windKt: z.number().optional(),
  gustKt: z.number().optional(),
  seaLevelHpa: z.number().optional(),
  altimeterInHg: z.number().optional(),
  /** Statute miles. */
  visibilityMiles: z.number().optional(),
  /** The greatest cover of any layer. OVX is an obscured sky. */
  sky: z.enum(['CLR', 'FEW', 'SCT', 'BKN', 'OVC', 'OVX']).optional(),
  ceilingFeet: z.number().optional(),
  /** In METAR code, such as "-SN BR". */
  weather: z.string().optional(),
  flightCategory: z.enum(['VFR', 'MVFR', 'IFR', 'LIFR']).optional(),
});

/** Its symbols go on the left of the line's direction. A stationary front has its warm ones on the right. */
export const frontSchema = z.object({kind: z.literal('front'), title: z.string(), front: z.enum(['cold', 'warm', 'stationary', 'occluded', 'trough'])});

export const pressureCenterSchema = z.object({kind: z.literal('pressure-center'), title: z.string(), center: z.enum(['high', 'low']), pressureHpa: z.number().optional()});

/** `validFrom` is when it was detected. */
export const fireSchema = z.object({
  kind: z.literal('fire'),
  title: z.string(),
  satellite: z.string(),
  confidence: z.enum(['low', 'nominal', 'high']).optional(),
  megawatts: z.number().optional(),
});
