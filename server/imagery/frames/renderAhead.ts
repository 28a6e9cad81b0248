import {DEFAULT_PRODUCT} from '@skyperch/domain/products/catalog';
import {MINUTE, SECOND} from '@skyperch/domain/time';
import {DEFAULT_VIEW} from '@skyperch/domain/views/catalog';
import {findFrameSubjects, listFrames, type LoopChoice} from '@skyperch/server/imagery/frames/listFrames';
import type {ImageryContext} from '@skyperch/server/imagery/imageryContext';
import {LRUCache} from 'lru-cache';
import {setTimeout as sleep} from 'node:timers/promises';

const FIRST_LAUNCH: LoopChoice = {satellite: 'east', view: DEFAULT_VIEW, product: DEFAULT_PRODUCT};
const WATCHED_FOR = 10 * MINUTE;
const FRESH_FOR = 30 * MINUTE;
const PAUSE_BETWEEN_ROUNDS = 2 * SECOND;

/** Draws the newest frame of the loops that are likely to be asked for. Tiles are cached by process, so this is no shared job. */
export class RenderAhead {
  private readonly watched: LRUCache<string, LoopChoice>;
  private readonly stopped = new AbortController();

  constructor(private readonly context: ImageryContext) {
    this.watched = new LRUCache({max: Math.max(context.settings.RENDER_AHEAD_VIEWS, 1), ttl: WATCHED_FOR});
  }

  readonly noteWatched = (choice: LoopChoice): void => {
    this.watched.set(JSON.stringify([choice.satellite, choice.view.grid, choice.product.id, choice.colorTable, choice.rapid, choice.parallax]), choice);
  };

  start(): void {
    if (this.context.settings.RENDER_AHEAD_VIEWS > 0) void this.run();
  }

  stop(): void {
    this.stopped.abort();
  }

  private async run(): Promise<void> {
    for (;;) {
      for (const choice of [...this.watched.values(), FIRST_LAUNCH]) {
        if (this.stopped.signal.aborted) return;
        await this.renderNewest(choice).catch((error: unknown) => this.context.log.debug({err: error}, 'could not render ahead'));
      }
      await sleep(PAUSE_BETWEEN_ROUNDS, undefined, {ref: false});
    }
  }

  private async renderNewest(choice: LoopChoice): Promise<void> {
    const now = this.context.clock.now();
    const {frames, sector} = await listFrames(this.context, choice, {from: now - FRESH_FOR, to: now, count: 1, pick: 'newest'}, 'pro');
    for (const {scanTime, levels} of frames) {
      const time = Date.parse(scanTime);
      const [subject] = await findFrameSubjects(this.context, choice, sector, [time]);
      await this.context.frameTiles.renderAhead({subject, time, levels}, this.stopped.signal);
    }
  }
}
