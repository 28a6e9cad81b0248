import type {CardContent, CardContext} from '@skyperch/app/components/cards/content/cardContent';
import type {PropertiesOf} from '@skyperch/domain/overlays/overlay';

const PATH_DESCRIPTIONS = {
  'past-track': 'The path that the center has taken so far.',
  'forecast-track': 'The most likely path of the center.',
  cone: 'The center stays inside the cone about two times in three. Wind, surge and rain reach well beyond it.',
};

export function describeCyclonePosition(position: PropertiesOf<'cyclone-position'>, {format}: CardContext): CardContent {
  return {
    facts: {
      Strength: position.category ? `Category ${position.category}` : position.classification,
      'Sustained wind': format.advisoryKnots(position.windKt),
      Gusts: format.advisoryKnots(position.gustKt),
      Pressure: format.hectopascals(position.pressureHpa),
      Moving: format.motion(position.motion),
      Advisory: position.phase === 'past' ? undefined : position.advisory,
    },
    times: {[position.phase === 'forecast' ? 'Forecast for' : 'As of']: position.time},
  };
}

export function describeCyclonePath({part, advisory}: PropertiesOf<'cyclone-path'>, {feature}: CardContext): CardContent {
  return {facts: {Advisory: advisory}, times: {Issued: feature.validFrom}, description: PATH_DESCRIPTIONS[part]};
}

export function describeCycloneCoast({event, stormName, advisory}: PropertiesOf<'cyclone-coast'>, {feature}: CardContext): CardContent {
  const strength = event.startsWith('Hurricane') ? 'Hurricane' : 'Tropical storm';
  const likelihood = event.endsWith('Warning') ? 'expected on this coast, generally within 36 hours' : 'possible on this coast, generally within 48 hours';
  return {facts: {Storm: stormName, Advisory: advisory}, times: {Issued: feature.validFrom}, description: `${strength} conditions are ${likelihood}.`};
}

export function describeDisturbance(disturbance: PropertiesOf<'disturbance'>, {format, feature}: CardContext): CardContent {
  return {
    facts: {'Within 2 days': format.percent(disturbance.twoDayPercent), 'Within 7 days': format.percent(disturbance.sevenDayPercent)},
    times: {Issued: feature.validFrom},
    description: 'The chance that a tropical cyclone forms in this area.',
  };
}
