import {openSky} from '@skyperch/dev/noaa/openSky';
import {startNoaa, type Noaa} from '@skyperch/dev/noaa/startNoaa';
import {scheduleFeedPolls} from '@skyperch/dev/server/sourceData';
import type {DevSetup} from '@skyperch/dev/setup';
import {systemClock, type Clock} from '@skyperch/domain/time';
import type {Api} from '@skyperch/server/http/api';
import {z} from 'zod';

export interface SourceChoice {
  live?: boolean;
  replay?: string;
  now?: number;
  /** Scales the simulated grids: less is cheaper. */
  detail?: number;
}

interface DevSources {
  clock: Clock;
  setup: DevSetup;
  /** Absent when the agencies themselves are the source. */
  noaa?: Noaa;
  close: () => Promise<void>;
}

export async function openSources(choice: SourceChoice): Promise<DevSources> {
  if (choice.live) return {clock: systemClock, setup: {sky: 'live', clockOffset: 0, isReplay: false}, close: () => Promise.resolve()};

  const {sky, clock, simulated, opening, close} = await openSky(choice);
  const noaa = await startNoaa({sky});
  const setup: DevSetup = {sky: simulated ? 'simulated' : 'recorded', clockOffset: clock.now() - Date.now(), isReplay: choice.replay !== undefined, opening};
  return {clock, setup, noaa, close: () => noaa.close().then(close)};
}

/** `POST /dev/outage {source}` fails every address that contains the text, until it is posted again without one. */
export function addOutageRoute(api: Api, noaa: Noaa, databaseUrl: string): void {
  let endOutage: (() => void) | undefined;
  api.post('/dev/outage', {schema: {body: z.object({source: z.string().optional()})}}, async ({body: {source}}, reply) => {
    endOutage?.();
    endOutage = source === undefined ? undefined : noaa.addFault(source, {status: 503});
    // Otherwise the outage would show only at the feed's next poll, up to 30 minutes later.
    if (source !== undefined) await scheduleFeedPolls(databaseUrl);
    return reply.status(204).send();
  });
}
