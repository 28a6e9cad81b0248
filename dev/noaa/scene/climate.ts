import {bell, chance, ramp} from '@skyperch/dev/noaa/scene/curves';
import {createSteering} from '@skyperch/dev/noaa/scene/cyclones';
import type {Layer} from '@skyperch/dev/noaa/scene/layer';
import {getPlanarDistanceKm, offsetFrom, type Offset} from '@skyperch/dev/noaa/scene/plane';
import {RIDGED_NOISE, SMOOTH_NOISE} from '@skyperch/dev/noaa/scene/textures';
import {hurricaneAt} from '@skyperch/dev/noaa/scene/weather';
import type {LatLon} from '@skyperch/domain/geo/coordinates';
import {HOUR} from '@skyperch/domain/time';
import {createNoise3D} from 'simplex-noise';

const MAP_ORIGIN = {lat: 30, lon: -105};
const DESERT_SOUTHWEST = {lat: 35, lon: -107};
const SOUTHEAST = {lat: 31, lon: -85};
const STRATUS_DECKS = [
  {lat: 27, lon: -127},
  {lat: -20, lon: -83},
];

let draws = 0;
const noise = createNoise3D(() => chance(draws++, 0));

/** The cloud that lies between the named systems: trade cumulus, marine decks, tropical showers and the westerlies. */
export function climateLayers(time: number): Layer[] {
  const hours = time / HOUR;
  const steer = createSteering(time);
  const hurricane = hurricaneAt(time).center;

  /** Slowly changing, from -1 to 1. Each size gives another pattern. */
  const sampleNoise = ({east, north}: Offset, radiusKm: number): number => noise(east / radiusKm, north / radiusKm, hours / 60 + radiusKm);
  const getAdvectedOffset = (position: LatLon, eastKmh: number): Offset => {
    const still = offsetFrom(MAP_ORIGIN, position);
    return {east: still.east - eastKmh * hours, north: still.north + 190 * sampleNoise(still, 2400)};
  };
  const getProximity = (center: LatLon, position: LatLon, radiusKm: number): number => bell(getPlanarDistanceKm(center, position), radiusKm);
  const getSubsidence = (position: LatLon): number => getProximity(DESERT_SOUTHWEST, position, 1100) + getProximity(hurricane, position, 700);

  const cumulus: Layer['at'] = position => {
    const air = getAdvectedOffset(position, -24);
    return {air, cover: -0.4 + 0.65 * sampleNoise(air, 1000) + 0.25 * sampleNoise(air, 260) - 2 * getSubsidence(position) - 3 * getProximity(hurricane, position, 150)};
  };
  const decks: Layer['at'] = position => {
    const air = getAdvectedOffset(steer(position), 30);
    const marine = STRATUS_DECKS.reduce((sum, deck) => sum + getProximity(deck, position, 1100), 0);
    return {air, cover: -1.6 + 2.1 * ramp(Math.abs(position.lat), 28, 54) + 3.6 * marine + 1.1 * sampleNoise(air, 1300) - 2.6 * getSubsidence(position)};
  };
  const cirrus: Layer['at'] = position => {
    const {east, north} = getAdvectedOffset(steer(position), 95);
    const air = {east: east / 2.4, north: north - east / 9};
    return {air, cover: -1 + 1.2 * ramp(Math.abs(position.lat), 18, 42) + 1.5 * sampleNoise(air, 750) - getSubsidence(position) - getProximity(SOUTHEAST, position, 700)};
  };
  const showers: Layer['at'] = position => {
    const air = getAdvectedOffset(position, -18);
    const rising = Math.max(bell(position.lat - 8 - 2 * sampleNoise(air, 2000), 5.5), getProximity({lat: -6, lon: -62}, position, 1700));
    return {air, cover: -4 + rising * (3.7 + 1.3 * sampleNoise(air, 700) + 0.8 * sampleNoise(air, 220))};
  };
  const vapor: Layer['at'] = position => {
    const {air, cover} = cirrus(position);
    return {air, cover: 3.4 + 0.8 * cover + 2 * bell(position.lat - 6, 10) + 3 * getProximity(hurricane, position, 800)};
  };

  return [
    {matter: 'water', altitudeKm: 1.3, smoothKm: 64, baseTexture: [RIDGED_NOISE, 0.6, 4.3], puffs: [0.5, 1.3], density: 1.9, reliefKm: 0.6, at: cumulus},
    {matter: 'water', altitudeKm: 1.8, smoothKm: 64, baseTexture: [SMOOTH_NOISE, 0.65, 5.3], puffs: [0.22, 2.3], density: 4, reliefKm: 0.45, at: decks},
    {matter: 'ice', altitudeKm: 9.5, smoothKm: 64, baseTexture: [SMOOTH_NOISE, 0.6, 3.1], puffs: [0.06, 1.3], density: 0.6, reliefKm: 0.3, at: cirrus},
    {matter: 'ice', altitudeKm: 12, smoothKm: 64, baseTexture: [SMOOTH_NOISE, 0.7, 3.7], puffs: [0.1, 3], density: 4, reliefKm: 1.4, at: showers},
    {matter: 'vapor', altitudeKm: 8, smoothKm: 64, baseTexture: [SMOOTH_NOISE, 0.3, 3.1], puffs: [0, 1], density: 0.1, reliefKm: 0, at: vapor},
  ];
}
