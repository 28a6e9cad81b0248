import type {Frame, TiledPicture} from '@skyperch/domain/frames';
import {SECOND} from '@skyperch/domain/time';
import type {MapState} from '@skyperch/map/messages/state';

export const LAST_STEP_DELAY = SECOND;

/** The content of every pane at one scan time. */
export interface Step {
  scanTime: string;
  instant: number;
  /** Undefined for the first step. */
  previousInstant?: number;
  isNewest: boolean;
  /** `pictures` is keyed by layer id. */
  panes: {frame: Frame | null; pictures: Record<string, TiledPicture>}[];
}

function getPicturesAt(scanTime: string, byLayer: Record<string, Record<string, TiledPicture>> = {}): Record<string, TiledPicture> {
  return Object.fromEntries(Object.entries(byLayer).flatMap(([layerId, byTime]) => (scanTime in byTime ? [[layerId, byTime[scanTime]]] : [])));
}

export function buildSteps({loops, pictures}: Pick<MapState, 'loops' | 'pictures'>): Step[] {
  const instants = loops.map(frames => frames.map(({scanTime}) => Date.parse(scanTime)));
  return loops[0].map(({scanTime}, index) => ({
    scanTime,
    instant: instants[0][index],
    previousInstant: instants[0][index - 1],
    isNewest: index === loops[0].length - 1,
    panes: loops.map((frames, pane) => ({
      frame: frames.findLast((_, candidate) => instants[pane][candidate] <= instants[0][index]) ?? null,
      pictures: getPicturesAt(scanTime, pictures?.[pane]),
    })),
  }));
}

/** A null instant means the newest. */
export function findNearestStep(steps: Step[], instant: number | null): Step | undefined {
  if (instant === null || steps.length === 0) return steps.at(-1);
  return steps.reduce((nearest, step) => (Math.abs(step.instant - instant) < Math.abs(nearest.instant - instant) ? step : nearest));
}

/** In milliseconds. The last step is longer, which marks the end of the loop. */
export function getStepDuration(fps: number, isLast: boolean): number {
  return SECOND / fps + (isLast ? LAST_STEP_DELAY : 0);
}
