import {outlookLevels} from '@skyperch/domain/layers/outlookColors';
import {shapeSchema, type PropertiesOf} from '@skyperch/domain/overlays/overlay';
import {DAY, MINUTE, toIsoTime} from '@skyperch/domain/time';
import {stampTime} from '@skyperch/server/overlays/parsing/dates';
import {collectionSchema, readJson} from '@skyperch/server/overlays/parsing/formats';
import {parseRecords} from '@skyperch/server/overlays/parsing/records';
import type {Feed, Snapshot} from '@skyperch/server/overlays/polling/feed';
import {z} from 'zod';

const FILE_NAMES = {categorical: 'cat', tornado: 'torn', hail: 'hail', wind: 'wind', severe: 'prob'};
type Variable = keyof typeof FILE_NAMES;

const stampSchema = z.coerce.string().transform(stampTime);
const areaSchema = z.object({
  /** An outlook without areas is one feature with an empty collection. */
  geometry: z.union([shapeSchema, z.object({geometries: z.tuple([])}).transform(() => undefined)]),
  properties: z.object({LABEL: z.string().trim().toUpperCase(), ISSUE: stampSchema, VALID: stampSchema, EXPIRE: stampSchema}),
});

/** By label, because the numeric code is the same for the first intensity group and for 2 %. */
function classify(label: string, variable: Variable): Pick<PropertiesOf<'outlook'>, 'title' | 'label' | 'percent' | 'intensityGroup'> {
  const hazard = variable[0].toUpperCase() + variable.slice(1);
  if (label === 'SIGN') return {label, title: `Significant ${hazard} Risk`, intensityGroup: 1};
  if (/^CIG[1-3]$/.test(label)) return {label, title: `${hazard} Intensity Group ${label[3]}`, intensityGroup: Number(label[3])};

  const percent = Math.round(Number(label) * 100);
  if (percent > 0 && percent <= 100) return {label: `${percent}%`, title: `${percent}% ${hazard} Risk`, percent};

  const category = outlookLevels('categorical').find(level => level.label === label);
  if (!category) throw new Error(`${label} is not an outlook level`);
  return {label, title: label === 'TSTM' ? 'General Thunderstorms' : `${category.name} Risk`};
}

async function parseOutlook(body: Buffer, layerId: string, variable: Variable): Promise<Snapshot> {
  let dataTime: number | undefined;
  const parsed = await parseRecords(readJson(body, collectionSchema).features, (item, index) => {
    const {geometry: shape, properties} = areaSchema.parse(item);
    const {LABEL: label, ISSUE: issued, VALID: start, EXPIRE: end} = properties;
    dataTime = issued;
    return (
      shape && {
        layerId,
        key: `${variable} ${issued} ${index}`,
        series: variable,
        variant: variable,
        // An outlook shows from when it is issued until the next one, whichever day it forecasts.
        validFrom: issued,
        validTo: Math.min(end, issued + DAY),
        shape,
        properties: {kind: 'outlook', variable, ...classify(label, variable), startsAt: toIsoTime(start), endsAt: toIsoTime(end)},
      }
    );
  });
  return {...parsed, dataTime};
}

function outlookFeed(day: number, variable: Variable): Feed {
  const layerId = `outlook-day${day}`;
  // These files hold the intensity groups too, so the groups' own files are not read.
  const address = `https://www.spc.noaa.gov/products/outlook/day${day}otlk_${FILE_NAMES[variable]}.lyr.geojson`;
  return {
    name: `${layerId}-${variable}`,
    layerIds: [layerId],
    variable,
    interval: 5 * MINUTE,
    lists: 'present',
    read: async ({download}) => parseOutlook(await download(address), layerId, variable),
  };
}

export const OUTLOOKS: Feed[] = [
  ...[1, 2].flatMap(day => (['categorical', 'tornado', 'hail', 'wind'] as const).map(variable => outlookFeed(day, variable))),
  outlookFeed(3, 'categorical'),
  outlookFeed(3, 'severe'),
];
