import {satelliteSchema} from '@skyperch/domain/satellites';
import {isoTimeSchema} from '@skyperch/domain/time';
import * as z from 'zod';

const levelSchema = z.object({width: z.int(), height: z.int(), columns: z.int(), rows: z.int()});
export type Level = z.infer<typeof levelSchema>;

/** A placed picture, cut into tiles at several sizes, smallest first. Imagery frames and picture layers share it. */
export const tiledPictureSchema = z.object({
  tileUrlTemplate: z.string(),
  projection: z.string(),
  extent: z.tuple([z.number(), z.number(), z.number(), z.number()]),
  levels: z.array(levelSchema).min(1),
});
export type TiledPicture = z.infer<typeof tiledPictureSchema>;

export const frameSchema = tiledPictureSchema.extend({
  satellite: satelliteSchema,
  viewId: z.string(),
  productId: z.string(),
  scanTime: isoTimeSchema,
  width: z.int(),
  height: z.int(),
});
export type Frame = z.infer<typeof frameSchema>;

export const frameListSchema = z.object({
  frames: z.array(frameSchema),
  gaps: z.array(isoTimeSchema),
  /** Set when a mesoscale sector's move cut the loop short: the first scan in its new place. */
  sectorMovedAt: isoTimeSchema.optional(),
  /** The oldest instant that the caller's tier may see. */
  archiveStart: isoTimeSchema,
  /** The sector that the frames are read from, and how often it is scanned. */
  sector: z.enum(['F', 'C', 'M1', 'M2']),
  cadenceSeconds: z.int(),
  /** A mesoscale sector that covers this local view. Asking with `rapid=1` gives its scans. */
  rapidSector: z.enum(['M1', 'M2']).optional(),
});
export type FrameList = z.infer<typeof frameListSchema>;

/** The smallest level is a single tile, so this URL is the whole picture. */
export function getSmallestTileUrl(tileUrlTemplate: string): string {
  return tileUrlTemplate.replace(/\{[zxy]\}/g, '0');
}

export interface PixelBox {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** The pixels of a level that one tile holds. The server cuts by this rule and the map page joins by it. */
export function tileBox(level: Level, column: number, row: number): PixelBox {
  const left = Math.floor((column * level.width) / level.columns);
  const top = Math.floor((row * level.height) / level.rows);
  return {left, top, width: Math.floor(((column + 1) * level.width) / level.columns) - left, height: Math.floor(((row + 1) * level.height) / level.rows) - top};
}
