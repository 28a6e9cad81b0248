import {FEED_ADDRESSES} from '@skyperch/dev/noaa/feeds/addresses';
import {formatTimestamp, type FeedFiles} from '@skyperch/dev/noaa/feeds/writing';
import {chance} from '@skyperch/dev/noaa/scene/curves';
import {movedBy} from '@skyperch/dev/noaa/scene/plane';
import {FIRES} from '@skyperch/dev/noaa/scene/weather';
import type {LatLon} from '@skyperch/domain/geo/coordinates';
import {createRange} from '@skyperch/domain/numbers';
import {floorTime, HOUR, toIsoTime} from '@skyperch/domain/time';

export const FIRE_HEADER = 'latitude,longitude,bright_ti4,scan,track,acq_date,acq_time,satellite,confidence,version,bright_ti5,frp,daynight';

export function writeDetection({lat, lon}: LatLon, time: number, megawatts: number): string {
  return `${lat.toFixed(5)},${lon.toFixed(5)},340.1,0.42,0.45,${toIsoTime(time).slice(0, 10)},${formatTimestamp(time, 8, 12)},N20,${megawatts > 60 ? 'high' : 'nominal'},2.0NRT,295.3,${megawatts.toFixed(2)},D`;
}

/** A cluster on each wildfire, and small field burns across the Southeast. */
function writeOverpass(time: number): string[] {
  const getRandom = (index: number, salt: number): number => chance(time / HOUR + index, salt);
  const wildfires = FIRES.flatMap(fire =>
    createRange(1, 24).map(index =>
      writeDetection(movedBy(fire, {east: 12 * getRandom(index, 0) - 6, north: 8 * getRandom(index, 1) - 4}), time, 5 + 400 * getRandom(index, 2) ** 4),
    ),
  );
  return [
    ...wildfires,
    ...createRange(1, 12).map(index => writeDetection({lat: 31 + 4 * getRandom(index, 3), lon: -93 + 11 * getRandom(index, 4)}, time, 1 + 15 * getRandom(index, 5))),
  ];
}

export function createFireFiles(now: number): FeedFiles {
  const newest = floorTime(now, 12 * HOUR) - 4 * HOUR;
  const writeDetections = (): string[] => createRange(newest - 24 * HOUR, newest, 12 * HOUR).flatMap(writeOverpass);
  return Object.fromEntries(FEED_ADDRESSES.fires.map((address, index) => [address, () => [FIRE_HEADER, ...(index === 0 ? writeDetections() : [])].join('\n')]));
}
