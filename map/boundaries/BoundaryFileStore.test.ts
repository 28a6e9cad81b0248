import {BoundaryFileStore} from '@skyperch/map/boundaries/BoundaryFileStore';
import {beforeEach, expect, test} from 'vitest';

let store, requestedNames;

beforeEach(() => {
  requestedNames = [];
  store = new BoundaryFileStore(({name}) => requestedNames.push(name));
  store.getText('roads');
});

test('a pending file is not requested again', () => {
  store.getText('roads');

  expect(requestedNames).toEqual(['roads']);
});

test('reading a failed file does not request it again', () => {
  store.receiveFile('roads', null);
  store.getText('roads');

  expect(requestedNames).toEqual(['roads']);
});

test('a retry requests only the failed files', () => {
  store.getText('states');
  store.receiveFile('states', '{}');
  store.receiveFile('roads', null);

  store.retryFailedFiles();

  expect(requestedNames).toEqual(['roads', 'states', 'roads']);
});

test('a failed file is not pending', () => {
  store.receiveFile('roads', null);

  expect(store.hasPendingFiles()).toBe(false);
});
