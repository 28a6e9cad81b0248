import {bell, ramp} from '@skyperch/dev/noaa/scene/curves';
import type {Layer} from '@skyperch/dev/noaa/scene/layer';
import {lengthOf, movedBy, offsetFrom, turned} from '@skyperch/dev/noaa/scene/plane';
import {SMOOTH_NOISE} from '@skyperch/dev/noaa/scene/textures';
import {FIRES} from '@skyperch/dev/noaa/scene/weather';
import {DAY, HOUR} from '@skyperch/domain/time';

const FOG_THICKEST_AT = 13 * HOUR;
const FOG_BANKS = [
  {center: {lat: 37, lon: -120.4}, heading: -0.98, lengthKm: 330, widthKm: 70},
  {center: {lat: 29.5, lon: -93.8}, heading: 0.25, lengthKm: 380, widthKm: 140},
];
const PLUME_KM = 300;
const PLUME_HEADING = 0.5;

/** California's Central Valley and the northwest Gulf coast. The fog shrinks each afternoon. */
export function fogLayers(time: number): Layer[] {
  const thickness = 2.5 + 0.6 * Math.cos((2 * Math.PI * (time - FOG_THICKEST_AT)) / DAY);
  return FOG_BANKS.map(({center, heading, lengthKm, widthKm}) => {
    const at: Layer['at'] = position => {
      const {east, north} = turned(offsetFrom(center, position), -heading);
      return {air: {east: east - (4 * time) / HOUR, north}, cover: -1.4 + thickness * ramp(lengthOf({east: east / lengthKm, north: north / widthKm}), 1, 0.3)};
    };
    return {
      matter: 'water',
      altitudeKm: 0.4,
      within: {center, radiusKm: lengthKm},
      smoothKm: 16,
      baseTexture: [SMOOTH_NOISE, 0.4, 1.4],
      puffs: [0.06, 1],
      density: 5,
      reliefKm: 0.1,
      at,
    };
  });
}

export function smokeLayers(time: number): Layer[] {
  return FIRES.map(fire => {
    const at: Layer['at'] = position => {
      const {east: downwind, north: across} = turned(offsetFrom(fire, position), -PLUME_HEADING);
      const air = {east: downwind - (35 * time) / HOUR, north: across};
      const plume = bell(across + 0.05 * downwind * Math.sin(air.east / 30), 6 + 0.2 * Math.abs(downwind));
      return {air, cover: -0.7 + 2.2 * plume * ramp(downwind, -6, 3) * ramp(downwind, PLUME_KM, 0)};
    };
    const within = {center: movedBy(fire, turned({east: PLUME_KM / 2, north: 0}, PLUME_HEADING)), radiusKm: PLUME_KM / 2};
    return {matter: 'smoke', altitudeKm: 2, within, smoothKm: 6, baseTexture: [SMOOTH_NOISE, 0.2, 0.7], puffs: [0.06, 1], density: 0.5, reliefKm: 0, at};
  });
}
