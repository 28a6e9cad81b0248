import {bell, chance, ramp} from '@skyperch/dev/noaa/scene/curves';
import {steered} from '@skyperch/dev/noaa/scene/cyclones';
import type {Layer} from '@skyperch/dev/noaa/scene/layer';
import {distanceKm, offsetFrom, type Offset} from '@skyperch/dev/noaa/scene/plane';
import {LACE, WISPS} from '@skyperch/dev/noaa/scene/textures';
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
  const steer = steered(time);
  const hurricane = hurricaneAt(time).center;

  /** Slowly changing, from -1 to 1. Each size gives another pattern. */
  const patches = ({east, north}: Offset, km: number): number => noise(east / km, north / km, hours / 60 + km);
  const drifting = (place: LatLon, eastKmh: number): Offset => {
    const still = offsetFrom(MAP_ORIGIN, place);
    return {east: still.east - eastKmh * hours, north: still.north + 190 * patches(still, 2400)};
  };
  const near = (center: LatLon, place: LatLon, km: number): number => bell(distanceKm(center, place), km);
  const sinking = (place: LatLon): number => near(DESERT_SOUTHWEST, place, 1100) + near(hurricane, place, 700);

  const cumulus: Layer['at'] = place => {
    const air = drifting(place, -24);
    return {air, cover: -0.4 + 0.65 * patches(air, 1000) + 0.25 * patches(air, 260) - 2 * sinking(place) - 3 * near(hurricane, place, 150)};
  };
  const decks: Layer['at'] = place => {
    const air = drifting(steer(place), 30);
    const marine = STRATUS_DECKS.reduce((sum, deck) => sum + near(deck, place, 1100), 0);
    return {air, cover: -1.6 + 2.1 * ramp(Math.abs(place.lat), 28, 54) + 3.6 * marine + 1.1 * patches(air, 1300) - 2.6 * sinking(place)};
  };
  const cirrus: Layer['at'] = place => {
    const {east, north} = drifting(steer(place), 95);
    const air = {east: east / 2.4, north: north - east / 9};
    return {air, cover: -1 + 1.2 * ramp(Math.abs(place.lat), 18, 42) + 1.5 * patches(air, 750) - sinking(place) - near(SOUTHEAST, place, 700)};
  };
  const showers: Layer['at'] = place => {
    const air = drifting(place, -18);
    const rising = Math.max(bell(place.lat - 8 - 2 * patches(air, 2000), 5.5), near({lat: -6, lon: -62}, place, 1700));
    return {air, cover: -4 + rising * (3.7 + 1.3 * patches(air, 700) + 0.8 * patches(air, 220))};
  };
  const vapor: Layer['at'] = place => {
    const {air, cover} = cirrus(place);
    return {air, cover: 3.4 + 0.8 * cover + 2 * bell(place.lat - 6, 10) + 3 * near(hurricane, place, 800)};
  };

  return [
    {matter: 'water', altitudeKm: 1.3, smoothKm: 64, broad: [LACE, 0.6, 4.3], puffs: [0.5, 1.3], density: 1.9, reliefKm: 0.6, at: cumulus},
    {matter: 'water', altitudeKm: 1.8, smoothKm: 64, broad: [WISPS, 0.65, 5.3], puffs: [0.22, 2.3], density: 4, reliefKm: 0.45, at: decks},
    {matter: 'ice', altitudeKm: 9.5, smoothKm: 64, broad: [WISPS, 0.6, 3.1], puffs: [0.06, 1.3], density: 0.6, reliefKm: 0.3, at: cirrus},
    {matter: 'ice', altitudeKm: 12, smoothKm: 64, broad: [WISPS, 0.7, 3.7], puffs: [0.1, 3], density: 4, reliefKm: 1.4, at: showers},
    {matter: 'vapor', altitudeKm: 8, smoothKm: 64, broad: [WISPS, 0.3, 3.1], puffs: [0, 1], density: 0.1, reliefKm: 0, at: vapor},
  ];
}
