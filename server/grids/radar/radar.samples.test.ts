import {noaaAddress} from '@skyperch/dev/noaa/names';
import {memoryFile} from '@skyperch/dev/noaa/sky';
import {startGridServer} from '@skyperch/dev/testing/gridServer';
import {samplePath} from '@skyperch/dev/testing/samples';
import {MINUTE} from '@skyperch/domain/time';
import {readFileSync} from 'node:fs';
import {gzipSync} from 'node:zlib';
import {expect, onTestFinished, test} from 'vitest';

const REFLECTIVITY_SENTINELS = {'-99': 'none-detected', '-999': 'no-coverage'};

test.each<[string, string, string, Record<string, string>]>([
  ['radar-reflectivity', 'composite', 'MRMS_MergedReflectivityQCComposite_00.50_20260821-000039.grib2.gz', REFLECTIVITY_SENTINELS],
  ['radar-reflectivity', 'lowest', 'MRMS_ReflectivityAtLowestAltitude_00.50_20230406-120039.grib2.gz', REFLECTIVITY_SENTINELS],
  ['radar-hail', 'now', 'MRMS_MESH_00.50_20220821-140040.grib2', {'-1': 'none-detected', '-3': 'no-coverage'}],
  ['radar-rotation', '60min', 'standin/STANDIN_RotationTrack60min_00.50_20260821-000000.grib2.gz', {'0': 'none-detected'}],
])('%s (%s) returns the values that ecCodes reads', async (layerId, variable, name, sentinels) => {
  const bytes = readFileSync(samplePath('mrms', name));
  const address = noaaAddress(name.replace('standin/STANDIN', 'MRMS').replace(/grib2$/, 'grib2.gz'));
  const file = memoryFile(address, name.endsWith('.gz') ? bytes : gzipSync(bytes));
  const [{referenceTime, points}] = JSON.parse(readFileSync(samplePath('mrms', `${name}.expected.json`), 'utf8')).messages;
  const server = await startGridServer(() => [file], {now: () => Date.parse(referenceTime) + MINUTE});
  onTestFinished(server.close);

  for (const {lat, lon, value} of points) {
    const expected = value in sentinels ? {value: null, reason: sentinels[value]} : {value};
    expect(await server.fetchValue(layerId, {lat, lon}, `variable=${variable}`)).toMatchObject(expected);
  }
});
