import type {FromPage} from '@skyperch/map/messages/fromPage';
import {MAX_READS_PER_BLOB, TileStore} from '@skyperch/map/pictures/TileStore';
import {afterEach, beforeEach, expect, test, vi} from 'vitest';

function createStore() {
  const messages: FromPage[] = [];
  const getRequestedUrls = () => messages.filter(message => message.type === 'requestTile').map(({url}) => url);
  return {store: new TileStore(message => messages.push(message)), messages, getRequestedUrls};
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('requests other tiles only after the urgent ones have loaded', () => {
  const {store, getRequestedUrls} = createStore();
  store.setRequired(['urgent'], ['other']);
  expect(getRequestedUrls()).toEqual(['urgent']);
  store.receive('urgent', 'AAAA');
  expect(getRequestedUrls()).toEqual(['urgent', 'other']);
});

test('a stalled urgent tile blocks the others only until the timeout', () => {
  const {store, getRequestedUrls} = createStore();
  store.setRequired(['urgent'], ['other']);
  vi.runAllTimers();
  expect(getRequestedUrls()).toEqual(['urgent', 'other']);
});

test('limits concurrent requests', () => {
  const {store, getRequestedUrls} = createStore();
  store.setRequired([], [...'abcdef']);
  expect(getRequestedUrls()).toEqual([...'abcd']);
});

test('cancels a request that is no longer required', () => {
  const {store, messages} = createStore();
  store.setRequired([], ['a']);
  store.setRequired([], []);
  expect(messages.at(-1)).toEqual({type: 'cancelTile', url: 'a'});
});

test('does not request a recently loaded tile again', () => {
  const {store, getRequestedUrls} = createStore();
  store.setRequired([], ['a']);
  store.receive('a', 'AAAA');
  store.setRequired([], []);
  store.setRequired([], ['a']);
  expect(getRequestedUrls()).toEqual(['a']);
});

test('requests a failed tile again only on retry', () => {
  const {store, getRequestedUrls} = createStore();
  store.setRequired([], ['a']);
  store.receive('a', null);
  store.setRequired([], ['a']);
  expect(getRequestedUrls()).toEqual(['a']);
  store.retry();
  expect(getRequestedUrls()).toEqual(['a', 'a']);
});

test('a Blob is replaced by one with the same bytes after MAX_READS_PER_BLOB reads', async () => {
  const {store} = createStore();
  store.receive('a', btoa('tile'));
  const blobs = new Set(Array.from({length: MAX_READS_PER_BLOB + 1}, () => store.getBlob('a')));
  expect(await Promise.all([...blobs].map(blob => blob.text()))).toEqual(['tile', 'tile']);
});
