import {bell, ramp} from '@skyperch/dev/noaa/scene/curves';
import type {Layer} from '@skyperch/dev/noaa/scene/layer';
import {lengthOf, movedBy, offsetFrom, turned, type Offset} from '@skyperch/dev/noaa/scene/plane';
import {SMOOTH_NOISE} from '@skyperch/dev/noaa/scene/textures';
import {circling, coldFrontEastKm, frontAt} from '@skyperch/dev/noaa/scene/weather';
import type {LatLon} from '@skyperch/domain/geo/coordinates';
import {DAY, HOUR} from '@skyperch/domain/time';

const REACH_KM = 2200;
const OCEAN_LOWS = [
  {lat: 47, lon: -143},
  {lat: 44, lon: 176},
  {lat: 49, lon: -42},
  {lat: -47, lon: -158},
  {lat: -45, lon: -104},
  {lat: -44, lon: -44},
];

/** Each low wears a comma of cloud: a head that winds into it, and a tail along its cold front. */
export function cycloneLayers(time: number): Layer[] {
  return lowsAt(time).flatMap((low, index) => commaLayers(low, time / HOUR + index * 7));
}

/** Bends the westerlies round the lows: gives the place whose air would have been here without them. */
export function createSteering(time: number): (position: LatLon) => LatLon {
  const lows = lowsAt(time);
  return position =>
    lows.reduce((bent, low) => {
      const offset = offsetFrom(low, bent);
      const twist = ramp(lengthOf(offset), REACH_KM, 0);
      return twist ? movedBy(low, turned(offset, -Math.sign(low.lat) * 0.8 * twist)) : bent;
    }, position);
}

function lowsAt(time: number): LatLon[] {
  return [frontAt(time).low, ...OCEAN_LOWS.map((home, index) => circling(home, 250, (3 + index / 3) * DAY, time))];
}

function commaLayers(low: LatLon, hours: number): Layer[] {
  const within = {center: low, radiusKm: REACH_KM};
  const getCommaShape = (position: LatLon): Comma => {
    const {east, north} = offsetFrom(low, position);
    return comma({east, north: north * Math.sign(low.lat)});
  };

  const deck: Layer['at'] = position => {
    const {offset, head, tail, coldAir} = getCommaShape(position);
    const air = turned(offset, -0.05 * hours - 1.5 * bell(lengthOf(offset), 600));
    return {air, cover: -1.7 + Math.max(3.2 * head, 3.1 * tail, 2.5 * coldAir), riseKm: 1.6 * Math.max(head, tail) - 0.8};
  };
  const shield: Layer['at'] = position => {
    const {offset, head, tail} = getCommaShape(position);
    const wound = turned(offset, -0.8 - 2.2 * bell(lengthOf(offset), 900));
    const lift = Math.max(head * ramp(lengthOf(offset), 0, 420), tail * ramp(offset.north, -1500, -300));
    return {air: {east: (wound.east - 75 * hours) / 2, north: wound.north}, cover: -1.5 + 3.2 * lift, riseKm: 1.6 * lift - 1};
  };
  return [
    {matter: 'water', altitudeKm: 2.6, within, smoothKm: 32, baseTexture: [SMOOTH_NOISE, 0.5, 3.4], puffs: [0.25, 1.7], density: 4, reliefKm: 0.5, at: deck},
    {matter: 'ice', altitudeKm: 8.5, within, smoothKm: 32, baseTexture: [SMOOTH_NOISE, 0.5, 2.3], puffs: [0.05, 1.5], density: 2.2, reliefKm: 0.9, at: shield},
  ];
}

/** How far a place lies within each part, from 0 to 1. */
interface Comma {
  offset: Offset;
  head: number;
  tail: number;
  coldAir: number;
}

function comma(offset: Offset): Comma {
  const {east, north} = offset;
  const radius = lengthOf(offset);
  const arm = 0.5 + 0.5 * Math.cos(Math.atan2(north, east) + 3.1 * Math.log((radius + 70) / 800));
  const aheadOfFront = east - coldFrontEastKm(-north) - 90 - 330 * ramp(north, -600, 100);
  return {
    offset,
    head: Math.sqrt(arm) * ramp(radius, 1150, 500) * ramp(north, -800, -200),
    tail: bell(aheadOfFront, aheadOfFront < 0 ? 260 : 560) * ramp(north, 450, 0) * ramp(north, -1350, -600),
    coldAir: bell(lengthOf({east: east + 150, north: north + 50}), 750),
  };
}
