import {reflectanceTable, SHORTWAVE_TABLES, VAPOR_TABLES, WINDOW_TABLES, type ColorTableChoice} from '@skyperch/domain/colors/enhancements';
import {CHANNEL_NUMBERS, CHANNELS, isSolarChannel, type Channel} from '@skyperch/domain/products/channels';
import {COMPOSITES} from '@skyperch/domain/products/composites';
import type {Product} from '@skyperch/domain/products/product';

const BRIGHT_REFLECTANCE = reflectanceTable(120, [0, 25, 50, 75, 100]);
// Even thick cloud reflects little where water vapor or ice absorbs.
const DIM_REFLECTANCE = {4: reflectanceTable(50, [0, 10, 20, 30, 40]), 5: reflectanceTable(80, [0, 20, 40, 60]), 6: reflectanceTable(60, [0, 15, 30, 45])};

function infraredTables(channel: Channel): ColorTableChoice {
  if (channel === 7) return SHORTWAVE_TABLES;
  return channel <= 10 ? VAPOR_TABLES : WINDOW_TABLES;
}

function channelProduct(channel: Channel): Product {
  const row = {id: `c${String(channel).padStart(2, '0')}`, name: CHANNELS[channel].nickname, group: 'channels', channel} as const;
  const signal = {kind: 'channel', channel} as const;
  if (isSolarChannel(channel)) {
    const table = channel === 4 || channel === 5 || channel === 6 ? DIM_REFLECTANCE[channel] : BRIGHT_REFLECTANCE;
    return {...row, recipe: {kind: 'table', signal, table}, nightCounterpart: 'c13'};
  }
  const colorTables = infraredTables(channel);
  return {...row, recipe: {kind: 'table', signal, table: colorTables.standard}, colorTables};
}

export const DEFAULT_PRODUCT: Product = {id: 'true-color', name: 'True Color', group: 'everyday', recipe: {kind: 'true-color'}};

export const PRODUCTS: Product[] = [...CHANNEL_NUMBERS.map(channelProduct), DEFAULT_PRODUCT, ...COMPOSITES];

export function findProduct(id: string): Product | undefined {
  return PRODUCTS.find(product => product.id === id);
}
