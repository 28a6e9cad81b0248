import {clockStartingAt} from '@skyperch/dev/clock';
import {folderSky} from '@skyperch/dev/noaa/replay/folderSky';
import {surveyReplay, type Opening} from '@skyperch/dev/noaa/replay/surveyReplay';
import {combineSkies, type Sky} from '@skyperch/dev/noaa/sky';
import type {Clock} from '@skyperch/domain/time';

interface SkyChoice {
  /** A folder of recorded files. Without one, the weather is simulated. */
  replay?: string;
  now?: number;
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
export async function openSky({replay, now}: SkyChoice = {}): Promise<OpenSky> {
  const {startTime, opening} = replay ? await surveyReplay(replay, now) : {startTime: now ?? Date.now()};
  const clock = clockStartingAt(startTime);
  return {sky: replay ? folderSky(replay) : combineSkies(), clock, simulated: !opening, opening, close: () => Promise.resolve()};
}
