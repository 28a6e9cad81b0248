import {inOrder, placeBetween} from '@skyperch/domain/sync/order';
import fc from 'fast-check';
import {expect, it} from 'vitest';

function move(items, from, to) {
  const others = items.filter((_, index) => index !== from);
  const wanted = [...others.slice(0, to), {...items[from], ...placeBetween(others[to - 1], others[to])}, ...others.slice(to)];
  expect(inOrder(wanted)).toEqual(wanted);
  return wanted;
}

it('moves any favorite anywhere by changing it alone, however crowded the positions', () => {
  const item = fc.record({id: fc.uuid(), position: fc.integer({min: 0, max: 3})});
  const index = fc.integer({min: 0, max: 4});
  const list = fc.uniqueArray(item, {selector: ({id}) => id, minLength: 5, maxLength: 5});
  const property = fc.property(list, fc.array(fc.tuple(index, index), {minLength: 30}), (items, moves) => {
    moves.reduce((current, [from, to]) => move(current, from, to), inOrder(items));
  });
  fc.assert(property, {seed: 3});
});

it('has room for a thousand moves into one gap', () => {
  let items = ['a', 'b', 'c'].map((digit, index) => ({id: digit.repeat(32), position: index * 1024}));
  for (let count = 0; count < 1000; count++) items = move(items, 2, 1);
  expect(items[1].rank.length).toBeLessThan(500);
});
