import {latitudeSchema, longitudeSchema} from '@skyperch/domain/geo/coordinates';
import type {PropertiesOf} from '@skyperch/domain/overlays/overlay';
import {stationSchema} from '@skyperch/domain/overlays/surfaceProperties';
import {instantSchema, MINUTE} from '@skyperch/domain/time';
import {downloadCache, parseCacheRecord} from '@skyperch/server/overlays/feeds/aviation/service';
import {numberField, optional, textField} from '@skyperch/server/overlays/parsing/fields';
import {parseEach, parseRecords} from '@skyperch/server/overlays/parsing/records';
import type {Feed, FeedRecord, Poll, Snapshot} from '@skyperch/server/overlays/polling/feed';
import {z} from 'zod';

export const WITH_FLIGHT_CATEGORY = 'with-flight-category';
/** An hourly report stays until the next, even if that comes late. */
const LIFETIME = 90 * MINUTE;
const CELL_DEGREES = [8, 4, 2, 1, 0.5, 0.25];
const SKY_COVERS = stationSchema.shape.sky.unwrap().options;

const reading = optional(numberField);
export const airportSchema = z.object({station_id: textField, raw_text: textField, latitude: numberField.pipe(latitudeSchema), longitude: numberField.pipe(longitudeSchema)});
const metarSchema = airportSchema.extend({
  observation_time: instantSchema,
  temp_c: reading,
  dewpoint_c: reading,
  wind_dir_degrees: reading,
  wind_speed_kt: reading,
  wind_gust_kt: reading,
  altim_in_hg: reading,
  sea_level_pressure_mb: reading,
  visibility_statute_mi: optional(z.string().transform(parseFloat).pipe(z.number())),
  wx_string: optional(textField),
  sky_condition: optional(z.array(z.object({sky_cover: z.string().transform(cover => cover.replace(/SKC|NSC|NCD|CAVOK/, 'CLR')), cloud_base_ft_agl: reading}))),
  flight_category: optional(stationSchema.shape.flightCategory),
});
type Metar = z.infer<typeof metarSchema>;

/** Hands out ranks so that each one fills the gaps that the lower ones leave: a station gets that of the coarsest grid in which it is the first of its cell. */
function createRanker(): (metar: Metar) => number {
  const taken = new Set<string>();
  const ranksByStation = new Map<string, number>();
  return ({station_id: stationId, latitude, longitude}) => {
    const cells = CELL_DEGREES.map(size => `${size} ${Math.floor(latitude / size)} ${Math.floor(longitude / size)}`);
    const rank = ranksByStation.get(stationId) ?? cells.filter(cell => taken.has(cell)).length;
    ranksByStation.set(stationId, rank);
    cells.forEach(cell => taken.add(cell));
    return rank;
  };
}

function describeSky({sky_condition: layers = []}: Metar): Pick<PropertiesOf<'station'>, 'sky' | 'ceilingFeet'> {
  return {
    sky: SKY_COVERS.findLast(cover => layers.some(layer => layer.sky_cover === cover)),
    ceilingFeet: layers.find(layer => /BKN|OVC|OVX/.test(layer.sky_cover))?.cloud_base_ft_agl,
  };
}

function toRecord(metar: Metar, rank: number, nextMetar?: Metar): FeedRecord {
  const supersededAt = nextMetar?.station_id === metar.station_id ? nextMetar.observation_time : Infinity;
  return {
    layerId: 'stations',
    key: `${metar.station_id} ${metar.observation_time}`,
    series: metar.station_id,
    variant: metar.flight_category && WITH_FLIGHT_CATEGORY,
    rank,
    validFrom: metar.observation_time,
    validTo: Math.min(metar.observation_time + LIFETIME, supersededAt),
    shape: {type: 'Point', coordinates: [metar.longitude, metar.latitude]},
    properties: {
      kind: 'station',
      title: metar.station_id,
      rank,
      temperatureC: metar.temp_c,
      dewpointC: metar.dewpoint_c,
      // North is 360. Zero stands for calm or variable.
      windDirection: metar.wind_dir_degrees || undefined,
      windKt: metar.wind_speed_kt,
      gustKt: metar.wind_gust_kt,
      seaLevelHpa: metar.sea_level_pressure_mb,
      altimeterInHg: metar.altim_in_hg,
      visibilityMiles: metar.visibility_statute_mi,
      ...describeSky(metar),
      weather: metar.wx_string,
      flightCategory: metar.flight_category,
    },
    sections: [{heading: 'METAR', text: metar.raw_text}],
  };
}

async function readMetars(poll: Poll): Promise<Snapshot> {
  const metars = await parseEach(await downloadCache(poll, 'METAR'), xml => [parseCacheRecord(xml, metarSchema)]);
  // The order rests on the identifiers alone, so that ranks hold from poll to poll. Those with digits are small airfields.
  const order = ({station_id: id}: Metar): string => `${Number(/\d/.test(id))}${id}`;
  const rankOf = createRanker();
  const sorted = metars.records.sort((a, b) => order(a).localeCompare(order(b), 'en') || a.observation_time - b.observation_time);
  const {records, skipped} = await parseRecords(sorted, (metar, index) => toRecord(metar, rankOf(metar), sorted.at(index + 1)));
  return {records, skipped: metars.skipped + skipped};
}

export const METARS: Feed = {name: 'metars', layerIds: ['stations', 'flight-categories'], interval: 5 * MINUTE, lists: 'recent', read: readMetars};
