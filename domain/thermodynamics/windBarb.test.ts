import {createWindBarb} from '@skyperch/domain/thermodynamics/windBarb';
import {expect, test} from 'vitest';

test.each([
  {knots: 2, pennantCount: 0, featherLengths: []},
  {knots: 4, pennantCount: 0, featherLengths: [21]},
  {knots: 26, pennantCount: 0, featherLengths: [42, 42, 21]},
  {knots: 48, pennantCount: 1, featherLengths: []},
  {knots: 115, pennantCount: 2, featherLengths: [42, 21]},
])('$knots kt has $pennantCount pennants and feathers $featherLengths', ({knots, ...expected}) => {
  const {lines, pennants} = createWindBarb(knots, 100);
  const featherLengths = [...lines.matchAll(/l([\d.]+)/g)].map(match => Number(match[1]));
  expect({pennantCount: pennants.split('z').length - 1, featherLengths}).toEqual(expected);
});
