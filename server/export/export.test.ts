import {TEST_START_TIME} from '@skyperch/dev/clock';
import {decodeMp4, getColorDistance, getPixel, SHOULD_TEST_MP4, type DecodedAnimation, type Rgb} from '@skyperch/dev/testing/decodeAnimation';
import {testSettings} from '@skyperch/dev/testing/testContext';
import type {Tier} from '@skyperch/domain/tiers';
import {HOUR, MINUTE} from '@skyperch/domain/time';
import {MAX_EXPORT_BODY_BYTES} from '@skyperch/domain/videoExport';
import {createExport} from '@skyperch/server/export/createExport';
import {createApi} from '@skyperch/server/http/api';
import {createLog} from '@skyperch/server/log';
import type {Environment} from '@skyperch/server/settings';
import type {TileStore} from '@skyperch/server/tiles/tileStore';
import {signGrant} from '@skyperch/server/tiles/tileToken';
import {once} from 'node:events';
import sharp from 'sharp';
import {describe, expect, onTestFinished, test, vi} from 'vitest';

const NOW = Date.parse(TEST_START_TIME);
const WAIT_OPTIONS = {timeout: 20_000};
const COLORS = {red: [200, 30, 30], green: [30, 200, 30], blue: [30, 30, 200], white: [255, 255, 255], black: [0, 0, 0]} satisfies Record<string, Rgb>;
type ColorName = keyof typeof COLORS;

function createPng(color: ColorName, size: number, alpha = 1) {
  const [r, g, b] = COLORS[color];
  return sharp({create: {width: size, height: size, channels: 4, background: {r, g, b, alpha}}})
    .png()
    .toBuffer();
}

async function createPatch(color: ColorName, {left = 0, size = 16, alpha = 1} = {}) {
  return {left, top: 0, image: (await createPng(color, size, alpha)).toString('base64')};
}

/** A 64×32 frame of two tiles. The left tile has `color`, and the right tile is white. */
function createFrame(color: ColorName = 'red', {tier = 'free' as Tier, time = NOW - MINUTE} = {}) {
  const token = signGrant(testSettings().SIGNING_SECRET, {loop: color, time, tier});
  return {tileUrlTemplate: `/tiles/${token}/{z}/{x}/{y}`, extent: [0, 0, 64, 32], levels: [{width: 64, height: 32, columns: 2, rows: 1}]};
}

function createLayout(width: number, height: number, extent = [0, 0, 64, 32]) {
  return {width, height, panes: [{box: {left: 0, top: 0, width, height}, extent}]};
}

const getSolidTile: TileStore['get'] = ({loop, x}) => createPng(x === 0 ? (loop as ColorName) : 'white', 32);

/** A tile read that stays pending until it is aborted. */
function createPendingTileRead() {
  return vi.fn<TileStore['get']>(async (_, {signal}) => {
    await once(signal, 'abort');
    throw signal.reason;
  });
}

async function startServer(environment: Environment = {}, get = getSolidTile) {
  const context = {settings: testSettings(environment), clock: {now: () => NOW}, log: createLog('silent')};
  const api = await createApi(context, [createExport(context, {get})], () => Promise.resolve({userId: 'user', tier: 'pro'}));
  const url = await api.listen({host: '127.0.0.1', port: 0});
  onTestFinished(async () => {
    api.server.closeAllConnections();
    await api.close();
  });

  function postExport(body: object, {tier, signal}: {tier?: Tier; signal?: AbortSignal} = {}) {
    const headers = {'content-type': 'application/json', ...(tier === 'pro' && {authorization: 'pro'})};
    return fetch(`${url}/export`, {method: 'POST', headers, body: JSON.stringify(body), signal});
  }
  return {api, postExport};
}

async function exportVideo(body: object, tier?: Tier) {
  const {postExport} = await startServer();
  const response = await postExport(body, {tier});
  expect(response.headers.get('content-type')).toBe('video/mp4');
  return decodeMp4(Buffer.from(await response.arrayBuffer()));
}

async function readError(response: Response) {
  return {status: response.status, ...((await response.json()) as object)};
}

function getColorName(video: DecodedAnimation, frameIndex: number, x: number, y: number) {
  const pixel = getPixel(video, frameIndex, x, y);
  return Object.entries(COLORS).find(([, color]) => getColorDistance(pixel, color) < 24)?.[0] ?? pixel;
}

describe.runIf(SHOULD_TEST_MP4)('the encoded video', () => {
  test('is H.264 at the size of the frames by default', async () => {
    expect(await exportVideo({frames: [createFrame()]})).toMatchObject({codec: 'h264', width: 64, height: 32});
  });

  test('shows each frame for 1 / fps', async () => {
    const video = await exportVideo({frames: [createFrame(), createFrame(), createFrame()], fps: 4});
    expect(video.frameDurationsMs).toEqual([250, 250, 250]);
  });

  test('shows the frames in order and repeats the last for dwellMs', async () => {
    const video = await exportVideo({frames: [createFrame('red'), createFrame('green'), createFrame('blue')], fps: 2, dwellMs: 1000});
    expect(video.frames.map((_, index) => getColorName(video, index, 8, 8))).toEqual(['red', 'green', 'blue', 'blue', 'blue']);
  });

  test('aligns a magnified crop to a fraction of a source pixel', async () => {
    // At 20 video pixels per source pixel, the tile boundary at x = 32 belongs at video x = 30.
    const video = await exportVideo({frames: [createFrame('black')], layout: createLayout(80, 40, [30.5, 10, 34.5, 12])});
    expect([28, 31].map(x => getColorName(video, 0, x, 20))).toEqual(['black', 'white']);
  });

  test('is black where the pane reaches outside the imagery', async () => {
    const video = await exportVideo({frames: [createFrame('red')], layout: createLayout(64, 32, [-32, 0, 32, 32])});
    expect([16, 48].map(x => getColorName(video, 0, x, 16))).toEqual(['black', 'red']);
  });

  test('shows a different image in each pane', async () => {
    const panes = [0, 32].map(top => ({box: {left: 0, top, width: 64, height: 32}, extent: [0, 0, 64, 32]}));
    const video = await exportVideo({frames: [{...createFrame('red'), otherPanes: [createFrame('blue')]}], layout: {width: 64, height: 64, panes}}, 'pro');
    expect([16, 48].map(y => getColorName(video, 0, 8, y))).toEqual(['red', 'blue']);
  });

  test('keeps an overlay patch until another replaces it', async () => {
    const frames = [
      {...createFrame('red'), overlayPatches: [await createPatch('green')]},
      createFrame('red'),
      {...createFrame('red'), overlayPatches: [await createPatch('green', {alpha: 0})]},
    ];
    const video = await exportVideo({frames});
    expect(video.frames.map((_, index) => getColorName(video, index, 8, 8))).toEqual(['green', 'green', 'red']);
  });

  test('holds 100 frames for a Pro caller', async () => {
    const video = await exportVideo({frames: Array(100).fill(createFrame('red', {tier: 'pro'}))}, 'pro');
    expect(video.frames).toHaveLength(100);
  });
});

describe('request validation', () => {
  test.each([
    ['21 frames from a free caller', {frames: Array(21).fill(createFrame())}, 403, 'limit_reached'],
    ['a Pro frame from a free caller', {frames: [createFrame('red', {tier: 'pro'})]}, 403, 'pro_required'],
    ['a Pro frame in a second pane', {frames: [{...createFrame(), otherPanes: [createFrame('red', {tier: 'pro'})]}]}, 403, 'pro_required'],
    ['a frame older than the archive', {frames: [createFrame('red', {time: NOW - 7 * HOUR})]}, 404, 'not_found'],
    ['an unsigned tile URL', {frames: [{...createFrame(), tileUrlTemplate: '/tiles/red.1.free.x/{z}/{x}/{y}'}]}, 400, 'invalid_request'],
    ['an empty frame list', {frames: []}, 400, 'invalid_request'],
    ['an odd width', {frames: [createFrame()], layout: createLayout(63, 32)}, 400, 'invalid_request'],
    ['a size over the pixel limit', {frames: [createFrame()], layout: createLayout(2000, 2000)}, 400, 'invalid_request'],
    ['a pane outside the video', {frames: [createFrame()], layout: {...createLayout(64, 32), width: 32}}, 400, 'invalid_request'],
    ['a patch in another format', {frames: [{...createFrame(), overlayPatches: [{left: 0, top: 0, image: btoa('<svg/>')}]}]}, 400, 'invalid_request'],
  ])('rejects %s', async (_, body, status, code) => {
    const {postExport} = await startServer();
    expect(await readError(await postExport(body))).toMatchObject({status, code});
  });

  test('rejects 101 frames from a Pro caller', async () => {
    const {postExport} = await startServer();
    const response = await postExport({frames: Array(101).fill(createFrame())}, {tier: 'pro'});
    expect(await readError(response)).toMatchObject({status: 403, code: 'limit_reached'});
  });

  test('rejects a body over the byte limit by its content-length', async () => {
    const {api} = await startServer();
    const headers = {'content-type': 'application/json', 'content-length': `${MAX_EXPORT_BODY_BYTES + 1}`};
    const response = await api.inject({method: 'POST', url: '/export', headers, payload: '{}'});
    expect(response.json()).toMatchObject({code: 'too_large'});
  });
});

describe.runIf(SHOULD_TEST_MP4)('validation during encoding', async () => {
  const patch = await createPatch('green', {size: 32});

  test.each([
    ['a truncated PNG', {overlayPatches: [{...patch, image: patch.image.slice(0, 40)}]}, 'not a valid image'],
    ['a patch outside the video', {overlayPatches: [{...patch, left: 40}]}, 'outside the video'],
    ['patches with more pixels than the video', {overlayPatches: [patch, patch, patch]}, 'exceed 2048 pixels'],
    ['levels that differ from the tiles', {levels: [{width: 640, height: 320, columns: 2, rows: 1}]}, 'levels'],
    ['an extreme magnification', {extent: [0, 0, 1e9, 1e9]}, 'magnifies'],
  ])('rejects %s in a later frame', async (_, change, expectedMessage) => {
    const {postExport} = await startServer();
    const response = await postExport({frames: [...Array(4).fill(createFrame()), {...createFrame(), ...change}]});
    expect(await readError(response)).toMatchObject({status: 400, message: expect.stringContaining(expectedMessage)});
  });
});

describe.runIf(SHOULD_TEST_MP4)('resource limits', () => {
  async function startPendingExport(environment: Environment = {}) {
    const readTile = createPendingTileRead();
    const {postExport} = await startServer(environment, readTile);
    const controller = new AbortController();
    postExport({frames: [createFrame()]}, {signal: controller.signal}).catch(() => {});
    await vi.waitFor(() => expect(readTile).toHaveBeenCalled(), WAIT_OPTIONS);
    return {postExport, readTile, disconnect: () => controller.abort()};
  }

  test('rejects a request beyond MAX_OPEN_EXPORTS', async () => {
    const {postExport} = await startPendingExport({MAX_OPEN_EXPORTS: '1'});
    expect(await readError(await postExport({frames: [createFrame()]}))).toMatchObject({status: 503, code: 'busy'});
  });

  test('aborts rendering when the client disconnects', async () => {
    const {readTile, disconnect} = await startPendingExport();
    disconnect();
    await vi.waitFor(() => expect(readTile.mock.calls[0][1].signal.aborted).toBe(true), WAIT_OPTIONS);
  });

  test('frees the slot of a client that disconnects', async () => {
    const {postExport, readTile, disconnect} = await startPendingExport({MAX_OPEN_EXPORTS: '1', CONCURRENT_EXPORTS: '1'});
    disconnect();
    readTile.mockImplementation(getSolidTile);
    await vi.waitFor(async () => expect((await postExport({frames: [createFrame()]})).status).toBe(200), WAIT_OPTIONS);
  });

  test('fails after EXPORT_TIMEOUT_SECONDS', async () => {
    const {postExport} = await startServer({EXPORT_TIMEOUT_SECONDS: '1'}, createPendingTileRead());
    expect(await readError(await postExport({frames: [createFrame()]}))).toMatchObject({status: 503, message: expect.stringContaining('too long')});
  });
});

test('names ffmpeg in the error when it is not installed', async () => {
  const {postExport} = await startServer({FFMPEG_PATH: '/nonexistent/ffmpeg'});
  const response = await postExport({frames: [createFrame()]});
  expect(await readError(response)).toMatchObject({status: 503, message: expect.stringContaining('ffmpeg isn’t installed')});
});
