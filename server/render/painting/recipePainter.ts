import type {Recipe} from '@skyperch/domain/products/recipe';
import type {RowPainter} from '@skyperch/server/render/painting/painter';
import {createRgbPainter} from '@skyperch/server/render/painting/rgbPainter';
import {createSandwichPainter} from '@skyperch/server/render/painting/sandwichPainter';
import type {Scene} from '@skyperch/server/render/painting/scene';
import {readSignals} from '@skyperch/server/render/painting/signals';
import {createDayNightPainter} from '@skyperch/server/render/painting/sunlight';
import {createTablePainter} from '@skyperch/server/render/painting/tablePainter';
import {createDayPainter} from '@skyperch/server/render/trueColor/dayPainter';
import {createNightPainter} from '@skyperch/server/render/trueColor/nightPainter';

export function createRecipePainter(scene: Scene, recipe: Recipe): RowPainter {
  switch (recipe.kind) {
    case 'table':
      return createTablePainter(recipe.table, readSignals(scene, recipe, [recipe.signal])[0]);
    case 'rgb':
      return createRgbPainter(scene, recipe);
    case 'sandwich':
      return createSandwichPainter(scene, recipe.table, recipe.warmest);
    case 'day-night':
      return createDayNightPainter(scene, {day: () => createRgbPainter(scene, recipe.day), night: () => createRgbPainter(scene, recipe.night)});
    case 'true-color':
      return createDayNightPainter(scene, {day: () => createDayPainter(scene), night: () => createNightPainter(scene)});
  }
}
