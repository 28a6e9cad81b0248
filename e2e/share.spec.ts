import type {Page} from '@playwright/test';
import {decodeGif, decodeMp4, getColorDistance, getPixel, SHOULD_TEST_MP4, type DecodedAnimation, type Rgb} from '@skyperch/dev/testing/decodeAnimation';
import {frameListSchema} from '@skyperch/domain/frames';
import {downloadFile, dragPointer, makeLoop, pressButton, selectRadio, setFrameCount} from '@skyperch/e2e/support/field';
import {SCREEN_SIZES} from '@skyperch/e2e/support/screenSizes';
import {expect, sharePage, test} from '@skyperch/e2e/support/test';
import sharp from 'sharp';

const FRAME_COUNT = 6;
const DEFAULT_FPS = 6;
const MAGENTA: Rgb = [255, 61, 242];
/** The drawing: a horizontal line, in points. */
const LINE = {left: 100, right: 260, y: 420};
/** The caption's layout, in points from its top left. */
const CAPTION = {height: 52, left: 12, title: {fontSize: 15, baseline: 22}, time: {fontSize: 13, baseline: 41}};

sharePage(async page => {
  await page.goto('/?product=c13&layers=states');
  await pressButton(page, 'Pause');
  await setFrameCount(page, FRAME_COUNT);
  // Zoomed in, the imagery spans the screen, so the share is not trimmed horizontally.
  await page.mouse.dblclick(190, LINE.y);
  await pressButton(page, 'Draw');
  await selectRadio(page, 'Line');
  await selectRadio(page, 'Magenta');
  await dragPointer(page, [LINE.left, LINE.y], [LINE.right, LINE.y]);
  await expect(page.getByRole('button', {name: 'Undo'})).toBeEnabled();
  await pressButton(page, 'Done');
});

test.beforeEach(({page}) => pressButton(page, 'Share'));
test.afterEach(({page}) => pressButton(page, 'Close Share'));

function getPixelRatio(animation: DecodedAnimation) {
  return animation.width / SCREEN_SIZES.phone.width;
}

/** Whether some row is magenta from one end of LINE to the other. The share is trimmed vertically, so any row may hold it. */
function hasDrawing(animation: DecodedAnimation, frameIndex: number) {
  const columns = [LINE.left + 2, (LINE.left + LINE.right) / 2, LINE.right - 2].map(x => x * getPixelRatio(animation));
  const rows = Array.from({length: animation.height}, (_, y) => y);
  return rows.some(y => columns.every(x => getColorDistance(getPixel(animation, frameIndex, x, y), MAGENTA) < 60));
}

/** Rasterizes `text` with the map page's font, and returns the pixels that it covers in `animation`. */
function rasterizeText(page: Page, animation: DecodedAnimation, text: string, line: typeof CAPTION.title) {
  const {width, height} = animation;
  const scale = (2 * Math.round((CAPTION.height * getPixelRatio(animation)) / 2)) / CAPTION.height;
  return page.frames()[1].evaluate(
    ({text, width, height, scale, top, left, fontSize, baseline}) => {
      const context = Object.assign(document.createElement('canvas'), {width, height}).getContext('2d')!;
      context.setTransform(scale, 0, 0, scale, 0, top);
      context.font = `700 ${fontSize}px Lato`;
      context.fillText(text, left, baseline);
      const {data} = context.getImageData(0, 0, width, height);
      const pixels: [number, number][] = [];
      for (let index = 0; index < width * height; index++) if (data[index * 4 + 3] > 200) pixels.push([index % width, Math.floor(index / width)]);
      return pixels;
    },
    {text, width, height, scale, top: height - CAPTION.height * scale, left: CAPTION.left, ...line},
  );
}

/** For each frame, the candidates whose every pixel is bright in that line of the caption. */
async function matchCaptions(page: Page, animation: DecodedAnimation, candidates: string[], line: typeof CAPTION.title) {
  const rasters = await Promise.all(candidates.map(text => rasterizeText(page, animation, text, line)));
  return animation.frames.map((_, frameIndex) => candidates.filter((_, index) => rasters[index].every(([x, y]) => getPixel(animation, frameIndex, x, y)[1] > 70)).join());
}

/** The caption times of the newest FRAME_COUNT + 1 scans, oldest first. */
async function getScanTimeLabels(page: Page) {
  const response = await page.request.get(`/frames?sat=east&view=conus&product=c13&count=${FRAME_COUNT + 1}`);
  return frameListSchema.parse(await response.json()).frames.map(({scanTime}) => `${scanTime.slice(0, 10)} ${scanTime.slice(11, 16)} UTC`);
}

async function expectCaptionsAndDrawing(page: Page, animation: DecodedAnimation) {
  const loop = {...animation, frames: animation.frames.slice(0, FRAME_COUNT)};
  const titles = await matchCaptions(page, loop, ['GOES-East · Clean IR', 'GOES-West · Clean IR', 'GOES-East · True Color'], CAPTION.title);
  expect(titles).toEqual(Array(FRAME_COUNT).fill('GOES-East · Clean IR'));

  // The server's clock runs, so a new scan may have arrived since the share was made.
  const timeLabels = await getScanTimeLabels(page);
  expect([timeLabels.slice(1), timeLabels.slice(0, -1)]).toContainEqual(await matchCaptions(page, loop, timeLabels, CAPTION.time));

  expect(loop.frames.map((_, frameIndex) => hasDrawing(loop, frameIndex))).toEqual(Array(FRAME_COUNT).fill(true));
}

async function downloadPicture(page: Page): Promise<DecodedAnimation> {
  const {data, info} = await sharp(await downloadFile(page, 'Share picture'))
    .raw()
    .toBuffer({resolveWithObject: true});
  return {codec: 'jpeg', width: info.width, height: info.height, frames: [data], frameDurationsMs: []};
}

test('a GIF has the frames, timing, captions and drawing of the loop', async ({page}) => {
  await makeLoop(page, 'GIF');
  const gif = await decodeGif(await downloadFile(page, /^Download GIF/));

  // GIF delays are multiples of 10 ms. The last frame is held for one more second.
  expect(gif.frameDurationsMs).toEqual([170, 170, 170, 170, 170, 1170]);
  await expectCaptionsAndDrawing(page, gif);
});

test.describe(() => {
  test.skip(!SHOULD_TEST_MP4, 'ffmpeg is not installed');

  test('an MP4 has the frames, timing, captions and drawing of the loop', async ({page}) => {
    await makeLoop(page, 'MP4');
    const video = decodeMp4(await downloadFile(page, /^Download MP4/));

    expect(video.codec).toBe('h264');
    // The last frame repeats for one more second.
    expect(video.frameDurationsMs).toEqual(Array(FRAME_COUNT + DEFAULT_FPS).fill(167));
    await expectCaptionsAndDrawing(page, video);
  });
});

test('a picture has the drawing only while Drawings is on', async ({page}) => {
  expect(hasDrawing(await downloadPicture(page), 0)).toBe(true);
  await page.getByRole('switch', {name: 'Drawings'}).click();
  expect(hasDrawing(await downloadPicture(page), 0)).toBe(false);
});
