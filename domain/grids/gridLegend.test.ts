import {sampleColor, scalePosition} from '@skyperch/domain/colors/colorTable';
import {findGridColorTable} from '@skyperch/domain/grids/gridLegend';
import {REFLECTIVITY_TABLE} from '@skyperch/domain/grids/observationColors';
import {GRID_LAYERS} from '@skyperch/domain/layers/gridLayers';
import {expect, test} from 'vitest';

const SELECTIONS = GRID_LAYERS.filter(layer => layer.kind === 'picture').flatMap(({id: layerId, variables}) =>
  variables ? variables.flatMap(({id: variable, levels = [undefined]}) => levels.map(level => ({layerId, variable, level}))) : [{layerId}],
);

test.each(['metric', 'imperial'] as const)('every picture layer, variable and level has a %s legend with three or more ticks inside it', units => {
  for (const selection of SELECTIONS) {
    const table = findGridColorTable(selection, units)!;
    const positions = table.ticks.map(tick => scalePosition(table, tick.value));
    expect(positions.length).toBeGreaterThanOrEqual(3);
    expect(positions.filter(position => position <= 0 || position >= 1)).toEqual([]);
  }
});

test('imperial hail ticks are inches placed at their millimeter values', () => {
  expect(findGridColorTable({layerId: 'radar-hail'}, 'imperial')?.ticks).toContainEqual({label: '1', value: 25.4});
});

test('reflectivity below 5 dBZ is transparent', () => {
  expect([4.5, 5].map(value => sampleColor(REFLECTIVITY_TABLE, value)[3] > 0)).toEqual([false, true]);
});
