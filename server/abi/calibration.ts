import {isSolarChannel, type Channel} from '@skyperch/domain/products/channels';
import type {HdfFile} from '@skyperch/server/abi/hdfFile';
import type {Packing} from '@skyperch/server/render/sampling/field';

/** The deepest channel has 14 bits. */
const COUNTS_IN_USE = 2 ** 14;

function readConstant(file: HdfFile, name: string): number {
  const value = file.variable(name, variable => Number(variable.value));
  if (!Number.isFinite(value) || value === -999) throw file.damaged(`its ${name} is missing`);
  return value;
}

/** From radiance to percent or kelvin. */
function radianceConversion(file: HdfFile, channel: Channel, faintest: number): (radiance: number) => number {
  if (isSolarChannel(channel)) {
    const kappa = readConstant(file, 'kappa0');
    return radiance => 100 * kappa * radiance;
  }
  const [fk1, fk2, bc1, bc2] = ['fk1', 'fk2', 'bc1', 'bc2'].map(name => readConstant(file, `planck_${name}`));
  // The coldest tops can read as negative radiance, which has no temperature and would leave holes.
  return radiance => (fk2 / Math.log(fk1 / Math.max(radiance, faintest) + 1) - bc1) / bc2;
}

/** What each count of an image variable means, in percent or kelvin. */
export function readCalibration(file: HdfFile, variable: string, channel: Channel): Packing {
  const [scale, offset = 0, signedFill] = file.attributes(variable, ['scale_factor', 'add_offset', '_FillValue']);
  if (!scale || signedFill === undefined) throw file.damaged(`${variable} has no scale factor or fill value`);

  const fill = signedFill & 0xffff;
  const faintest = offset + scale * (Math.floor(-offset / scale) + 1);
  const unitScale = isSolarChannel(channel) ? 100 : 1;
  const convert = variable === 'Rad' ? radianceConversion(file, channel, faintest) : (value: number): number => value * unitScale;
  const valueOfCount = new Float32Array(2 ** 16).fill(NaN);
  for (let count = Math.max(fill, COUNTS_IN_USE); count >= 0; count--) valueOfCount[count] = convert(count * scale + offset);
  valueOfCount[fill] = NaN;
  return {fill, valueOfCount};
}
