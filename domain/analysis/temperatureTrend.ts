import {MINUTE} from '@skyperch/domain/time';

const TREND_PERIOD = 15 * MINUTE;
const MIN_BASELINE = 9.5 * MINUTE;
const MAX_BASELINE = 36 * MINUTE;

/** `celsius` is null for a missing scan. */
export interface TemperatureSample {
  time: number;
  celsius: number | null;
}

/**
 * Returns the change in °C per 15 minutes up to `samples[index]`, measured from the sample nearest to 15 minutes earlier.
 * Returns null if no sample lies between `MIN_BASELINE` and `MAX_BASELINE` earlier.
 */
export function getTemperatureTrend(samples: TemperatureSample[], index: number): number | null {
  const {time, celsius} = samples[index];
  if (celsius === null) return null;
  const baseline = samples
    .flatMap(sample => (sample.celsius === null ? [] : [{duration: time - sample.time, change: celsius - sample.celsius}]))
    .filter(({duration}) => duration >= MIN_BASELINE && duration <= MAX_BASELINE)
    .sort((first, second) => Math.abs(first.duration - TREND_PERIOD) - Math.abs(second.duration - TREND_PERIOD))
    .at(0);
  return baseline ? (baseline.change * TREND_PERIOD) / baseline.duration : null;
}
