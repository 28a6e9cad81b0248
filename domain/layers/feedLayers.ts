import type {LayerVariable, ServedLayer} from '@skyperch/domain/layers/layer';
import {HOUR, MINUTE, SECOND} from '@skyperch/domain/time';

const SPC = 'NOAA Storm Prediction Center';
const AWC = 'NOAA Aviation Weather Center';

const VECTOR = {kind: 'vector', defaultOpacity: 1, refreshInterval: 5 * MINUTE, staleAfter: 30 * MINUTE} as const;
const HAZARD = {...VECTOR, group: 'hazards', credit: 'National Weather Service', refreshInterval: 30 * SECOND} as const;
const OUTLOOK = {...VECTOR, group: 'outlooks', credit: SPC, defaultOpacity: 0.8, staleAfter: 15 * HOUR} as const;

const CATEGORICAL: LayerVariable = {id: 'categorical', name: 'Categorical'};
const HAZARD_OUTLOOKS: LayerVariable[] = [CATEGORICAL, {id: 'tornado', name: 'Tornado'}, {id: 'hail', name: 'Hail'}, {id: 'wind', name: 'Wind'}];

export const FEED_LAYERS: ServedLayer[] = [
  {...HAZARD, id: 'warnings', name: 'Warnings', summary: 'Tornado, severe thunderstorm, flood and all other warnings', defaultOrder: 550},
  {...HAZARD, id: 'watches', name: 'Watches', summary: 'Where hazardous weather is possible, by county or zone', defaultOrder: 250},
  {...HAZARD, id: 'advisories', name: 'Advisories', summary: 'Advisories and statements for lesser hazards', defaultOrder: 240, defaultOpacity: 0.7},
  {...HAZARD, id: 'discussions', name: 'Mesoscale discussions', summary: 'Forecasters’ thinking on the next few hours', defaultOrder: 510, credit: SPC},
  {...OUTLOOK, id: 'outlook-day1', name: 'Day 1 outlook', summary: 'Today’s risk of severe storms', defaultOrder: 220, staleAfter: 9 * HOUR, variables: HAZARD_OUTLOOKS},
  {...OUTLOOK, id: 'outlook-day2', name: 'Day 2 outlook', summary: 'Tomorrow’s risk of severe storms', defaultOrder: 210, variables: HAZARD_OUTLOOKS},
  {
    ...OUTLOOK,
    id: 'outlook-day3',
    name: 'Day 3 outlook',
    summary: 'The risk of severe storms the day after tomorrow',
    defaultOrder: 200,
    variables: [CATEGORICAL, {id: 'severe', name: 'Any severe'}],
  },
  {
    ...VECTOR,
    id: 'probsevere',
    group: 'outlooks',
    name: 'ProbSevere',
    summary: 'Each storm’s chance of severe weather in the next hour',
    defaultOrder: 520,
    credit: 'NOAA and UW-CIMSS',
    refreshInterval: MINUTE,
    staleAfter: 15 * MINUTE,
  },
  {...VECTOR, id: 'storm-reports', group: 'outlooks', name: 'Storm reports', summary: 'Tornadoes, hail and wind reported in the past 24 hours', defaultOrder: 530, credit: SPC},
  {
    ...VECTOR,
    id: 'surface-analysis',
    group: 'surface',
    name: 'Surface analysis',
    summary: 'Fronts, troughs, highs and lows',
    defaultOrder: 410,
    credit: 'NOAA Weather Prediction Center',
    staleAfter: 6 * HOUR,
  },
  {...VECTOR, id: 'stations', group: 'surface', name: 'Station plots', summary: 'Temperature, dewpoint, wind, sky cover and pressure', defaultOrder: 450, credit: AWC},
  {
    ...VECTOR,
    id: 'flight-categories',
    group: 'aviation',
    name: 'Flight categories',
    summary: 'VFR to LIFR at each airport, with its METAR and TAF',
    defaultOrder: 440,
    credit: AWC,
  },
  {
    ...VECTOR,
    id: 'pireps',
    group: 'aviation',
    name: 'Pilot reports',
    summary: 'Turbulence and icing met in the past 90 minutes',
    defaultOrder: 460,
    credit: AWC,
    staleAfter: 2 * HOUR,
  },
  {
    ...VECTOR,
    id: 'sigmets',
    group: 'aviation',
    name: 'SIGMETs',
    summary: 'Thunderstorms, severe turbulence, severe icing and ash',
    defaultOrder: 270,
    credit: AWC,
    staleAfter: 4 * HOUR,
  },
  {
    ...VECTOR,
    id: 'airmets',
    group: 'aviation',
    name: 'G-AIRMETs',
    summary: 'Low ceilings, turbulence, icing and freezing levels',
    defaultOrder: 260,
    credit: AWC,
    staleAfter: 7 * HOUR,
    defaultOpacity: 0.8,
  },
  {
    ...VECTOR,
    id: 'fires',
    group: 'fires',
    name: 'Active fires',
    summary: 'Satellite detections of the past 24 hours, sized by power',
    defaultOrder: 430,
    credit: 'NASA FIRMS',
    refreshInterval: 15 * MINUTE,
    staleAfter: 18 * HOUR,
  },
  {
    ...VECTOR,
    id: 'tropical',
    group: 'tropical',
    name: 'Tropical cyclones',
    summary: 'Tracks, cones, coastal warnings and areas to watch',
    defaultOrder: 420,
    credit: 'NOAA National Hurricane Center',
    staleAfter: 8 * HOUR,
  },
];
