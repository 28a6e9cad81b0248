import {ticksAt, type ColorTable} from '@skyperch/domain/colors/colorTable';
import {isModelVariableId, MODEL_VARIABLES} from '@skyperch/domain/grids/modelVariables';
import {FLASH_AREA_TABLE, FLASH_DENSITY_TABLE, HAIL_TABLE, REFLECTIVITY_TABLE, ROTATION_TABLE} from '@skyperch/domain/grids/observationColors';
import {MILLIMETERS_PER_INCH, type UnitSystem} from '@skyperch/domain/units';

interface LayerSelection {
  layerId: string;
  variable?: string;
  level?: number;
}

const OBSERVATION_TABLES: Partial<Record<string, ColorTable>> = {
  'radar-reflectivity': REFLECTIVITY_TABLE,
  'radar-hail': HAIL_TABLE,
  'radar-rotation': ROTATION_TABLE,
  'lightning-density': FLASH_DENSITY_TABLE,
  'lightning-min-area': FLASH_AREA_TABLE,
};

function findMetricTable({layerId, variable, level}: LayerSelection): ColorTable | undefined {
  if (layerId !== 'model-shaded' || !isModelVariableId(variable)) return OBSERVATION_TABLES[layerId];
  const {getColorTable, defaultLevel = 0} = MODEL_VARIABLES[variable];
  return getColorTable(level ?? defaultLevel);
}

/** The color table of a picture layer, with ticks in `units`. Undefined for other layers. */
export function findGridColorTable(selection: LayerSelection, units: UnitSystem): ColorTable | undefined {
  const table = findMetricTable(selection);
  if (table?.unit !== 'mm' || units === 'metric') return table;
  const maximum = table.stops[table.stops.length - 1][0];
  return {...table, unit: 'in', ticks: ticksAt([0.5, 1, 1.5, 2, 3], inches => inches * MILLIMETERS_PER_INCH).filter(tick => tick.value < maximum)};
}
