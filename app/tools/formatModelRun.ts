import {formatUtc} from '@skyperch/app/utils/formatTime';
import {HOUR} from '@skyperch/domain/time';

/** "RAP 2 h forecast for May 6, 21:00 UTC" */
export function formatModelRun({runTime, validTime}: {runTime: string; validTime: string}): string {
  const leadHours = Math.round((Date.parse(validTime) - Date.parse(runTime)) / HOUR);
  return `RAP ${leadHours === 0 ? 'analysis' : `${leadHours} h forecast`} for ${formatUtc(validTime, 'MMM d, HH:mm')}`;
}
