import {paintOnCanvas, paintTile} from '@skyperch/server/render/canvas';
import {packColor} from '@skyperch/server/render/painting/painter';
import {expect, test} from 'vitest';

test.each([3, 4])('a block lands at its offset in a canvas of %i channels, and leaves its neighbors untouched', channels => {
  const blockPixels = [0, 1, 2, 3, 4].map(index => [index, 100 + index, 200 + index, 255]);
  const canvas = {pixels: new SharedArrayBuffer(7 * channels), box: {left: 10, top: 20, width: 7, height: 1}, channels};

  paintOnCanvas(canvas, {left: 11, top: 20, width: 5, height: 1}, () => Int32Array.from(blockPixels, pixel => packColor(...pixel)));

  const expectedPixels = [[0, 0, 0, 0], ...blockPixels, [0, 0, 0, 0]];
  expect([...new Uint8Array(canvas.pixels)]).toEqual(expectedPixels.flatMap(pixel => pixel.slice(0, channels)));
});

test.each([
  {rowCount: 50, expectedTops: [0, 0]},
  {rowCount: 51, expectedTops: [0, 0, 50, 50]},
])('waiting for $rowCount rows waits for exactly the blocks that cover them', async ({rowCount, expectedTops}) => {
  const paintedTops = [];
  const paint = (_canvas, {top}) => new Promise(resolve => setTimeout(() => resolve(paintedTops.push(top)), top));
  const readPaintedTops = (_canvas, waitForRows) => waitForRows(rowCount).then(() => [...paintedTops]);

  const tops = await paintTile({width: 100, height: 100, columns: 1, rows: 1}, {left: 0, top: 0, width: 100, height: 100}, {channels: 3, paint}, readPaintedTops);

  expect(tops).toEqual(expectedTops);
});
