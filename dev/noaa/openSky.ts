import {clockStartingAt} from '@skyperch/dev/clock';
import {createSimulatedFeeds} from '@skyperch/dev/noaa/feeds/simulatedFeeds';
import {createSimulatedGrids} from '@skyperch/dev/noaa/grids/simulatedGrids';
import {folderSky} from '@skyperch/dev/noaa/replay/folderSky';
import {surveyReplay, type Opening} from '@skyperch/dev/noaa/replay/surveyReplay';
import {simulatedImagery} from '@skyperch/dev/noaa/simulated/simulatedImagery';
import {combineSkies, type Sky} from '@skyperch/dev/noaa/sky';
import type {Clock} from '@skyperch/domain/time';

interface SkyChoice {
  /** A folder of recorded files. Without one, the weather is simulated. */
  replay?: string;
  now?: number;
  /** Scales the simulated grids. */
  detail?: number;
}

export interface OpenSky {
  sky: Sky;
  clock: Clock;
  /** Whether the imagery is simulated. */
  simulated: boolean;
  /** A satellite, view and product that the replay holds. */
  opening?: Opening;
  close: () => Promise<void>;
}

/** The sky and the clock that `--replay` and `--now` stand for. */
export async function openSky({replay, now, detail}: SkyChoice = {}): Promise<OpenSky> {
  const {startTime, opening} = replay ? await surveyReplay(replay, now) : {startTime: now ?? Date.now()};
  const clock = clockStartingAt(startTime);
  const imagery = simulatedImagery(clock, detail);
  const grids = createSimulatedGrids(clock, detail);
  const close = async (): Promise<void> => void (await Promise.all([imagery.close(), grids.close()]));
  const files = replay ? folderSky(replay) : combineSkies(createSimulatedFeeds(clock), grids.sky);
  return {sky: opening ? files : combineSkies(files, imagery.sky), clock, simulated: !opening, opening, close};
}
