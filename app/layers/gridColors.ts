import type {ActiveLayer} from '@skyperch/app/layers/layerStates';
import {sampleColor, type ColorTable} from '@skyperch/domain/colors/colorTable';
import {findGridColorTable} from '@skyperch/domain/grids/gridLegend';
import type {UnitSystem} from '@skyperch/domain/units';

/** Undefined unless the layer is a picture. */
export function findColorTable({layer, variable, level}: ActiveLayer, units: UnitSystem): ColorTable | undefined {
  return findGridColorTable({layerId: layer.id, variable: variable?.id, level}, units);
}

/** The opaque color that a picture layer gives `value`. Undefined where it draws nothing. */
export function findValueColor(activeLayer: ActiveLayer, value: number | null): string | undefined {
  const table = findColorTable(activeLayer, 'metric');
  if (!table || value === null) return undefined;
  const [red, green, blue, alpha] = sampleColor(table, value);
  return alpha > 0 ? `rgb(${red}, ${green}, ${blue})` : undefined;
}
