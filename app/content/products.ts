import {AIR_TEXTS} from '@skyperch/app/content/products/air';
import {CHANNEL_TEXTS} from '@skyperch/app/content/products/channels';
import {CLOUD_TEXTS} from '@skyperch/app/content/products/clouds';
import {EVERYDAY_TEXTS} from '@skyperch/app/content/products/everyday';
import {HAZARD_TEXTS} from '@skyperch/app/content/products/hazards';
import type {ProductTexts} from '@skyperch/app/content/products/productText';
import {STORM_TEXTS} from '@skyperch/app/content/products/storms';
import type {ColorTableId} from '@skyperch/domain/colors/enhancements';
import {CHANNELS} from '@skyperch/domain/products/channels';
import type {Product, ProductGroup} from '@skyperch/domain/products/product';
import {recipeChannels} from '@skyperch/domain/products/recipe';

export const PRODUCT_TEXTS: ProductTexts = {...CHANNEL_TEXTS, ...EVERYDAY_TEXTS, ...STORM_TEXTS, ...CLOUD_TEXTS, ...AIR_TEXTS, ...HAZARD_TEXTS};

export const PRODUCT_GROUP_TITLES: Record<ProductGroup, string> = {
  channels: 'Channels',
  everyday: 'Everyday composites',
  storms: 'Storms',
  clouds: 'Cloud and fog',
  air: 'Air and moisture',
  hazards: 'Fire, dust and other plumes',
};

export const COLOR_TABLE_NAMES: Record<ColorTableId, string> = {standard: 'Standard', gray: 'Gray', dvorak: 'Dvorak', 'color-blind': 'Color-blind safe'};

/** Such as "Channel 13 · 10.3 µm" or "Channels 7, 13, 15". */
export function channelsText({channel, recipe}: Product): string {
  return channel ? `Channel ${channel} · ${CHANNELS[channel].wavelength} µm` : `Channels ${recipeChannels(recipe).join(', ')}`;
}
