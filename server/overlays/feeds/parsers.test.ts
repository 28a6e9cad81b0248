import {FEED_ADDRESSES} from '@skyperch/dev/noaa/feeds/addresses';
import {FIRE_HEADER, writeDetection} from '@skyperch/dev/noaa/feeds/fires';
import {writeCache} from '@skyperch/dev/noaa/feeds/stations';
import {writeDiscussion, writeOutlook, writeStormReports} from '@skyperch/dev/noaa/feeds/stormPrediction';
import {createTropicalFiles} from '@skyperch/dev/noaa/feeds/tropical';
import {createOval, writeCollection, writeKmz} from '@skyperch/dev/noaa/feeds/writing';
import {readFeed} from '@skyperch/dev/testing/readFeed';
import {HOUR, SECOND, toIsoTime} from '@skyperch/domain/time';
import {FEEDS} from '@skyperch/server/overlays/feeds/feeds';
import {gunzipSync} from 'node:zlib';
import {describe, expect, test} from 'vitest';

const NOW = Date.parse('2027-05-31T22:00Z');
const CENTER = {lat: 35, lon: -97};

function parseFiles(feedName: string, files: Record<string, string | Uint8Array>) {
  return readFeed(
    FEEDS.find(feed => feed.name === feedName)!,
    NOW,
    address => files[address],
  );
}

describe('outlooks', () => {
  const parseOutlook = (body: string) => parseFiles('outlook-day1-tornado', {[FEED_ADDRESSES.outlook(1, 'torn')]: body});

  test('CIG1 is an intensity group although it shares DN 2 with 2 %', async () => {
    const {records} = await parseOutlook(writeOutlook(['0.02', 'CIG1'], CENTER, NOW));

    expect(records.map(({properties: {percent, intensityGroup}}) => ({percent, intensityGroup}))).toEqual([{percent: 2}, {intensityGroup: 1}]);
  });

  test('an empty GeometryCollection is a dated outlook without areas', async () => {
    const properties = {DN: 0, LABEL: 'Less Than 2% All Areas', ISSUE: '202705312200', VALID: '202705312200', EXPIRE: '202706011200'};

    expect(await parseOutlook(writeCollection([{geometry: {type: 'GeometryCollection', geometries: []}, properties}]))).toEqual({records: [], skipped: 0, dataTime: NOW});
  });
});

describe('storm reports', () => {
  const parseHailRows = (...rows: string[]) => parseFiles('storm-reports', {[FEED_ADDRESSES.stormReports('270531')]: writeStormReports([], [], rows)});

  test.each([
    ['1200', '2027-05-31T12:00Z'],
    ['0000', '2027-06-01T00:00Z'],
    ['1159', '2027-06-01T11:59Z'],
  ])('%s in the file of 31 May is %s', async (time, expected) => {
    const {records} = await parseHailRows(`${time},175,Norman,Cleveland,OK,35.22,-97.44,`);

    expect(records).toMatchObject([{validFrom: Date.parse(expected)}]);
  });

  test('unquoted commas in the location and comments shift no column', async () => {
    const {records} = await parseHailRows('2100,175,Norman, north side,Cleveland,OK,35.22,-97.44,Cars, roofs');

    expect(records).toMatchObject([
      {shape: {coordinates: [-97.44, 35.22]}, properties: {hailInches: 1.75, place: 'Norman, north side', county: 'Cleveland', remarks: 'Cars, roofs'}},
    ]);
  });

  test('a row truncated inside its longitude is skipped', async () => {
    expect(await parseHailRows('2100,175,Norman,Cleveland,OK,35.22,-97.44,', '2105,100,Moore,Cleveland,OK,35.34,-9')).toMatchObject({records: {length: 1}, skipped: 1});
  });
});

describe('mesoscale discussions', () => {
  const files = {
    [FEED_ADDRESSES.discussionIndex]: writeKmz('<name>MD 0042</name>'),
    [FEED_ADDRESSES.discussion('0042')]: writeDiscussion('0042', NOW, createOval({lat: 37, lon: -103}, {east: 20, north: 20}, 4)),
  };

  test('longitudes west of 100° W regain their leading digit', async () => {
    const {records} = await parseFiles('discussions', files);

    expect(records[0].shape.coordinates[0].map(([lon]) => Math.round(lon))).toEqual([-103, -103, -103, -103, -103]);
  });

  test('the valid period can cross the end of a month', async () => {
    expect((await parseFiles('discussions', files)).records).toMatchObject([{validFrom: NOW, validTo: Date.parse('2027-06-01T03:00Z')}]);
  });
});

describe('surface analysis', () => {
  const parseBulletin = (entries: string) => parseFiles('surface-analysis', {[FEED_ADDRESSES.surface]: `VALID 053118Z\n${entries}\n$$`});

  test('a center can lack its pressure or wrap onto the next line', async () => {
    const {records} = await parseBulletin('LOWS 3961069 998\n3500970');

    expect(records.map(({shape, properties}) => [shape.coordinates, properties.pressureHpa])).toEqual([
      [[-106.9, 39.6], undefined],
      [[-97, 35], 998],
    ]);
  });

  test('a bulletin in whole degrees is rejected', async () => {
    await expect(parseBulletin('COLD WK 40107 3597')).rejects.toThrow('40107');
  });
});

describe('METARs', () => {
  const writeMetar = (latitude: number, elements = '') =>
    `<METAR><station_id>KOUN</station_id><raw_text>METAR KOUN</raw_text><observation_time>${toIsoTime(NOW)}</observation_time>` +
    `<latitude>${latitude}</latitude><longitude>-97</longitude>${elements}</METAR>`;
  const parseMetars = (...records: string[]) => parseFiles('metars', {[FEED_ADDRESSES.metars]: writeCache(records)});

  test('a cache file that was decompressed in transit is read', async () => {
    const xml = gunzipSync(writeCache([writeMetar(35)]));

    expect(await parseFiles('metars', {[FEED_ADDRESSES.metars]: xml})).toMatchObject({records: {length: 1}});
  });

  test('a station at latitude -99.99 is skipped', async () => {
    expect(await parseMetars(writeMetar(35), writeMetar(-99.99))).toMatchObject({records: {length: 1}, skipped: 1});
  });

  test('an earlier report ends where the station’s next one starts, and keeps its rank', async () => {
    const earlierMetar = writeMetar(35).replace(toIsoTime(NOW), toIsoTime(NOW - HOUR));

    expect((await parseMetars(writeMetar(35), earlierMetar)).records).toMatchObject([
      {validTo: NOW, rank: 0},
      {validFrom: NOW, rank: 0},
    ]);
  });

  test('a variable wind has a speed and no direction', async () => {
    const {records} = await parseMetars(writeMetar(35, '<wind_dir_degrees>VRB</wind_dir_degrees><wind_speed_kt>4</wind_speed_kt>'));

    expect(records[0].properties).toMatchObject({windDirection: undefined, windKt: 4});
  });
});

describe('SIGMETs', () => {
  const sigmet = {seriesId: '1C', hazard: 'TS', validTimeFrom: NOW / SECOND, validTimeTo: (NOW + HOUR) / SECOND, coords: createOval(CENTER, {east: 90, north: 90}, 4)};

  test('a domestic direction is where the hazard comes from', async () => {
    const body = JSON.stringify([{...sigmet, rawAirSigmet: 'SIGMET', movementDir: 270, movementSpd: 20}]);

    expect((await parseFiles('sigmets-domestic', {[FEED_ADDRESSES.aviation('airsigmet')]: body})).records[0].properties.motion.heading).toBe(90);
  });

  test('an international direction is where the hazard goes', async () => {
    const body = JSON.stringify([{...sigmet, rawSigmet: 'SIGMET', dir: 'W', spd: '20'}]);

    expect((await parseFiles('sigmets-international', {[FEED_ADDRESSES.aviation('isigmet')]: body})).records[0].properties.motion.heading).toBe(270);
  });
});

describe('fires', () => {
  const parseLines = (...lines: string[]) => parseFiles('fires', {[FEED_ADDRESSES.fires[0]]: lines.join('\n')});

  test('acq_time 0005 is five minutes after midnight', async () => {
    const time = Date.parse('2027-05-31T00:05Z');

    expect((await parseLines(FIRE_HEADER, writeDetection(CENTER, time, 12))).records).toMatchObject([{validFrom: time}]);
  });

  test('a missing column is rejected by name', async () => {
    await expect(parseLines(FIRE_HEADER.replace('frp', 'power'))).rejects.toThrow('frp');
  });
});

describe('tropical cyclones', () => {
  const [storm] = JSON.parse(String(createTropicalFiles(NOW)[FEED_ADDRESSES.cyclones]())).activeStorms;
  const index = JSON.stringify({activeStorms: [{...storm, publicAdvisory: {advNum: '041'}}]});

  async function parseMapLayer(layer: number, geometry: object, fields: object) {
    const body = writeCollection([{geometry, properties: {idp_source: storm.id, ...fields}}]);
    const {records} = await parseFiles('cyclones', {[FEED_ADDRESSES.cyclones]: index, [FEED_ADDRESSES.cycloneLayer(layer)]: body});
    return records.filter(record => record.properties.phase !== 'current');
  }

  test.each([
    ['PC', 'Potential Tropical Cyclone'],
    ['PTC', 'Post-Tropical Cyclone'],
  ])('classification %s is a %s', async (classification, expectedName) => {
    const {records} = await parseFiles('cyclones', {[FEED_ADDRESSES.cyclones]: JSON.stringify({activeStorms: [{...storm, classification}]})});

    expect(records[0].properties.classification).toBe(expectedName);
  });

  test('a cone across 180° is split into two polygons', async () => {
    // prettier-ignore
    const ring = [[-178, 20], [-178, 24], [-183, 24], [-183, 20], [-178, 20]];
    const [{shape}] = await parseMapLayer(7, {type: 'Polygon', coordinates: [ring]}, {advisnum: '41'});

    expect(new Set(shape.coordinates.map(([part]) => new Set(part.map(([lon]) => lon))))).toEqual(new Set([new Set([-180, -178]), new Set([177, 180])]));
  });

  test.each([
    ['41', 1],
    ['40A', 1],
    ['36', 0],
  ])('during advisory 41, a coastal warning from advisory %s gives %i records', async (advisnum, expectedCount) => {
    // prettier-ignore
    const coast = {type: 'LineString', coordinates: [[-156, 20], [-155, 19]]};

    expect(await parseMapLayer(8, coast, {advisnum, tcww: 'HWR'})).toHaveLength(expectedCount);
  });
});
