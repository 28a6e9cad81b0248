import {editTime, supersedes} from '@skyperch/domain/sync/lastWriteWins';
import {expect, it} from 'vitest';

const record = {id: 'a', name: 'Plains', updatedAt: '2027-05-06T21:00:00.000Z', deleted: false};

it('compares instants and not their text', () => {
  expect(supersedes({...record, updatedAt: '2027-05-06T16:00:01-05:00'}, record)).toBe(true);
});

it('settles writes of one instant the same way from both sides', () => {
  for (const winner of [{name: 'Rockies'}, {name: 'Alps', deleted: true}].map(fields => ({...record, ...fields}))) {
    expect([supersedes(winner, record), supersedes(record, winner)]).toEqual([true, false]);
  }
  expect(supersedes(record, {userId: 'ann', ...record})).toBe(false);
});

it('stamps an edit after the version that it changes, even by a slow clock', () => {
  expect(editTime(record, 0)).toBe('2027-05-06T21:00:00.001Z');
});
