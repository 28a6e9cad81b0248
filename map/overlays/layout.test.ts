import {createWarning, getScanTime} from '@skyperch/dev/testing/mapFixtures';
import type {OverlayFeature, PropertiesOf} from '@skyperch/domain/overlays/overlay';
import {findFeaturesAt} from '@skyperch/map/overlays/hitTest';
import {layoutFeatures} from '@skyperch/map/overlays/layout';
import {OverlayDataset} from '@skyperch/map/overlays/OverlayDataset';
import {createProjection} from '@skyperch/map/projection/projection';
import {describe, expect, test} from 'vitest';

const projection = createProjection('east');

function createStation(id: string, lon: number, properties: Partial<PropertiesOf<'station'>> = {}, layerId = 'stations'): OverlayFeature {
  return {...createWarning({id}), layerId, geometry: {type: 'Point', coordinates: [lon, 35]}, properties: {kind: 'station', title: id, rank: 0, ...properties}};
}

function createLayout(features: OverlayFeature[], resolution: number, selectedSeriesId?: string) {
  const frameFeatures = new OverlayDataset(features).getFrameFeatures({scanTime: getScanTime(0), isNewest: false});
  return layoutFeatures(frameFeatures, {layerId: features[0].layerId, projection, resolution, selectedSeriesId});
}

function getDrawnIds(...parameters: Parameters<typeof createLayout>) {
  return createLayout(...parameters).map(({feature}) => feature.id);
}

function findIdsAt(features: OverlayFeature[], lon: number, resolution = 1000) {
  return findFeaturesAt(createLayout(features, resolution), projection.project({lat: 35, lon})!, resolution).map(({id}) => id);
}

describe('thinning', () => {
  const stations = [createStation('major', -97), createStation('minor', -97.3, {rank: 4})];

  test('keeps the station with the lower rank', () => {
    expect(getDrawnIds(stations, 5000)).toEqual(['major']);
  });

  test('keeps both stations when zoomed in', () => {
    expect(getDrawnIds(stations, 200)).toEqual(['minor', 'major']);
  });

  test('keeps the selected station', () => {
    expect(getDrawnIds(stations, 5000, 'minor')).toEqual(['minor']);
  });

  test('does not depend on the order of equally ranked stations', () => {
    const [first, second] = [createStation('KOKC', -97), createStation('KOUN', -97.1)];
    expect(getDrawnIds([first, second], 5000)).toEqual(getDrawnIds([second, first], 5000));
  });

  test('keeps the worst flight category', () => {
    const airports = [
      createStation('clear', -97, {flightCategory: 'VFR'}, 'flight-categories'),
      createStation('fog', -97.1, {flightCategory: 'LIFR', rank: 6}, 'flight-categories'),
    ];
    expect(getDrawnIds(airports, 5000)).toEqual(['fog']);
  });
});

describe('hit testing', () => {
  test('lists an emergency first, then warnings by urgency', () => {
    const warnings = [
      createWarning({id: 'tornado'}),
      createWarning({id: 'emergency', event: 'Flash Flood Warning', emergency: true}),
      createWarning({id: 'flood', event: 'Flood Warning'}),
    ];
    expect(findIdsAt(warnings, -97)).toEqual(['emergency', 'tornado', 'flood']);
  });

  test('finds an area from just outside its edge', () => {
    expect(findIdsAt([createWarning({id: 'a'})], -95.95)).toEqual(['a']);
  });

  test('finds nothing far from an area', () => {
    expect(findIdsAt([createWarning({id: 'a'})], -95)).toEqual([]);
  });

  test('ignores a station that thinning removed', () => {
    expect(findIdsAt([createStation('major', -97), createStation('minor', -97.5, {rank: 4})], -97.5)).toEqual([]);
  });
});

test('a dataset returns the same array while its features do not change', () => {
  const dataset = new OverlayDataset([createWarning({id: 'a'})]);
  const [first, second] = [0, 1].map(frameIndex => dataset.getFrameFeatures({scanTime: getScanTime(frameIndex), isNewest: false}));
  expect(second).toBe(first);
});
