// A worker thread does not inherit the main thread's TypeScript loader.
import {register} from 'tsx/esm/api';

register();
export const {writeSimulatedMrms} = await import('@skyperch/dev/noaa/grids/mrmsFile');
export const {writeSimulatedGlm} = await import('@skyperch/dev/noaa/grids/simulatedFlashes');
export const {writeSimulatedRap} = await import('@skyperch/dev/noaa/grids/rapFile');
