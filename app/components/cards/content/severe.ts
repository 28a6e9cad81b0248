import type {CardContent, CardContext} from '@skyperch/app/components/cards/content/cardContent';
import {capitalize} from '@skyperch/app/utils/capitalize';
import {formatAge} from '@skyperch/app/utils/formatTime';
import type {PropertiesOf} from '@skyperch/domain/overlays/overlay';

const OUTLOOK_CATEGORIES: Partial<Record<string, {level?: string; description: string}>> = {
  TSTM: {description: 'Thunderstorms are possible, but severe ones are not expected.'},
  MRGL: {level: '1 of 5', description: 'Isolated severe storms are possible.'},
  SLGT: {level: '2 of 5', description: 'Scattered severe storms are possible.'},
  ENH: {level: '3 of 5', description: 'Numerous severe storms are possible.'},
  MDT: {level: '4 of 5', description: 'Widespread severe storms are likely.'},
  HIGH: {level: '5 of 5', description: 'A severe weather outbreak is expected.'},
};

/** A loop shows past versions of a hazard, which must not be read as current. */
function describeEnd(endsAt: string, {feature: {validTo}, now}: CardContext): string | undefined {
  if (validTo === null || Date.parse(validTo) > now) return undefined;
  return Date.parse(validTo) < Date.parse(endsAt) ? `Updated or canceled ${formatAge(validTo, now)}` : `Expired ${formatAge(validTo, now)}`;
}

export function describeAlert(alert: PropertiesOf<'alert'>, context: CardContext): CardContent {
  const {format, feature, now} = context;
  return {
    notice: describeEnd(alert.endsAt, context) ?? (alert.emergency ? 'Life-threatening. Act now.' : undefined),
    facts: {
      Tornado: capitalize(alert.tornado),
      'Damage threat': capitalize(alert.damageThreat),
      Hail: format.inches(alert.hailInches),
      Gusts: format.knots(alert.gustKt),
      Moving: format.motion(alert.motion),
    },
    times: {Starts: Date.parse(alert.startsAt) > now ? alert.startsAt : undefined, Until: alert.endsAt, Issued: feature.validFrom},
    description: [alert.office, alert.area].filter(Boolean).join(' · '),
  };
}

export function describeDiscussion(discussion: PropertiesOf<'discussion'>, context: CardContext): CardContent {
  const {format, feature} = context;
  return {
    notice: describeEnd(discussion.endsAt, context),
    facts: {
      Concerning: discussion.concerning?.replace(/\.\.\.$/, '').replaceAll('...', ' · '),
      'Chance of a watch': format.percent(discussion.watchPercent),
      'Peak tornado': format.issuedRange(discussion.peakTornado),
      'Peak gust': format.issuedRange(discussion.peakGust),
      'Peak hail': format.issuedRange(discussion.peakHail),
    },
    times: {Issued: feature.validFrom, Until: discussion.endsAt},
    description: discussion.summary ?? capitalize(discussion.area),
  };
}

function explainOutlook({variable, label, intensityGroup}: PropertiesOf<'outlook'>): string {
  if (intensityGroup) return 'Hatching shows how strong the hazard could be if it occurs, not how likely it is.';
  const hazard = {tornado: 'a tornado', hail: 'severe hail', wind: 'damaging wind'}[variable] ?? 'severe weather';
  return OUTLOOK_CATEGORIES[label]?.description ?? `The chance of ${hazard} within 25 mi (40 km) of any point.`;
}

export function describeOutlook(outlook: PropertiesOf<'outlook'>, {format, feature, layer}: CardContext): CardContent {
  return {
    facts: {Forecast: layer.name, Level: OUTLOOK_CATEGORIES[outlook.label]?.level, Chance: format.percent(outlook.percent)},
    times: {From: outlook.startsAt, Until: outlook.endsAt, Issued: feature.validFrom},
    description: explainOutlook(outlook),
  };
}

export function describeProbSevere(storm: PropertiesOf<'probsevere'>, {format, feature}: CardContext): CardContent {
  return {
    facts: {
      Tornado: format.percent(storm.tornadoPercent),
      Hail: format.percent(storm.hailPercent),
      Wind: format.percent(storm.windPercent),
      Moving: format.motion(storm.motion),
      MESH: format.inches(storm.hailInches),
      'Flashes/min': storm.flashesPerMinute?.toString(),
      MUCAPE: format.quantity(storm.cape, 'J/kg'),
      Shear: format.knots(storm.shearKt),
    },
    times: {'For the hour from': feature.validFrom},
  };
}

export function describeStormReport(report: PropertiesOf<'storm-report'>, {format, feature}: CardContext): CardContent {
  return {
    facts: {Size: format.inches(report.hailInches), Gust: format.knots(report.gustKt), Rating: report.rating, Place: `${report.place}, ${report.state}`, County: report.county},
    times: {Occurred: feature.validFrom},
    description: report.remarks,
  };
}
