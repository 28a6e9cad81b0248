import {ticksAt, type ColorStop, type ColorTable} from '@skyperch/domain/colors/colorTable';
import {createBandedTable, hideBelowMinimum} from '@skyperch/domain/grids/bandedTable';
import {createRange} from '@skyperch/domain/numbers';

/** Drawn where no radar can see, so that it is not mistaken for an area without echoes. */
export const NO_COVERAGE_COLOR = '#8c96a538';

const REFLECTIVITY_STOPS: ColorStop[] = [
  [5, '#5b8fc770'],
  [15, '#45b5d9d0'],
  [20, '#4ade6b'],
  [27.5, '#19a82c'],
  [32.5, '#0b7a1c'],
  [35, '#ffee33'],
  [42.5, '#ffb300'],
  [47.5, '#ff7300'],
  [50, '#f01616'],
  [57.5, '#990b0b'],
  [60, '#ff5cf0'],
  [67.5, '#8a2be2'],
  [70, '#ffffff'],
];

const HAIL_STOPS: ColorStop[] = [
  [2, '#4fd8ebb0'],
  [10, '#2b7bff'],
  [20, '#22c93b'],
  [25, '#ffee33'],
  [40, '#ff8800'],
  [50, '#f01616'],
  [70, '#ff5cf0'],
  [90, '#ffffff'],
];

const ROTATION_STOPS: ColorStop[] = [
  [4, '#8fb4d9a0'],
  [7, '#ffee33'],
  [10, '#ff8800'],
  [13, '#f01616'],
  [16, '#ff5cf0'],
  [20, '#66ffff'],
];

const FLASH_DENSITY_STOPS: ColorStop[] = [
  [1, '#3d3de0'],
  [4, '#19b5fe'],
  [12, '#2fe05a'],
  [32, '#ffee33'],
  [64, '#ff7300'],
  [96, '#f01616'],
  [128, '#ff5cf0'],
  [192, '#ffffff'],
];

/** Small flashes mark new, strong updrafts, so they get the brightest colors. */
const FLASH_AREA_STOPS: ColorStop[] = [
  [60, '#fde725'],
  [150, '#7ad151'],
  [300, '#22a884'],
  [600, '#2a788e'],
  [1500, '#5b2a9d'],
];

export const REFLECTIVITY_TABLE: ColorTable = hideBelowMinimum(
  createBandedTable({stops: REFLECTIVITY_STOPS, ticks: ticksAt([10, 20, 30, 40, 50, 60, 70]), unit: 'dBZ'}, createRange(5, 75, 2.5)),
);

export const HAIL_TABLE: ColorTable = hideBelowMinimum(createBandedTable({stops: HAIL_STOPS, ticks: ticksAt([10, 25, 50, 75]), unit: 'mm'}, [2, ...createRange(5, 100, 5)]));

/** Azimuthal shear below 0.004/s is mostly noise. */
export const ROTATION_TABLE: ColorTable = hideBelowMinimum(createBandedTable({stops: ROTATION_STOPS, ticks: ticksAt([5, 10, 15, 20]), unit: '10⁻³/s'}, createRange(4, 22, 1)));

export const FLASH_DENSITY_TABLE: ColorTable = createBandedTable(
  {stops: FLASH_DENSITY_STOPS, ticks: ticksAt([2, 8, 32, 128]), unit: 'per 5 min', logarithmic: true},
  [1, 2, 3, 4, 6, 8, 12, 16, 24, 32, 48, 64, 96, 128, 192, 256],
);

export const FLASH_AREA_TABLE: ColorTable = createBandedTable(
  {stops: FLASH_AREA_STOPS, ticks: ticksAt([100, 300, 600, 1200]), unit: 'km²', logarithmic: true},
  [60, 100, 150, 200, 300, 400, 600, 800, 1200, 1500, 2000],
);
