import {findNearestStep, getStepDuration, type Step} from '@skyperch/map/loop/steps';
import type {LoadState} from '@skyperch/map/messages/fromPage';

const STEPS_AHEAD = 3;

export interface StepSource {
  getLoadState: (step: Step) => LoadState;
  isReady: (step: Step) => boolean;
  decode: (required: Step[], ahead: Step[]) => void;
}

/** Decides which step shows, and when. A step replaces the last only once it is decoded, so nothing flashes. */
export class Player {
  shown?: Step;
  private steps: Step[] = [];
  /** An instant, not an index, so that it outlasts a change of frames. Null is the newest. */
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
    this.waitUntil(performance.now() + getStepDuration(this.fps, false));
  }

  setPlayback(isPlaying: boolean, fps: number): void {
    if (isPlaying === this.isPlaying && fps === this.fps) return;
    this.isPlaying = isPlaying;
    this.fps = fps;
    this.waitUntil(performance.now() + getStepDuration(fps, false));
  }

  /** To be called after any change: to the steps, the position, or what is loaded or decoded. */
  refresh(): void {
    const states = this.steps.map(this.source.getLoadState);
    const loaded = this.steps.filter((_, index) => states[index] === 'loaded');
    const possible = this.steps.filter((_, index) => states[index] !== 'failed');
    // A playing loop starts with whatever it has, rather than stay blank for one slow frame.
    const current = findNearestStep(this.isPlaying && !this.shown ? loaded : possible, this.position);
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
    // Counting from when the step was due keeps the rate exact. After a stall, that would rush the next ones.
    const now = performance.now();
    const start = now - this.dueAt < getStepDuration(this.fps, false) ? this.dueAt : now;
    this.waitUntil(start + getStepDuration(this.fps, isLast));
    this.show(step);
  }

  private show(step: Step | undefined): void {
    if (step === this.shown) return;
    this.shown = step;
    if (step && this.isPlaying) this.position = step.instant;
    this.onShow();
    this.refresh();
  }

  private waitUntil(dueAt: number): void {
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
