import {findNearestStep, getStepDuration, type Step} from '@skyperch/map/loop/steps';
import type {LoadState} from '@skyperch/map/messages/fromPage';

const STEPS_AHEAD = 2;

export interface StepSource {
  getLoadState: (step: Step) => LoadState;
  isReady: (step: Step) => boolean;
  decode: (required: Step[], ahead: Step[]) => void;
}

/** Schedules the steps. A step replaces the previous one only after it is decoded, so the map never goes blank. */
export class Player {
  shown?: Step;
  /** How many milliseconds after its due time the playing loop last advanced. */
  lastStepDelay = 0;
  private steps: Step[] = [];
  /** An instant instead of an index, so that it stays valid when the steps change. Null means the newest. */
  private position: number | null = null;
  private isPlaying = false;
  private fps = 1;
  private isDue = false;
  private dueAt = 0;
  private timer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly source: StepSource,
    private readonly onShow: () => void,
  ) {}

  /** The step at the position, loaded or not. */
  get target(): Step | undefined {
    return findNearestStep(this.steps, this.position);
  }

  setSteps(steps: Step[]): void {
    const newest = this.steps.at(-1);
    const isSameProduct = newest?.panes[0].frame?.productId === steps.at(-1)?.panes[0].frame?.productId;
    if (!this.isPlaying && isSameProduct && this.position === newest?.instant) this.position = null;
    this.steps = steps;
  }

  seek(instant: number | null): void {
    this.position = instant;
    this.scheduleAdvance(performance.now() + getStepDuration(this.fps, false));
  }

  setPlayback(isPlaying: boolean, fps: number): void {
    if (isPlaying === this.isPlaying && fps === this.fps) return;
    this.isPlaying = isPlaying;
    this.fps = fps;
    this.scheduleAdvance(performance.now() + getStepDuration(fps, false));
  }

  /** Call after any change to the steps, the position, or the loaded or decoded tiles. */
  refresh(): void {
    const states = this.steps.map(this.source.getLoadState);
    const loaded = this.steps.filter((_, index) => states[index] === 'loaded');
    const candidates = this.steps.filter((_, index) => states[index] !== 'failed');
    // A playing loop starts on any loaded step, without waiting for the target.
    const current = findNearestStep(this.isPlaying && !this.shown ? loaded : candidates, this.position);
    if (!current) return this.show(undefined);

    const upcoming = [...loaded.filter(step => step.instant > current.instant), ...loaded.filter(step => step.instant < current.instant)];
    const next = upcoming.at(0);
    const required = [current, next, this.shown].filter(step => step !== undefined);
    this.source.decode(required, upcoming.slice(1, STEPS_AHEAD));

    if (current !== this.shown) {
      if (loaded.includes(current) && this.source.isReady(current)) this.show(current);
    } else if (this.isDue && next && this.source.isReady(next)) {
      this.advance(next, next === loaded.at(-1));
    }
  }

  private advance(step: Step, isLast: boolean): void {
    // Scheduling from `dueAt` prevents drift. After a stall, scheduling from `now` prevents a burst.
    const now = performance.now();
    this.lastStepDelay = now - this.dueAt;
    const start = this.lastStepDelay < getStepDuration(this.fps, false) ? this.dueAt : now;
    this.scheduleAdvance(start + getStepDuration(this.fps, isLast));
    this.show(step);
  }

  private show(step: Step | undefined): void {
    if (step === this.shown) return;
    this.shown = step;
    if (step && this.isPlaying) this.position = step.instant;
    this.onShow();
    this.refresh();
  }

  private scheduleAdvance(dueAt: number): void {
    clearTimeout(this.timer);
    this.isDue = false;
    this.dueAt = dueAt;
    if (!this.isPlaying) return;
    this.timer = setTimeout(() => {
      this.isDue = true;
      this.refresh();
    }, dueAt - performance.now());
  }
}
