import {RADIANS_PER_DEGREE} from '@skyperch/domain/numbers';
import {shapeSchema, type PropertiesOf, type Shape} from '@skyperch/domain/overlays/overlay';
import type {Motion} from '@skyperch/domain/overlays/severeProperties';
import {KNOTS_PER_METER_PER_SECOND} from '@skyperch/domain/units';
import {numberField, optional} from '@skyperch/server/overlays/parsing/fields';
import {collectionSchema, readJson} from '@skyperch/server/overlays/parsing/formats';
import {parseEach} from '@skyperch/server/overlays/parsing/records';
import type {Parsed} from '@skyperch/server/overlays/polling/feed';
import {tidyShape} from '@skyperch/server/overlays/shapes/shapes';
import {z} from 'zod';

const reading = optional(numberField);
const modelSchema = z.looseObject({PROB: numberField.pipe(z.number().min(0).max(100))});
const stormSchema = z.object({
  geometry: shapeSchema,
  /** Versions 2 and 3 both have the chances here. Version 2's `PS` property is another number. */
  models: z.object({probsevere: modelSchema, probhail: modelSchema, probwind: modelSchema, probtor: modelSchema}),
  properties: z.object({ID: numberField.transform(String), MESH: reading, FLASH_RATE: reading, MUCAPE: reading, EBSHEAR: reading, MOTION_EAST: reading, MOTION_SOUTH: reading}),
});

export interface TrackedStorm {
  geometry: Shape;
  properties: PropertiesOf<'probsevere'>;
  /** The model's own account of its inputs. */
  readout: string;
}

function toMotion(east = 0, south = 0): Motion | undefined {
  const speedKt = Math.round(Math.hypot(east, south) * KNOTS_PER_METER_PER_SECOND);
  return speedKt > 0 ? {heading: Math.round(Math.atan2(east, -south) / RADIANS_PER_DEGREE + 360) % 360, speedKt} : undefined;
}

function parseStorm(item: unknown): TrackedStorm {
  const {geometry, models, properties: fields} = stormSchema.parse(item);
  return {
    geometry: tidyShape(geometry),
    properties: {
      kind: 'probsevere',
      title: `ProbSevere ${models.probsevere.PROB}%`,
      stormId: fields.ID,
      severePercent: models.probsevere.PROB,
      hailPercent: models.probhail.PROB,
      windPercent: models.probwind.PROB,
      tornadoPercent: models.probtor.PROB,
      hailInches: fields.MESH,
      flashesPerMinute: fields.FLASH_RATE,
      cape: fields.MUCAPE,
      shearKt: fields.EBSHEAR,
      motion: toMotion(fields.MOTION_EAST, fields.MOTION_SOUTH),
    },
    readout: Object.keys(models.probsevere)
      .filter(name => name.startsWith('LINE'))
      .sort()
      .map(name => models.probsevere[name])
      .join('\n'),
  };
}

/** The likeliest storms come first. */
export async function parseProbSevere(body: Uint8Array): Promise<Parsed<TrackedStorm>> {
  const {records, skipped} = await parseEach(readJson(body, collectionSchema).features, item => [parseStorm(item)]);
  return {records: records.sort((a, b) => b.properties.severePercent - a.properties.severePercent), skipped};
}
