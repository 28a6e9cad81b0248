import type {TiledPicture} from '@skyperch/domain/frames';
import {deduplicateMessages, type Send} from '@skyperch/map/bridge';
import {Player, type StepSource} from '@skyperch/map/loop/Player';
import {buildSteps, type Step} from '@skyperch/map/loop/steps';
import {getVisiblePictures, planTiles} from '@skyperch/map/loop/tilePlan';
import {memoizeWeakly} from '@skyperch/map/memoize';
import type {LoadState} from '@skyperch/map/messages/fromPage';
import type {MapState} from '@skyperch/map/messages/state';
import type {BitmapCache} from '@skyperch/map/pictures/BitmapCache';
import {getTileUrls, type Viewport} from '@skyperch/map/pictures/tileRegions';
import type {TileStore} from '@skyperch/map/pictures/TileStore';

interface LoopDisplay {
  getViewports: () => Viewport[];
  isCameraMoving: () => boolean;
  show: (step: Step | undefined) => void;
}

/** A step that is this many milliseconds late during a gesture means that the device cannot keep up. */
const MAX_STEP_DELAY = 20;

const getBaseTileUrls = memoizeWeakly((picture: TiledPicture) => getTileUrls(picture, 0));

/** Loads and decodes tiles for the player, and reports the displayed frame and the load states to the app. */
export class Loop implements StepSource {
  steps: Step[] = [];
  private state?: MapState;
  private isOverloaded = false;
  private readonly player = new Player(this, () => this.showCurrentStep());
  private readonly report: Send;

  constructor(
    private readonly tiles: TileStore,
    private readonly bitmaps: BitmapCache,
    private readonly display: LoopDisplay,
    send: Send,
  ) {
    this.report = deduplicateMessages(send);
    tiles.addEventListener('change', () => {
      this.report({type: 'loadStates', states: Object.fromEntries(this.steps.map(step => [step.scanTime, this.getLoadState(step)]))});
      this.player.refresh();
    });
  }

  get shown(): Step | undefined {
    const step = this.player.shown;
    if (!step) return undefined;
    // The player skips frames that have not loaded, and their lightning must appear on the next one.
    const previous = this.steps.findLast(other => other.instant < step.instant && this.getLoadState(other) === 'loaded');
    // The last step of a replaced archive loop stays visible for a moment, and must not show the present's overlays.
    const isNewest = step.isNewest && this.steps.some(({instant}) => instant <= step.instant);
    return {...step, isNewest, previousInstant: this.state?.playing && previous ? previous.instant : step.previousInstant};
  }

  update(state: MapState): void {
    const previous = this.state;
    this.state = state;
    const hasNewSteps = state.loops !== previous?.loops || state.pictures !== previous.pictures;
    if (hasNewSteps) {
      this.steps = buildSteps(state);
      this.player.setSteps(this.steps);
    }
    this.player.setPlayback(state.playing, state.fps);
    if (hasNewSteps || state.levelCap !== previous.levelCap || state.wholeView !== previous.wholeView || state.playing !== previous.playing) this.updateTilePlan();
  }

  seek(scanTime: string | null): void {
    this.player.seek(scanTime === null ? null : Date.parse(scanTime));
    this.updateTilePlan();
  }

  updateTilePlan(): void {
    if (!this.state) return;
    const viewports = this.display.getViewports();
    const {urgent, rest} = planTiles(this.steps, this.player.target, viewports, this.state);
    this.bitmaps.retainOnly(getVisiblePictures(this.steps.concat(this.shown ?? []), viewports).map(({picture}) => picture));
    this.tiles.setRequired(urgent, rest);
  }

  getLoadState = ({panes}: Step): LoadState => {
    if (panes.some(({frame}) => frame && this.isPending(frame))) return 'loading';
    return panes[0].frame && this.isLoaded(panes[0].frame) ? 'loaded' : 'failed';
  };

  /** Whether the smallest level of each of the step's pictures has either arrived or failed. */
  isSettled(step: Step): boolean {
    return !getVisiblePictures([step], this.display.getViewports()).some(({picture}) => this.isPending(picture));
  }

  isReady(step: Step): boolean {
    // A refresh of a paused frame's radar waits for the new tiles, so that the layer does not blink.
    const isRefresh = !this.state?.playing && step.panes.every(({frame}, index) => frame?.tileUrlTemplate === this.player.shown?.panes.at(index)?.frame?.tileUrlTemplate);
    if (isRefresh && !this.isSettled(step)) return false;
    return getVisiblePictures([step], this.display.getViewports()).every(({picture}) => this.bitmaps.get(picture) || !this.isLoaded(picture));
  }

  decode(required: Step[], ahead: Step[]): void {
    const isPanning = this.state?.playing === true && this.display.isCameraMoving();
    // An overloaded device decodes at half resolution until the gesture ends.
    this.isOverloaded = isPanning && (this.isOverloaded || this.player.lastStepDelay > MAX_STEP_DELAY);
    const viewports = this.display.getViewports().map(({extent, resolution}) => ({extent, resolution: this.isOverloaded ? 2 * resolution : resolution}));
    // While a playing loop is panned, decoding again for each new crop would delay the next steps.
    for (const decoding of this.bitmaps.prepare(getVisiblePictures(required, viewports), getVisiblePictures(ahead, viewports), {keepOutdated: isPanning})) {
      void decoding.then(() => {
        this.player.refresh();
        this.showCurrentStep();
      });
    }
  }

  private showCurrentStep(): void {
    const step = this.shown;
    this.display.show(step);
    if (step) this.report({type: 'frameShown', scanTime: step.scanTime, paneTimes: step.panes.map(({frame}) => (frame && this.bitmaps.get(frame) ? frame.scanTime : null))});
  }

  private isLoaded(picture: TiledPicture): boolean {
    return getBaseTileUrls(picture).every(this.tiles.isLoaded);
  }

  private isPending(picture: TiledPicture): boolean {
    return getBaseTileUrls(picture).some(this.tiles.isPending);
  }
}
