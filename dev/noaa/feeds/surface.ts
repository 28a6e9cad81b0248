import {FEED_ADDRESSES} from '@skyperch/dev/noaa/feeds/addresses';
import {formatAscTime, formatTimestamp, padNumber, type FeedFiles} from '@skyperch/dev/noaa/feeds/writing';
import {frontAt, hurricaneAt} from '@skyperch/dev/noaa/scene/weather';
import type {LatLon} from '@skyperch/domain/geo/coordinates';
import {createRange} from '@skyperch/domain/numbers';
import {floorTime, HOUR} from '@skyperch/domain/time';

interface PressureSystem {
  center: LatLon;
  pressureHpa: number;
  radiusKm: number;
}

export function getPressureSystems(time: number): PressureSystem[] {
  return [
    {center: frontAt(time).low, pressureHpa: 994, radiusKm: 800},
    {center: {lat: 38, lon: -102}, pressureHpa: 1002, radiusKm: 600},
    {...hurricaneAt(time), radiusKm: 250},
    {center: {lat: 45, lon: -113}, pressureHpa: 1026, radiusKm: 1000},
    {center: {lat: 32, lon: -84}, pressureHpa: 1021, radiusKm: 1000},
  ];
}

function writeBulletin(time: number): string {
  const encodePosition = ({lat, lon}: LatLon): string => padNumber(lat * 10, 3) + padNumber(-lon * 10, 4);
  const encodeCenters = (isHigh: boolean): string[] =>
    getPressureSystems(time).flatMap(({center, pressureHpa}) => (pressureHpa > 1013 === isHigh ? [`${pressureHpa}`, encodePosition(center)] : []));
  const {cold, warm} = frontAt(time);
  return `CODED SURFACE FRONTAL POSITIONS
${formatAscTime(time).toUpperCase()}

VALID ${formatTimestamp(time, 4, 10)}Z
HIGHS ${encodeCenters(true).join(' ')}
LOWS ${encodeCenters(false).join(' ')}
COLD ${cold.map(encodePosition).join(' ')}
WARM ${warm.map(encodePosition).join(' ')}
STNRY ${encodePosition(cold[cold.length - 1])} 3601085 3701110 3851130
OCFNT 5001380 5141350 5101320 4901300
TROF ${createRange(0, 4)
    .map(step => encodePosition({lat: 38 - 2 * step, lon: -102 + step - 0.3 * step ** 2}))
    .join(' ')}

$$
`;
}

export function createSurfaceFiles(now: number): FeedFiles {
  return {[FEED_ADDRESSES.surface]: () => writeBulletin(floorTime(now - 1.75 * HOUR, 3 * HOUR))};
}
