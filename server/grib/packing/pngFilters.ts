import {GribError} from '@skyperch/server/grib/gribError';

// Each PNG filter stores a byte's difference from a prediction. `stride` is the distance in bytes to the pixel on the left.

function unfilterSub(row: Uint8Array, stride: number): void {
  for (let index = stride; index < row.length; index++) row[index] += row[index - stride];
}

function unfilterUp(row: Uint8Array, previousRow: Uint8Array): void {
  for (let index = 0; index < row.length; index++) row[index] += previousRow[index];
}

function unfilterAverage(row: Uint8Array, previousRow: Uint8Array, stride: number): void {
  for (let index = 0; index < stride; index++) row[index] += previousRow[index] >> 1;
  for (let index = stride; index < row.length; index++) row[index] += (row[index - stride] + previousRow[index]) >> 1;
}

function predictPaeth(left: number, above: number, aboveLeft: number): number {
  // The general rule gives the same result. This is the usual case in a mostly empty grid.
  if (above === aboveLeft) return left;
  const leftDistance = Math.abs(above - aboveLeft);
  const aboveDistance = Math.abs(left - aboveLeft);
  const aboveLeftDistance = Math.abs(left + above - 2 * aboveLeft);
  if (leftDistance <= aboveDistance && leftDistance <= aboveLeftDistance) return left;
  return aboveDistance <= aboveLeftDistance ? above : aboveLeft;
}

function unfilterPaeth(row: Uint8Array, previousRow: Uint8Array, stride: number): void {
  for (let index = 0; index < stride; index++) row[index] += previousRow[index];
  for (let index = stride; index < row.length; index++) row[index] += predictPaeth(row[index - stride], previousRow[index], previousRow[index - stride]);
}

/** Reverses the filter of `row` in place. `previousRow` is already unfiltered. */
export function unfilterRow(filterType: number, row: Uint8Array, previousRow: Uint8Array, stride: number): void {
  if (filterType === 1) unfilterSub(row, stride);
  else if (filterType === 2) unfilterUp(row, previousRow);
  else if (filterType === 3) unfilterAverage(row, previousRow, stride);
  else if (filterType === 4) unfilterPaeth(row, previousRow, stride);
  else if (filterType !== 0) throw new GribError(`PNG filter type ${filterType} is invalid`);
}
