import {createWarning, getScanTime} from '@skyperch/dev/testing/mapFixtures';
import {createFlashFeature, packFlashes, packWindBarbs} from '@skyperch/domain/overlays/featureBatches';
import type {OverlayFeature} from '@skyperch/domain/overlays/overlay';
import {MINUTE} from '@skyperch/domain/time';
import {selectFrameFeatures, toTimedFeatures, type FrameTime} from '@skyperch/map/overlays/frameFeatures';
import {describe, expect, test} from 'vitest';

function selectOnFrame(features: OverlayFeature[], frameIndex: number, time: Partial<FrameTime> = {}) {
  return selectFrameFeatures(toTimedFeatures(features), {scanTime: getScanTime(frameIndex), isNewest: false, ...time});
}

function createFlash(time: number) {
  return createFlashFeature({lat: 35, lon: -97, time});
}

describe.each(['warnings', 'watches'])('%s', layerId => {
  const feature = {...createWarning({id: 'a', frameRange: [2, 4]}), layerId};

  test('a feature shows from validFrom until just before validTo', () => {
    expect([1, 2, 3, 4].map(frameIndex => selectOnFrame([feature], frameIndex).length)).toEqual([0, 1, 1, 0]);
  });

  test('the newest live frame shows a feature that was issued after its scan', () => {
    const [item] = selectOnFrame([feature], 1, {isNewest: true, liveNow: getScanTime(2.5)});
    expect(item.isIssuedLater).toBeUndefined();
  });

  test('the newest live frame omits a feature that ended after its scan', () => {
    expect(selectOnFrame([feature], 3, {isNewest: true, liveNow: getScanTime(4.5)})).toEqual([]);
  });
});

describe('warnings issued after the frame', () => {
  const liveNow = getScanTime(6);
  const update = createWarning({id: 'update', eventId: 'event', frameRange: [5, 9]});

  test('are marked in a live loop', () => {
    expect(selectOnFrame([update], 1, {liveNow})).toMatchObject([{isIssuedLater: true}]);
  });

  test('are omitted in an archive loop', () => {
    expect(selectOnFrame([update], 1)).toEqual([]);
  });

  test('are omitted if the frame shows an earlier version', () => {
    const original = createWarning({id: 'original', eventId: 'event', frameRange: [0, 5]});
    expect(selectOnFrame([original, update], 1, {liveNow})).toMatchObject([{feature: {id: 'original'}}]);
  });
});

describe('flashes', () => {
  test('each appears on exactly one frame of a loop with a gap', () => {
    const flashes = Array.from({length: 30}, (_, minute) => createFlash(getScanTime(0) + (minute + 1) * MINUTE));
    const frameIndexes = [0, 1, 5, 6];
    const shown = frameIndexes.slice(1).flatMap((frameIndex, index) => selectOnFrame(flashes, frameIndex, {previousScanTime: getScanTime(frameIndexes[index])}));
    expect(shown.map(({feature}) => feature)).toEqual(flashes);
  });

  test('one ages over five one-minute frames', () => {
    const flashes = [createFlash(getScanTime(0))];
    const ages = [0, 1, 4, 5].map(minute => selectOnFrame(flashes, minute / 5, {previousScanTime: getScanTime((minute - 1) / 5)}).at(0)?.age);
    expect(ages).toEqual([0, 0.2, 0.8, undefined]);
  });

  test('the newest live frame shows those from the previous frame until now', () => {
    const flashes = [0.1, 2.9].map(frameIndex => createFlash(getScanTime(frameIndex)));
    expect(selectOnFrame(flashes, 1, {previousScanTime: getScanTime(0), isNewest: true, liveNow: getScanTime(3)})).toHaveLength(2);
  });

  test('a batch is filtered by the time of each flash', () => {
    const properties = packFlashes([0.5, 1.5].map(frameIndex => ({lat: 35, lon: -97, time: getScanTime(frameIndex)})));
    expect(selectOnFrame([{...createFlash(getScanTime(0)), properties}], 2)).toMatchObject([{age: 0.5}]);
  });
});

test('a wind batch becomes one feature for each barb', () => {
  const barbs = [10, 50].map(windKt => ({lat: 35, lon: -97, windDirection: 270, windKt}));
  const batch = {...createWarning({id: 'batch'}), layerId: 'model-wind', properties: {title: 'Wind', ...packWindBarbs(barbs)}};
  expect(selectOnFrame([batch], 0).map(({feature}) => feature.properties)).toMatchObject([{windKt: 10}, {windKt: 50}]);
});
