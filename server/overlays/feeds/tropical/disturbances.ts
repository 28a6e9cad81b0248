import {shapeSchema} from '@skyperch/domain/overlays/overlay';
import {HOUR, MINUTE, toIsoTime} from '@skyperch/domain/time';
import {findWrittenTime} from '@skyperch/server/overlays/parsing/dates';
import {optional, textField} from '@skyperch/server/overlays/parsing/fields';
import {readKmz} from '@skyperch/server/overlays/parsing/formats';
import {parseRecords} from '@skyperch/server/overlays/parsing/records';
import type {Feed, Poll, Snapshot} from '@skyperch/server/overlays/polling/feed';
import {kml} from '@tmcw/togeojson';
import {DOMParser} from '@xmldom/xmldom';
import {z} from 'zod';

const percentField = z
  .string()
  .transform(text => parseInt(text.replace(/near/i, '')))
  .pipe(z.number());
const fieldsSchema = z.object({Disturbance: textField, '2day_percentage': percentField, '7day_percentage': percentField, Discussion: optional(textField)});

function refuseXml(_level: string, message: string): never {
  throw new Error(`The tropical outlook is not sound XML: ${message}`);
}

/** Outlooks are issued from 15 May to 30 November. For the rest of the year the last one stands, and is not stale. */
function isInSeason(now: number): boolean {
  const day = toIsoTime(now).slice(5, 10);
  return day > '05-15' && day <= '11-30';
}

async function readOutlook({download, now}: Poll, basin: string): Promise<Snapshot> {
  const text = readKmz(await download(`https://www.nhc.noaa.gov/xgtwo/gtwo_${basin}.kmz`));
  const issued = findWrittenTime(text);
  if (issued === undefined) throw new Error('The tropical outlook has no date');

  const {features} = kml(new DOMParser({errorHandler: refuseXml}).parseFromString(text, 'text/xml'));
  const parsed = await parseRecords(features, ({geometry, properties}, index) => {
    // A quiet basin has points too, but they are only captions.
    if (!properties?.Disturbance) return undefined;
    const fields = fieldsSchema.parse(properties);
    const place = /^\d+\. ([^:]{1,80}):/.exec(fields.Discussion ?? '')?.[1];
    return {
      layerId: 'tropical',
      key: `${basin} ${issued} ${index}`,
      series: basin,
      validFrom: issued,
      validTo: issued + 12 * HOUR,
      shape: shapeSchema.parse(geometry),
      properties: {
        kind: 'disturbance',
        title: `Disturbance ${fields.Disturbance}${place ? `: ${place}` : ''}`,
        twoDayPercent: fields['2day_percentage'],
        sevenDayPercent: fields['7day_percentage'],
      },
      sections: fields.Discussion ? [{heading: 'Tropical Weather Outlook', text: fields.Discussion.replace(/ +/g, ' ')}] : undefined,
    };
  });
  return {...parsed, dataTime: isInSeason(now) ? issued : undefined};
}

export const DISTURBANCES: Feed[] = ['atl', 'pac'].map(basin => ({
  name: `tropical-outlook-${basin}`,
  layerIds: ['tropical'],
  interval: 10 * MINUTE,
  lists: 'present',
  read: poll => readOutlook(poll, basin),
}));
