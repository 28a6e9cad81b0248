import {writeSimulatedMrms} from '@skyperch/dev/noaa/grids/mrmsFile';
import {writeSimulatedRap} from '@skyperch/dev/noaa/grids/rapFile';
import {writeSimulatedGlm} from '@skyperch/dev/noaa/grids/simulatedFlashes';

const WRITERS = {writeSimulatedMrms, writeSimulatedGlm, writeSimulatedRap};

type Writers = typeof WRITERS;

/** The name of a writer and its argument. */
export type WriteTask = {[Name in keyof Writers]: {name: Name; input: Parameters<Writers[Name]>[0]}}[keyof Writers];

export default async function runWriteTask({name, input}: WriteTask): Promise<Uint8Array> {
  return WRITERS[name](input as never);
}
