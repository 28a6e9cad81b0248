import {bell, ramp} from '@skyperch/dev/noaa/scene/curves';
import type {Cloud, Layer} from '@skyperch/dev/noaa/scene/layer';
import {lengthOf, offsetFrom, turned, type Offset} from '@skyperch/dev/noaa/scene/plane';
import {RIDGED_NOISE, SMOOTH_NOISE} from '@skyperch/dev/noaa/scene/textures';
import {hurricaneAt} from '@skyperch/dev/noaa/scene/weather';
import {HOUR} from '@skyperch/domain/time';

/** Low cloud spirals in, rainbands and an eyewall rise from it, and cirrus fans out on top. */
export function hurricaneLayers(time: number): Layer[] {
  const {center, eyeRadiusKm, radiusKm} = hurricaneAt(time);
  const hours = time / HOUR;

  const fromEye =
    (cloud: (offset: Offset, radius: number) => Cloud): Layer['at'] =>
    position => {
      const offset = offsetFrom(center, position);
      return cloud(offset, lengthOf(offset));
    };
  // Each layer turns as a whole, since a faster middle would wind its texture up without end.
  const spiraling = (offset: Offset, radiansAnHour: number, tightness: number): Offset => turned(offset, tightness * Math.log(lengthOf(offset) + 25) - radiansAnHour * hours);
  const bands = (offset: Offset): number => {
    const {east, north} = spiraling(offset, 0.16, 3.1);
    const angle = Math.atan2(north, east);
    return 0.7 * Math.cos(2 * angle) + 0.3 * Math.cos(5 * angle) + 0.25 * Math.sin(angle);
  };

  const inflow = fromEye((offset, radius) => ({
    air: spiraling(offset, 0.2, 0.9),
    cover: -1.7 + ramp(radius, 1.9 * radiusKm, 0.4 * radiusKm) * (2.8 + 0.5 * bands(offset) * ramp(radius, 30, 120)),
  }));
  const rainbands = fromEye((offset, radius) => ({
    air: spiraling(offset, 0.24, 0.7),
    cover: -1.7 + ramp(radius, 45, 110) * (ramp(radius, 1.5 * radiusKm, 0.3 * radiusKm) * (2 + bands(offset)) + 1.8 * bell(radius, 290)),
  }));
  const outflow = fromEye((offset, radius) => ({
    air: spiraling(offset, -0.05, 2.2),
    cover: -2 + ramp(radius, 45, 130) * ramp(radius, 1.7 * radiusKm, 0.25 * radiusKm) * (3.4 + 0.3 * bands(offset)),
  }));
  const eyewall = fromEye((offset, radius) => ({
    air: spiraling(offset, 0.75, 1.7),
    cover: -1 + 4.4 * ramp(radius, 0.5 * eyeRadiusKm, 1.7 * eyeRadiusKm) * ramp(radius, 320, 40),
    riseKm: -7 * bell(radius, 1.3 * eyeRadiusKm) - ramp(radius, 60, 240),
  }));

  const within = {center, radiusKm: 1.9 * radiusKm};
  return [
    {matter: 'water', altitudeKm: 2, within, smoothKm: 24, baseTexture: [RIDGED_NOISE, 0.42, 3], puffs: [0.35, 1.6], density: 3, reliefKm: 0.7, at: inflow},
    {matter: 'ice', altitudeKm: 10.5, within, smoothKm: 20, baseTexture: [SMOOTH_NOISE, 0.5, 1.9], puffs: [0.13, 2.2], density: 5, reliefKm: 1.1, at: rainbands},
    {matter: 'ice', altitudeKm: 13, within, smoothKm: 24, baseTexture: [SMOOTH_NOISE, 0.55, 2.6], puffs: [0.1, 2], density: 0.8, reliefKm: 0.3, at: outflow},
    {
      matter: 'ice',
      altitudeKm: 14,
      within: {center, radiusKm: 320},
      smoothKm: 6,
      baseTexture: [SMOOTH_NOISE, 0.25, 1.6],
      puffs: [0.12, 2],
      density: 5,
      reliefKm: 0.55,
      at: eyewall,
    },
  ];
}
