import type {TiledPicture} from '@skyperch/domain/frames';
import type {Send} from '@skyperch/map/bridge';
import type {Loop} from '@skyperch/map/loop/Loop';
import type {Step} from '@skyperch/map/loop/steps';
import type {ShareOptions} from '@skyperch/map/messages/share';
import {getTileUrls} from '@skyperch/map/pictures/tileRegions';
import {COMPOSERS} from '@skyperch/map/share/formats';
import {ShareRenderer, type ShareSource} from '@skyperch/map/share/ShareRenderer';

type LoopShareSource = ShareSource & {loop: Loop};

function getAllTileUrls(picture: TiledPicture): string[] {
  return picture.levels.flatMap((_, levelIndex) => getTileUrls(picture, levelIndex));
}

/** Waits for the tiles that are still loading, so that a loop shared early is complete and evenly sharp. The server supplies the imagery of an MP4. */
async function waitForLoadedSteps({loop, tiles}: LoopShareSource, steps: Step[], format: ShareOptions['format']): Promise<Step[]> {
  const panes = steps.flatMap(step => step.panes);
  const layerPictures = panes.flatMap(pane => Object.values(pane.pictures));
  const frames = format === 'mp4' ? [] : panes.map(pane => pane.frame).filter(frame => frame !== null);
  const tileUrls = [...frames, ...layerPictures].flatMap(getAllTileUrls);
  while (!steps.every(step => loop.isSettled(step)) || tileUrls.some(tiles.isPending)) {
    await new Promise(resolve => tiles.addEventListener('change', resolve, {once: true}));
  }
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
      const requestedSteps = options.format === 'still' ? [source.loop.shown].filter(step => step !== undefined) : source.loop.steps;
      // Created before any wait, so that its camera and `state.wholeView` are read at the same instant.
      renderer = new ShareRenderer(source, options, requestedSteps);
      const steps = options.format === 'still' ? requestedSteps : await waitForLoadedSteps(source, requestedSteps, options.format);
      if (steps.length === 0) throw new Error('No imagery has loaded yet.');
      const onProgress = (done: number): void => report({type: 'shareProgress', requestId, done, total: steps.length});
      onProgress(0);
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
