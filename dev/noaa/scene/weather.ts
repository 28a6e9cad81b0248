import {chance, ramp} from '@skyperch/dev/noaa/scene/curves';
import {movedBy, turned, type Offset} from '@skyperch/dev/noaa/scene/plane';
import type {LatLon} from '@skyperch/domain/geo/coordinates';
import {DAY, HOUR} from '@skyperch/domain/time';

// Where the simulated weather stands on the ground. Cloud, warnings, radar and lightning all start from here.
// Every system travels a closed path or is born again, so there is weather at any instant and no jump in any loop.

export interface Storm {
  /** The same throughout its life. */
  id: number;
  /** The ground below the updraft. */
  center: LatLon;
  /** Kilometers an hour. */
  motion: Offset;
  bornAt: number;
  endsAt: number;
  /** From 0 at birth and death to at most 1. Above 0.6 it is severe and overshoots its anvil. */
  strength: number;
  coreRadiusKm: number;
  /** The anvil's height. */
  topKm: number;
}

export interface Hurricane {
  name: string;
  center: LatLon;
  eyeRadiusKm: number;
  radiusKm: number;
  windKt: number;
  pressureHpa: number;
}

export interface Front {
  low: LatLon;
  /** Both lines start at the low. */
  cold: LatLon[];
  warm: LatLon[];
}

export const FIRES: LatLon[] = [
  {lat: 33.3, lon: -108.4},
  {lat: 39.6, lon: -121.1},
];

const STORM_LIFE = 6 * HOUR;
const STORM_NURSERIES = [
  {lat: 34.9, lon: -99.0, firstHour: 0, peak: 1},
  {lat: 36.1, lon: -97.9, firstHour: 2, peak: 0.95},
  {lat: 33.1, lon: -100.3, firstHour: 4, peak: 1},
  {lat: 37.3, lon: -95.6, firstHour: 5, peak: 0.8},
  {lat: 31.4, lon: -101.4, firstHour: 1, peak: 0.75},
  {lat: 32.2, lon: -97.9, firstHour: 3, peak: 0.55},
  {lat: 29.9, lon: -100.6, firstHour: 4.5, peak: 0.5},
];

export function stormsAt(time: number): Storm[] {
  return STORM_NURSERIES.map(({firstHour, peak, ...nursery}, index) => {
    const generation = Math.floor((time - firstHour * HOUR) / STORM_LIFE);
    const id = generation * STORM_NURSERIES.length + index;
    const bornAt = generation * STORM_LIFE + firstHour * HOUR;
    const hours = (time - bornAt) / HOUR;
    const motion = {east: 34 + 8 * chance(id, 0), north: 8 + 12 * chance(id, 1)};
    const strength = peak * ramp(hours, 0, 1.2) * ramp(hours, 6, 4);
    const center = movedBy(nursery, {east: motion.east * hours, north: motion.north * hours});
    return {id, center, motion, bornAt, endsAt: bornAt + STORM_LIFE, strength, coreRadiusKm: 4 + 14 * strength, topKm: 2 + (8.5 + 2.5 * peak) * ramp(hours, 0, 0.8)};
  });
}

export function hurricaneAt(time: number): Hurricane {
  return {name: 'Halcyon', center: circling({lat: 26.5, lon: -71.5}, 240, -5 * DAY, time), eyeRadiusKm: 22, radiusKm: 600, windKt: 120, pressureHpa: 944};
}

export function frontAt(time: number): Front {
  const low = circling({lat: 45, lon: -91.5}, 90, 2 * DAY, time);
  const steps = Array.from({length: 13}, (_, step) => step);
  return {
    low,
    cold: steps.map(step => movedBy(low, {east: coldFrontEastKm(step * 95), north: step * -95})),
    warm: steps.map(step => movedBy(low, {east: step * 85, north: step * step * -2.5})),
  };
}

/** How far east of its low a cold front lies, at a distance toward the equator. */
export function coldFrontEastKm(equatorwardKm: number): number {
  return equatorwardKm * (0.9 - equatorwardKm / 720);
}

/** A place that goes once round `center` in each period: counterclockwise, or clockwise if the period is negative. */
export function circling(center: LatLon, radiusKm: number, period: number, time: number): LatLon {
  return movedBy(center, turned({east: radiusKm, north: 0}, (2 * Math.PI * time) / period));
}
