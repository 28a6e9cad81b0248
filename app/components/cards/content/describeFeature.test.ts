import {decodeWeather, unwrapLines} from '@skyperch/app/components/cards/content/bulletinText';
import {describeFeature} from '@skyperch/app/components/cards/content/describeFeature';
import {createFormatter} from '@skyperch/app/components/cards/content/formatter';
import {describeGridValue} from '@skyperch/app/components/cards/content/grids';
import {findLayer} from '@skyperch/domain/layers/catalog';

const NOW = Date.parse('2027-05-06T20:30Z');

function createContext(units, validTo = null) {
  return {layer: findLayer('stations'), feature: {validFrom: '2027-05-06T19:45Z', validTo}, format: createFormatter(units), now: NOW};
}

test.each([
  [{kind: 'alert', gustKt: 52.1}, 'Gusts', '60 mph', '96 km/h'],
  [{kind: 'alert', motion: {heading: 85, speedKt: 43}}, 'Moving', 'E at 49 mph', 'E at 80 km/h'],
  [{kind: 'discussion', peakHail: '1.00-2.00 IN'}, 'Peak hail', '1.00–2.00 in', '25–51 mm'],
  [{kind: 'storm-report', hailInches: 1.75}, 'Size', '1.75 in', '44 mm'],
  [{kind: 'station', temperatureC: 0}, 'Temperature', '32 °F', '0 °C'],
  [{kind: 'station', windKt: 0}, 'Wind', 'Calm', 'Calm'],
  [{kind: 'station', windKt: 4}, 'Wind', 'Variable 5 mph', 'Variable 7 km/h'],
  [{kind: 'station', windKt: 10, windDirection: 360}, 'Wind', 'N 12 mph', 'N 19 km/h'],
  [{kind: 'station', altimeterInHg: 29.92}, 'Altimeter', '29.92 inHg', '1013 hPa'],
  [{kind: 'pirep', altitudeFeet: 10_000}, 'Altitude', '10,000 ft', '3,048 m'],
  [{kind: 'aviation-hazard', topFeet: 45_000, topAbove: true}, 'Top', 'Above 45,000 ft', 'Above 13,716 m'],
  [{kind: 'cyclone-position', windKt: 120}, 'Sustained wind', '140 mph', '220 km/h'],
])('%j has the fact %s: %s or %s', (properties, label, imperial, metric) => {
  expect(describeFeature(properties, createContext('imperial')).facts[label]).toBe(imperial);
  expect(describeFeature(properties, createContext('metric')).facts[label]).toBe(metric);
});

test.each([
  {validTo: '2027-05-06T21:00Z', endsAt: '2027-05-06T21:00Z', expected: undefined},
  {validTo: '2027-05-06T20:20Z', endsAt: '2027-05-06T21:00Z', expected: 'Updated or canceled 10 min ago'},
  {validTo: '2027-05-06T20:20Z', endsAt: '2027-05-06T20:20Z', expected: 'Expired 10 min ago'},
])('an alert version valid to $validTo that ends at $endsAt has the notice $expected', ({validTo, endsAt, expected}) => {
  expect(describeFeature({kind: 'alert', endsAt}, createContext('imperial', validTo)).notice).toBe(expected);
});

test.each([
  [{value: 50.8, unit: 'mm'}, '2.00 in'],
  [{value: 16, unit: '10⁻³/s'}, '16 × 10⁻³/s'],
  [{value: -10, unit: '°C'}, '−10.0 °C (14 °F)'],
  [{value: null, unit: 'dBZ', reason: 'none-detected'}, 'None detected'],
  [{value: null, unit: 'dBZ', reason: 'no-coverage'}, 'No coverage here'],
])('the grid value %j reads %s', (gridValue, expected) => {
  expect(describeGridValue(gridValue, {}, createFormatter('imperial')).facts.Value).toBe(expected);
});

test.each([
  ['-SN BR', 'light snow, mist'],
  ['+TSRA', 'thunderstorm with heavy rain'],
  ['-SHRA', 'light rain showers'],
  ['+FC', 'tornado or waterspout'],
  ['FV03SM', 'FV03SM'],
])('decodeWeather reads %s as %s', (code, expected) => {
  expect(decodeWeather(code)).toBe(expected);
});

test('unwrapLines joins wrapped lines and keeps bullets', () => {
  const longLine = '* At 315 PM CDT, a severe thunderstorm was located near Norman,';

  expect(unwrapLines(`${longLine}\n  moving east.\n${longLine}\n* Until 4 PM.`)).toBe(`${longLine} moving east.\n${longLine}\n* Until 4 PM.`);
});
