import {ApiError} from '@skyperch/domain/errors';
import type {LatLon} from '@skyperch/domain/geo/coordinates';
import {HOUR, toIsoTime, type Clock} from '@skyperch/domain/time';
import {readProfiles, type ModelProfile} from '@skyperch/server/grids/model/modelProfiles';
import type {Forecast} from '@skyperch/server/grids/model/modelReader';
import type {ModelQuantity} from '@skyperch/server/grids/model/quantities';
import {requireInArchive} from '@skyperch/server/imagery/queries';

/** Returns `time`, or the present. The hour nearest to the archive's oldest scan can lie up to half an hour before the archive. */
export function requireModelTime(time: number | undefined, clock: Clock): number {
  if (time === undefined) return clock.now();
  requireInArchive(time + HOUR / 2, clock);
  return time;
}

/** Like `readProfiles`, but rejects with `not_found` if any of `positions` is outside the model. */
export async function requireProfiles<Quantity extends ModelQuantity>(forecast: Forecast, positions: LatLon[], quantities: Quantity[]): Promise<ModelProfile<Quantity>[]> {
  const profiles = await readProfiles(forecast, positions, quantities);
  if (profiles.every(profile => profile !== null)) return profiles;
  const subject = positions.length === 1 ? 'This point is' : 'This line reaches';
  throw new ApiError('not_found', `${subject} outside the model, which covers the contiguous US and its surroundings.`);
}

export function getForecastTimes({runTime, validTime}: Forecast): {runTime: string; validTime: string} {
  return {runTime: toIsoTime(runTime), validTime: toIsoTime(validTime)};
}
