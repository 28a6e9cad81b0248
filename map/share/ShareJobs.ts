import type {Send} from '@skyperch/map/bridge';
import type {Loop} from '@skyperch/map/loop/Loop';
import type {Step} from '@skyperch/map/loop/steps';
import type {ShareOptions} from '@skyperch/map/messages/share';
import {COMPOSERS} from '@skyperch/map/share/formats';
import {ShareRenderer, type ShareSource} from '@skyperch/map/share/ShareRenderer';

type LoopShareSource = ShareSource & {loop: Loop};

/** Waits for the frames that are on their way, so that a loop shared early is whole. */
async function waitForLoadedSteps({loop, tiles}: LoopShareSource): Promise<Step[]> {
  const {steps} = loop;
  while (!steps.every(step => loop.isSettled(step))) await new Promise(resolve => tiles.addEventListener('change', resolve, {once: true}));
  return steps.filter(step => loop.getLoadState(step) === 'loaded');
}

/** The shares that are being composed. */
export class ShareJobs {
  private readonly running = new Map<string, AbortController>();

  constructor(private readonly send: Send) {}

  async start(requestId: string, options: ShareOptions, source: LoopShareSource): Promise<void> {
    const controller = new AbortController();
    const {signal} = controller;
    const report: Send = message => {
      signal.throwIfAborted();
      this.send(message);
    };
    let renderer: ShareRenderer | undefined;
    this.running.set(requestId, controller);
    try {
      const steps = options.format === 'still' ? [source.loop.shown].filter(step => step !== undefined) : await waitForLoadedSteps(source);
      if (steps.length === 0) throw new Error('No imagery has loaded yet.');
      const onProgress = (done: number): void => report({type: 'shareProgress', requestId, done, total: steps.length});
      onProgress(0);
      renderer = new ShareRenderer(source, options, steps);
      report({type: 'shared', requestId, result: await COMPOSERS[options.format]({renderer, steps, fps: source.state.fps, onProgress})});
    } catch (error) {
      if (!signal.aborted) this.send({type: 'shareFailed', requestId, message: error instanceof Error ? error.message : String(error)});
    } finally {
      renderer?.close();
      this.running.delete(requestId);
    }
  }

  cancel(requestId: string): void {
    this.running.get(requestId)?.abort();
  }
}
