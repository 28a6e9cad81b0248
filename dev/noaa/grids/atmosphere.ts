import {bell, ramp} from '@skyperch/dev/noaa/scene/curves';
import {getPlanarDistanceKm, offsetFrom} from '@skyperch/dev/noaa/scene/plane';
import {coldFrontEastKm, type Hurricane} from '@skyperch/dev/noaa/scene/weather';
import type {LatLon} from '@skyperch/domain/geo/coordinates';
import {clamp, interpolate} from '@skyperch/domain/numbers';
import {HOUR} from '@skyperch/domain/time';

const ROCKY_MOUNTAINS = {lat: 40, lon: -109};
const UPPER_TROUGH = {lat: 40, lon: -110};
const LEE_LOW = {lat: 35.5, lon: -102.5};
const WARM_SECTOR = {lat: 35.5, lon: -97.5};
const HIGHS = [
  {lat: 48, lon: -106},
  {lat: 35, lon: -132},
  {lat: 37, lon: -62},
];

/** The parameters of the air above one point. Weights range from 0 to 1. */
export interface AirColumn {
  terrainMeters: number;
  seaLevelHpa: number;
  seaLevelCelsius: number;
  tropopauseCelsius: number;
  /** The hurricane's mid-level temperature anomaly, in kelvin. */
  warmCoreKelvin: number;
  /** The unstable, capped air mass that feeds the storms. */
  warmSectorWeight: number;
  moistureWeight: number;
  /** Large-scale ascent along the front and in the hurricane. */
  ascentWeight: number;
}

export function createAirColumn(point: LatLon, time: number, low: LatLon, hurricane: Hurricane): AirColumn {
  const getProximity = (center: LatLon, radiusKm: number): number => bell(getPlanarDistanceKm(center, point), radiusKm);
  const fromMountains = offsetFrom(ROCKY_MOUNTAINS, point);
  const terrainMeters = 2000 * bell(fromMountains.east, 780) * bell(fromMountains.north, 1500);

  const fromLow = offsetFrom(low, point);
  const aheadOfFrontKm = fromLow.east - coldFrontEastKm(-fromLow.north);
  const coldWeight = ramp(aheadOfFrontKm, 300, -900) * getProximity(low, 1700);
  const warmSectorWeight = getProximity(WARM_SECTOR, 950) * (1 - coldWeight);
  const shortWave = Math.sin(point.lon / 4 - time / (9 * HOUR)) * bell(point.lat - 44, 9);
  const hurricaneWeight = 1 / (1 + (getPlanarDistanceKm(hurricane.center, point) / 80) ** 2);
  const highWeight = HIGHS.reduce((sum, high) => sum + getProximity(high, 900), 0);

  return {
    terrainMeters,
    seaLevelHpa: interpolate(1014 + 10 * highWeight - 22 * getProximity(low, 700) - 11 * getProximity(LEE_LOW, 560), hurricane.pressureHpa, hurricaneWeight),
    seaLevelCelsius: 28.5 - 24 * ramp(point.lat, 24, 62) + 10 * warmSectorWeight - 3 * coldWeight - 6 * getProximity(UPPER_TROUGH, 1200) + shortWave,
    tropopauseCelsius: -56 - 18 * ramp(point.lat, 46, 22),
    warmCoreKelvin: 12 * hurricaneWeight,
    warmSectorWeight,
    moistureWeight: ramp(terrainMeters, 1500, 500) * (1 - 0.5 * coldWeight),
    ascentWeight: Math.max(bell(aheadOfFrontKm - 150, 330) * getProximity(low, 1100), getProximity(low, 450), getProximity(hurricane.center, 380)),
  };
}

/** Returns °C at `heightKm` above sea level. */
export function getTemperature(column: AirColumn, heightKm: number): number {
  const {seaLevelCelsius, tropopauseCelsius, warmCoreKelvin, warmSectorWeight, terrainMeters} = column;
  const aboveGroundKm = heightKm - terrainMeters / 1000;
  const lapseRate = 6.2 + 1.3 * warmSectorWeight;
  const cappingInversion = warmSectorWeight * (3 * bell(aboveGroundKm - 1.7, 0.5) - 2.2 * bell(aboveGroundKm - 1, 0.55));
  return Math.max(seaLevelCelsius - lapseRate * heightKm + cappingInversion + warmCoreKelvin * bell(heightKm - 9, 5), tropopauseCelsius);
}

/** Returns percent: a moist boundary layer under dry air, and near saturation in ascent. */
export function getHumidity({terrainMeters, moistureWeight, ascentWeight}: AirColumn, heightKm: number): number {
  const aboveGroundKm = heightKm - terrainMeters / 1000;
  const boundaryLayer = (22 + 38 * moistureWeight) * (1 + 0.4 * clamp(aboveGroundKm, 0, 1));
  const ambient = interpolate(boundaryLayer, 26 + 20 * bell(heightKm - 9, 2.5), ramp(aboveGroundKm, 1.1, 2));
  return interpolate(ambient, 97, ascentWeight) * (1 - 0.85 * ramp(heightKm, 11, 15));
}
