import {bell, chance, ramp} from '@skyperch/dev/noaa/scene/curves';
import {lengthOf, turned, type Offset} from '@skyperch/dev/noaa/scene/plane';
import {coldFrontEastKm, frontAt, hurricaneAt, stormsAt, type Storm} from '@skyperch/dev/noaa/scene/weather';
import type {LatLon} from '@skyperch/domain/geo/coordinates';
import {createRange} from '@skyperch/domain/numbers';
import {HOUR, MINUTE} from '@skyperch/domain/time';
import {createNoise2D} from 'simplex-noise';

/** A circular area of radar values. `getValue` takes an offset from `center`, and returns zero or less where there is no echo. */
export interface Echo {
  center: LatLon;
  radiusKm: number;
  getValue: (offset: Offset) => number;
}

const SWATH_STEP = 2 * MINUTE;

let randomIndex = 0;
const noise = createNoise2D(() => chance(randomIndex++, 1));

/** Two octaves of noise, from about -1 to 1. */
function getTexture({east, north}: Offset, wavelengthKm: number): number {
  return 0.7 * noise(east / wavelengthKm, north / wavelengthKm) + 0.35 * noise((3.3 * north) / wavelengthKm, (3.3 * east) / wavelengthKm);
}

/** A core under the updraft, with a forward flank that fades downwind. */
function createStormEcho({id, center, strength, coreRadiusKm}: Storm, time: number): Echo {
  const getValue = (offset: Offset): number => {
    const {east: downwind, north: crosswind} = turned(offset, -0.55);
    const distance = lengthOf({east: downwind / (downwind < 0 ? 1.1 : 3.6), north: crosswind / (1.2 + 0.7 * ramp(downwind, 0, 60))}) / coreRadiusKm;
    const texture = getTexture({east: offset.east - (20 * time) / HOUR, north: offset.north + 1000 * chance(id, 5)}, 16);
    return 68 * Math.sqrt(strength) - 42 * distance + 5 * texture * ramp(distance, 0, 0.4);
  };
  return {center, radiusKm: 6.5 * coreRadiusKm, getValue};
}

function createHurricaneEcho(time: number): Echo {
  const {center, eyeRadiusKm} = hurricaneAt(time);
  const radiusKm = 360;
  const getValue = (offset: Offset): number => {
    const distance = lengthOf(offset);
    if (distance > radiusKm) return 0;
    const spiral = turned(offset, 3.1 * Math.log(distance + 25) - (((0.16 * time) / HOUR) % (2 * Math.PI)));
    const bands = Math.cos(2 * Math.atan2(spiral.north, spiral.east)) * ramp(distance, 40, 160);
    const eyewall = 16 * bell(distance - 1.6 * eyeRadiusKm, 16) - 60 * ramp(distance, 1.3 * eyeRadiusKm, 0.5 * eyeRadiusKm);
    return 35 - 50 * ramp(distance, 60, 1.1 * radiusKm) + 13 * bands + eyewall + 6 * getTexture(spiral, 70);
  };
  return {center, radiusKm, getValue};
}

function createFrontEcho(time: number): Echo {
  const getValue = ({east, north}: Offset): number => {
    const aheadKm = east - coldFrontEastKm(-north) - 60;
    if (aheadKm < -120 || aheadKm > 480) return 0;
    const intensity = bell(aheadKm, aheadKm < 0 ? 70 : 300) * ramp(north, 250, 0) * ramp(north, -850, -450);
    if (intensity < 0.1) return 0;
    return 46 * intensity - 12 + 12 * getTexture({east: east - (45 * time) / HOUR, north: north - (30 * time) / HOUR}, 75);
  };
  return {center: frontAt(time).low, radiusKm: 850, getValue};
}

/** In dBZ. */
export function listReflectivityEchoes(time: number): Echo[] {
  return [...stormsAt(time).map(storm => createStormEcho(storm, time)), createHurricaneEcho(time), createFrontEcho(time)];
}

/** A pulsing peak under each severe storm at every step of the `duration` before `time`. */
export function listSwathEchoes(time: number, duration: number, peakValue: number, widthKm: number): Echo[] {
  return createRange(time - duration, time, SWATH_STEP).flatMap(stepTime =>
    stormsAt(stepTime).map(({id, center, strength}) => {
      const amplitude = peakValue * ramp(strength, 0.35, 1) * (0.75 + 0.25 * Math.sin(id + stepTime / (6 * MINUTE)));
      return {center, radiusKm: 2 * widthKm, getValue: (offset: Offset) => amplitude * bell(lengthOf(offset), widthKm) - 1};
    }),
  );
}
