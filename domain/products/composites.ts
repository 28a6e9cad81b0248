import {NIGHT_FOG_TABLE, SPLIT_WINDOW_TABLE, WINDOW_TABLES} from '@skyperch/domain/colors/enhancements';
import type {Channel} from '@skyperch/domain/products/channels';
import type {Product} from '@skyperch/domain/products/product';
import type {Gun, RgbRecipe, Signal} from '@skyperch/domain/products/recipe';

const band = (channel: Channel): Signal => ({kind: 'channel', channel});
const difference = (channel: Channel, minus: Channel): Signal => ({kind: 'difference', channel, minus});
const gun = (signal: Signal, from: number, to: number, gamma: number = 1): Gun => ({signal, from, to, gamma});
const rgb = (...guns: RgbRecipe['guns']): RgbRecipe => ({kind: 'rgb', guns, sunNormalized: true});

const CLOUD_PHASE_DISTINCTION = rgb(gun(band(13), 280.7, 219.6), gun(band(2), 0, 78), gun(band(5), 1, 59));
const NIGHT_MICROPHYSICS = rgb(gun(difference(15, 13), -6.7, 2.6), gun(difference(13, 7), -3.1, 5.2), gun(band(13), 243.6, 292.7));

export const COMPOSITES: Product[] = [
  {id: 'night-microphysics', name: 'Night Microphysics', group: 'everyday', recipe: NIGHT_MICROPHYSICS},
  {id: 'day-night-microphysics', name: 'Day/Night Microphysics', group: 'everyday', recipe: {kind: 'day-night', day: CLOUD_PHASE_DISTINCTION, night: NIGHT_MICROPHYSICS}},
  {id: 'sandwich', name: 'Sandwich', group: 'storms', recipe: {kind: 'sandwich', table: WINDOW_TABLES.standard, warmest: 248}, nightCounterpart: 'c13'},
  {id: 'air-mass', name: 'Air Mass', group: 'air', recipe: rgb(gun(difference(8, 10), -26.2, 0.6), gun(difference(12, 13), -43.2, 6.7), gun(band(8), 243.9, 208.5))},
  {id: 'night-fog', name: 'Night Fog', group: 'clouds', recipe: {kind: 'table', signal: difference(13, 7), table: NIGHT_FOG_TABLE}},
  {id: 'split-window', name: 'Split Window', group: 'hazards', recipe: {kind: 'table', signal: difference(13, 15), table: SPLIT_WINDOW_TABLE}},
];
