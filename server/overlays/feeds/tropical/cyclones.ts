import type {OverlayProperties, Shape} from '@skyperch/domain/overlays/overlay';
import {HOUR, MINUTE} from '@skyperch/domain/time';
import {downloadMapLayer, mapFeatureSchema} from '@skyperch/server/overlays/feeds/tropical/mapService';
import {
  describeCenter,
  describeCoast,
  describeForecastPosition,
  describePastPosition,
  describePath,
  stormSchema,
  type DescribePart,
  type Storm,
} from '@skyperch/server/overlays/feeds/tropical/stormParts';
import {readJson} from '@skyperch/server/overlays/parsing/formats';
import {joinParts, parseEach, parseRecords} from '@skyperch/server/overlays/parsing/records';
import type {Feed, FeedRecord, Poll, Snapshot} from '@skyperch/server/overlays/polling/feed';
import {z} from 'zod';

/** Advisories come every six hours. This bridges one that is missed. */
const LIFETIME = 12 * HOUR;

const MAP_LAYERS: [layer: number, describe: DescribePart][] = [
  [7, describePath('cone')],
  [11, describePath('past-track')],
  [6, describePath('forecast-track')],
  [8, describeCoast],
  [10, describePastPosition],
  [5, describeForecastPosition],
];

const indexSchema = z.object({activeStorms: z.array(z.unknown())});

async function readCyclones(poll: Poll): Promise<Snapshot> {
  const {activeStorms} = readJson(await poll.download('https://www.nhc.noaa.gov/CurrentStorms.json'), indexSchema);
  const {records: storms, skipped} = await parseEach(activeStorms, item => [stormSchema.parse(item)]);
  if (storms.length === 0) return {records: [], skipped};

  const toRecord = (storm: Storm, part: number | 'center', shape: Shape, properties: OverlayProperties): FeedRecord => ({
    layerId: 'tropical',
    key: JSON.stringify([storm.lastUpdate, properties, shape]),
    series: `${storm.id} ${part}`,
    // An advisory comes out before its nominal time.
    validFrom: Math.min(storm.lastUpdate, poll.now),
    validTo: storm.lastUpdate + LIFETIME,
    shape,
    properties,
  });
  const mapParts = MAP_LAYERS.map(async ([layer, describe]) =>
    parseRecords(await downloadMapLayer(poll, layer), item => {
      const {geometry, properties: fields} = mapFeatureSchema.parse(item);
      const storm = storms.find(({id}) => fields.idp_source.startsWith(id));
      const properties = storm && describe(storm, fields);
      return properties && toRecord(storm, layer, geometry, properties);
    }),
  );
  const centers = parseRecords(storms, storm => toRecord(storm, 'center', {type: 'Point', coordinates: [storm.longitudeNumeric, storm.latitudeNumeric]}, describeCenter(storm)));
  const joined = await joinParts([...mapParts, centers]);
  return {...joined, skipped: skipped + joined.skipped};
}

export const CYCLONES: Feed = {name: 'cyclones', layerIds: ['tropical'], interval: 5 * MINUTE, lists: 'present', read: readCyclones};
