import {readCalibration} from '@skyperch/server/abi/calibration';
import {expect, test} from 'vitest';

const CHANNEL_7_CONSTANTS = {planck_fk1: 203135, planck_fk2: 3703.5, planck_bc1: 0.44554, planck_bc2: 0.99938};
const CHANNEL_13_CONSTANTS = {planck_fk1: 10835.6, planck_fk2: 1394.12, planck_bc1: 0.07786, planck_bc2: 0.99974};

function createFile({scale, offset, fill}, constants = {}) {
  return {attributes: () => [scale, offset, fill], variable: (name, read) => read({value: constants[name]}), damaged: reason => new Error(reason)};
}

test('infrared radiance converts to brightness temperature', () => {
  const {valueOfCount} = readCalibration(createFile({scale: 0.04572892, offset: -1.6443, fill: 4095}, CHANNEL_13_CONSTANTS), 'Rad', 13);
  expect(valueOfCount[1000]).toBeCloseTo(253.07, 2);
});

test('a channel 7 count of zero, which is negative radiance, has the coldest valid temperature', () => {
  const {valueOfCount} = readCalibration(createFile({scale: 0.001564351, offset: -0.0376, fill: 16383}, CHANNEL_7_CONSTANTS), 'Rad', 7);
  expect(valueOfCount[0]).toBeCloseTo(197.5, 0);
});

test('a signed fill value of -1 masks count 65535', () => {
  const {valueOfCount} = readCalibration(createFile({scale: 0.06145332, offset: 89.62, fill: -1}), 'CMI', 13);
  expect(valueOfCount[65535]).toBeNaN();
});

test('a missing calibration constant is reported by name', () => {
  expect(() => readCalibration(createFile({scale: 0.16, offset: -20, fill: 4095}, {kappa0: -999}), 'Rad', 2)).toThrow('kappa0');
});
