import {HOUR, instantSchema, MINUTE, toIsoTime} from '@skyperch/domain/time';
import {hazardShape, nameHazard, pathsSchema} from '@skyperch/server/overlays/feeds/aviation/hazards';
import {downloadList} from '@skyperch/server/overlays/feeds/aviation/service';
import {epochField, numberField, optional, textField} from '@skyperch/server/overlays/parsing/fields';
import {parseRecords} from '@skyperch/server/overlays/parsing/records';
import type {Feed, FeedRecord} from '@skyperch/server/overlays/polling/feed';
import {z} from 'zod';

/** A G-AIRMET is a series of snapshots this far apart, and the list holds the current one. */
const SNAPSHOT_STEP = 3 * HOUR;

const heightField = optional(z.union([z.literal('SFC').transform(() => 0), numberField.transform(hundreds => hundreds * 100)]));
const airmetSchema = z.object({
  hazard: textField.toUpperCase(),
  issueTime: epochField,
  validTime: instantSchema,
  coords: pathsSchema,
  geom: optional(textField),
  severity: optional(textField),
  due_to: optional(textField),
  level: heightField,
  base: heightField,
  top: heightField,
});

function parseAirmet(item: unknown, now: number): FeedRecord {
  const airmet = airmetSchema.parse(item);
  const {hazard, name} = nameHazard(airmet.hazard);
  const validTo = airmet.validTime + SNAPSHOT_STEP;
  const detail = [airmet.severity, airmet.due_to].join(' ').trim() || undefined;
  return {
    layerId: 'airmets',
    key: JSON.stringify(airmet),
    series: airmet.hazard,
    validFrom: Math.max(airmet.issueTime, Math.min(airmet.validTime - SNAPSHOT_STEP / 2, now)),
    validTo,
    // A freezing level that closes on itself is listed as an area, but is still a contour.
    shape: hazardShape(airmet.coords, airmet.hazard === 'FZLVL' ? 'LINE' : airmet.geom),
    properties: {kind: 'aviation-hazard', title: `G-AIRMET: ${name}`, hazard, detail, baseFeet: airmet.level ?? airmet.base, topFeet: airmet.top, endsAt: toIsoTime(validTo)},
  };
}

export const AIRMETS: Feed = {
  name: 'airmets',
  layerIds: ['airmets'],
  interval: 5 * MINUTE,
  lists: 'present',
  read: async poll => parseRecords(await downloadList(poll, 'gairmet'), item => parseAirmet(item, poll.now)),
};
