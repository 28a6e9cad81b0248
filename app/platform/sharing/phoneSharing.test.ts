import {preparePhoneShare} from '@skyperch/app/platform/sharing/phoneSharing';
import type {ShareFile} from '@skyperch/app/platform/sharing/sharing';
import {HOUR} from '@skyperch/domain/time';
import {File} from 'expo-file-system';
import {shareAsync} from 'expo-sharing';

jest.mock('expo-sharing', () => ({shareAsync: jest.fn()}));

const GIF_FILE: ShareFile = {name: 'loop.gif', mimeType: 'image/gif', content: btoa('GIF89a')};

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

test('decodes base64 content into the file', async () => {
  const share = preparePhoneShare(GIF_FILE);
  expect(await new File(share.uri).text()).toBe('GIF89a');
  expect(share.byteCount).toBe(6);
});

test('writes binary content unchanged', async () => {
  const share = preparePhoneShare({name: 'loop.mp4', mimeType: 'video/mp4', content: new Uint8Array([0, 128, 255])});
  expect([...(await new File(share.uri).bytes())]).toEqual([0, 128, 255]);
});

test('opens the share sheet with the file and its type', async () => {
  await preparePhoneShare(GIF_FILE).deliver();
  expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/^file:.*\/loop\.gif$/), {mimeType: 'image/gif', UTI: 'com.compuserve.gif'});
});

test('keeps an earlier file of the same name for a day', async () => {
  const earlierShare = preparePhoneShare(GIF_FILE);
  jest.advanceTimersByTime(23 * HOUR);
  preparePhoneShare({...GIF_FILE, content: btoa('other')});
  expect(await new File(earlierShare.uri).text()).toBe('GIF89a');
});

test('deletes files older than a day', () => {
  const earlierShare = preparePhoneShare(GIF_FILE);
  jest.advanceTimersByTime(25 * HOUR);
  preparePhoneShare(GIF_FILE);
  expect(new File(earlierShare.uri).exists).toBe(false);
});
