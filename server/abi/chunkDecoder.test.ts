import {decodeChunk} from '@skyperch/server/abi/chunkDecoder';
import {allocateCounts} from '@skyperch/server/render/sampling/scratch';
import {deflateSync} from 'node:zlib';
import {expect, test} from 'vitest';

// Seven counts, so that the last group of four is partial.
const COUNTS = [0x0000, 0x0102, 0x80ff, 0xff80, 0xffff, 0x1234, 0xabcd];
const PLAIN_BYTES = new Uint8Array(Uint16Array.from(COUNTS).buffer);
const SHUFFLED_BYTES = Uint8Array.from([...COUNTS.map(count => count & 0xff), ...COUNTS.map(count => count >> 8)]);

function decodeCounts(filterNames, filterMask, storedBytes) {
  const counts = allocateCounts(COUNTS.length);
  decodeChunk({filterNames, chunkWidth: COUNTS.length, chunkHeight: 1}, {filterMask}, storedBytes, counts);
  return [...counts];
}

test.each([
  {name: 'deflated', filterNames: ['deflate'], filterMask: 0, storedBytes: deflateSync(PLAIN_BYTES)},
  {name: 'shuffled and deflated', filterNames: ['shuffle', 'deflate'], filterMask: 0, storedBytes: deflateSync(SHUFFLED_BYTES)},
  {name: 'shuffled, with deflate skipped', filterNames: ['shuffle', 'deflate'], filterMask: 0b10, storedBytes: SHUFFLED_BYTES},
])('decodes a chunk that is $name', ({filterNames, filterMask, storedBytes}) => {
  expect(decodeCounts(filterNames, filterMask, storedBytes)).toEqual(COUNTS);
});

test('rejects a chunk that inflates to too few bytes', () => {
  expect(() => decodeCounts(['deflate'], 0, deflateSync(PLAIN_BYTES.subarray(2)))).toThrow('expected 14 bytes, got 12');
});
