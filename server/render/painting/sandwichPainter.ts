import type {ColorTable} from '@skyperch/domain/colors/colorTable';
import {mixColors, NO_COLOR, packColor, saturate, type RowPainter} from '@skyperch/server/render/painting/painter';
import type {Scene} from '@skyperch/server/render/painting/scene';
import {createSunMesh, getSunGain} from '@skyperch/server/render/painting/sunlight';
import {createTablePainter} from '@skyperch/server/render/painting/tablePainter';
import {createFloatRows, createIntegerRows} from '@skyperch/server/render/sampling/block';
import {preventInlining} from '@skyperch/server/render/sampling/preventInlining';

const BLACK = packColor(0, 0, 0);
const WHITE = packColor(255, 255, 255);
/** In percent. The sunlit sides of convective towers exceed 100. */
const WHITE_REFLECTANCE = 130;
/** The temperature range over which the tint’s opacity rises from 0 to 1. */
const TINT_RAMP_KELVIN = 4;

const [reflectances, gains, temperatures] = createFloatRows(3);
const [tints, colors] = createIntegerRows(2);

/** Tinted pixels use linear reflectance, which has more contrast on bright tops than the square root used for gray. */
const shadeRow = preventInlining((width: number, maxTintTemperature: number): Int32Array => {
  for (let index = 0; index < width; index++) {
    const brightness = (reflectances[index] * gains[index]) / WHITE_REFLECTANCE;
    const tint = (maxTintTemperature - temperatures[index]) / TINT_RAMP_KELVIN;
    const gray = mixColors(BLACK, WHITE, Math.sqrt(saturate(brightness)));
    if (Number.isNaN(brightness + tint)) colors[index] = NO_COLOR;
    else colors[index] = tint > 0 ? mixColors(gray, mixColors(BLACK, tints[index], saturate(0.2 + brightness)), saturate(tint)) : gray;
  }
  return colors;
});

export function createSandwichPainter(scene: Scene, table: ColorTable, maxTintTemperature: number): RowPainter {
  const {2: readReflectances, 13: readTemperatures} = scene.sample([2, 13]);
  const paintTints = createTablePainter(table, readTemperatures);
  const readGains = createSunMesh(scene, getSunGain).createReader(0);
  return row => {
    reflectances.set(readReflectances(row));
    gains.set(readGains(row));
    temperatures.set(readTemperatures(row));
    tints.set(paintTints(row));
    return shadeRow(scene.block.width, maxTintTemperature);
  };
}
