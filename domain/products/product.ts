import {colorTableIdSchema, type ColorTableChoice, type ColorTableId} from '@skyperch/domain/colors/enhancements';
import type {Channel} from '@skyperch/domain/products/channels';
import type {Recipe} from '@skyperch/domain/products/recipe';

export type ProductGroup = 'channels' | 'everyday' | 'storms' | 'clouds' | 'air' | 'hazards';

export interface Product {
  id: string;
  name: string;
  group: ProductGroup;
  recipe: Recipe;
  /** Set where the product is one channel as it is. */
  channel?: Channel;
  /** The tables that may take the place of the recipe's own. */
  colorTables?: ColorTableChoice;
  /** Set where the product needs daylight: the id of the one to offer after dark. */
  nightCounterpart?: string;
  /** Set where sunlight spoils the product: the id of the one to offer by day. */
  dayCounterpart?: string;
}

/** A choice that the product does not offer means its standard colors. */
export function effectiveColorTable(product: Product, chosen: string | undefined): ColorTableId {
  return product.colorTables ? colorTableIdSchema.catch('standard').parse(chosen) : 'standard';
}

export function productRecipe(product: Product, colorTable?: string): Recipe {
  const {recipe, colorTables} = product;
  return colorTables && 'table' in recipe ? {...recipe, table: colorTables[effectiveColorTable(product, colorTable)]} : recipe;
}
