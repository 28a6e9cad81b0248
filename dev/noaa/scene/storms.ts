import {bell, chance, ramp} from '@skyperch/dev/noaa/scene/curves';
import type {Layer} from '@skyperch/dev/noaa/scene/layer';
import {lengthOf, movedBy, offsetFrom, turned, type Offset} from '@skyperch/dev/noaa/scene/plane';
import {SMOOTH_NOISE} from '@skyperch/dev/noaa/scene/textures';
import {stormsAt, type Storm} from '@skyperch/dev/noaa/scene/weather';
import type {LatLon} from '@skyperch/domain/geo/coordinates';
import {HOUR} from '@skyperch/domain/time';

export function stormLayers(time: number): Layer[] {
  return stormsAt(time).flatMap(storm => [flankingLine(storm), anvil(storm, time), updraft(storm, time)]);
}

/** Towering cumulus that feeds the storm from the southwest. */
function flankingLine({id, center, strength}: Storm): Layer {
  const at: Layer['at'] = position => {
    const {east: along, north: across} = turned(offsetFrom(center, position), -0.9);
    return {air: ownAir(id, along, across), cover: -3 + 4.6 * Math.sqrt(strength) * bell(along + 25, 115) * bell(across, 38)};
  };
  return {matter: 'water', altitudeKm: 2.5, within: {center, radiusKm: 230}, smoothKm: 12, baseTexture: [SMOOTH_NOISE, 0.3, 1], puffs: [0.8, 1.1], density: 12, reliefKm: 1, at};
}

/** Spreads downwind all through the storm's life, and thins away at its end. */
function anvil({id, center, bornAt, endsAt, strength, topKm}: Storm, time: number): Layer {
  const hours = (time - bornAt) / HOUR;
  const heading = 0.15 + 0.35 * chance(id, 2);
  const widthKm = 6 + (topKm - 2) * (topKm - 2) * 0.52 * Math.sqrt(hours);
  const presence = ramp(hours, 0.2, 0.8) * ramp(time, endsAt, endsAt - 2 * HOUR);

  const at: Layer['at'] = (position: LatLon) => {
    const {east: downwind, north: across} = turned(offsetFrom(center, position), -heading);
    const spread = 0.8 + 0.4 * ramp(downwind, -widthKm, 2 * widthKm);
    const outward = lengthOf({east: downwind / (downwind < 0 ? 0.6 : 2.5), north: across / spread}) / widthKm;
    return {
      air: ownAir(id, (downwind - 45 * hours) / 1.5, across),
      cover: -1 + presence * Math.max(0, 1 + (1 - outward * outward) * (2.6 - 1.5 * ramp(downwind, 0, 1.8 * widthKm))),
      riseKm: strength * bell(outward, 0.6) - 1.6,
    };
  };
  const within = {center: movedBy(center, turned({east: 1.3 * widthKm, north: 0}, heading)), radiusKm: 2.4 * widthKm};
  return {matter: 'ice', altitudeKm: topKm, within, smoothKm: 8, baseTexture: [SMOOTH_NOISE, 0.3, 0.9], puffs: [0.07, 1.3], density: 5, reliefKm: 0.5, at};
}

/** The boiling tower, which overshoots the anvil while the storm is strong. */
function updraft({id, center, strength, coreRadiusKm, topKm, bornAt}: Storm, time: number): Layer {
  const at: Layer['at'] = position => {
    const offset = offsetFrom(center, position);
    const dome = bell(lengthOf(offset), coreRadiusKm);
    return {air: ownAir(id, offset.east - (30 * (time - bornAt)) / HOUR, offset.north), cover: -1.2 + 3.6 * Math.sqrt(strength * dome), riseKm: 2 * dome - 3.4};
  };
  const within = {center, radiusKm: 3 * coreRadiusKm};
  return {matter: 'ice', altitudeKm: topKm + 2.2 * strength, within, smoothKm: 4, baseTexture: [SMOOTH_NOISE, 0.1, 1], puffs: [0.3, 1], density: 14, reliefKm: 0.7, at};
}

/** Gives each storm its own part of the textures. */
function ownAir(id: number, east: number, north: number): Offset {
  return {east: east + 1000 * chance(id, 3), north: north + 1000 * chance(id, 4)};
}
