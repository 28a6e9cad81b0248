import {decodeWeather} from '@skyperch/app/components/cards/content/bulletinText';
import type {CardContent, CardContext} from '@skyperch/app/components/cards/content/cardContent';
import {capitalize} from '@skyperch/app/utils/capitalize';
import type {PropertiesOf} from '@skyperch/domain/overlays/overlay';

const SKY_COVERS = {CLR: 'Clear', FEW: 'Few clouds', SCT: 'Scattered', BKN: 'Broken', OVC: 'Overcast', OVX: 'Obscured'};

const FRONT_DESCRIPTIONS = {
  cold: 'Colder air is advancing the way the triangles point.',
  warm: 'Warmer air is advancing the way the half circles point.',
  stationary: 'Two air masses meet here, and neither is advancing.',
  occluded: 'A cold front has caught up with a warm front and lifted the warm air off the ground.',
  trough: 'A line of low pressure, often with a wind shift. Drylines and outflow boundaries can be drawn this way too.',
};

export function describeStation(station: PropertiesOf<'station'>, {format, feature, layer}: CardContext): CardContent {
  const airFacts = {Temperature: format.celsius(station.temperatureC), Dewpoint: format.celsius(station.dewpointC)};
  const windFacts = {Wind: format.wind(station.windKt, station.windDirection), Gusts: format.knots(station.gustKt)};
  const skyFacts = {
    Sky: station.sky && SKY_COVERS[station.sky],
    Ceiling: format.feet(station.ceilingFeet),
    Visibility: format.miles(station.visibilityMiles),
    Weather: station.weather && capitalize(decodeWeather(station.weather)),
  };
  const altimeter = format.inchesOfMercury(station.altimeterInHg);
  const times = {Observed: feature.validFrom};

  if (layer.group === 'aviation') return {title: `${station.title}: ${station.flightCategory}`, facts: {...skyFacts, ...windFacts, ...airFacts, Altimeter: altimeter}, times};
  const pressureFacts = station.seaLevelHpa ? {Pressure: format.hectopascals(station.seaLevelHpa)} : {Altimeter: altimeter};
  return {title: `Station ${station.title}`, facts: {...airFacts, ...windFacts, ...pressureFacts, ...skyFacts}, times};
}

export function describeFront({front}: PropertiesOf<'front'>, {feature}: CardContext): CardContent {
  return {times: {Analyzed: feature.validFrom}, description: FRONT_DESCRIPTIONS[front]};
}

export function describePressureCenter({pressureHpa}: PropertiesOf<'pressure-center'>, {format, feature}: CardContext): CardContent {
  return {facts: {'Central pressure': format.hectopascals(pressureHpa)}, times: {Analyzed: feature.validFrom}};
}

export function describeFire(fire: PropertiesOf<'fire'>, {format, feature}: CardContext): CardContent {
  return {
    facts: {'Radiative power': format.quantity(fire.megawatts, 'MW', 1), Confidence: capitalize(fire.confidence), Satellite: fire.satellite},
    times: {Detected: feature.validFrom},
    description: 'A hot spot can also be a planned burn, a gas flare or a volcano.',
  };
}
