import {AHEAD_OF_DEMAND, RenderQueue} from '@skyperch/server/tiles/renderQueue';
import {setImmediate as nextTurn} from 'node:timers/promises';
import {expect, onTestFinished, test, vi} from 'vitest';

function startQueue(limits) {
  const queue = new RenderQueue({running: 1, waiting: 100, ...limits});
  const started = [];
  const ask = (caller, time, {loop = caller, signal = new AbortController().signal} = {}) => {
    const key = `${loop}${time}`;
    const work = workSignal => new Promise(resolve => started.push({key, signal: workSignal, finish: () => resolve(key)}));
    return queue.run(key, {caller, loop, time, signal}, work).catch(error => error.code);
  };
  const drain = async () => {
    for (const job of started) await nextTurn(job.finish());
    return started.map(job => job.key);
  };
  return {queue, ask, started, drain};
}

test('everyone’s newest frame goes first, and then callers take turns', async () => {
  const {ask, drain} = startQueue();
  for (const time of [9, 8, 7, 6]) ask('a', time);
  for (const time of [1, 2, 3]) ask('b', time);
  ask('c', 5);
  expect(await drain()).toEqual(['a9', 'b3', 'c5', 'a8', 'b1', 'a7', 'b2', 'a6']);
});

test('each pane of one caller gets its newest frame before any older one', async () => {
  const {ask, drain} = startQueue();
  for (const loop of ['left', 'right']) for (const time of [3, 2]) ask('a', time, {loop});
  expect(await drain()).toEqual(['left3', 'right3', 'left2', 'right2']);
});

test('work stops only when its last waiter has left', async () => {
  const {ask, started, drain} = startQueue();
  const [first, second] = [new AbortController(), new AbortController()];
  ask('a', 2, {loop: 'x', signal: first.signal});
  ask('b', 2, {loop: 'x', signal: second.signal});
  ask('a', 1, {loop: 'x', signal: first.signal});
  first.abort();
  expect(started[0].signal.aborted).toBe(false);
  second.abort();
  expect(started[0].signal.aborted).toBe(true);

  const again = ask('c', 2, {loop: 'x'});
  expect(await drain()).toEqual(['x2', 'x2']);
  expect(await again).toBe('x2');
});

test('a full queue turns away the caller who filled it', async () => {
  const {ask, drain} = startQueue({waiting: 3});
  const answers = [ask('a', 9), ask('a', 8), ask('a', 7), ask('a', 6), ask('a', 5), ask('b', 1)];
  await drain();
  expect(await Promise.all(answers)).toEqual(['a9', 'a8', 'a7', 'busy', 'busy', 'b1']);
});

test('work ahead of demand waits for an idle renderer, until someone asks for it', async () => {
  const {ask, started} = startQueue({running: 4});
  ask('a', 1);
  ask(AHEAD_OF_DEMAND, 2, {loop: 'x'});
  expect(started).toHaveLength(1);
  ask('b', 2, {loop: 'x'});
  expect(started).toHaveLength(2);
});

test('a failure is not remembered', async () => {
  const {queue} = startQueue();
  const demand = {caller: 'a', loop: 'x', time: 1, signal: new AbortController().signal};
  await expect(queue.run('x', demand, () => Promise.reject(new Error('once')))).rejects.toThrow('once');
  expect(await queue.run('x', demand, async () => 'drawn')).toBe('drawn');
});

test('many waiters on one render emit no listener warning', async () => {
  const emitWarning = vi.spyOn(process, 'emitWarning');
  onTestFinished(() => emitWarning.mockRestore());
  const renderQueue = new RenderQueue({running: 1, waiting: 1});
  const demands = Array.from({length: 20}, (_, index) => ({caller: `caller-${index}`, loop: 'conus', time: 0, signal: new AbortController().signal}));

  await Promise.all(demands.map(demand => renderQueue.run('frame', demand, async () => 'tile')));

  expect(emitWarning).not.toHaveBeenCalled();
});
