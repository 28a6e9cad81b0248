import type {Satellite} from '@skyperch/domain/satellites';
import {DAY} from '@skyperch/domain/time';
import type {Settings} from '@skyperch/server/settings';

const START_STAMP = /_s(\d{4})(\d{3})(\d{2})(\d{2})(\d{2})(\d)_e\d+_c\d+\.nc$/;

export function goesHost(settings: Settings, satellite: Satellite): string {
  return `${satellite === 'east' ? settings.EAST_BUCKET : settings.WEST_BUCKET}.s3.amazonaws.com`;
}

/** Year, day of the year and hour, as in `2027/007/19`. */
export function goesHourFolder(instant: number): string {
  const date = new Date(instant);
  const dayOfYear = Math.floor((instant - Date.UTC(date.getUTCFullYear())) / DAY) + 1;
  return `${date.getUTCFullYear()}/${String(dayOfYear).padStart(3, '0')}/${String(date.getUTCHours()).padStart(2, '0')}`;
}

/** When the observation in a GOES file began. Null for any other key. */
export function goesStartTime(key: string): number | null {
  const stamp = START_STAMP.exec(key);
  if (!stamp) return null;
  const [year, dayOfYear, hour, minute, second, tenth] = stamp.slice(1).map(Number);
  return Date.UTC(year, 0, dayOfYear, hour, minute, second, tenth * 100);
}
