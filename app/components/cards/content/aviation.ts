import {decodeWeather} from '@skyperch/app/components/cards/content/bulletinText';
import type {CardContent, CardContext} from '@skyperch/app/components/cards/content/cardContent';
import {capitalize} from '@skyperch/app/utils/capitalize';
import type {PropertiesOf} from '@skyperch/domain/overlays/overlay';

export function describePilotReport(report: PropertiesOf<'pirep'>, {format, feature}: CardContext): CardContent {
  return {
    facts: {
      Turbulence: capitalize(report.turbulence),
      Icing: capitalize(report.icing),
      Altitude: format.feet(report.altitudeFeet),
      Aircraft: report.aircraft,
      Temperature: format.celsius(report.temperatureC),
      Wind: format.wind(report.windKt, report.windDirection),
      Weather: report.weather && capitalize(decodeWeather(report.weather)),
    },
    times: {Reported: feature.validFrom},
  };
}

export function describeAviationHazard(hazard: PropertiesOf<'aviation-hazard'>, {format, feature}: CardContext): CardContent {
  const base = hazard.baseFeet === 0 ? 'Surface' : format.feet(hazard.baseFeet);
  const top = format.feet(hazard.topFeet);
  const heightFacts = hazard.hazard === 'freezing-level' && !top ? {Height: base} : {Base: base, Top: top && hazard.topAbove ? `Above ${top}` : top};
  return {facts: {...heightFacts, Moving: format.motion(hazard.motion), Detail: hazard.detail}, times: {From: feature.validFrom, Until: hazard.endsAt}};
}
