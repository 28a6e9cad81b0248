import * as z from 'zod';

/** The files in map/data. They ship as assets of the app, which sends one to the page when the page first needs it. */
export const boundaryFileNameSchema = z.enum(['cities', 'counties', 'rivers', 'roads', 'shores', 'states', 'world']);
export type BoundaryFileName = z.infer<typeof boundaryFileNameSchema>;
