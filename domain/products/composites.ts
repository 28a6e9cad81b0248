import {NIGHT_FOG_TABLE, SPLIT_WINDOW_TABLE, WINDOW_TABLES} from '@skyperch/domain/colors/enhancements';
import type {Channel} from '@skyperch/domain/products/channels';
import type {Product, ProductGroup} from '@skyperch/domain/products/product';
import type {Gun, RgbRecipe, Signal} from '@skyperch/domain/products/recipe';

// The RGBs follow the WMO's standard recipes and the ranges that the National Weather Service tuned for this imager.

type Row = Omit<Product, 'group'>;

const band = (channel: Channel): Signal => ({kind: 'channel', channel});
const difference = (channel: Channel, minus: Channel): Signal => ({kind: 'difference', channel, minus});
const gun = (signal: Signal, from: number, to: number, gamma: number = 1): Gun => ({signal, from, to, gamma});
const rgb = (...guns: RgbRecipe['guns']): RgbRecipe => ({kind: 'rgb', guns, sunNormalized: true});

const CLOUD_PHASE_DISTINCTION = rgb(gun(band(13), 280.7, 219.6), gun(band(2), 0, 78), gun(band(5), 1, 59));
const NIGHT_MICROPHYSICS = rgb(gun(difference(15, 13), -6.7, 2.6), gun(difference(13, 7), -3.1, 5.2), gun(band(13), 243.6, 292.7));

const EVERYDAY: Row[] = [
  {id: 'day-cloud-phase-distinction', name: 'Day Cloud Phase Distinction', recipe: CLOUD_PHASE_DISTINCTION, nightCounterpart: 'night-microphysics'},
  {id: 'night-microphysics', name: 'Night Microphysics', recipe: NIGHT_MICROPHYSICS, dayCounterpart: 'day-cloud-phase-distinction'},
  {id: 'day-night-microphysics', name: 'Day/Night Microphysics', recipe: {kind: 'day-night', day: CLOUD_PHASE_DISTINCTION, night: NIGHT_MICROPHYSICS}},
  {id: 'day-land-cloud', name: 'Day Land Cloud', recipe: rgb(gun(band(5), 0, 97.5), gun(band(3), 0, 108.6), gun(band(2), 0, 100)), nightCounterpart: 'night-microphysics'},
];

const STORMS: Row[] = [
  {id: 'sandwich', name: 'Sandwich', recipe: {kind: 'sandwich', table: WINDOW_TABLES.standard, warmest: 248}, nightCounterpart: 'c13'},
  {
    id: 'day-convection',
    name: 'Day Convection',
    recipe: rgb(gun(difference(8, 10), -35, 5), gun(difference(7, 13), -5, 60, 0.5), gun(difference(5, 2), -75, 25)),
    nightCounterpart: 'overshooting-tops',
  },
  {
    id: 'day-convection-tropical',
    name: 'Day Convection, Tropical',
    recipe: rgb(gun(difference(8, 10), -35, 5), gun(difference(7, 13), -5, 75, 0.33), gun(difference(5, 2), -75, 25)),
    nightCounterpart: 'overshooting-tops',
  },
  {id: 'day-cloud-convection', name: 'Day Cloud Convection', recipe: rgb(gun(band(2), 0, 100, 1.7), gun(band(2), 0, 100, 1.7), gun(band(13), 323, 203)), nightCounterpart: 'c13'},
  {id: 'day-ocean-cloud-convection', name: 'Day Ocean Cloud Convection', recipe: rgb(gun(band(3), 0, 120), gun(band(3), 0, 120), gun(band(13), 173, 334)), nightCounterpart: 'c13'},
  {id: 'overshooting-tops', name: 'Overshooting Tops', recipe: rgb(gun(difference(8, 13), -25, 5), gun(difference(12, 13), -30, 25, 0.5), gun(band(8), 243, 190))},
];

const CLOUDS: Row[] = [
  {id: 'night-fog', name: 'Night Fog', recipe: {kind: 'table', signal: difference(13, 7), table: NIGHT_FOG_TABLE}, dayCounterpart: 'day-snow-fog'},
  {
    id: 'day-snow-fog',
    name: 'Day Snow-Fog',
    recipe: rgb(gun(band(3), 0, 100, 1.7), gun(band(5), 0, 70, 1.7), gun(difference(7, 13), 0, 30, 1.7)),
    nightCounterpart: 'night-microphysics',
  },
  {id: 'day-cloud-phase', name: 'Day Cloud Phase', recipe: rgb(gun(band(5), 0, 50), gun(band(6), 0, 50), gun(band(2), 0, 100)), nightCounterpart: 'night-microphysics'},
  {id: 'day-cloud-type', name: 'Day Cloud Type', recipe: rgb(gun(band(4), 0, 10, 1.5), gun(band(2), 0, 78), gun(band(5), 0, 59)), nightCounterpart: 'night-microphysics'},
  {
    id: 'day-microphysics',
    name: 'Day Microphysics',
    recipe: rgb(gun(band(3), 0, 100), gun({kind: 'shortwave-reflectance'}, 0, 60, 2.5), gun(band(13), 203, 323)),
    nightCounterpart: 'night-microphysics',
  },
  {
    id: 'night-microphysics-tropical',
    name: 'Night Microphysics, Tropical',
    recipe: rgb(gun(difference(15, 13), -7.1, 2.4), gun(difference(13, 7), -2.9, 1.1), gun(band(13), 273, 300)),
    dayCounterpart: 'day-microphysics',
  },
  {id: '24-hour-microphysics', name: '24-Hour Microphysics', recipe: rgb(gun(difference(15, 13), -7.1, 2.4), gun(difference(14, 11), 0.2, 5.2, 1.2), gun(band(13), 247.8, 303.1))},
];

const AIR: Row[] = [
  {id: 'air-mass', name: 'Air Mass', recipe: rgb(gun(difference(8, 10), -26.2, 0.6), gun(difference(12, 13), -43.2, 6.7), gun(band(8), 243.9, 208.5))},
  {id: 'air-mass-tropical', name: 'Air Mass, Tropical', recipe: rgb(gun(difference(8, 10), -26.2, 0.6), gun(difference(12, 13), -26.2, 27.4), gun(band(8), 243.9, 208.5))},
  {id: 'simple-water-vapor', name: 'Simple Water Vapor', recipe: rgb(gun(band(13), 278.96, 202.29, 2.86), gun(band(8), 242.67, 214.66, 2.5), gun(band(10), 261.03, 245.12, 2.5))},
  {
    id: 'differential-water-vapor',
    name: 'Differential Water Vapor',
    recipe: rgb(gun(difference(10, 8), 30, -3, 1.82), gun(band(10), 278.15, 213.15, 1.67), gun(band(8), 243.9, 208.5, 1.67)),
  },
];

const HAZARDS: Row[] = [
  // A fire's own glow is not sunlight, so scaling for a low sun would exaggerate it.
  {id: 'fire-temperature', name: 'Fire Temperature', recipe: {...rgb(gun(band(7), 273.15, 333.15, 0.4), gun(band(6), 0, 100), gun(band(5), 0, 75)), sunNormalized: false}},
  {id: 'day-fire', name: 'Day Fire', recipe: rgb(gun(band(7), 273, 333, 0.4), gun(band(3), 0, 100), gun(band(2), 0, 100)), nightCounterpart: 'fire-temperature'},
  {id: 'day-land-cloud-fire', name: 'Day Land Cloud Fire', recipe: rgb(gun(band(6), 0, 100), gun(band(3), 0, 100), gun(band(2), 0, 100)), nightCounterpart: 'fire-temperature'},
  {id: 'dust', name: 'Dust', recipe: rgb(gun(difference(15, 13), -6.7, 2.6), gun(difference(14, 11), -0.5, 20, 2.5), gun(band(13), 261.2, 288.7))},
  {id: 'dust-color-blind', name: 'Dust, Color-Blind', recipe: rgb(gun(difference(13, 11), 6, -0.5, 0.67), gun(difference(15, 13), -6, 2.5, 0.67), gun(band(13), 233, 313))},
  {id: 'split-window', name: 'Split Window', recipe: {kind: 'table', signal: difference(13, 15), table: SPLIT_WINDOW_TABLE}},
  {id: 'ash', name: 'Ash', recipe: rgb(gun(difference(15, 13), -6.7, 2.6), gun(difference(14, 11), -6, 6.3), gun(band(13), 243.6, 302.4))},
  {id: 'so2', name: 'Sulfur Dioxide', recipe: rgb(gun(difference(9, 10), -4, 2), gun(difference(13, 11), -4, 5), gun(band(13), 243, 303))},
  {
    id: 'blowing-snow',
    name: 'Blowing Snow',
    recipe: rgb(gun(band(2), 0, 50, 0.7), gun(band(5), 2, 20), gun(difference(7, 13), 0, 30, 0.7)),
    nightCounterpart: 'night-microphysics',
  },
  {id: 'sea-spray', name: 'Sea Spray', recipe: rgb(gun(difference(7, 13), 0, 5), gun(band(3), 1, 9, 1.67), gun(band(2), 2, 12, 1.67)), nightCounterpart: 'night-microphysics'},
  {id: 'rocket-plume-day', name: 'Rocket Plume, Day', recipe: rgb(gun(band(7), 273, 338), gun(band(8), 233, 253), gun(band(2), 0, 80)), nightCounterpart: 'rocket-plume-night'},
  {id: 'rocket-plume-night', name: 'Rocket Plume, Night', recipe: rgb(gun(band(7), 273, 338), gun(band(8), 220, 280), gun(band(10), 230, 290))},
];

const inGroup = (group: ProductGroup, rows: Row[]): Product[] => rows.map(row => ({...row, group}));

export const COMPOSITES: Product[] = [
  ...inGroup('everyday', EVERYDAY),
  ...inGroup('storms', STORMS),
  ...inGroup('clouds', CLOUDS),
  ...inGroup('air', AIR),
  ...inGroup('hazards', HAZARDS),
];
