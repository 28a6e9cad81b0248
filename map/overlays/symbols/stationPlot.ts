import {STATION_PLOT_COLORS} from '@skyperch/domain/layers/symbolColors';
import type {PropertiesOf} from '@skyperch/domain/overlays/overlay';
import {toFahrenheit, type UnitSystem} from '@skyperch/domain/units';
import type {Surface} from '@skyperch/map/rendering/Surface';
import {COLORS} from '@skyperch/map/theme';
import type {Pixel} from 'ol/pixel.js';

type Station = PropertiesOf<'station'>;
type StationTexts = Partial<Record<keyof typeof STATION_PLOT_COLORS, string>>;

const SKY_RADIUS = 4.5;
const SKY_FRACTIONS = {CLR: 0, FEW: 0.25, SCT: 0.5, BKN: 0.75, OVC: 1};
const OBSCURED_SKY_PATH = 'M-3 -3L3 3M-3 3L3 -3';
const TEXT_SIZE = 11;
const TEXT_POSITIONS = [
  {field: 'temperature', offset: [-8, -8], align: 'right'},
  {field: 'dewpoint', offset: [-8, 9], align: 'right'},
  {field: 'pressure', offset: [8, -8], align: 'left'},
  {field: 'gust', offset: [8, 9], align: 'left'},
] as const;

function formatDegrees(celsius: number | undefined, units: UnitSystem): string | undefined {
  if (celsius === undefined) return undefined;
  return `${Math.round(units === 'metric' ? celsius : toFahrenheit(celsius))}`.replace('-', '−');
}

/** The standard three-digit code: 1013.2 hPa is "132". Without sea-level pressure, an altimeter setting of 29.92 is "A992". */
function formatPressure({seaLevelHpa, altimeterInHg}: Station): string | undefined {
  if (seaLevelHpa !== undefined) return `${Math.round(seaLevelHpa * 10)}`.slice(-3);
  return altimeterInHg === undefined ? undefined : `A${`${Math.round(altimeterInHg * 100)}`.slice(-3)}`;
}

export function formatStationTexts(station: Station, units: UnitSystem): StationTexts {
  return {
    temperature: formatDegrees(station.temperatureC, units),
    dewpoint: formatDegrees(station.dewpointC, units),
    pressure: formatPressure(station),
    gust: station.gustKt === undefined ? undefined : `G${Math.round(station.gustKt)}`,
  };
}

function drawRing(surface: Surface, pixel: Pixel, radius: number): void {
  surface.drawDot(pixel, radius, COLORS.text);
  surface.fillCircle(pixel, radius - 1, COLORS.page);
}

function drawSkyCover(surface: Surface, [x, y]: Pixel, sky: Station['sky']): void {
  // An empty circle would read as a clear sky.
  if (!sky) return surface.drawDot([x, y], 2, COLORS.secondaryText);
  drawRing(surface, [x, y], SKY_RADIUS);
  if (sky === 'OVX') return surface.drawAt([x, y], 0, () => surface.strokePaths([new Path2D(OBSCURED_SKY_PATH)], {color: COLORS.text, width: 1, casing: null}));

  const sector = new Path2D();
  sector.moveTo(x, y);
  sector.arc(x, y, SKY_RADIUS, -Math.PI / 2, (2 * SKY_FRACTIONS[sky] - 0.5) * Math.PI);
  surface.fillPath(sector, COLORS.text);
}

/** Draws all of a station model except the wind barb. */
export function drawStationPlot(surface: Surface, [x, y]: Pixel, station: Station, units: UnitSystem): void {
  const isCalm = station.windKt === 0;
  if (isCalm) drawRing(surface, [x, y], SKY_RADIUS + 2.5);
  drawSkyCover(surface, [x, y], station.sky);

  const texts = formatStationTexts(station, units);
  for (const {field, offset, align} of TEXT_POSITIONS) {
    const text = texts[field];
    if (text) surface.drawHaloText(text, [x + offset[0], y + offset[1]], {size: TEXT_SIZE, color: STATION_PLOT_COLORS[field], align});
  }
}
