import {COMPASS_POINTS} from '@skyperch/domain/geo/compass';
import type {Motion} from '@skyperch/domain/overlays/severeProperties';
import {MINUTE, toIsoTime} from '@skyperch/domain/time';
import {hazardShape, nameHazard, pathsSchema} from '@skyperch/server/overlays/feeds/aviation/hazards';
import {downloadList} from '@skyperch/server/overlays/feeds/aviation/service';
import {epochField, numberField, optional, textField} from '@skyperch/server/overlays/parsing/fields';
import {parseRecords} from '@skyperch/server/overlays/parsing/records';
import type {Feed, FeedRecord} from '@skyperch/server/overlays/polling/feed';
import {z} from 'zod';

const [text, reading] = [optional(textField), optional(numberField)];
const commonSchema = z.object({seriesId: textField, hazard: textField, validTimeFrom: epochField, validTimeTo: epochField, coords: pathsSchema, geom: text, qualifier: text});
const domesticSchema = commonSchema.extend({rawAirSigmet: textField, alphaChar: text, altitudeLow1: reading, altitudeHi1: reading, movementDir: reading, movementSpd: reading});
const internationalSchema = commonSchema.extend({rawSigmet: textField, firId: text, base: reading, top: reading, dir: text, spd: reading});

/** What the two lists spell differently. */
interface Details {
  raw: string;
  series: string;
  baseFeet?: number;
  topFeet?: number;
  motion?: Motion;
}

function toRecord(sigmet: z.infer<typeof commonSchema>, {raw, series, ...details}: Details): FeedRecord {
  const {hazard, name} = nameHazard(sigmet.hazard);
  return {
    layerId: 'sigmets',
    key: `${series} ${sigmet.seriesId} ${sigmet.validTimeFrom} ${sigmet.coords.join()}`,
    series,
    validFrom: sigmet.validTimeFrom,
    validTo: sigmet.validTimeTo,
    shape: hazardShape(sigmet.coords, sigmet.geom),
    properties: {
      kind: 'aviation-hazard',
      title: `SIGMET ${sigmet.seriesId}: ${name}`,
      hazard,
      detail: sigmet.qualifier,
      ...details,
      topAbove: /TOPS?\s+ABV/i.test(raw) || undefined,
      endsAt: toIsoTime(sigmet.validTimeTo),
    },
    sections: [{heading: 'SIGMET', text: raw}],
  };
}

/** Its direction is where the weather comes from. */
function parseDomestic(item: unknown): FeedRecord {
  const sigmet = domesticSchema.parse(item);
  const motion = sigmet.movementDir !== undefined && sigmet.movementSpd ? {heading: (sigmet.movementDir + 180) % 360, speedKt: sigmet.movementSpd} : undefined;
  return toRecord(sigmet, {raw: sigmet.rawAirSigmet, series: `${sigmet.hazard} ${sigmet.alphaChar}`, baseFeet: sigmet.altitudeLow1, topFeet: sigmet.altitudeHi1, motion});
}

/** Its direction is where the weather goes. */
function parseInternational(item: unknown): FeedRecord {
  const sigmet = internationalSchema.parse(item);
  const point = COMPASS_POINTS.indexOf(sigmet.dir ?? '');
  const motion = point >= 0 && sigmet.spd ? {heading: point * 22.5, speedKt: sigmet.spd} : undefined;
  return toRecord(sigmet, {raw: sigmet.rawSigmet, series: `${sigmet.firId} ${sigmet.seriesId}`, baseFeet: sigmet.base, topFeet: sigmet.top, motion});
}

function sigmetFeed(name: string, product: string, parse: (item: unknown) => FeedRecord): Feed {
  return {name, layerIds: ['sigmets'], interval: 5 * MINUTE, lists: 'present', read: async poll => parseRecords(await downloadList(poll, product), parse)};
}

export const SIGMETS: Feed[] = [sigmetFeed('sigmets-domestic', 'airsigmet', parseDomestic), sigmetFeed('sigmets-international', 'isigmet', parseInternational)];
