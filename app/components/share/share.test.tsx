import type {PreparedShare, ShareFile} from '@skyperch/app/platform/sharing/sharing';
import {launchFieldApp, type FieldApp} from '@skyperch/dev-app/testing/launchFieldApp';
import {ApiError} from '@skyperch/domain/errors';
import {exportRequestSchema} from '@skyperch/domain/videoExport';
import type {ShareResult} from '@skyperch/map/messages/share';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

const deliver = jest.fn(async () => {});
const prepareShare = jest.fn((_file: ShareFile): PreparedShare => ({uri: 'file:///share', byteCount: 2_400_000, delivery: 'shareSheet', deliver}));
const handleExport = jest.fn();
let app: FieldApp;

function encodeAscii(text: string) {
  return Uint8Array.from(text, character => character.charCodeAt(0));
}

function getLastRequest() {
  return app.getSentMessages('share').at(-1)!;
}

function finishComposition(result: ShareResult) {
  return app.emitPageEvent({type: 'shared', requestId: getLastRequest().requestId, result});
}

function finishStill() {
  return finishComposition({format: 'still', width: 780, height: 1500, pixelRatio: 2, scanTime: app.newestScanTime, jpeg: 'bWFw'});
}

function startLoop(formatName: 'GIF' | 'MP4') {
  fireEvent.press(screen.getByLabelText(formatName));
  fireEvent.press(screen.getByText(`Make ${formatName}`));
}

async function makeVideo() {
  startLoop('MP4');
  await finishComposition({format: 'mp4', exportRequest: exportRequestSchema.parse({frames: app.page.state.loops![0]})});
}

beforeEach(async () => {
  jest.clearAllMocks();
  app = await launchFieldApp({prepareShare, captureView: async () => 'anBlZw=='}, {'/export': handleExport});
  fireEvent.press(screen.getByLabelText('Share'));
});

test('pauses the loop on its newest frame', () => {
  expect(app.page.state.playing).toBe(false);
  expect(app.getSentMessages('seek').at(-1)).toMatchObject({scanTime: null});
});

test('resumes the loop on closing', () => {
  act(app.viewer.closeSheet);
  expect(app.page.state.playing).toBe(true);
});

test('shows the preview that the page composes', async () => {
  await finishStill();
  expect(await screen.findByLabelText('Preview')).toBeOnTheScreen();
});

test('shares the captured picture with one tap', async () => {
  fireEvent.press(screen.getByText('Share picture'));
  await finishStill();
  act(() => screen.getByTestId('still-image', {includeHiddenElements: true}).props.onDisplay());
  await waitFor(() => expect(deliver).toHaveBeenCalledTimes(1));
  expect(prepareShare).toHaveBeenCalledWith({name: 'skyperch-east-true-color-20270506T2030Z.jpg', mimeType: 'image/jpeg', content: 'anBlZw=='});
});

test('captions each frame with its own time', () => {
  startLoop('GIF');
  const captions = Object.values(getLastRequest().options.caption!.times);
  expect([captions.length, captions[0], captions[19]]).toEqual([20, '2027-05-06 18:55 UTC', '2027-05-06 20:30 UTC']);
});

test('leaves drawings out when they are switched off', () => {
  act(() => app.field.drawingStore.getState().addDrawing({type: 'text', text: 'Here', points: [[35, -97]], color: '#FFFFFF'}));
  fireEvent.press(screen.getByLabelText('Drawings'));
  startLoop('GIF');
  expect(getLastRequest().options).toMatchObject({format: 'gif', withDrawings: false});
});

test('shows the progress of the composition', async () => {
  startLoop('GIF');
  await app.emitPageEvent({type: 'shareProgress', requestId: getLastRequest().requestId, done: 5, total: 20});
  expect(screen.getByLabelText('Drawing frame 6 of 20')).toHaveAccessibilityValue({now: 25});
});

test('shares a finished GIF, with its size on the button', async () => {
  startLoop('GIF');
  await finishComposition({format: 'gif', gif: 'R0lG'});
  fireEvent.press(screen.getByText('Share GIF · 2.4 MB'));
  expect(deliver).toHaveBeenCalledTimes(1);
});

test.each([
  ['Cancel', () => fireEvent.press(screen.getByText('Cancel'))],
  ['closing the sheet', () => act(app.viewer.closeSheet)],
])('%s cancels the composition', (_, cancelJob) => {
  startLoop('GIF');
  const {requestId} = getLastRequest();
  cancelJob();
  expect(app.getSentMessages('cancelShare')).toContainEqual({type: 'cancelShare', requestId});
});

test('reports a map page reload during the composition', async () => {
  startLoop('GIF');
  await app.emitPageEvent({type: 'ready'});
  expect(screen.getByText('The map restarted. Try again.')).toBeOnTheScreen();
});

test('stores the video that the server returns', async () => {
  const video = encodeAscii('0000ftypisom');
  handleExport.mockReturnValue(video.buffer);
  await makeVideo();
  await screen.findByText('Share MP4 · 2.4 MB');
  expect(prepareShare).toHaveBeenCalledWith(expect.objectContaining({mimeType: 'video/mp4', content: video}));
});

test('shows the reason for a failed export in a toast', async () => {
  handleExport.mockRejectedValue(new ApiError('source_unavailable', 'ffmpeg isn’t installed.'));
  await makeVideo();
  expect(await screen.findByText('ffmpeg isn’t installed.')).toBeOnTheScreen();
});

test('rejects a response that is not an MP4', async () => {
  handleExport.mockReturnValue(encodeAscii('<html>Sign in to Wi-Fi</html>').buffer);
  await makeVideo();
  expect(await screen.findByText(/can’t be reached/)).toBeOnTheScreen();
});
