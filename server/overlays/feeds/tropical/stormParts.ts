import type {OverlayProperties, PropertiesOf} from '@skyperch/domain/overlays/overlay';
import {instantSchema, toIsoTime} from '@skyperch/domain/time';
import {advisoryField, type MapFields} from '@skyperch/server/overlays/feeds/tropical/mapService';
import {dayTimeNear, stampTime} from '@skyperch/server/overlays/parsing/dates';
import {knotsFromMph, numberField, optional, textField} from '@skyperch/server/overlays/parsing/fields';
import {z} from 'zod';

const CATEGORY_KNOTS = [64, 83, 96, 113, 137];
const CLASSIFICATIONS = new Map(
  Object.entries({
    TD: 'Tropical Depression',
    TS: 'Tropical Storm',
    HU: 'Hurricane',
    MH: 'Hurricane',
    TY: 'Typhoon',
    SD: 'Subtropical Depression',
    STD: 'Subtropical Depression',
    SS: 'Subtropical Storm',
    STS: 'Subtropical Storm',
    PC: 'Potential Tropical Cyclone',
    PTC: 'Post-Tropical Cyclone',
    EX: 'Extratropical Cyclone',
    LO: 'Low',
    DB: 'Disturbance',
    WV: 'Tropical Wave',
  }),
);
const COAST_EVENTS = new Map(Object.entries({TWA: 'Tropical Storm Watch', TWR: 'Tropical Storm Warning', HWA: 'Hurricane Watch', HWR: 'Hurricane Warning'}));
const PATH_NAMES = {'past-track': 'Past Track', 'forecast-track': 'Forecast Track', cone: 'Forecast Cone'};

export const stormSchema = z.object({
  id: textField.toLowerCase(),
  name: textField,
  classification: textField,
  lastUpdate: instantSchema,
  latitudeNumeric: numberField,
  longitudeNumeric: numberField,
  intensity: optional(numberField),
  pressure: optional(numberField),
  movementDir: optional(numberField),
  movementSpeed: optional(numberField.transform(knotsFromMph)),
  publicAdvisory: z.object({advNum: advisoryField}),
  windWatchesWarnings: optional(z.object({})),
});
export type Storm = z.infer<typeof stormSchema>;

export type DescribePart = (storm: Storm, fields: MapFields) => OverlayProperties | undefined;

function classify(code = '', windKt?: number): Pick<PropertiesOf<'cyclone-position'>, 'classification' | 'category' | 'windKt'> {
  const classification = CLASSIFICATIONS.get(code.toUpperCase()) ?? 'Cyclone';
  const category = CATEGORY_KNOTS.filter(least => classification === 'Hurricane' && (windKt ?? 0) >= least).length;
  return {classification, category: category || undefined, windKt};
}

/** A part keeps its own advisory's number, since the map service can lag behind the index. */
function identify(storm: Storm, fields?: MapFields, partName?: string): Pick<PropertiesOf<'cyclone-path'>, 'title' | 'stormId' | 'stormName' | 'advisory'> {
  const fullName = `${classify(storm.classification).classification} ${storm.name}`;
  return {title: partName ? `${fullName}: ${partName}` : fullName, stormId: storm.id, stormName: storm.name, advisory: fields?.advisnum ?? storm.publicAdvisory.advNum};
}

export function describeCenter(storm: Storm): OverlayProperties {
  const motion = storm.movementDir !== undefined && storm.movementSpeed ? {heading: storm.movementDir, speedKt: storm.movementSpeed} : undefined;
  return {
    kind: 'cyclone-position',
    ...identify(storm),
    phase: 'current',
    time: toIsoTime(storm.lastUpdate),
    ...classify(storm.classification, storm.intensity),
    pressureHpa: storm.pressure,
    motion,
  };
}

export const describePastPosition: DescribePart = (storm, fields) => {
  const time = toIsoTime(stampTime(String(fields.dtg)));
  return {kind: 'cyclone-position', ...identify(storm, fields, 'Past Position'), phase: 'past', time, ...classify(fields.stormtype, fields.intensity), pressureHpa: fields.mslp};
};

export const describeForecastPosition: DescribePart = (storm, fields) => {
  // The first point is the present position, which the index has sooner.
  if (fields.tau === 0) return undefined;
  const time = toIsoTime(dayTimeNear(fields.validtime ?? '', storm.lastUpdate));
  return {
    kind: 'cyclone-position',
    ...identify(storm, fields, 'Forecast'),
    phase: 'forecast',
    time,
    ...classify(fields.stormtype, fields.maxwind),
    gustKt: fields.gust,
    pressureHpa: fields.mslp,
  };
};

export function describePath(part: keyof typeof PATH_NAMES): DescribePart {
  return (storm, fields) => ({kind: 'cyclone-path', ...identify(storm, fields, PATH_NAMES[part]), part});
}

/** The service keeps a storm's last warnings after they end. One from the advisory before stands only while the index says that there are any. */
export const describeCoast: DescribePart = (storm, fields) => {
  const current = storm.publicAdvisory.advNum;
  const isLagging = storm.windWatchesWarnings !== undefined && parseInt(current) - parseInt(fields.advisnum ?? '') <= 1;
  if (fields.advisnum !== current && !isLagging) return undefined;

  const event = COAST_EVENTS.get(fields.tcww?.toUpperCase() ?? '');
  if (!event) throw new Error(`${fields.tcww} is not a watch or a warning`);
  return {kind: 'cyclone-coast', ...identify(storm, fields), title: event, event};
};
