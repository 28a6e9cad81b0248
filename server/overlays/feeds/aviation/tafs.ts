import {instantSchema, MINUTE} from '@skyperch/domain/time';
import {airportSchema} from '@skyperch/server/overlays/feeds/aviation/metars';
import {downloadCache, parseCacheRecord} from '@skyperch/server/overlays/feeds/aviation/service';
import {parseRecords} from '@skyperch/server/overlays/parsing/records';
import type {Feed, FeedRecord} from '@skyperch/server/overlays/polling/feed';

/** Never drawn: a forecast is read along with its station's METAR. */
export const TAF_LAYER = 'tafs';

const tafSchema = airportSchema.extend({issue_time: instantSchema, valid_time_to: instantSchema});

function parseTaf(xml: string): FeedRecord {
  const taf = parseCacheRecord(xml, tafSchema);
  const linePerPeriod = taf.raw_text.replace(/\s+/g, ' ').replace(/(?<!PROB\d\d) (?=FM\d{6}|TEMPO|BECMG|PROB\d\d)/g, '\n');
  return {
    layerId: TAF_LAYER,
    key: `${taf.station_id} ${taf.issue_time}`,
    series: taf.station_id,
    validFrom: taf.issue_time,
    validTo: taf.valid_time_to,
    shape: {type: 'Point', coordinates: [taf.longitude, taf.latitude]},
    properties: {kind: 'station', title: taf.station_id, rank: 0},
    sections: [{heading: 'TAF', text: linePerPeriod}],
  };
}

export const TAFS: Feed = {name: 'tafs', layerIds: [], interval: 10 * MINUTE, lists: 'recent', read: async poll => parseRecords(await downloadCache(poll, 'TAF'), parseTaf)};
