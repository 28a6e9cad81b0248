import * as z from 'zod';

/** The address of each product's thumbnail, relative to the API. A product with no recent scan is left out. */
export const thumbnailsSchema = z.record(z.string(), z.string());
export type Thumbnails = z.infer<typeof thumbnailsSchema>;
