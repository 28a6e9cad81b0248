import type {ColorTable} from '@skyperch/domain/colors/colorTable';
import type {Channel} from '@skyperch/domain/products/channels';

/** One number for each pixel, in percent or kelvin. `shortwave-reflectance` is the sunlit part of channel 7, with its heat estimated from channel 13. */
export type Signal = {kind: 'channel'; channel: Channel} | {kind: 'difference'; channel: Channel; minus: Channel} | {kind: 'shortwave-reflectance'};

/** Its brightness is clamp((signal − from) / (to − from), 0, 1) ^ (1 / gamma). The range may fall. */
export interface Gun {
  signal: Signal;
  from: number;
  to: number;
  gamma: number;
}

export interface RgbRecipe {
  kind: 'rgb';
  guns: [red: Gun, green: Gun, blue: Gun];
  /** Whether channels 1 to 6 are first scaled to an overhead sun. */
  sunNormalized: boolean;
}

export type Recipe =
  | RgbRecipe
  | {kind: 'table'; signal: Signal; table: ColorTable}
  | {kind: 'true-color'}
  /** Channel 2 in gray, tinted with the table's color for channel 13 wherever that is at most `warmest` kelvin. */
  | {kind: 'sandwich'; table: ColorTable; warmest: number}
  /** Blended across the terminator. */
  | {kind: 'day-night'; day: RgbRecipe; night: RgbRecipe};

function signalChannels(signal: Signal): Channel[] {
  if (signal.kind === 'shortwave-reflectance') return [7, 13];
  return signal.kind === 'channel' ? [signal.channel] : [signal.channel, signal.minus];
}

function channelsRead(recipe: Recipe): Channel[] {
  switch (recipe.kind) {
    case 'table':
      return signalChannels(recipe.signal);
    case 'rgb':
      return recipe.guns.flatMap(gun => signalChannels(gun.signal));
    case 'true-color':
      return [1, 2, 3, 7, 13];
    case 'sandwich':
      return [2, 13];
    case 'day-night':
      return [...channelsRead(recipe.day), ...channelsRead(recipe.night)];
  }
}

/** The channels that a scan needs before the recipe can be drawn, ascending. */
export function recipeChannels(recipe: Recipe): Channel[] {
  return [...new Set(channelsRead(recipe))].sort((first, second) => first - second);
}
