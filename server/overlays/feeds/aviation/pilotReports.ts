import type {Intensity} from '@skyperch/domain/overlays/aviationProperties';
import {MINUTE} from '@skyperch/domain/time';
import {downloadList} from '@skyperch/server/overlays/feeds/aviation/service';
import {epochField, numberField, optional, textField} from '@skyperch/server/overlays/parsing/fields';
import {parseRecords} from '@skyperch/server/overlays/parsing/records';
import type {Feed, FeedRecord} from '@skyperch/server/overlays/polling/feed';
import {z} from 'zod';

const LIFETIME = 90 * MINUTE;
/** South, west, north and east, and hours. A reply stops at the newest 400 reports, which is far more than come in between two polls. */
const WESTERN_HEMISPHERE = '&bbox=-60,-180,80,0&age=2';

const WORST_FIRST: [RegExp, Intensity][] = [
  [/EXT/i, 'extreme'],
  [/SEV|HVY/i, 'severe'],
  [/MOD/i, 'moderate'],
  [/LGT/i, 'light'],
  [/TRC|TRACE/i, 'trace'],
  [/NEG|SMT/i, 'none'],
];

const [text, reading] = [optional(textField), optional(numberField)];
const reportSchema = z.object({
  obsTime: epochField,
  lat: numberField,
  lon: numberField,
  rawOb: textField,
  pirepType: text,
  acType: text,
  fltLvl: reading,
  tbInt1: text,
  tbInt2: text,
  icgInt1: text,
  icgInt2: text,
  temp: reading,
  wdir: reading,
  wspd: reading,
  wxString: text,
});

function worstOf(...codes: (string | undefined)[]): Intensity | undefined {
  return WORST_FIRST.find(([pattern]) => pattern.test(codes.join()))?.[1];
}

function parseReport(item: unknown): FeedRecord {
  const report = reportSchema.parse(item);
  const urgent = /urgent/i.test(report.pirepType ?? '');
  return {
    layerId: 'pireps',
    key: `${report.obsTime} ${report.rawOb}`,
    validFrom: report.obsTime,
    validTo: report.obsTime + LIFETIME,
    shape: {type: 'Point', coordinates: [report.lon, report.lat]},
    properties: {
      kind: 'pirep',
      title: urgent ? 'Urgent Pilot Report' : 'Pilot Report',
      urgent,
      aircraft: report.acType,
      altitudeFeet: report.fltLvl && report.fltLvl * 100,
      turbulence: worstOf(report.tbInt1, report.tbInt2),
      icing: worstOf(report.icgInt1, report.icgInt2),
      temperatureC: report.temp,
      windDirection: report.wdir,
      windKt: report.wspd,
      weather: report.wxString,
    },
    sections: [{heading: 'Report', text: report.rawOb}],
  };
}

export const PILOT_REPORTS: Feed = {
  name: 'pireps',
  layerIds: ['pireps'],
  interval: 5 * MINUTE,
  lists: 'recent',
  read: async poll => parseRecords(await downloadList(poll, 'pirep', WESTERN_HEMISPHERE), parseReport),
};
