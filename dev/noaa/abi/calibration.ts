import {clamp} from '@skyperch/domain/numbers';

// The instrument's constants, as NOAA's files state them.

export const LAST_SOLAR_CHANNEL = 6;

type Band = [wavelength: number, bits: number, scale: number, offset: number, constants: number[]];

/** The constants are the solar irradiance for channels 1 to 6, and Planck's fk1, fk2, bc1 and bc2 for the rest. */
const BANDS: Band[] = [
  [0.47, 10, 0.8121064, -25.936647, [2041.6865]],
  [0.64, 12, 0.15859237, -20.289911, [1628.0801]],
  [0.87, 10, 0.37691253, -12.037643, [955.5531]],
  [1.38, 11, 0.07073108, -4.5223684, [361.51877]],
  [1.61, 10, 0.09580004, -3.0596137, [242.64404]],
  [2.25, 10, 0.030088475, -0.9609507, [77.00672]],
  [3.89, 14, 0.001564351, -0.0376, [203135, 3703.5, 0.44554, 0.99938]],
  [6.17, 12, 0.007104763, -0.5586, [50687.1, 2331.58, 1.54088, 0.99669]],
  [6.93, 11, 0.022539102, -0.8236, [35759.1, 2075.61, 0.33955, 0.99919]],
  [7.34, 12, 0.02004128, -0.9561, [30160, 1961.08, 0.05653, 0.99986]],
  [8.44, 12, 0.03335779, -1.3022, [19712.5, 1701.89, 0.19396, 0.99946]],
  [9.61, 11, 0.05443998, -1.5394, [13418.5, 1497.1, 0.09143, 0.99971]],
  [10.33, 12, 0.04572892, -1.6443, [10835.6, 1394.12, 0.07786, 0.99974]],
  [11.19, 12, 0.049492206, -1.7187, [8495.35, 1285.52, 0.21781, 0.99922]],
  [12.27, 12, 0.05277411, -1.7558, [6439.94, 1172.14, 0.22019, 0.99914]],
  [13.27, 10, 0.17605852, -5.2392, [5063.58, 1081.86, 0.06224, 0.99974]],
];

const NOT_APPLICABLE = -999;

/** How a reflectance factor or a temperature becomes a count. */
interface Packing {
  /** The constants that convert a brightness temperature to radiance. */
  planck?: BandConstants;
  gain: number;
  units: string;
  scale: number;
  offset: number;
  highestCount: number;
  fill: number;
}

type BandConstants = Record<'band_wavelength' | 'esun' | 'kappa0' | 'planck_fk1' | 'planck_fk2' | 'planck_bc1' | 'planck_bc2', number>;

/** By the names of their variables, with the sun one astronomical unit away. */
export function bandConstants(channel: number): BandConstants {
  const [band_wavelength, , , , constants] = BANDS[channel - 1];
  const isSolar = channel <= LAST_SOLAR_CHANNEL;
  const absent = Array<number>(4).fill(NOT_APPLICABLE);
  const [esun, kappa0] = isSolar ? [constants[0], Math.PI / constants[0]] : absent;
  const [planck_fk1, planck_fk2, planck_bc1, planck_bc2] = isSolar ? absent : constants;
  return {band_wavelength, esun, kappa0, planck_fk1, planck_fk2, planck_bc1, planck_bc2};
}

/** Level 1b stores radiance. */
export function radiancePacking(channel: number): Packing {
  const [, bits, scale, offset] = BANDS[channel - 1];
  const constants = bandConstants(channel);
  const counts = {scale, offset, highestCount: 2 ** bits - 2, fill: 2 ** bits - 1};
  return channel <= LAST_SOLAR_CHANNEL ? {...counts, units: 'W m-2 sr-1 um-1', gain: 1 / constants.kappa0} : {...counts, units: 'mW m-2 sr-1 (cm-1)-1', gain: 1, planck: constants};
}

/** Level 2 stores the reflectance factor or the temperature itself. */
export function imageryPacking(channel: number): Packing {
  const counts = {gain: 1, highestCount: 4095, fill: -1};
  if (channel <= LAST_SOLAR_CHANNEL) return {...counts, units: '1', scale: 0.00031746, offset: 0};
  return channel === 7 ? {...counts, units: 'K', scale: 0.01309618, offset: 197.31, highestCount: 16383} : {...counts, units: 'K', scale: 0.06145332, offset: 89.62};
}

export function packCounts(values: Float32Array, {planck, gain, scale, offset, highestCount, fill}: Packing): Int16Array {
  const counts = new Int16Array(values.length).fill(fill);
  for (let index = 0; index < values.length; index++) {
    const unpackedValue = planck ? planck.planck_fk1 / (Math.exp(planck.planck_fk2 / (planck.planck_bc1 + planck.planck_bc2 * values[index])) - 1) : values[index] * gain;
    if (!Number.isNaN(unpackedValue)) counts[index] = clamp(((unpackedValue - offset) / scale + 0.5) | 0, 0, highestCount);
  }
  return counts;
}
