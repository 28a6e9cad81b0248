import {interpolate} from '@skyperch/domain/numbers';
import {DRY_AIR_GAS_CONSTANT, findLcl, followDryAdiabat, followMoistAdiabat, type AirState} from '@skyperch/domain/thermodynamics/adiabats';
import {getMixingRatio, getVirtualTemperature} from '@skyperch/domain/thermodynamics/moisture';
import {interpolateAtPressure} from '@skyperch/domain/thermodynamics/profile';

/** Virtual temperatures in °C of a lifted parcel and of its environment. */
interface ParcelPoint {
  pressure: number;
  parcel: number;
  environment: number;
}

/** A layer in which buoyancy keeps one sign. `energy` is in J/kg. */
export interface BuoyancyLayer {
  points: ParcelPoint[];
  energy: number;
}

export interface LiftedParcel {
  path: ParcelPoint[];
  cape: number;
  cin: number;
  capeLayers: BuoyancyLayer[];
  cinLayers: BuoyancyLayer[];
  lclPressure: number;
  /** Null if the parcel is never buoyant above its LCL. */
  lfcPressure: number | null;
  /** Null if there is no LFC, or if the parcel is still buoyant at the top of the profile. */
  elPressure: number | null;
}

function getBuoyancy(point: ParcelPoint): number {
  return point.parcel - point.environment;
}

function getAirVirtualTemperature({pressure, temperature, dewpoint}: AirState): number {
  return getVirtualTemperature(temperature, getMixingRatio(pressure, dewpoint));
}

function tracePath(levels: AirState[], origin: AirState, lcl: AirState): ParcelPoint[] {
  const topPressure = levels[levels.length - 1].pressure;
  const pressures = [...new Set([origin.pressure, lcl.pressure, ...levels.map(level => level.pressure)])]
    .filter(pressure => pressure <= origin.pressure && pressure >= topPressure)
    .sort((first, second) => second - first);
  const originMixingRatio = getMixingRatio(origin.pressure, origin.dewpoint);

  let saturatedAir = lcl;
  return pressures.map(pressure => {
    const environment = interpolateAtPressure(levels, pressure, getAirVirtualTemperature);
    if (pressure >= lcl.pressure) return {pressure, environment, parcel: getVirtualTemperature(followDryAdiabat(origin.temperature, origin.pressure, pressure), originMixingRatio)};
    const temperature = followMoistAdiabat(saturatedAir.temperature, saturatedAir.pressure, pressure);
    saturatedAir = {pressure, temperature, dewpoint: temperature};
    return {pressure, environment, parcel: getAirVirtualTemperature(saturatedAir)};
  });
}

function insertZeroCrossings(path: ParcelPoint[]): ParcelPoint[] {
  return path.flatMap((upper, index) => {
    const lower = path[Math.max(index - 1, 0)];
    if (getBuoyancy(lower) * getBuoyancy(upper) >= 0) return [upper];
    const fraction = getBuoyancy(lower) / (getBuoyancy(lower) - getBuoyancy(upper));
    const temperature = interpolate(lower.parcel, upper.parcel, fraction);
    return [{pressure: lower.pressure * (upper.pressure / lower.pressure) ** fraction, parcel: temperature, environment: temperature}, upper];
  });
}

function splitIntoLayers(points: ParcelPoint[]): BuoyancyLayer[] {
  const layers: BuoyancyLayer[] = [];
  for (let index = 1; index < points.length; index++) {
    const [lower, upper] = [points[index - 1], points[index]];
    const energy = ((DRY_AIR_GAS_CONSTANT * (getBuoyancy(lower) + getBuoyancy(upper))) / 2) * Math.log(lower.pressure / upper.pressure);
    const previous = layers.at(-1);
    if (previous && Math.sign(previous.energy) === Math.sign(energy)) {
      previous.points.push(upper);
      previous.energy += energy;
    } else {
      layers.push({points: [lower, upper], energy});
    }
  }
  return layers;
}

function sumEnergy(layers: BuoyancyLayer[]): number {
  return layers.reduce((sum, layer) => sum + layer.energy, 0);
}

/** Returns the deepest energy deficit that a parcel reaches while rising through `layers`. */
function getEnergyDeficit(layers: BuoyancyLayer[]): number {
  return Math.min(0, ...layers.map((_, index) => sumEnergy(layers.slice(0, index + 1))));
}

/** Lifts `origin` dry-adiabatically to its LCL and pseudoadiabatically above it. Buoyancy uses virtual temperature. */
export function liftParcel(levels: AirState[], origin: AirState): LiftedParcel {
  const lcl = findLcl(origin);
  const path = insertZeroCrossings(tracePath(levels, origin, lcl));
  const buoyantLayers = splitIntoLayers(path.filter(point => point.pressure <= lcl.pressure)).filter(layer => layer.energy > 0);
  if (buoyantLayers.length === 0) return {path, cape: 0, cin: 0, capeLayers: [], cinLayers: [], lclPressure: lcl.pressure, lfcPressure: null, elPressure: null};

  // The LFC is the base of the largest buoyant layer, so that a shallow one below a capping inversion does not hide the cap.
  const largestLayer = buoyantLayers.reduce((largest, layer) => (layer.energy > largest.energy ? layer : largest));
  const lfcPressure = largestLayer.points[0].pressure;
  const capeLayers = buoyantLayers.slice(buoyantLayers.indexOf(largestLayer));
  const layersBelowLfc = splitIntoLayers(path.filter(point => point.pressure >= lfcPressure));
  const [highestPoint] = capeLayers[capeLayers.length - 1].points.slice(-1);
  return {
    path,
    cape: sumEnergy(capeLayers),
    cin: getEnergyDeficit(layersBelowLfc),
    capeLayers,
    cinLayers: layersBelowLfc.filter(layer => layer.energy < 0),
    lclPressure: lcl.pressure,
    lfcPressure,
    elPressure: getBuoyancy(highestPoint) > 0 ? null : highestPoint.pressure,
  };
}
