import type {SoundingLevel} from '@skyperch/domain/analysis/sounding';

const ROWS = [
  [965, 380, 29, 21, 160, 15],
  [925, 755, 25.4, 19.5, 175, 27],
  [875, 1240, 20.8, 18, 195, 34],
  [850, 1490, 22, 11, 205, 35],
  [800, 2015, 20, 3, 220, 36],
  [700, 3150, 10.5, -4, 235, 40],
  [600, 4410, 0, -13, 245, 47],
  [500, 5845, -10.5, -24, 250, 55],
  [400, 7525, -22.5, -36, 255, 64],
  [300, 9570, -38, -50, 255, 78],
  [250, 10805, -47, -58, 260, 88],
  [200, 12250, -57, -68, 260, 84],
  [150, 14045, -62, -78, 260, 62],
  [100, 16535, -64, -85, 255, 35],
];

/** A synthetic capped, unstable profile with veering winds. */
export const SUPERCELL_PROFILE: SoundingLevel[] = ROWS.map(([pressure, height, temperature, dewpoint, windDirection, windSpeed]) => ({
  pressure,
  height,
  temperature,
  dewpoint,
  windDirection,
  windSpeed,
}));
