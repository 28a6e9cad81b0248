import {isSolarChannel, type Channel} from '@skyperch/domain/products/channels';
import type {HdfFile} from '@skyperch/server/abi/hdfFile';
import type {Packing} from '@skyperch/server/render/sampling/field';

/** `_FillValue` is the maximum count in NOAA’s L1b files, but can be lower in re-saved ones. */
const MIN_TABLE_LENGTH = 2 ** 12;

function readConstant(file: HdfFile, name: string): number {
  const value = file.variable(name, variable => Number(variable.value));
  if (!Number.isFinite(value) || value === -999) throw file.damaged(`its ${name} is missing`);
  return value;
}

/** Converts radiance to reflectance in percent (channels 1 to 6) or brightness temperature in kelvin. */
function createRadianceConverter(file: HdfFile, channel: Channel, minRadiance: number): (radiance: number) => number {
  if (isSolarChannel(channel)) {
    const kappa = readConstant(file, 'kappa0');
    return radiance => 100 * kappa * radiance;
  }
  const [fk1, fk2, bc1, bc2] = ['fk1', 'fk2', 'bc1', 'bc2'].map(name => readConstant(file, `planck_${name}`));
  // Radiance <= 0 has no brightness temperature, so it is clamped to the smallest positive step.
  return radiance => (fk2 / Math.log(fk1 / Math.max(radiance, minRadiance) + 1) - bc1) / bc2;
}

/** Builds the lookup table from the counts of `variable` to percent or kelvin. */
export function readCalibration(file: HdfFile, variable: string, channel: Channel): Packing {
  const [scale, offset = 0, signedFill] = file.attributes(variable, ['scale_factor', 'add_offset', '_FillValue']);
  if (!scale || signedFill === undefined) throw file.damaged(`${variable} has no scale factor or fill value`);

  const fill = signedFill & 0xffff;
  const minRadiance = offset + scale * (Math.floor(-offset / scale) + 1);
  const unitScale = isSolarChannel(channel) ? 100 : 1;
  const convert = variable === 'Rad' ? createRadianceConverter(file, channel, minRadiance) : (value: number): number => value * unitScale;
  const valueOfCount = new Float32Array(2 ** 16).fill(NaN);
  for (let count = Math.max(fill, MIN_TABLE_LENGTH); count >= 0; count--) valueOfCount[count] = convert(count * scale + offset);
  valueOfCount[fill] = NaN;
  return {fill, valueOfCount};
}
