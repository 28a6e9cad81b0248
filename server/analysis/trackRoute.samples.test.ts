import {memorySky} from '@skyperch/dev/noaa/sky';
import {startImageryServer} from '@skyperch/dev/testing/imageryServer';
import {advancePosition, publishMovingScene} from '@skyperch/dev/testing/movingScenes';
import {timesUpTo} from '@skyperch/dev/testing/plainScans';
import {samplePath} from '@skyperch/dev/testing/samples';
import {groundToAngles, nominalViewpoint} from '@skyperch/domain/geo/fixedGrid';
import {interpolate} from '@skyperch/domain/numbers';
import {DAY, MINUTE, toIsoTime} from '@skyperch/domain/time';
import h5wasm from 'h5wasm/node';
import {readdirSync} from 'node:fs';
import {beforeAll, describe, expect, test} from 'vitest';

const SCENES = [
  {name: 'Hurricane Michael’s eyewall', directory: 'g16-meso1-l1b-2018-10-09-hurricane', center: {lat: 25.6, lon: -86.9}},
  {name: 'Hurricane Michael’s outer band', directory: 'g16-meso1-l1b-2018-10-09-hurricane', center: {lat: 27.5, lon: -84.5}},
  {name: 'Hurricane Michael’s southern band', directory: 'g16-meso1-l1b-2018-10-09-hurricane', center: {lat: 24, lon: -85.5}},
];

const MOTIONS = [
  {knots: 12, heading: 320, stepMinutes: 1, scanCount: 16},
  {knots: 25, heading: 75, stepMinutes: 5, scanCount: 7},
  {knots: 60, heading: 140, stepMinutes: 10, scanCount: 4},
];

const sky = memorySky();
let now = Date.parse('2027-05-06T18:50:17.3Z');
let server;

beforeAll(async () => {
  await h5wasm.ready;
  server = await startImageryServer(sky, {now: () => now});
  return server.close;
});

/** Returns a function that bilinearly samples the directory's channel 13 L1b image, in kelvin. */
function loadScene(directory) {
  const fileName = readdirSync(samplePath('abi', directory)).find(name => name.includes('C13_'));
  const file = new h5wasm.File(samplePath('abi', directory, fileName), 'r');
  const unpack = name => {
    const {value, attrs} = file.get(name);
    const [scale, offset] = [attrs.scale_factor, attrs.add_offset].map(attribute => Number(attribute.value));
    return Array.from(value, count => count * scale + offset);
  };
  const [fk1, fk2, bc1, bc2] = ['fk1', 'fk2', 'bc1', 'bc2'].map(name => Number(file.get(`planck_${name}`).value));
  const kelvins = unpack('Rad').map(radiance => (fk2 / Math.log(fk1 / radiance + 1) - bc1) / bc2);
  const [xs, ys] = [unpack('x'), unpack('y')];
  file.close();

  return position => {
    const {x, y} = groundToAngles(nominalViewpoint(-75), position);
    const [column, row] = [(x - xs[0]) / (xs[1] - xs[0]), (y - ys[0]) / (ys[1] - ys[0])];
    const index = Math.floor(row) * xs.length + Math.floor(column);
    const [upper, lower] = [index, index + xs.length].map(start => interpolate(kelvins[start], kelvins[start + 1], column % 1));
    return interpolate(upper, lower, row % 1);
  };
}

describe.each(SCENES)('$name, shifted, with 1 K of noise and a missing scan', ({directory, center}) => {
  test.each(MOTIONS)('$knots kt toward $heading° in $stepMinutes min steps is measured within 5 percent and 5°', async ({stepMinutes, scanCount, ...velocity}) => {
    now += DAY;
    const sampleKelvin = loadScene(directory);
    const times = timesUpTo(now, scanCount, stepMinutes * MINUTE);
    const getKelvin = (position, time) => sampleKelvin(advancePosition(position, velocity, now - time));
    await publishMovingScene(sky, {center, times: times.toSpliced(-3, 1), getKelvin, noiseKelvin: 1, pixelCount: 100});

    const query = new URLSearchParams({...center, sat: 'east', view: 'meso1', times: times.map(toIsoTime).join(',')});
    const track = await (await server.get(`/track?${query}`, 'pro')).json();
    expect(track.points).toHaveLength(scanCount - 1);
    expect(Math.abs(track.motion.speed / velocity.knots - 1)).toBeLessThan(0.05);
    expect(Math.abs(track.motion.heading - velocity.heading)).toBeLessThan(5);
  });
});
