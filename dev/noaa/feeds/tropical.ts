import {FEED_ADDRESSES} from '@skyperch/dev/noaa/feeds/addresses';
import {
  createLine,
  createOval,
  createPoint,
  createPolygon,
  formatAscTime,
  formatTimestamp,
  padNumber,
  writeCollection,
  writeKmz,
  type FeedFiles,
} from '@skyperch/dev/noaa/feeds/writing';
import {lengthOf, movedBy, offsetFrom, turned} from '@skyperch/dev/noaa/scene/plane';
import {hurricaneAt} from '@skyperch/dev/noaa/scene/weather';
import type {LatLon} from '@skyperch/domain/geo/coordinates';
import {createRange, RADIANS_PER_DEGREE} from '@skyperch/domain/numbers';
import {floorTime, HOUR, toIsoTime} from '@skyperch/domain/time';
import {KILOMETERS_PER_MILE} from '@skyperch/domain/units';

const ADVISORY_STEP = 3 * HOUR;
const FORECAST_HOURS = 36;
const COASTS = {
  HWA: [
    {lat: 26.9, lon: -77.6},
    {lat: 26.5, lon: -77},
    {lat: 25.9, lon: -77.2},
  ],
  TWR: [
    {lat: 25.5, lon: -76.7},
    {lat: 25.1, lon: -76.1},
    {lat: 24.2, lon: -75.3},
    {lat: 22.9, lon: -74.8},
  ],
};

function createCycloneFiles(issued: number): FeedFiles {
  const {name, center, windKt, pressureHpa} = hurricaneAt(issued);
  const [id, advisory] = [`al09${formatTimestamp(issued, 0, 4)}`, 1 + (Math.floor(issued / ADVISORY_STEP) % 60)];
  const getCenter = (hours: number): LatLon => hurricaneAt(issued + hours * HOUR).center;
  const getCourse = (hours: number): number => {
    const {east, north} = offsetFrom(getCenter(hours), getCenter(hours + 1));
    return Math.atan2(north, east);
  };
  const getConeEdge = (hours: number, halfTurns: number): LatLon => movedBy(getCenter(hours), turned({east: 15 + 2.6 * hours, north: 0}, getCourse(hours) + halfTurns * Math.PI));
  const forecastHours = createRange(0, FORECAST_HOURS, 2);
  const cone = [
    ...forecastHours.map(hours => getConeEdge(hours, -0.5)),
    ...createRange(-4, 4).map(step => getConeEdge(FORECAST_HOURS, step / 10)),
    ...forecastHours.toReversed().map(hours => getConeEdge(hours, 0.5)),
    getConeEdge(0, -0.5),
  ];

  const createFeature = (geometry: object, fields?: object): object => ({
    geometry,
    properties: {idp_source: `${id}-${padNumber(advisory, 3)}`, advisnum: String(advisory), ...fields},
  });
  const createPositionFeature = (hours: number): object => {
    const [time, wind] = [issued + hours * HOUR, windKt - 10 * Math.round(Math.abs(hours) / 7)];
    const fields =
      hours < 0
        ? {dtg: Number(formatTimestamp(time, 0, 10)), intensity: wind, mslp: pressureHpa - hours}
        : {tau: hours, validtime: `${formatTimestamp(time, 6, 8)}/${formatTimestamp(time, 8, 12)}`, maxwind: wind, gust: wind + 25, mslp: 9999};
    return createFeature(createPoint(getCenter(hours)), {stormtype: wind < 64 ? 'TS' : 'HU', ...fields});
  };
  const storm = {
    id,
    name,
    classification: 'HU',
    intensity: String(windKt),
    pressure: String(pressureHpa),
    latitudeNumeric: center.lat,
    longitudeNumeric: center.lon,
    movementDir: Math.round(450 - getCourse(0) / RADIANS_PER_DEGREE) % 360,
    movementSpeed: Math.round(lengthOf(offsetFrom(center, getCenter(1))) / KILOMETERS_PER_MILE),
    lastUpdate: toIsoTime(issued),
    publicAdvisory: {advNum: padNumber(advisory, 3)},
    windWatchesWarnings: {advNum: padNumber(advisory, 3)},
  };
  return {
    [FEED_ADDRESSES.cyclones]: () => JSON.stringify({activeStorms: [storm]}),
    [FEED_ADDRESSES.cycloneLayer(5)]: () => writeCollection(createRange(0, FORECAST_HOURS, 12).map(createPositionFeature)),
    [FEED_ADDRESSES.cycloneLayer(6)]: () => writeCollection([createFeature(createLine(forecastHours.map(getCenter)))]),
    [FEED_ADDRESSES.cycloneLayer(7)]: () => writeCollection([createFeature(createPolygon(cone))]),
    [FEED_ADDRESSES.cycloneLayer(8)]: () => writeCollection(Object.entries(COASTS).map(([tcww, coast]) => createFeature(createLine(coast), {tcww}))),
    [FEED_ADDRESSES.cycloneLayer(10)]: () => writeCollection(createRange(-48, -6, 6).map(createPositionFeature)),
    [FEED_ADDRESSES.cycloneLayer(11)]: () => writeCollection([createFeature(createLine(createRange(-48, 0, 6).map(getCenter)))]),
  };
}

function writeOutlook(issued: number, region: string, center: LatLon, percent: number): Uint8Array {
  const fields = {
    Disturbance: 1,
    '2day_percentage': `${percent - 20}%`,
    '7day_percentage': `${percent}%`,
    Discussion: `1. ${region}: A simulated tropical wave could develop as it moves west.`,
  };
  const data = Object.entries(fields)
    .map(([name, value]) => `<Data name="${name}"><value>${value}</value></Data>`)
    .join('');
  const writeCoordinates = (locations: LatLon[]): string => `<coordinates>${locations.map(({lat, lon}) => `${lon},${lat},0`).join(' ')}</coordinates>`;
  const shapes = [
    `<Polygon><outerBoundaryIs><LinearRing>${writeCoordinates(createOval(center, {east: 750, north: 300}))}</LinearRing></outerBoundaryIs></Polygon>`,
    `<Point>${writeCoordinates([center])}</Point>`,
  ];
  return writeKmz(
    `<name>Graphical Tropical Weather Outlook - ${formatAscTime(issued)}</name>${shapes.map(shape => `<Placemark>${shape}<ExtendedData>${data}</ExtendedData></Placemark>`).join('')}`,
  );
}

export function createTropicalFiles(now: number): FeedFiles {
  const issued = floorTime(now - 2 * HOUR, ADVISORY_STEP);
  return {
    ...createCycloneFiles(issued),
    [FEED_ADDRESSES.tropicalOutlook('atl')]: () => writeOutlook(issued, 'Central Tropical Atlantic', {lat: 12, lon: -48}, 70),
    [FEED_ADDRESSES.tropicalOutlook('pac')]: () => writeOutlook(issued, 'South of Mexico', {lat: 12, lon: -106}, 30),
  };
}
