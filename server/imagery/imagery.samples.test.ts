import {folderSky} from '@skyperch/dev/noaa/replay/folderSky';
import {combineSkies, memorySky} from '@skyperch/dev/noaa/sky';
import {startImageryServer} from '@skyperch/dev/testing/imageryServer';
import {publishScans} from '@skyperch/dev/testing/plainScans';
import {samplePath} from '@skyperch/dev/testing/samples';
import {MINUTE} from '@skyperch/domain/time';
import {findView} from '@skyperch/domain/views/catalog';
import {readdirSync, readFileSync} from 'node:fs';
import sharp from 'sharp';
import {beforeAll, expect, test} from 'vitest';

const VIEW_OF_SECTOR = {C: 'conus', F: 'disk', M1: 'meso1', M2: 'meso2'};
const EXPECTATIONS = readdirSync(samplePath('abi'), {recursive: true}).filter(path => path.endsWith('expected.json'));
const written = memorySky();
let now, server;

beforeAll(async () => {
  server = await startImageryServer(combineSkies(written, folderSky(samplePath('abi'))), {now: () => now});
  return server.close;
});

test.each(EXPECTATIONS)('/probe matches %s to 0.01', async path => {
  const rows = JSON.parse(readFileSync(samplePath('abi', path), 'utf8'));
  const losesToL1b = row => row.file.includes('CMIP') && rows.some(other => other.channel === row.channel && other.file.includes('L1b'));
  for (const {satellite, sector, channel, scanStart, unit, points} of rows.filter(row => !losesToL1b(row))) {
    now = Date.parse(scanStart) + 5 * MINUTE;
    for (const {lat, lon, value} of points) {
      const query = new URLSearchParams({sat: satellite, view: VIEW_OF_SECTOR[sector], product: `c${String(channel).padStart(2, '0')}`, time: scanStart, lat, lon});
      const probe = await (await server.get(`/probe?${query}`, 'pro')).json();
      expect(probe, `${query}`).toMatchObject({scanTime: scanStart, readings: [{channel, unit}]});
      expect(Math.abs(probe.readings[0].value - value), `${query}`).toBeLessThanOrEqual(0.01);
    }
  }
});

test('/render falls back to a mesoscale scan when no other holds the box', async () => {
  now = Date.parse('2019-07-28T11:49Z');
  const response = await server.get('/render?bbox=-76,39,-74,40.2&product=c02', 'pro');
  expect((await sharp(await response.arrayBuffer()).stats()).entropy).toBeGreaterThan(3);
});

test('a cold metro render fetches under a tenth of a full-size CONUS channel 2 file', async () => {
  now = Date.parse('2027-05-06T18:01:17.3Z');
  const {bytes} = await publishScans(written, [now], {width: 10_000, channels: {2: () => 0.3 + Math.random() * 0.02}});
  const traffic = server.noaa.count('.nc');
  expect((await server.get(`/render?product=c02&bbox=${findView('metro-oklahoma-city').grid.bbox}`, 'pro')).status).toBe(200);
  expect(bytes.length).toBeGreaterThan(50e6);
  expect(traffic.bytes / bytes.length).toBeLessThan(0.1);
});
