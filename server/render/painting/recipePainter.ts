import type {Recipe} from '@skyperch/domain/products/recipe';
import type {RowPainter} from '@skyperch/server/render/painting/painter';
import {rgbPainter} from '@skyperch/server/render/painting/rgbPainter';
import {sandwichPainter} from '@skyperch/server/render/painting/sandwichPainter';
import type {Scene} from '@skyperch/server/render/painting/scene';
import {readSignals} from '@skyperch/server/render/painting/signals';
import {dayNightPainter} from '@skyperch/server/render/painting/sunlight';
import {tablePainter} from '@skyperch/server/render/painting/tablePainter';
import {dayPainter} from '@skyperch/server/render/trueColor/dayPainter';
import {nightPainter} from '@skyperch/server/render/trueColor/nightPainter';

export function recipePainter(scene: Scene, recipe: Recipe): RowPainter {
  switch (recipe.kind) {
    case 'table':
      return tablePainter(recipe.table, readSignals(scene, recipe, [recipe.signal])[0]);
    case 'rgb':
      return rgbPainter(scene, recipe);
    case 'sandwich':
      return sandwichPainter(scene, recipe.table, recipe.warmest);
    case 'day-night':
      return dayNightPainter(scene, {day: () => rgbPainter(scene, recipe.day), night: () => rgbPainter(scene, recipe.night)});
    case 'true-color':
      return dayNightPainter(scene, {day: () => dayPainter(scene), night: () => nightPainter(scene)});
  }
}
