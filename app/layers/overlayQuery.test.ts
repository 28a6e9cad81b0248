import {createOverlayQuery} from '@skyperch/app/layers/overlayQuery';
import {createQueryClient} from '@skyperch/app/network/queryClient';
import {findLayer} from '@skyperch/domain/layers/catalog';
import {SECOND} from '@skyperch/domain/time';
import {focusManager, QueryObserver} from '@tanstack/react-query';

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

test.each([
  {name: 'a live hazard layer', expectedCount: 3},
  {name: 'a layer in the background', isInForeground: false, expectedCount: 1},
  {name: 'an archive layer', isLive: false, expectedCount: 1},
  {name: 'a failing layer', status: 'failed', expectedCount: 7},
])('$name is requested $expectedCount times in 61 s', async ({isInForeground = true, isLive = true, status = 'ok', expectedCount}) => {
  const runtime = {api: {request: jest.fn().mockResolvedValue({status})}, queryClient: createQueryClient()};
  const observer = new QueryObserver(runtime.queryClient, createOverlayQuery(runtime, {layer: findLayer('warnings'), key: 'warnings', isLive, params: {}}));
  focusManager.setFocused(isInForeground);

  const unsubscribe = observer.subscribe(() => {});
  await jest.advanceTimersByTimeAsync(61 * SECOND);
  unsubscribe();

  expect(runtime.api.request).toHaveBeenCalledTimes(expectedCount);
});
