import {SECOND} from '@skyperch/domain/time';

const FIRST_FRAME_TIMEOUT = SECOND;

/** Delays the boundaries, which are slow to load and project, until the first frame is on screen or FIRST_FRAME_TIMEOUT has passed. */
export class BoundaryDelay {
  private timer?: ReturnType<typeof setTimeout>;
  private hasEnded = false;

  constructor(private readonly onEnd: () => void) {}

  /** Call whenever the panes are updated. The first call starts the timeout. */
  update(isWaitingForFrame: boolean): void {
    if (this.hasEnded) return;
    this.timer ??= setTimeout(() => this.end(), FIRST_FRAME_TIMEOUT);
    // The frame is painted in the first animation frame, and is on screen by the second.
    if (!isWaitingForFrame) requestAnimationFrame(() => requestAnimationFrame(() => this.end()));
  }

  private end(): void {
    if (this.hasEnded) return;
    this.hasEnded = true;
    this.onEnd();
  }
}
